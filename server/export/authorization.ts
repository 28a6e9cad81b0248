import {ApiError} from '@skyperch/domain/errors';
import {archiveStart} from '@skyperch/domain/loop';
import {TIER_LIMITS, type Tier} from '@skyperch/domain/tiers';
import type {SourceImage, VideoFrame} from '@skyperch/domain/videoExport';
import type {ServerContext} from '@skyperch/server/capability';
import type {Settings} from '@skyperch/server/settings';
import {verifyGrant, type TileGrant} from '@skyperch/server/tiles/tileToken';

const TOKEN_PATTERN = /\/tiles\/([^/]+)\/\{z\}\/\{x\}\/\{y\}$/;

/** Verifies the token in `tileUrlTemplate`. The URL itself is never fetched. */
export function requireGrant(settings: Settings, {tileUrlTemplate}: SourceImage): TileGrant {
  const token = TOKEN_PATTERN.exec(tileUrlTemplate)?.[1];
  const grant = token && verifyGrant(settings.SIGNING_SECRET, token);
  if (!grant) throw new ApiError('invalid_request', 'tileUrlTemplate: expected a value from GET /frames');
  return grant;
}

/** Throws unless `tier` may export all of `frames`. Pro views are only ever signed with a Pro grant. */
export function authorizeFrames({settings, clock}: Pick<ServerContext, 'settings' | 'clock'>, frames: VideoFrame[], tier: Tier): void {
  const frameLimit = TIER_LIMITS[tier].frames;
  if (frames.length > frameLimit) throw new ApiError('limit_reached', `Your plan’s videos hold up to ${frameLimit} frames, and this one has ${frames.length}.`);

  const images = frames.flatMap(frame => [frame, ...frame.otherPanes]).filter(image => image !== null);
  for (const image of images) {
    const grant = requireGrant(settings, image);
    if (grant.tier === 'pro' && tier !== 'pro') throw new ApiError('pro_required', 'A video of these frames needs Skyperch Pro.');
    if (grant.time < archiveStart(grant.tier, clock.now())) throw new ApiError('not_found', 'A frame of this loop has left the archive. Try again.');
  }
}
