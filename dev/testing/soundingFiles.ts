import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';
import {readFileSync} from 'node:fs';

const MISSING_VALUE = -9999;
const WYOMING_COLUMN_WIDTH = 7;

// Each parser returns rows of pressure, height, temperature, dewpoint, wind direction and wind speed.

function parseSpc(text: string): number[][] {
  const [, table] = text.split(/%RAW%|%END%/);
  return table.split('\n').map(line => line.split(',').map(parseFloat));
}

function parseWyoming(text: string): number[][] {
  const readColumn = (line: string, column: number): number => parseFloat(line.slice(column * WYOMING_COLUMN_WIDTH, (column + 1) * WYOMING_COLUMN_WIDTH));
  return text.split('\n').map(line => [0, 1, 2, 3, 6, 7].map(column => readColumn(line, column)));
}

/** Reads the first time step only. */
function parseBufkit(text: string): number[][] {
  const valuesPerRow = 10;
  const [, table] = text.split(/^CFRL HGHT/m);
  const values = table.split('STID')[0].trim().split(/\s+/).map(Number);
  return Array.from({length: values.length / valuesPerRow}, (_, row) => [0, 9, 1, 3, 5, 6].map(column => values[row * valuesPerRow + column]));
}

function parseRows(text: string): number[][] {
  if (text.includes('%RAW%')) return parseSpc(text);
  return text.includes('SNPARM') ? parseBufkit(text) : parseWyoming(text);
}

/** Reads an SPC, BUFKIT or University of Wyoming sounding. Drops levels without a temperature or dewpoint. Missing winds are NaN. */
export function readSoundingFile(path: string): SoundingLevel[] {
  return parseRows(readFileSync(path, 'utf8'))
    .map(row => row.map(value => (value === MISSING_VALUE ? NaN : value)))
    .map(([pressure, height, temperature, dewpoint, windDirection, windSpeed]) => ({pressure, height, temperature, dewpoint, windDirection, windSpeed}))
    .filter(level => [level.pressure, level.temperature, level.dewpoint].every(Number.isFinite));
}
