import {bboxCenter, bboxWidth, wrapLongitude, type Bbox} from '@skyperch/domain/geo/coordinates';
import {groundToAngles, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {clamp} from '@skyperch/domain/numbers';
import {SATELLITES, satelliteSchema, type Satellite} from '@skyperch/domain/satellites';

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
