import {computeModelFields, MODEL_GRID, MODEL_LEVELS} from '@skyperch/dev/noaa/grids/modelFields';
import {packSimple, writeGribMessage} from '@skyperch/dev/noaa/grids/writeGrib';
import {HOUR, toIsoTime} from '@skyperch/domain/time';
import {describeStoredField, type ModelLevel, type StoredFieldName} from '@skyperch/server/grids/model/storedFields';

const RAP_HOST = 'noaa-rap-pds.s3.amazonaws.com';

export interface RapForecast {
  runTime: number;
  forecastHour: number;
}

interface MessageLayout {
  names: StoredFieldName[];
  level: ModelLevel;
}

type GetValues = (name: StoredFieldName, level: ModelLevel) => Float32Array | undefined;

// As in RAP, the two wind components share a message.
const ISOBARIC_MESSAGES: StoredFieldName[][] = [['HGT'], ['TMP'], ['RH'], ['VVEL'], ['UGRD', 'VGRD']];
const SURFACE_MESSAGES: StoredFieldName[][] = [['MSLMA'], ['PRES'], ['HGT'], ['TMP'], ['RH'], ['UGRD', 'VGRD'], ['CAPE'], ['CIN'], ['PWAT'], ['HLCY']];
const MESSAGES: MessageLayout[] = [
  ...MODEL_LEVELS.flatMap(level => ISOBARIC_MESSAGES.map(names => ({names, level}))),
  ...SURFACE_MESSAGES.map(names => ({names, level: 'surface' as const})),
];

const ZEROS = packSimple(new Float32Array(MODEL_GRID.width * MODEL_GRID.height));

function writeMessage({runTime, forecastHour}: RapForecast, {names, level}: MessageLayout, getValues: GetValues): Buffer {
  const fields = names.map(name => {
    const values = getValues(name, level);
    return {product: describeStoredField(name, level).product, values: values ? packSimple(values) : ZEROS};
  });
  return writeGribMessage({grid: MODEL_GRID, referenceTime: runTime, forecastHour, fields});
}

/** Message sizes do not depend on the values, so a file can be listed and indexed before it is written. */
const MESSAGE_SIZES = MESSAGES.map(message => writeMessage({runTime: 0, forecastHour: 0}, message, () => undefined).length);

export const RAP_FILE_SIZE = MESSAGE_SIZES.reduce((sum, size) => sum + size);

export function getRapAddress({runTime, forecastHour}: RapForecast): string {
  return toIsoTime(runTime).replace(/^(....)-(..)-(..)T(..).*/, `${RAP_HOST}/rap.$1$2$3/rap.t$4z.awp130pgrbf0${forecastHour}.grib2`);
}

/** Fields for which `getValues` returns undefined are zero. */
export function writeRapFile(forecast: RapForecast, getValues: GetValues): Buffer {
  return Buffer.concat(MESSAGES.map(message => writeMessage(forecast, message, getValues)));
}

export function writeSimulatedRap(forecast: RapForecast): Buffer {
  const fields = computeModelFields(forecast.runTime + forecast.forecastHour * HOUR);
  return writeRapFile(forecast, (name, level) => fields.get(level)?.[name]);
}

export function writeRapIndex({runTime, forecastHour}: RapForecast): string {
  const run = toIsoTime(runTime).slice(0, 13).replace(/\D/g, '');
  const step = forecastHour === 0 ? 'anl' : `${forecastHour} hour fcst`;
  let text = '';
  let offset = 0;
  MESSAGES.forEach(({names, level}, messageIndex) => {
    names.forEach((name, fieldIndex) => {
      const fieldNumber = names.length > 1 ? `${messageIndex + 1}.${fieldIndex + 1}` : messageIndex + 1;
      text += `${fieldNumber}:${offset}:d=${run}:${describeStoredField(name, level).indexKey}:${step}:\n`;
    });
    offset += MESSAGE_SIZES[messageIndex];
  });
  return text;
}
