import {FLASH_LIFETIME, unpackFeatures} from '@skyperch/domain/overlays/featureBatches';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {containsInstant, overlayInstant, parseValidity, presenceOnFrame, type FrameMoment, type ValidityPeriod} from '@skyperch/domain/overlays/validity';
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

/** A feature with its validity parsed. Parsing tens of thousands of dates on every step would drop frames. */
export interface TimedFeature extends ValidityPeriod {
  feature: OverlayFeature;
}

// A long loop has a batch for each model hour, so each is unpacked only when it is first shown.
const unpackWindBatch = memoizeWeakly((batch: OverlayFeature): FrameFeature[] => unpackFeatures([batch]).map(feature => ({feature})));

export function toTimedFeatures(features: OverlayFeature[]): TimedFeature[] {
  return features.flatMap(feature => (feature.properties.kind === 'flash-batch' ? unpackFeatures([feature]) : feature)).map(feature => ({feature, ...parseValidity(feature)}));
}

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

/** The window reaches back at least to the previous frame, so every flash appears on some frame, even across a gap. */
function selectFlashes(flashes: TimedFeature[], time: FrameTime): FrameFeature[] {
  const windowEnd = overlayInstant(time);
  const windowStart = Math.min(time.previousScanTime ?? time.scanTime - FLASH_LIFETIME, windowEnd - FLASH_LIFETIME);
  return flashes
    .filter(({startTime}) => startTime > windowStart && startTime <= windowEnd)
    .map(({feature, startTime}) => ({feature, age: (windowEnd - startTime) / (windowEnd - windowStart)}));
}

function selectWarnings(warnings: TimedFeature[], time: FrameTime): FrameFeature[] {
  const inForce = warnings.filter(({feature}) => presenceOnFrame(feature, time) === 'in-force');
  // A later update of a warning that the frame already shows needs no dashed outline.
  const seriesInForce = new Set(inForce.map(({feature}) => getSeriesId(feature)));
  const issuedLater = warnings.filter(({feature}) => !seriesInForce.has(getSeriesId(feature)) && presenceOnFrame(feature, time) === 'issued-since');
  return [...inForce, ...issuedLater.map(({feature}) => ({feature, isIssuedLater: true}))];
}

function selectInForce(features: TimedFeature[], time: FrameTime): FrameFeature[] {
  const instant = overlayInstant(time);
  return features.filter(feature => containsInstant(feature, instant));
}

/** Returns those of one layer's `features` that the frame at `time` shows. */
export function selectFrameFeatures(features: TimedFeature[], time: FrameTime): FrameFeature[] {
  switch (features.at(0)?.feature.layerId) {
    case 'lightning-flashes':
      return selectFlashes(features, time);
    case 'warnings':
      return selectWarnings(features, time);
    case 'model-wind':
      return selectInForce(features, time).flatMap(({feature}) => unpackWindBatch(feature));
    default:
      return selectInForce(features, time);
  }
}
