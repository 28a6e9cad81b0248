import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {computeNodeValues, interpolateNodes, isBelowGround, type ModelField} from '@skyperch/server/grids/model/modelField';
import {createColorLookup, LOOKUP_OFFSET} from '@skyperch/server/grids/pictures/colorLookup';
import type {PaintTarget} from '@skyperch/server/grids/pictures/pictureProvider';
import {createPositionMesh} from '@skyperch/server/grids/pictures/positionMesh';
import {paintOnCanvas} from '@skyperch/server/render/canvas';
import {NO_COLOR} from '@skyperch/server/render/painting/painter';

/** A worker task. `colorTable` has bands of equal width. Pixels where the level is below ground stay transparent. */
export function paintModelField({field, colorTable, target: {canvas, block}}: {field: ModelField; colorTable: ColorTable; target: PaintTarget}): void {
  const [[lastBandStart], [lastBandEnd]] = colorTable.stops.slice(-2);
  const bandWidth = lastBandEnd - lastBandStart;
  const lookup = createColorLookup(colorTable, bandWidth);

  const values = computeNodeValues(field);
  const readNode = (index: number): number => values[index];

  const mesh = createPositionMesh(block, createGridProjection(field.grid).toGrid);
  const [readColumns, readRows] = [mesh.createReader(0), mesh.createReader(1)];
  const colors = new Int32Array(block.width);
  paintOnCanvas(canvas, block, pixelRow => {
    const columns = readColumns(pixelRow);
    const rows = readRows(pixelRow);
    for (let index = 0; index < colors.length; index++) {
      const position = {column: columns[index], row: rows[index]};
      const value = isBelowGround(field, position) ? NaN : interpolateNodes(field.grid, readNode, position);
      colors[index] = Number.isNaN(value) ? NO_COLOR : lookup[LOOKUP_OFFSET + Math.floor(value / bandWidth)];
    }
    return colors;
  });
}
