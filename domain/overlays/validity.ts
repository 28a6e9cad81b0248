import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';

type Validity = Pick<OverlayFeature, 'layerId' | 'validFrom' | 'validTo'>;

export interface FrameMoment {
  scanTime: number;
  isNewest: boolean;
  /** The present, for a loop that runs up to it. A loop from the archive has none. */
  liveNow?: number;
}

/** From `startTime` up to, but not including, `endTime`. */
export interface ValidityPeriod {
  startTime: number;
  endTime: number;
}

export function parseValidity({validFrom, validTo}: Validity): ValidityPeriod {
  return {startTime: Date.parse(validFrom), endTime: validTo === null ? Infinity : Date.parse(validTo)};
}

export function containsInstant({startTime, endTime}: ValidityPeriod, instant: number): boolean {
  return startTime <= instant && instant < endTime;
}

export function isInForce(feature: Validity, instant: number): boolean {
  return containsInstant(parseValidity(feature), instant);
}

/** The newest frame of a live loop stands for the present, so that a warning never waits for the next scan. */
export function overlayInstant({scanTime, isNewest, liveNow}: FrameMoment): number {
  return isNewest && liveNow !== undefined ? liveNow : scanTime;
}

/** How a feature shows on a frame. `issued-since` is a dashed outline, which keeps a current warning in sight while the loop plays. */
export function presenceOnFrame(feature: Validity, moment: FrameMoment): 'in-force' | 'issued-since' | 'absent' {
  if (feature.layerId !== 'warnings' || moment.liveNow === undefined) return isInForce(feature, overlayInstant(moment)) ? 'in-force' : 'absent';

  // The server sends only warnings that have been issued, so one from the future means that this device's clock is slow.
  const liveNow = Math.max(moment.liveNow, Date.parse(feature.validFrom));
  if (isInForce(feature, overlayInstant({...moment, liveNow}))) return 'in-force';
  return isInForce(feature, liveNow) ? 'issued-since' : 'absent';
}
