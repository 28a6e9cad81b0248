import {clamp} from '@skyperch/domain/numbers';
import {decodeRows} from '@skyperch/server/grib/decodeValues';
import {GribError} from '@skyperch/server/grib/gribError';
import type {GribGrid} from '@skyperch/server/grib/gridDefinition';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {readFields} from '@skyperch/server/grib/readFields';
import {attributeGribErrors} from '@skyperch/server/grids/gribDamage';
import {paintSparseGrid} from '@skyperch/server/grids/pictures/paintSparseGrid';
import type {PaintTarget} from '@skyperch/server/grids/pictures/pictureProvider';
import {MAX_CODE, NO_COVERAGE, NONE_DETECTED, SEGMENT_LENGTH, SparseGridBuilder, type SparseGrid} from '@skyperch/server/grids/pictures/sparseGrid';
import {RADAR_LAYERS, type RadarLayerId} from '@skyperch/server/grids/radar/radarProducts';
import type {SourceFile} from '@skyperch/server/sources/sourceFile';
import {gunzipSync} from 'node:zlib';

/** MRMS packs these products in tenths or whole units. */
const PRECISION = 0.1;
const MAX_MESSAGE_BYTES = 64 * 1024 * 1024;

/** One decoded MRMS file. */
export interface Mosaic {
  layerId: RadarLayerId;
  grid: GribGrid;
  cells: SparseGrid;
}

type EncodeValue = (value: number) => number;

function gunzipMessage(bytes: Uint8Array): Buffer {
  try {
    return gunzipSync(bytes, {maxOutputLength: MAX_MESSAGE_BYTES});
  } catch (error) {
    throw new GribError(`the gzip data does not inflate (${String(error)})`);
  }
}

function createEncoder(layerId: RadarLayerId): EncodeValue {
  const {noneDetectedValue, noCoverageValue} = RADAR_LAYERS[layerId];
  return value => {
    if (value === noneDetectedValue) return NONE_DETECTED;
    if (value === noCoverageValue || Number.isNaN(value)) return NO_COVERAGE;
    return clamp(Math.round(value / PRECISION), NONE_DETECTED + 1, MAX_CODE);
  };
}

function isUniform(values: Float32Array, start: number, end: number): boolean {
  const firstValue = values[start];
  for (let index = start + 1; index < end; index++) if (values[index] !== firstValue) return false;
  return true;
}

function addRow(builder: SparseGridBuilder, values: Float32Array, row: number, encodeValue: EncodeValue): void {
  for (let start = 0; start < values.length; start += SEGMENT_LENGTH) {
    const end = Math.min(start + SEGMENT_LENGTH, values.length);
    const uniformCode = isUniform(values, start, end) ? encodeValue(values[start]) : undefined;
    if (uniformCode === NO_COVERAGE) builder.markSegmentUncovered(start, row);
    else if (uniformCode !== NONE_DETECTED) for (let column = start; column < end; column++) builder.setCode(column, row, encodeValue(values[column]));
  }
}

/** A worker task. `bytes` is the content of `file`. */
export function decodeMosaic({layerId, file, bytes}: {layerId: RadarLayerId; file: SourceFile; bytes: Uint8Array}): Promise<Mosaic> {
  return attributeGribErrors(file, async () => {
    const [field] = readFields(gunzipMessage(bytes));
    const builder = new SparseGridBuilder(field.grid.width, field.grid.height, PRECISION);
    const encodeValue = createEncoder(layerId);
    await decodeRows(field, (values, row) => addRow(builder, values, row, encodeValue));
    return {layerId, grid: field.grid, cells: builder.build()};
  });
}

/** A worker task. */
export function paintMosaic({mosaic, target}: {mosaic: Mosaic; target: PaintTarget}): void {
  paintSparseGrid(target, mosaic.cells, createGridProjection(mosaic.grid), RADAR_LAYERS[mosaic.layerId]);
}
