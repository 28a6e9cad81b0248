import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround, groundToAngles, nominalViewpoint, type ScanAngles, type Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import {interpolate, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {SATELLITES, type Satellite} from '@skyperch/domain/satellites';

// GLM positions lie on the lightning ellipsoid, an assumed cloud-top surface, so they are already corrected for parallax. ABI imagery is not.

/** Heights of the lightning ellipsoid above the ground, in meters. */
const POLAR_HEIGHT = 6000;
const EQUATORIAL_HEIGHT = 14_000;
const ORIGINAL_EQUATORIAL_HEIGHT = 16_000;
const ELLIPSOID_REVISION_TIME = Date.parse('2018-10-15T00:00:00Z');

/** Converts between coordinates and the satellite's scan angles. Both return null beyond the limb. */
export interface Navigation {
  toAngles: (point: LatLon) => ScanAngles | null;
  toPoint: (angles: ScanAngles) => LatLon | null;
}

function getSquaredAxisRatio({equatorialRadius, polarRadius}: Viewpoint): number {
  return (equatorialRadius / polarRadius) ** 2;
}

/** For positions as uncorrected imagery shows them. */
export function createImageryNavigation(satellite: Satellite): Navigation {
  const viewpoint = nominalViewpoint(SATELLITES[satellite].longitude);
  return {toAngles: point => groundToAngles(viewpoint, point), toPoint: angles => anglesToGround(viewpoint, angles)};
}

/** For positions as a GLM file of `time` states them. */
export function createGlmNavigation(satellite: Satellite, time: number): Navigation {
  const equatorialHeight = time < ELLIPSOID_REVISION_TIME ? ORIGINAL_EQUATORIAL_HEIGHT : EQUATORIAL_HEIGHT;
  const earth = nominalViewpoint(SATELLITES[satellite].longitude);
  const ellipsoid = {...earth, height: earth.height - equatorialHeight, equatorialRadius: earth.equatorialRadius + equatorialHeight, polarRadius: earth.polarRadius + POLAR_HEIGHT};
  // The two ellipsoids share geocentric latitudes, but their geodetic latitudes differ.
  const tangentRatio = getSquaredAxisRatio(earth) / getSquaredAxisRatio(ellipsoid);
  return {
    toAngles: point => groundToAngles(earth, point, interpolate(equatorialHeight, POLAR_HEIGHT, Math.sin(point.lat * RADIANS_PER_DEGREE) ** 2)),
    toPoint: angles => {
      const point = anglesToGround(ellipsoid, angles);
      return point && {lat: Math.atan(tangentRatio * Math.tan(point.lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE, lon: point.lon};
    },
  };
}
