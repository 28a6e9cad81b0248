import {bboxContains, type Bbox} from '@skyperch/domain/geo/coordinates';
import {clamp} from '@skyperch/domain/numbers';
import {COVERAGE} from '@skyperch/map/boundaries/coverage';
import type {Geometry, MultiLineString, Polygon, Position} from 'geojson';
import {quantize} from 'topojson-client';
import {topology} from 'topojson-server';
import {presimplify} from 'topojson-simplify';
import type {Objects, Topology} from 'topojson-specification';

const KM_PER_DEGREE = 111;
const CELL_DEGREES = 3;
const QUANTUM_DEGREES = 0.002;
/** The areas that have state and metro views. */
const HIGH_DETAIL_BOXES: Bbox[] = [
  [-161, 12, -59, 51],
  [-155, 56, -132, 66],
];

function isCovered([lon]: Position): boolean {
  return lon >= COVERAGE.west && lon <= COVERAGE.east;
}

/** COVERAGE includes Asia and Oceania at their longitude minus 360°. */
function getWorldCopies(line: Position[]): Position[][] {
  return [line, line.map(([lon, lat]) => [lon - 360, lat])];
}

function getPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

function getLines(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiLineString' ? geometry.coordinates : getPolygons(geometry).flat();
}

/** Natural Earth splits land at 180° and at the pole. Those edges are not coastline. */
function isCut(from: Position, to: Position): boolean {
  return [from, to].every(([lon]) => Math.abs(lon + 180) < 1e-6) || to[1] < COVERAGE.south;
}

export function clipLines(geometry: Geometry): Position[][] {
  const parts: Position[][] = [];
  for (const line of getLines(geometry).flatMap(getWorldCopies)) {
    for (const [index, position] of line.entries()) {
      if (!isCovered(position)) continue;
      if (index === 0 || !isCovered(line[index - 1]) || isCut(line[index - 1], position)) parts.push([]);
      parts[parts.length - 1].push(position);
    }
  }
  return parts.filter(part => part.length > 1);
}

/** Clamps vertices to COVERAGE. */
export function clampPolygons(geometry: Geometry): Polygon[] {
  const clampPosition = ([lon, lat]: Position): Position => [clamp(lon, COVERAGE.west, COVERAGE.east), clamp(lat, COVERAGE.south, COVERAGE.north)];
  return getPolygons(geometry)
    .flatMap(rings => [0, 1].map(turn => rings.map(ring => getWorldCopies(ring)[turn]).filter(ring => ring.some(isCovered))))
    .filter(rings => rings.length > 0)
    .map(rings => ({type: 'Polygon', coordinates: rings.map(ring => ring.map(clampPosition))}));
}

/** Groups lines by grid cell, which reduces the number of draw calls. */
export function bundleLines(lines: Position[][]): MultiLineString[] {
  const cells = new Map<string, Position[][]>();
  for (const line of lines) {
    const cell = line[0].map(degrees => Math.floor(degrees / CELL_DEGREES)).join();
    cells.set(cell, [...(cells.get(cell) ?? []), line]);
  }
  return [...cells.values()].map(coordinates => ({type: 'MultiLineString', coordinates}));
}

/** Simplifies with a tolerance of `highDetailKm` inside HIGH_DETAIL_BOXES and `defaultKm` elsewhere. */
export function toTopology(objects: Record<string, Geometry[]>, highDetailKm: number, defaultKm: number = highDetailKm): Topology {
  const collections = Object.entries(objects).map(([name, geometries]): [string, Geometry] => [name, {type: 'GeometryCollection', geometries}]);
  const weighted = presimplify(topology(Object.fromEntries(collections)) as Topology<Objects>);
  function isSignificant([lon, lat, area]: Position): boolean {
    const kilometers = HIGH_DETAIL_BOXES.some(box => bboxContains(box, {lat, lon})) ? highDetailKm : defaultKm;
    // Antarctica's clamped southern edge keeps its vertices, so that no segment spans more than 180°.
    return lat === COVERAGE.south || area >= (kilometers / KM_PER_DEGREE) ** 2;
  }
  const arcs = weighted.arcs.map(arc => arc.filter(isSignificant).map(([lon, lat]) => [lon, lat]));
  return quantize({...weighted, arcs}, {scale: [QUANTUM_DEGREES, QUANTUM_DEGREES], translate: [-100, 40]});
}
