import {clampLoop, spreadEvenly} from '@skyperch/domain/loop';
import {missingScanTimes, scanCadence} from '@skyperch/domain/loopGaps';
import {HOUR, MINUTE} from '@skyperch/domain/time';
import fc from 'fast-check';
import {expect, test} from 'vitest';

const START = Date.parse('2027-05-06T00:01:17.3Z');
const scans = (from, count, step = 5 * MINUTE) => Array.from({length: count}, (_, index) => from + index * step);
const intervals = times => times.slice(1).map((time, index) => (time - times[index]) / MINUTE);

test('a loop is cut to its tier', () => {
  expect(clampLoop({loopFrames: 50, loopHours: 12}, 'free')).toEqual({loopFrames: 20, loopHours: 6});
  expect(clampLoop({loopFrames: 50, loopHours: 12}, 'pro')).toEqual({loopFrames: 50, loopHours: 12});
});

test('a spread loop always has as many frames as it can, and the newest', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({min: 0, max: 360}), {minLength: 1, maxLength: 200, size: 'max'}), fc.integer({min: 1, max: 100}), (minutes, count) => {
      const times = minutes.sort((a, b) => a - b).map(minute => START + minute * MINUTE);
      const picked = spreadEvenly(times, count, 6 * HOUR);
      expect(picked).toHaveLength(Math.min(count, times.length));
      expect(picked.at(-1)).toBe(times.at(-1));
    }),
  );
});

test('as the window slides, a spread loop stays even and only the new scan has to load', () => {
  let previous = spreadEvenly(scans(START, 72), 20, 6 * HOUR);
  for (let step = 1; step < 100; step++) {
    const times = scans(START + step * 5 * MINUTE, 72);
    const picked = spreadEvenly(times, 20, 6 * HOUR + (step % 7) * 900);
    expect(picked.filter(time => !previous.includes(time))).toEqual([times.at(-1)]);
    expect(new Set(intervals(picked.slice(0, -1)))).toEqual(new Set([15, 20]));
    previous = picked;
  }
});

test('scans that fill only part of the window are still spread over that part', () => {
  const picked = spreadEvenly(scans(START, 60, MINUTE), 20, 6 * HOUR);
  expect(picked[0] - START).toBeLessThanOrEqual(5 * MINUTE);
  expect(Math.max(...intervals(picked))).toBeLessThanOrEqual(5);
});

test.each([
  ['F', {0: 6, 10: 6, 40: 6}, [20, 30]],
  ['F', {0: 3, 15: 3, 45: 3}, [30]],
  ['F', {0: 4, 5: 4, 15: 4}, [10]],
  ['F', {0: 6, 10: 4, 15: 4, 20: 3, 35: 6}, []],
  ['C', {0: 4, 5: 3, 15: 6}, [10]],
])('sector %s with modes by minute %j misses %j', (sector, modes, missing) => {
  const listed = Object.entries(modes).map(([minute, mode]) => ({time: minute * MINUTE, cadence: scanCadence(sector, mode)}));
  expect(missingScanTimes(listed).map(time => time / MINUTE)).toEqual(missing);
});

test('the wobble in mesoscale start times is no gap', () => {
  expect(missingScanTimes([0, 57_000, 120_000, 183_000].map(time => ({time, cadence: MINUTE})))).toEqual([]);
});
