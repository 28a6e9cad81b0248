import type {Frame, TiledPicture} from '@skyperch/domain/frames';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {isInForce, overlayInstant} from '@skyperch/domain/overlays/validity';

/** For gridded layers, whose features of one time share their metadata. `liveNow` is undefined for an archive loop. */
export function findFrameFeature(features: OverlayFeature[], frames: Frame[], frame: Frame, liveNow?: number): OverlayFeature | undefined {
  const instant = overlayInstant({scanTime: Date.parse(frame.scanTime), isNewest: frame === frames.at(-1), liveNow});
  return features.find(feature => isInForce(feature, instant));
}

/** Maps each frame's scan time to its picture. A frame without one has no entry. */
export function matchPictures(features: OverlayFeature[], frames: Frame[], liveNow?: number): Record<string, TiledPicture> {
  const pictures: Record<string, TiledPicture> = {};
  for (const frame of frames) {
    const properties = findFrameFeature(features, frames, frame, liveNow)?.properties;
    if (properties?.kind === 'picture') pictures[frame.scanTime] = properties;
  }
  return pictures;
}
