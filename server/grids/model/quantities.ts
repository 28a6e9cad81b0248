import type {ModelVariableId} from '@skyperch/domain/grids/modelVariables';
import {getDewpoint} from '@skyperch/domain/thermodynamics/moisture';
import {KNOTS_PER_METER_PER_SECOND, ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';
import type {LambertGrid} from '@skyperch/server/grib/gridDefinition';
import {getGridGeometry} from '@skyperch/server/grids/model/gridGeometry';
import {PASCALS_PER_HECTOPASCAL, type StoredFieldName} from '@skyperch/server/grids/model/storedFields';

const VORTICITY_UNIT = 1e-5;

/** The catalog's variables in their own units, the true wind components in m/s, and surface pressure in hPa. */
export type ModelQuantity = ModelVariableId | 'wind-east' | 'wind-north' | 'pressure';

export type NodeReader = (nodeIndex: number) => number;

interface QuantityDefinition {
  inputs: StoredFieldName[];
  createReader: (inputs: Float32Array[], grid: LambertGrid) => NodeReader;
}

function defineStoredQuantity(name: StoredFieldName, convertUnit: (value: number) => number = value => value): QuantityDefinition {
  return {inputs: [name], createReader: inputs => index => convertUnit(inputs[0][index])};
}

function createDewpointReader([kelvin, humidity]: Float32Array[]): NodeReader {
  return index => getDewpoint(kelvin[index] - ZERO_CELSIUS_IN_KELVIN, humidity[index]);
}

function createWindSpeedReader([u, v]: Float32Array[]): NodeReader {
  return index => Math.sqrt(u[index] ** 2 + v[index] ** 2) * KNOTS_PER_METER_PER_SECOND;
}

function createEastWindReader([u, v]: Float32Array[], grid: LambertGrid): NodeReader {
  const angles = getGridGeometry(grid).convergenceAngles;
  return index => u[index] * Math.cos(angles[index]) + v[index] * Math.sin(angles[index]);
}

function createNorthWindReader([u, v]: Float32Array[], grid: LambertGrid): NodeReader {
  const angles = getGridGeometry(grid).convergenceAngles;
  return index => v[index] * Math.cos(angles[index]) - u[index] * Math.sin(angles[index]);
}

/** f + m² (∂(v/m)/∂x − ∂(u/m)/∂y), where m is the map factor. Differences are centered, and one-sided on the edges. */
function createVorticityReader([u, v]: Float32Array[], grid: LambertGrid): NodeReader {
  const {width, columnStep, rowStep} = grid;
  const {mapFactors, coriolisParameters} = getGridGeometry(grid);
  const getDifference = (component: Float32Array, from: number, to: number): number => component[to] / mapFactors[to] - component[from] / mapFactors[from];
  return index => {
    const previousColumn = index % width > 0 ? index - 1 : index;
    const nextColumn = index % width < width - 1 ? index + 1 : index;
    const previousRow = index >= width ? index - width : index;
    const nextRow = index + width < u.length ? index + width : index;
    const dvdx = getDifference(v, previousColumn, nextColumn) / ((nextColumn - previousColumn) * columnStep);
    const dudy = getDifference(u, previousRow, nextRow) / (((nextRow - previousRow) / width) * rowStep);
    return (coriolisParameters[index] + mapFactors[index] ** 2 * (dvdx - dudy)) / VORTICITY_UNIT;
  };
}

export const QUANTITIES: Record<ModelQuantity, QuantityDefinition> = {
  height: defineStoredQuantity('HGT'),
  temperature: defineStoredQuantity('TMP', kelvin => kelvin - ZERO_CELSIUS_IN_KELVIN),
  dewpoint: {inputs: ['TMP', 'RH'], createReader: createDewpointReader},
  humidity: defineStoredQuantity('RH'),
  wind: {inputs: ['UGRD', 'VGRD'], createReader: createWindSpeedReader},
  'wind-east': {inputs: ['UGRD', 'VGRD'], createReader: createEastWindReader},
  'wind-north': {inputs: ['UGRD', 'VGRD'], createReader: createNorthWindReader},
  'vertical-velocity': defineStoredQuantity('VVEL'),
  vorticity: {inputs: ['UGRD', 'VGRD'], createReader: createVorticityReader},
  pressure: defineStoredQuantity('PRES', pascals => pascals / PASCALS_PER_HECTOPASCAL),
  'sea-level-pressure': defineStoredQuantity('MSLMA', pascals => pascals / PASCALS_PER_HECTOPASCAL),
  cape: defineStoredQuantity('CAPE'),
  cin: defineStoredQuantity('CIN'),
  helicity: defineStoredQuantity('HLCY'),
  'precipitable-water': defineStoredQuantity('PWAT'),
};
