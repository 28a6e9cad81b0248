import type {TrackLoss} from '@skyperch/domain/analysis/stormTrack';
import {MINUTE, SECOND} from '@skyperch/domain/time';
import type {MatchRequest, MatchResult} from '@skyperch/server/analysis/tracking/coldTop';
import type {Scan} from '@skyperch/server/imagery/scans';
import type {Point} from '@skyperch/server/render/sampling/layout';

const MAX_SPEED_METERS_PER_SECOND = 50;
const MAX_VELOCITY_CHANGE_METERS_PER_SECOND = 15;
const MAX_MATCH_INTERVAL = 36 * MINUTE;
/** A slow storm moves a fraction of a pixel per scan. Scans share one reference for this long, so that sub-pixel errors do not accumulate. */
const REFERENCE_LIFETIME = 9.5 * MINUTE;
const VELOCITY_WINDOW = 14.5 * MINUTE;

/** The cold top's position in one scan, in projected meters. */
export interface Detection {
  scan: Scan;
  position: Point;
}

/** Resolves to null if `target` cannot be read. */
export type MatchScans = (reference: Scan, target: Scan, request: MatchRequest) => Promise<MatchResult | null>;

interface PartialTrack {
  /** In tracking order, beginning with the start. */
  detections: Detection[];
  lossReason?: TrackLoss['reason'];
}

/** Searches around the position that the recent motion predicts, or in every direction while the motion is unknown. */
function createMatchRequest(detections: Detection[], reference: Detection, interval: number): MatchRequest {
  const {position} = reference;
  const seconds = Math.abs(interval) / SECOND;
  if (detections.length === 1) return {position, expectedShift: {x: 0, y: 0}, searchRadius: MAX_SPEED_METERS_PER_SECOND * seconds};

  const last = detections[detections.length - 1];
  const first = detections.findLast(({scan}) => Math.abs(last.scan.time - scan.time) >= VELOCITY_WINDOW) ?? detections[0];
  const scale = interval / (last.scan.time - first.scan.time);
  const expectedShift = {x: (last.position.x - first.position.x) * scale, y: (last.position.y - first.position.y) * scale};
  return {position, expectedShift, searchRadius: MAX_VELOCITY_CHANGE_METERS_PER_SECOND * seconds};
}

/** Follows `start` through `scans`, which lead away from it forward or backward in time. Stops at the first failed match. */
export async function followColdTop(start: Detection, scans: Scan[], matchScans: MatchScans): Promise<PartialTrack> {
  const detections = [start];
  let reference = start;
  for (const scan of scans) {
    const interval = scan.time - reference.scan.time;
    if (Math.abs(interval) > MAX_MATCH_INTERVAL) return {detections, lossReason: 'interval_too_long'};
    const result = await matchScans(reference.scan, scan, createMatchRequest(detections, reference, interval));
    if (!result) continue;
    if ('lossReason' in result) return {detections, lossReason: result.lossReason};

    const detection = {scan, position: result.position};
    detections.push(detection);
    if (Math.abs(interval) >= REFERENCE_LIFETIME) reference = detection;
  }
  return {detections};
}
