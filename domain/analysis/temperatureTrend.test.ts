import {getTemperatureTrend} from '@skyperch/domain/analysis/temperatureTrend';
import {MINUTE} from '@skyperch/domain/time';
import {expect, test} from 'vitest';

test.each([
  {name: 'compares with the sample 15 minutes earlier', stepMinutes: 5, temperatures: [0, -10, -11, -12, -18], expected: -8},
  {name: 'scales a longer baseline to 15 minutes', stepMinutes: 30, temperatures: [-20, -10], expected: 5},
  {name: 'skips a missing baseline', stepMinutes: 5, temperatures: [null, -10, -11, -14], expected: -6},
  {name: 'is null at a gap', stepMinutes: 15, temperatures: [-10, null], expected: null},
  {name: 'is null for a baseline of a few minutes', stepMinutes: 1, temperatures: [-10, -11, -12], expected: null},
  {name: 'is null for samples an hour apart', stepMinutes: 60, temperatures: [-10, -50], expected: null},
])('the trend $name', ({stepMinutes, temperatures, expected}) => {
  const samples = temperatures.map((celsius, index) => ({time: index * stepMinutes * MINUTE, celsius}));
  expect(getTemperatureTrend(samples, samples.length - 1)).toBe(expected);
});
