import {MINUTE} from '@skyperch/domain/time';
import {selectTrackingScans} from '@skyperch/server/analysis/tracking/selectScans';
import {expect, test} from 'vitest';

const [START, ...LATER_SCANS] = Array.from({length: 3000}, (_, minute) => ({time: minute * MINUTE, cadence: MINUTE, images: []}));

function selectMinutes(requestedMinute) {
  return selectTrackingScans(START, LATER_SCANS, new Set([LATER_SCANS[requestedMinute - 1]])).map(scan => scan.time / MINUTE);
}

test('adds the nearest scan and one every ten minutes up to the last requested scan', () => {
  expect(selectMinutes(30)).toEqual([1, 11, 21, 30]);
});

test('adds at most 100 scans over 48 hours', () => {
  expect(selectMinutes(48 * 60).length).toBeLessThanOrEqual(101);
});
