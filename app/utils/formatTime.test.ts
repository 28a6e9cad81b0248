import {formatAge, formatLocal, formatUtc} from '@skyperch/app/utils/formatTime';
import {HOUR, MINUTE} from '@skyperch/domain/time';

test('writes a time in UTC and in a local zone, in winter and summer', () => {
  expect(formatUtc('2027-01-07T18:41:17Z')).toBe('18:41 UTC');
  expect(formatLocal('2027-01-07T18:41:17Z', undefined, 'America/New_York')).toBe('1:41 PM EST');
  expect(formatLocal('2027-07-07T02:05:00Z', undefined, 'America/Chicago')).toBe('9:05 PM CDT');
});

test('writes a UTC time that the device’s zone skips at the start of daylight saving time', () => {
  expect(new Date(2027, 2, 14, 2, 30).getHours()).toBe(3);
  expect(formatUtc('2027-03-14T02:30:00Z')).toBe('02:30 UTC');
});

test('keeps the offset of a zone that has no abbreviation', () => {
  expect(formatLocal('2027-01-07T18:41:17Z', undefined, 'America/St_Johns')).toBe('3:11 PM GMT-3:30');
});

test.each([
  [-MINUTE, 'just now'],
  [3.9 * MINUTE, '3 min ago'],
  [HOUR, '1 h ago'],
  [95 * MINUTE, '1 h 35 min ago'],
  [47.5 * HOUR, '47 h ago'],
  [100 * HOUR, '4 days ago'],
])('an age of %d ms reads "%s"', (age, text) => {
  expect(formatAge(0, age)).toBe(text);
});
