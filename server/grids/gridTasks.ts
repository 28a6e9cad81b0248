import {buildLightningGrid, paintLightning} from '@skyperch/server/grids/lightning/lightningGrid';
import {readGlmCells} from '@skyperch/server/grids/lightning/readGlmCells';
import {readGlmFlashes} from '@skyperch/server/grids/lightning/readGlmFlashes';
import {selectFlashes} from '@skyperch/server/grids/lightning/selectFlashes';
import {traceContours} from '@skyperch/server/grids/model/contours';
import {decodeModelMessage} from '@skyperch/server/grids/model/decodeModelMessage';
import {paintModelField} from '@skyperch/server/grids/model/paintModelField';
import {decodeMosaic, paintMosaic} from '@skyperch/server/grids/radar/mosaic';

/** The decoding and drawing of gridded layers, which run in the renderer's worker threads. */
export const GRID_TASKS = {
  decodeMosaic,
  paintMosaic,
  readGlmFlashes,
  selectFlashes,
  readGlmCells,
  buildLightningGrid,
  paintLightning,
  decodeModelMessage,
  paintModelField,
  traceContours,
};
