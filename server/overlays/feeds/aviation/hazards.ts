import type {PropertiesOf, Shape} from '@skyperch/domain/overlays/overlay';
import {numberField} from '@skyperch/server/overlays/parsing/fields';
import type {Position} from 'geojson';
import {z} from 'zod';

type Hazard = PropertiesOf<'aviation-hazard'>['hazard'];

const HAZARDS: [code: RegExp, hazard: Hazard, name: string][] = [
  [/^(CONVECTIVE|TS)/, 'thunderstorms', 'Thunderstorms'],
  [/^TURB-HI/, 'turbulence', 'High-Level Turbulence'],
  [/^TURB-LO/, 'turbulence', 'Low-Level Turbulence'],
  [/^TURB/, 'turbulence', 'Turbulence'],
  [/^MTW/, 'turbulence', 'Mountain Waves'],
  [/^IC/, 'icing', 'Icing'],
  [/^(VA|ASH)/, 'ash', 'Volcanic Ash'],
  [/^TC/, 'cyclone', 'Tropical Cyclone'],
  [/^(DS|SS)/, 'dust', 'Dust or Sand'],
  [/^IFR/, 'ifr', 'IFR Conditions'],
  [/^MT_OBSC/, 'mountain-obscuration', 'Mountain Obscuration'],
  [/^SFC_WI?ND/, 'wind', 'Strong Surface Wind'],
  [/^LLWS/, 'wind', 'Low-Level Wind Shear'],
  [/^M_FZLVL/, 'freezing-level', 'Multiple Freezing Levels'],
  [/^FZLVL/, 'freezing-level', 'Freezing Level'],
];

const pathSchema = z.array(z.object({lat: numberField, lon: numberField}).transform(({lat, lon}) => [lon, lat])).min(1);
/** One list of points, or several. */
export const pathsSchema = z.union([pathSchema.transform(path => [path]), z.array(pathSchema).min(1)]);

export function nameHazard(code: string): {hazard: Hazard; name: string} {
  const [, hazard = 'other', name = code] = HAZARDS.find(([pattern]) => pattern.test(code.toUpperCase())) ?? [];
  return {hazard, name};
}

export function hazardShape(paths: Position[][], geometryKind?: string): Shape {
  if (paths[0].length === 1) return {type: 'Point', coordinates: paths[0][0]};
  if (paths[0].length === 2 || geometryKind?.toUpperCase() === 'LINE') return {type: 'MultiLineString', coordinates: paths};
  return {type: 'MultiPolygon', coordinates: paths.map(path => [path])};
}
