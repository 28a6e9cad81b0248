import type {StormTrack, TrackLoss, TrackPoint} from '@skyperch/domain/analysis/stormTrack';
import {ApiError} from '@skyperch/domain/errors';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround, groundToAngles, type Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import {toIsoTime} from '@skyperch/domain/time';
import {formatNumber} from '@skyperch/domain/units';
import {MAX_TOP_CELSIUS} from '@skyperch/server/analysis/tracking/coldTop';
import {followColdTop, type Detection, type MatchScans} from '@skyperch/server/analysis/tracking/followColdTop';
import {selectTrackingScans} from '@skyperch/server/analysis/tracking/selectScans';
import {getTrackMotion} from '@skyperch/server/analysis/tracking/trackMotion';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {getScanImages} from '@skyperch/server/imagery/parallax';
import type {Scan} from '@skyperch/server/imagery/scans';
import {skipDamagedFile} from '@skyperch/server/imagery/values/seriesScans';

interface TrackRequest {
  position: LatLon;
  startScan: Scan;
  /** All of the sector's channel 13 scans, oldest first. */
  sectorScans: Scan[];
  /** The scans to return points for. It includes `startScan`. */
  requestedScans: Set<Scan>;
  parallax?: boolean;
  signal?: AbortSignal;
}

async function detectStart(context: ImageryContext, {position, startScan, parallax, signal}: TrackRequest, viewpoint: Viewpoint): Promise<Detection> {
  const angles = groundToAngles(viewpoint, position);
  const projected = angles && {x: angles.x * viewpoint.height, y: angles.y * viewpoint.height};
  const [image] = await getScanImages(context, startScan, parallax);
  const coldTop = projected && (await context.renderer.runLookup('findColdTop', {image, position: projected}, signal));
  if (!coldTop) throw new ApiError('not_found', `There is no cloud top colder than ${formatNumber(MAX_TOP_CELSIUS)} °C here. Pick the top of a storm.`);
  return {scan: startScan, position: coldTop};
}

function toTrackPoints(detections: Detection[], viewpoint: Viewpoint): TrackPoint[] {
  return detections.flatMap(({scan, position}) => {
    const ground = anglesToGround(viewpoint, {x: position.x / viewpoint.height, y: position.y / viewpoint.height});
    return ground ? [{...ground, scanTime: toIsoTime(scan.time)}] : [];
  });
}

/** Tracks the cold top near `position` in `startScan`, backward and forward in time. */
export async function trackStorm(context: ImageryContext, request: TrackRequest): Promise<StormTrack> {
  const {renderer, sources, footprints} = context;
  const {startScan, sectorScans, requestedScans, parallax, signal} = request;
  const {viewpoint} = await footprints.of(startScan.images[0]);
  const start = await detectStart(context, request, viewpoint);

  const matchScans: MatchScans = async (referenceScan, targetScan, matchRequest) => {
    const [[reference], [target]] = await Promise.all([getScanImages(context, referenceScan, parallax), getScanImages(context, targetScan, parallax)]);
    return skipDamagedFile(sources, renderer.runLookup('matchColdTop', {reference, target, request: matchRequest}, signal));
  };

  async function trackOneDirection(scansNearestFirst: Scan[]): Promise<{points: TrackPoint[]; loss: TrackLoss | null}> {
    const scans = selectTrackingScans(startScan, scansNearestFirst, requestedScans);
    // Matching is sequential, so the files' metadata is fetched concurrently first.
    await Promise.allSettled(scans.map(scan => renderer.prefetchMetadata(scan.images[0])));
    const {detections, lossReason} = await followColdTop(start, scans, matchScans);
    const requestedDetections = detections.filter(({scan}) => requestedScans.has(scan));
    const points = toTrackPoints(requestedDetections, viewpoint);
    return {points, loss: lossReason ? {scanTime: points[points.length - 1].scanTime, reason: lossReason} : null};
  }

  const [backward, forward] = await Promise.all([
    trackOneDirection(sectorScans.filter(scan => scan.time < startScan.time).reverse()),
    trackOneDirection(sectorScans.filter(scan => scan.time > startScan.time)),
  ]);
  const points = [...backward.points.toReversed(), ...forward.points.slice(1)];
  return {points, motion: getTrackMotion(points), lostBefore: backward.loss, lostAfter: forward.loss};
}
