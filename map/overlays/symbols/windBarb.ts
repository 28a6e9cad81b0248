import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {getDestination} from '@skyperch/domain/geo/greatCircle';
import {createWindBarb} from '@skyperch/domain/thermodynamics/windBarb';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import type {Coordinate} from 'ol/coordinate.js';

const BARB_LENGTH = 29;
const BARB_LINE = {color: COLORS.text, width: 1.6, casing: COLORS.page};
const DIRECTION_STEP_KM = 5;

const barbPaths = new Map<number, {outline: Path2D; pennants: Path2D}>();

function getBarbPaths(knots: number): {outline: Path2D; pennants: Path2D} {
  const cached = barbPaths.get(knots);
  if (cached) return cached;
  const {lines, pennants} = createWindBarb(knots, BARB_LENGTH);
  const paths = {outline: new Path2D(lines + pennants), pennants: new Path2D(pennants)};
  barbPaths.set(knots, paths);
  return paths;
}

/** Converts a true `bearing` at `position` to radians clockwise from the top of the screen. */
export function getScreenAngle(position: LatLon, bearing: number, projection: MapProjection): number {
  const [fromX, fromY] = projection.projectNearest(position);
  const [toX, toY] = projection.projectNearest(getDestination(position, bearing, DIRECTION_STEP_KM));
  return Math.atan2(toX - fromX, toY - fromY);
}

/** Draws nothing for a variable or missing wind. */
export function drawWindBarb(surface: Surface, coordinate: Coordinate, {windDirection, windKt}: {windDirection?: number; windKt?: number}, projection: MapProjection): void {
  const position = projection.unproject(coordinate);
  if (!position || windDirection === undefined || windKt === undefined) return;

  const {outline, pennants} = getBarbPaths(Math.round(windKt));
  surface.drawAt(surface.toPixel(coordinate), getScreenAngle(position, windDirection, projection), () => {
    // Feathers point toward low pressure, which is on the other side in the southern hemisphere.
    if (position.lat < 0) surface.context.scale(-1, 1);
    surface.strokePaths([outline], BARB_LINE);
    surface.fillPath(pennants, BARB_LINE.color);
  });
}
