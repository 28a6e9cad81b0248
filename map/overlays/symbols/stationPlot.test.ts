import {formatStationTexts} from '@skyperch/map/overlays/symbols/stationPlot';
import {expect, test} from 'vitest';

const STATION = {kind: 'station', title: 'KOKC', rank: 0, temperatureC: -0.2, dewpointC: -10} as const;

test.each([
  ['metric', '0', '−10'],
  ['imperial', '32', '14'],
] as const)('formats temperatures in %s units', (units, temperature, dewpoint) => {
  expect(formatStationTexts(STATION, units)).toEqual({temperature, dewpoint});
});

test.each([
  [{seaLevelHpa: 1013.2}, '132'],
  [{seaLevelHpa: 1000.4}, '004'],
  [{seaLevelHpa: 987.6}, '876'],
  [{altimeterInHg: 29.92}, 'A992'],
])('encodes the pressure %o as %s', (pressure, expected) => {
  expect(formatStationTexts({...STATION, ...pressure}, 'metric').pressure).toBe(expected);
});
