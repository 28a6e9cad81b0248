import {bboxCenter, bboxWidth, wrapLongitude, type Bbox} from '@skyperch/domain/geo/coordinates';
import {groundToAngles, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {clamp, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {SATELLITES, satelliteSchema, type Satellite} from '@skyperch/domain/satellites';

// Beyond 70° of arc from the point below the satellite, pixels are smeared to five times their length.
const USEFUL_ARC_COSINE = Math.cos(70 * RADIANS_PER_DEGREE);

const degreesEastOfCenter = (satellite: Satellite, bbox: Bbox): number => wrapLongitude(SATELLITES[satellite].longitude - bboxCenter(bbox).lon);

function seesAnyOf(satellite: Satellite, bbox: Bbox): boolean {
  const halfWidth = bboxWidth(bbox) / 2;
  const nearest = {lat: clamp(0, bbox[1], bbox[3]), lon: bboxCenter(bbox).lon + clamp(degreesEastOfCenter(satellite, bbox), -halfWidth, halfWidth)};
  return groundToAngles(nominalViewpoint(SATELLITES[satellite].longitude), nearest) !== null;
}

/** The satellites that see any part of the box, the one with the better angle first. */
export function satellitesSeeing(bbox: Bbox): Satellite[] {
  return satelliteSchema.options
    .filter(satellite => seesAnyOf(satellite, bbox))
    .sort((first, second) => Math.abs(degreesEastOfCenter(first, bbox)) - Math.abs(degreesEastOfCenter(second, bbox)));
}

function seesWell(satellite: Satellite, bbox: Bbox): boolean {
  const farthestLatitude = Math.max(Math.abs(bbox[1]), Math.abs(bbox[3]));
  const farthestLongitude = Math.abs(degreesEastOfCenter(satellite, bbox)) + bboxWidth(bbox) / 2;
  return Math.cos(farthestLatitude * RADIANS_PER_DEGREE) * Math.cos(farthestLongitude * RADIANS_PER_DEGREE) >= USEFUL_ARC_COSINE;
}

/** The satellite with the better angle on the box, and the other too where its picture of the whole box is worth having. */
export function usefulSatellites(bbox: Bbox): Satellite[] {
  return satellitesSeeing(bbox).filter((satellite, rank) => rank === 0 || seesWell(satellite, bbox));
}
