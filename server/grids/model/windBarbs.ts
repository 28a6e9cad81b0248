import {bboxContains, type Bbox} from '@skyperch/domain/geo/coordinates';
import type {WindBarb} from '@skyperch/domain/overlays/featureBatches';
import {getWindDirection} from '@skyperch/domain/thermodynamics/wind';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {createNodeReader, getNearestNodeIndex, isBelowGround, type ModelField} from '@skyperch/server/grids/model/modelField';
import {findNodeWindow} from '@skyperch/server/grids/model/nodeWindow';
import type {NodeReader} from '@skyperch/server/grids/model/quantities';

/** Reads the direction that the wind blows from, in whole degrees true. `field` is of the quantity `wind`. */
export function createDirectionReader(field: ModelField): NodeReader {
  const readEast = createNodeReader({...field, quantity: 'wind-east'});
  const readNorth = createNodeReader({...field, quantity: 'wind-north'});
  return index => Math.round(getWindDirection({u: readEast(index), v: readNorth(index)}));
}

/** The wind at evenly spaced nodes in `bbox` that are above ground. */
export function listWindBarbs(field: ModelField, bbox: Bbox | undefined, maxCount: number): WindBarb[] {
  const {columns, rows} = findNodeWindow(field.grid, bbox, maxCount);
  const {toGround} = createGridProjection(field.grid);
  const readKnots = createNodeReader(field);
  const readDirection = createDirectionReader(field);
  return rows.flatMap(row =>
    columns.flatMap(column => {
      const index = getNearestNodeIndex(field.grid, {column, row});
      const barb = {...toGround({column, row}), windDirection: readDirection(index), windKt: readKnots(index)};
      return Number.isFinite(barb.windKt) && !isBelowGround(field, {column, row}) && (!bbox || bboxContains(bbox, barb)) ? barb : [];
    }),
  );
}
