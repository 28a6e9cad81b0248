import {wrapLongitude} from '@skyperch/domain/geo/coordinates';
import {interpolate} from '@skyperch/domain/numbers';
import type {Position} from 'geojson';

/** Makes every step take the short way round, and moves the line so that a crossing of the antimeridian lies at +180°. */
function unwrap(line: Position[]): Position[] {
  let previous = line[0][0];
  const continuous = line.map(([lon, lat]) => [(previous = lon - 360 * Math.round((lon - previous) / 360)), lat]);
  const west = continuous.reduce((least, [lon]) => Math.min(least, lon), Infinity);
  const shift = Math.round(wrapLongitude(west) - west);
  return continuous.map(([lon, lat]) => [lon + shift, lat]);
}

/** The runs of a line that lie west of the antimeridian, and those east of it. */
function cut(line: Position[]): Position[][][] {
  const sides: Position[][][] = [[], []];
  let run: Position[] = [];
  let side: number | undefined;
  for (const [lon, lat] of unwrap(line)) {
    if (Number(lon > 180) !== side) {
      const crossing = run.slice(-1).map(([lastLon, lastLat]) => [180, interpolate(lastLat, lat, (180 - lastLon) / (lon - lastLon))]);
      run.push(...crossing);
      side = Number(lon > 180);
      sides[side].push((run = crossing));
    }
    run.push([lon, lat]);
  }
  return sides.map((runs, turns) => runs.map(points => points.map(([lon, lat]) => [lon - 360 * turns, lat])));
}

export function splitLine(line: Position[]): Position[][] {
  return cut(line).flat();
}

export function splitPolygon(rings: Position[][]): Position[][][] {
  const cutRings = rings.map(cut);
  return [0, 1].map(side => cutRings.map(sides => sides[side].flat())).filter(([outline]) => outline.length > 0);
}
