import {sampleColor, scalePosition, ticksAt} from '@skyperch/domain/colors/colorTable';
import {WINDOW_TABLES} from '@skyperch/domain/colors/enhancements';
import {expect, test} from 'vitest';

// prettier-ignore
const table = {unit: 'dBZ', ticks: [], stops: [[0, '#00000000'], [10, '#c86400'], [10, '#0000ff'], [40, '#00ffff']]};

test('blends color and opacity between stops', () => {
  expect(sampleColor(table, 5)).toEqual([100, 50, 0, 128]);
});

test('the value at a jump takes the second color', () => {
  expect(sampleColor(table, 9.999)).toEqual([200, 100, 0, 255]);
  expect(sampleColor(table, 10)).toEqual([0, 0, 255, 255]);
});

test('holds the end colors beyond the ends, and leaves a missing value clear', () => {
  expect(sampleColor(table, 40)).toEqual([0, 255, 255, 255]);
  expect(sampleColor(table, Infinity)).toEqual([0, 255, 255, 255]);
  expect(sampleColor(WINDOW_TABLES.gray, 0)).toEqual([255, 255, 255, 255]);
  expect(sampleColor(WINDOW_TABLES.gray, NaN)[3]).toBe(0);
});

test('a logarithmic table places and blends by ratio', () => {
  // prettier-ignore
  const density = {unit: 'flashes', ticks: [], logarithmic: true, stops: [[1, '#000000'], [100, '#c8c8c8']]};
  expect(scalePosition(density, 10)).toBeCloseTo(0.5);
  expect(scalePosition(density, 0)).toBe(0);
  expect(sampleColor(density, 10)).toEqual([100, 100, 100, 255]);
});

test('ticks are labeled in one unit and placed in another', () => {
  expect(ticksAt([-1, 2], inches => inches * 25.4)).toEqual([
    {value: -25.4, label: '−1'},
    {value: 50.8, label: '2'},
  ]);
});

test.each([170, 200, 242, 260, 325])('gray follows the usual two-slope infrared curve at %i K', kelvin => {
  expect(sampleColor(WINDOW_TABLES.gray, kelvin)[0]).toBe(kelvin > 242 ? 660 - 2 * kelvin : 418 - kelvin);
});

test('Dvorak has a flat shade for each of its steps', () => {
  const shades = [-35, -47, -58, -66, -72, -78, -95].map(celsius => sampleColor(WINDOW_TABLES.dvorak, celsius + 273.15)[0]);
  expect(shades).toEqual([60, 110, 160, 0, 255, 135, 85]);
});
