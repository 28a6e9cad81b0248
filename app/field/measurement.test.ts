import {formatBearing, formatDistances, measureLegs} from '@skyperch/app/field/measurement';

test('measures a leg across the antimeridian the short way', () => {
  const [leg] = measureLegs([
    {lat: 0, lon: 179.5},
    {lat: 0, lon: -179.5},
  ]);
  expect(leg).toEqual({name: 'A–B', kilometers: expect.closeTo(111.2, 1), bearing: expect.closeTo(90)});
});

test.each([
  ['metric', {primary: '1,000 km', secondary: '621 mi · 540 nm'}],
  ['imperial', {primary: '621 mi', secondary: '1,000 km · 540 nm'}],
] as const)('puts %s units first', (units, expected) => {
  expect(formatDistances(1000, units)).toEqual(expected);
});

test.each([
  [45, '045° NE'],
  [247.4, '247° WSW'],
  [359.7, '000° N'],
])('formats a bearing of %d as %s', (bearing, expected) => {
  expect(formatBearing(bearing)).toBe(expected);
});
