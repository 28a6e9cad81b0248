import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import {latLonSchema} from '@skyperch/domain/geo/coordinates';
import {createTable, MOISTURE_COLORS, THERMAL_COLORS, WIND_COLORS} from '@skyperch/domain/grids/modelVariables';
import {isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

export const crossSectionVariableSchema = z.enum(['theta-e', 'theta', 'temperature', 'dewpoint', 'humidity', 'wind', 'vertical-velocity']);
export type CrossSectionVariable = z.infer<typeof crossSectionVariableSchema>;

const LIGHT_WIND_COLOR = '#e4eef5';
const ASCENT_TO_DESCENT_COLORS = ['#8f1152', '#d92b2b', '#f5a54a', '#f2efe6', '#7cc7f0', '#2c5fd6', '#2b2f8f'];

export const CROSS_SECTION_VARIABLES: Record<CrossSectionVariable, {name: string; decimals: number; colorTable: ColorTable}> = {
  'theta-e': {name: 'Theta-e', decimals: 1, colorTable: createTable('K', THERMAL_COLORS, 280, 372, 4)},
  theta: {name: 'Theta', decimals: 1, colorTable: createTable('K', THERMAL_COLORS, 268, 368, 4)},
  temperature: {name: 'Temperature', decimals: 1, colorTable: createTable('°C', THERMAL_COLORS, -75, 40, 5)},
  dewpoint: {name: 'Dewpoint', decimals: 1, colorTable: createTable('°C', MOISTURE_COLORS, -60, 30, 5)},
  humidity: {name: 'Humidity', decimals: 0, colorTable: createTable('%', MOISTURE_COLORS.slice(0, -1), 0, 100, 10)},
  wind: {name: 'Wind speed', decimals: 0, colorTable: createTable('kt', [LIGHT_WIND_COLOR, ...WIND_COLORS], 0, 150, 10)},
  'vertical-velocity': {name: 'Vertical velocity', decimals: 2, colorTable: createTable('Pa/s', ASCENT_TO_DESCENT_COLORS, -2, 2, 0.25)},
};

/** `positions`, `distances`, `groundPressures` and `groundValues` have one entry for each column. */
export const crossSectionSchema = z.object({
  validTime: isoTimeSchema,
  runTime: isoTimeSchema,
  variable: crossSectionVariableSchema,
  unit: z.string(),
  positions: z.array(latLonSchema).min(2),
  /** Kilometers from the start of the line, evenly spaced. */
  distances: z.array(z.number()).min(2),
  /** In hPa, highest pressure first. */
  pressures: z.array(z.number()).min(1),
  /** Indexed by pressure, then by column. Null below ground. */
  values: z.array(z.array(z.number().nullable())),
  groundPressures: z.array(z.number()),
  groundValues: z.array(z.number()),
});
export type CrossSection = z.infer<typeof crossSectionSchema>;
