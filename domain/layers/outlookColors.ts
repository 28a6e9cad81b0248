export interface OutlookLevel {
  /** As in an outlook feature's `label`. */
  label: string;
  name: string;
  fill: string;
  stroke: string;
}

const GREEN = {fill: '#66A366', stroke: '#005500'};
const BROWN = {fill: '#C5A392', stroke: '#8B4726'};
const YELLOW = {fill: '#FFE066', stroke: '#DDAA00'};
const RED = {fill: '#E06666', stroke: '#CC0000'};
const MAGENTA = {fill: '#EE99EE', stroke: '#CC00CC'};
const RISING_CHANCES = [BROWN, YELLOW, RED, MAGENTA, {fill: '#C895F6', stroke: '#912CEE'}, {fill: '#5C85D6', stroke: '#104E8B'}, {fill: '#7FFFFF', stroke: '#00CCCC'}];

const CATEGORIES: OutlookLevel[] = [
  {label: 'TSTM', name: 'Thunderstorms', fill: '#C1E9C1', stroke: '#55BB55'},
  {label: 'MRGL', name: 'Marginal', ...GREEN},
  {label: 'SLGT', name: 'Slight', ...YELLOW},
  {label: 'ENH', name: 'Enhanced', fill: '#FFA366', stroke: '#FF6600'},
  {label: 'MDT', name: 'Moderate', ...RED},
  {label: 'HIGH', name: 'High', ...MAGENTA},
];

function chances(percents: number[], colors: Pick<OutlookLevel, 'fill' | 'stroke'>[]): OutlookLevel[] {
  return percents.map((percent, index) => ({label: `${percent}%`, name: `${percent}%`, ...colors[index]}));
}

/** The Storm Prediction Center's levels for an outlook variable, lowest first. Intensity groups have no color: they are hatched. */
export function outlookLevels(variable: string): OutlookLevel[] {
  if (variable === 'categorical') return CATEGORIES;
  if (variable === 'tornado') return chances([2, 5, 10, 15, 30, 45, 60], [{fill: '#79BA7A', stroke: '#1A731D'}, ...RISING_CHANCES]);
  return chances([5, 15, 30, 45, 60, ...(variable === 'wind' ? [75, 90] : [])], RISING_CHANCES);
}
