import {formatCompassPoint} from '@skyperch/domain/geo/compass';
import type {Motion} from '@skyperch/domain/overlays/severeProperties';
import {
  formatDistance,
  formatHeight,
  formatNumber,
  formatSize,
  formatSpeed,
  formatTemperature,
  KILOMETERS_PER_MILE,
  METERS_PER_FOOT,
  MILLIMETERS_PER_INCH,
  type UnitSystem,
} from '@skyperch/domain/units';

type FormatOptional<Value = number> = (value: Value | undefined) => string | undefined;

/** Formats feed values in the user's units. Each function returns undefined for an undefined value. */
export interface Formatter {
  celsius: FormatOptional;
  knots: FormatOptional;
  /** Rounds to a multiple of 5, as the National Hurricane Center's advisories do. */
  advisoryKnots: FormatOptional;
  feet: FormatOptional;
  miles: FormatOptional;
  inches: FormatOptional;
  millimeters: FormatOptional;
  hectopascals: FormatOptional;
  inchesOfMercury: FormatOptional;
  percent: FormatOptional;
  direction: FormatOptional;
  motion: FormatOptional<Motion>;
  /** For a range as the agency wrote it, such as "55-70 MPH" or "UP TO 1.25 IN". */
  issuedRange: FormatOptional<string>;
  /** For a unit that is the same in both systems. */
  quantity: (value: number | undefined, unit: string, decimals?: number) => string | undefined;
  wind: (knots: number | undefined, direction: number | undefined) => string | undefined;
}

const HECTOPASCALS_PER_INCH_OF_MERCURY = 33.8639;

function allowUndefined<Value = number>(format: (value: Value) => string): FormatOptional<Value> {
  return value => (value === undefined ? undefined : format(value));
}

function formatIssuedRange(text: string, units: UnitSystem): string {
  const range = text.toLowerCase().replace('-', '–');
  const scaleNumbers = (factor: number): string => range.replace(/\d*\.?\d+/g, number => formatNumber(Number(number) * factor));
  if (units === 'metric' && range.endsWith(' mph')) return scaleNumbers(KILOMETERS_PER_MILE).replace(/mph$/, 'km/h');
  if (units === 'metric' && range.endsWith(' in')) return scaleNumbers(MILLIMETERS_PER_INCH).replace(/in$/, 'mm');
  return range;
}

function formatWind(knots: number, direction: number | undefined, units: UnitSystem): string {
  if (knots === 0) return 'Calm';
  return `${direction === undefined ? 'Variable' : formatCompassPoint(direction)} ${formatSpeed(knots, units)}`;
}

export function createFormatter(units: UnitSystem): Formatter {
  return {
    celsius: allowUndefined(celsius => formatTemperature(celsius, units)),
    knots: allowUndefined(knots => formatSpeed(knots, units)),
    advisoryKnots: allowUndefined(knots => formatSpeed(knots, units, 5)),
    feet: allowUndefined(feet => formatHeight(feet * METERS_PER_FOOT, units)),
    miles: allowUndefined(miles => formatDistance(miles * KILOMETERS_PER_MILE, units)),
    inches: allowUndefined(inches => formatSize(inches * MILLIMETERS_PER_INCH, units)),
    millimeters: allowUndefined(millimeters => formatSize(millimeters, units)),
    hectopascals: allowUndefined(hectopascals => `${hectopascals} hPa`),
    inchesOfMercury: allowUndefined(inches => (units === 'metric' ? `${Math.round(inches * HECTOPASCALS_PER_INCH_OF_MERCURY)} hPa` : `${inches.toFixed(2)} inHg`)),
    percent: allowUndefined(percent => `${percent}%`),
    direction: allowUndefined(degrees => `${formatCompassPoint(degrees)} (${Math.round(degrees)}°)`),
    motion: allowUndefined(({heading, speedKt}) => (speedKt === 0 ? 'Stationary' : `${formatCompassPoint(heading)} at ${formatSpeed(speedKt, units)}`)),
    issuedRange: allowUndefined(text => formatIssuedRange(text, units)),
    quantity: (value, unit, decimals) => (value === undefined ? undefined : `${formatNumber(value, decimals)} ${unit}`),
    wind: (knots, direction) => (knots === undefined ? undefined : formatWind(knots, direction, units)),
  };
}
