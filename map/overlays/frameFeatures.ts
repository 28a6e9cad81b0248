import {FLASH_LIFETIME, unpackFeatures} from '@skyperch/domain/overlays/featureBatches';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {overlayInstant, presenceOnFrame, type FrameMoment} from '@skyperch/domain/overlays/validity';
import {memoizeWeakly} from '@skyperch/map/memoize';

export interface FrameTime extends FrameMoment {
  /** Undefined on the first frame of a loop. */
  previousScanTime?: number;
}

/** A feature as it appears on one frame. */
export interface FrameFeature {
  feature: OverlayFeature;
  /** True for a warning that is in force now but was issued after the frame. */
  isIssuedLater?: boolean;
  /** A flash's age as a fraction of the frame's time window. */
  age?: number;
}

const unpackFeature = memoizeWeakly((feature: OverlayFeature) => unpackFeatures([feature]));

/** Returns an id that all versions of one warning, storm or station share. */
export function getSeriesId({id, properties}: OverlayFeature): string {
  switch (properties.kind) {
    case 'alert':
      return properties.eventId;
    case 'probsevere':
      return properties.stormId;
    case 'station':
      return properties.title;
    default:
      return id;
  }
}

function isFlash({properties}: OverlayFeature): boolean {
  return properties.kind === 'flash' || properties.kind === 'flash-batch';
}

/** The window reaches back at least to the previous frame, so every flash appears on some frame, even across a gap. */
function selectFlashes(features: OverlayFeature[], time: FrameTime): FrameFeature[] {
  const windowEnd = overlayInstant(time);
  const windowStart = Math.min(time.previousScanTime ?? time.scanTime - FLASH_LIFETIME, windowEnd - FLASH_LIFETIME);
  return features
    .flatMap(unpackFeature)
    .map(feature => ({feature, age: (windowEnd - Date.parse(feature.validFrom)) / (windowEnd - windowStart)}))
    .filter(({age}) => age >= 0 && age < 1);
}

function selectByValidity(features: OverlayFeature[], time: FrameTime): FrameFeature[] {
  const inForce: FrameFeature[] = [];
  const issuedLater: FrameFeature[] = [];
  for (const feature of features) {
    const presence = presenceOnFrame(feature, time);
    if (presence === 'issued-since') issuedLater.push({feature, isIssuedLater: true});
    if (presence !== 'in-force') continue;
    if (feature.properties.kind === 'wind-batch') inForce.push(...unpackFeature(feature).map(barb => ({feature: barb})));
    else inForce.push({feature});
  }
  if (issuedLater.length === 0) return inForce;

  // A later update of a warning that the frame already shows needs no dashed outline.
  const seriesInForce = new Set(inForce.map(({feature}) => getSeriesId(feature)));
  return [...inForce, ...issuedLater.filter(({feature}) => !seriesInForce.has(getSeriesId(feature)))];
}

/** Returns the features of a loop that one frame shows, in their original order. */
export function selectFrameFeatures(features: OverlayFeature[], time: FrameTime): FrameFeature[] {
  return features.length > 0 && isFlash(features[0]) ? selectFlashes(features, time) : selectByValidity(features, time);
}
