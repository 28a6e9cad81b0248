import {hazardColor} from '@skyperch/domain/layers/hazardColors';
import {outlookLevels} from '@skyperch/domain/layers/outlookColors';
import type {Intensity} from '@skyperch/domain/overlays/aviationProperties';
import type {OverlayProperties, PropertiesOf} from '@skyperch/domain/overlays/overlay';

/** Applies to values from `min` up to the next class's `min`. */
export interface ColorClass {
  min: number;
  name: string;
  color: string;
}

const NEUTRAL_COLOR = '#F2F5FA';
const UNKNOWN_COLOR = '#93A3BA';

export const DISCUSSION_COLOR = '#4D9BFF';
export const FRONT_COLORS = {cold: '#2F80FF', warm: '#FF3B30', occluded: '#C455F5', trough: '#FFA040'};
const PRESSURE_CENTER_COLORS = {high: '#4D9BFF', low: '#FF4D42'};
export const STORM_REPORT_COLORS = {tornado: '#FF3B30', hail: '#34D058', wind: '#4D9BFF'};
export const FLIGHT_CATEGORY_COLORS = {VFR: '#34D058', MVFR: '#4D9BFF', IFR: '#FF3B30', LIFR: '#FF4DFF'};
export const STATION_PLOT_COLORS = {temperature: '#FF9C94', dewpoint: '#8CF0A0', pressure: NEUTRAL_COLOR, gust: '#FFD666'};

/** In ascending order of intensity. */
export const PILOT_REPORT_COLORS: Record<Intensity, string> = {none: UNKNOWN_COLOR, trace: '#9BE7FF', light: '#34D058', moderate: '#FFA500', severe: '#FF3B30', extreme: '#FF4DFF'};

export const AVIATION_HAZARD_STYLES: Record<PropertiesOf<'aviation-hazard'>['hazard'], {name: string; abbreviation: string; color: string}> = {
  thunderstorms: {name: 'Thunderstorms', abbreviation: 'TS', color: '#FF5A4F'},
  turbulence: {name: 'Turbulence', abbreviation: 'TURB', color: '#FFA040'},
  icing: {name: 'Icing', abbreviation: 'ICE', color: '#4D9BFF'},
  ash: {name: 'Volcanic ash', abbreviation: 'VA', color: '#D0D0D0'},
  cyclone: {name: 'Tropical cyclone', abbreviation: 'TC', color: '#FF4D94'},
  dust: {name: 'Dust', abbreviation: 'DS', color: '#D9B86C'},
  ifr: {name: 'IFR', abbreviation: 'IFR', color: '#C77DFF'},
  'mountain-obscuration': {name: 'Mountains obscured', abbreviation: 'MT OBSC', color: '#FF8AD8'},
  wind: {name: 'Wind', abbreviation: 'WIND', color: '#FFE066'},
  'freezing-level': {name: 'Freezing level', abbreviation: 'FZLVL', color: '#7FE7FF'},
  other: {name: 'Other', abbreviation: 'OTHER', color: UNKNOWN_COLOR},
};

/** By percent. */
export const PROBSEVERE_CLASSES: ColorClass[] = [
  {min: 0, name: 'Under 10%', color: '#B8C4D6'},
  {min: 10, name: '10%', color: '#7FE7FF'},
  {min: 30, name: '30%', color: '#FFE066'},
  {min: 50, name: '50%', color: '#FFA040'},
  {min: 70, name: '70%', color: '#FF3B30'},
  {min: 90, name: '90%', color: '#FF4DFF'},
];

/** By radiative power in megawatts. */
export const FIRE_CLASSES: ColorClass[] = [
  {min: 0, name: 'Under 10 MW', color: '#FFD23F'},
  {min: 10, name: '10 MW', color: '#FF8C1A'},
  {min: 100, name: '100 MW', color: '#FF3B30'},
];

/** By sustained wind in knots. */
export const CYCLONE_CLASSES: ColorClass[] = [
  {min: 0, name: 'Depression', color: '#6EC1EA'},
  {min: 34, name: 'Storm', color: '#4DFFFF'},
  {min: 64, name: 'Category 1', color: '#FFFFD9'},
  {min: 83, name: 'Category 2', color: '#FFD98C'},
  {min: 96, name: 'Category 3', color: '#FF9E59'},
  {min: 113, name: 'Category 4', color: '#FF738A'},
  {min: 137, name: 'Category 5', color: '#B79CFF'},
];

/** By the seven-day formation chance in percent. */
export const DISTURBANCE_CLASSES: ColorClass[] = [
  {min: 0, name: 'Low', color: '#FFE600'},
  {min: 40, name: 'Medium', color: '#FF9500'},
  {min: 70, name: 'High', color: '#FF3B30'},
];

/** By age, as a fraction of the frame's time window. */
export const FLASH_AGE_CLASSES: ColorClass[] = [
  {min: 0, name: 'Newest', color: '#FFFFFF'},
  {min: 0.25, name: 'Newer', color: '#FFF04D'},
  {min: 0.5, name: 'Older', color: '#FFA726'},
  {min: 0.75, name: 'Oldest', color: '#F4511E'},
];

export function getClassColor(classes: ColorClass[], value: number): string {
  return (classes.filter(({min}) => value >= min).at(-1) ?? classes[0]).color;
}

export function getWorstIntensity({turbulence, icing}: PropertiesOf<'pirep'>): Intensity {
  const intensities = Object.keys(PILOT_REPORT_COLORS) as Intensity[];
  return intensities.filter(intensity => intensity === turbulence || intensity === icing).at(-1) ?? 'none';
}

/** The main color of a feature, on the map and on its card. */
export function getFeatureColor(properties: OverlayProperties): string {
  switch (properties.kind) {
    case 'alert':
    case 'cyclone-coast':
      return hazardColor(properties.event);
    case 'discussion':
      return DISCUSSION_COLOR;
    case 'outlook':
      return outlookLevels(properties.variable).find(({label}) => label === properties.label)?.fill ?? NEUTRAL_COLOR;
    case 'probsevere':
      return getClassColor(PROBSEVERE_CLASSES, properties.severePercent);
    case 'storm-report':
      return STORM_REPORT_COLORS[properties.hazard];
    case 'station':
      return properties.flightCategory ? FLIGHT_CATEGORY_COLORS[properties.flightCategory] : UNKNOWN_COLOR;
    case 'front':
      return FRONT_COLORS[properties.front === 'stationary' ? 'cold' : properties.front];
    case 'pressure-center':
      return PRESSURE_CENTER_COLORS[properties.center];
    case 'fire':
      return getClassColor(FIRE_CLASSES, properties.megawatts ?? 0);
    case 'pirep':
      return PILOT_REPORT_COLORS[getWorstIntensity(properties)];
    case 'aviation-hazard':
      return AVIATION_HAZARD_STYLES[properties.hazard].color;
    case 'cyclone-position':
      return getClassColor(CYCLONE_CLASSES, properties.windKt ?? 0);
    case 'disturbance':
      return getClassColor(DISTURBANCE_CLASSES, properties.sevenDayPercent);
    case 'contour':
      return properties.color ?? NEUTRAL_COLOR;
    default:
      return NEUTRAL_COLOR;
  }
}
