import {instantSchema} from '@skyperch/domain/time';
import {expect, test} from 'vitest';

test.each([
  '2027-05-06T21:30:00Z',
  ' 2027-05-06t21:30:00z ',
  '2027-05-06T21:30Z',
  '2027-05-06 21:30Z',
  '2027-05-06T21:30:00+00:00',
  '2027-05-06T21:30:00+0000',
  '2027-05-06T23:30:00 02:00',
  '2027-05-06T16:30:00.000000-05:00',
])('parses "%s"', text => {
  expect(instantSchema.parse(text)).toBe(Date.UTC(2027, 4, 6, 21, 30));
});

test.each(['2027-05-06 21:30', '2027-05-06T21:30:00', '2027-02-30T00:00:00Z'])('rejects "%s"', text => {
  expect(instantSchema.safeParse(text).success).toBe(false);
});
