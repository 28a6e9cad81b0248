import type {TiledPicture} from '@skyperch/domain/frames';
import {EARTH_RADIUS_KM, wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround, groundToAngles, nominalViewpoint, type Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import {createRing, getDestination, getInitialBearing} from '@skyperch/domain/geo/greatCircle';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {SATELLITES, type Satellite} from '@skyperch/domain/satellites';
import type {Coordinate} from 'ol/coordinate.js';
import {getCenter} from 'ol/extent.js';
import {fromLonLat, toLonLat} from 'ol/proj.js';

/** Converts between latitude/longitude and the map meters of a picture's extent. */
export interface MapProjection {
  /** Equal for equivalent projections. */
  key: string;
  /** Null for a point beyond the limb. */
  project: (position: LatLon) => Coordinate | null;
  /** Clamps a point beyond the limb to the limb. */
  projectNearest: (position: LatLon) => Coordinate;
  /** Null for a point in space. */
  unproject: (coordinate: Coordinate) => LatLon | null;
  /** The limb, as a closed ring. */
  horizon: Coordinate[];
  /** The edge of the map. */
  outline: Coordinate[];
  /** Map meters per ground meter over the United States. */
  typicalScale: number;
}

// Just inside the true horizon, which is 81.3° from nadir.
const HORIZON_KM = 81.1 * RADIANS_PER_DEGREE * EARTH_RADIUS_KM;
const HORIZON_SIDES = 360;
const METERS_PER_DEGREE = fromLonLat([1, 0])[0];
const MERCATOR_LIMITS = {east: 100, north: 84};

function createGeostationary(viewpoint: Viewpoint): MapProjection {
  const nadir = {lat: 0, lon: viewpoint.longitude};
  function project(position: LatLon): Coordinate | null {
    const angles = groundToAngles(viewpoint, position);
    return angles && [angles.x * viewpoint.height, angles.y * viewpoint.height];
  }
  function projectNearest(position: LatLon): Coordinate {
    return project(position) ?? (project(getDestination(nadir, getInitialBearing(nadir, position), HORIZON_KM)) as Coordinate);
  }
  function unproject([x, y]: Coordinate): LatLon | null {
    return anglesToGround(viewpoint, {x: x / viewpoint.height, y: y / viewpoint.height});
  }
  const horizon = createRing(nadir, HORIZON_KM, HORIZON_SIDES).map(projectNearest);
  return {key: JSON.stringify(viewpoint), project, projectNearest, unproject, horizon, outline: horizon, typicalScale: 0.8};
}

/** The seam is opposite the satellite, not at 180°. `pictureX` selects the world copy that contains the picture. */
function createMercator(origin: number, satelliteLongitude: number, pictureX: number): MapProjection {
  const pictureOffset = pictureX / METERS_PER_DEGREE;
  const nadirOffset = pictureOffset + wrapLongitude(satelliteLongitude - origin - pictureOffset);
  function project({lat, lon}: LatLon): Coordinate {
    return fromLonLat([nadirOffset + wrapLongitude(lon - satelliteLongitude), lat]);
  }
  function unproject(coordinate: Coordinate): LatLon {
    const [offset, lat] = toLonLat(coordinate);
    return {lat, lon: wrapLongitude(origin + offset)};
  }
  function projectCorner(east: number, north: number): Coordinate {
    return project({lat: north * MERCATOR_LIMITS.north, lon: satelliteLongitude + east * MERCATOR_LIMITS.east});
  }
  const horizon = createRing({lat: 0, lon: satelliteLongitude}, HORIZON_KM, HORIZON_SIDES).map(project);
  const outline = [projectCorner(-1, -1), projectCorner(-1, 1), projectCorner(1, 1), projectCorner(1, -1), projectCorner(-1, -1)];
  return {key: `${origin} ${nadirOffset.toFixed(3)}`, project, projectNearest: project, unproject, horizon, outline, typicalScale: 1.25};
}

/** A picture's projection, or the satellite's nominal one while there is no picture. */
export function createProjection(satellite: Satellite, picture?: Pick<TiledPicture, 'projection' | 'extent'>, forceMercator: boolean = false): MapProjection {
  const nominal = nominalViewpoint(SATELLITES[satellite].longitude);
  if (!picture) return forceMercator ? createMercator(nominal.longitude, nominal.longitude, 0) : createGeostationary(nominal);

  const terms = new Map([...picture.projection.matchAll(/\+(\w+)=(\S+)/g)].map(([, name, value]) => [name, value]));
  const longitude = Number(terms.get('lon_0') ?? 0);
  switch (terms.get('proj')) {
    case 'geos':
      return createGeostationary({...nominal, longitude, height: Number(terms.get('h'))});
    case 'merc':
      return createMercator(longitude, nominal.longitude, getCenter(picture.extent)[0]);
    default:
      throw new Error(`Unsupported picture.projection "${picture.projection}": expected +proj=geos or +proj=merc.`);
  }
}
