import {anglesToGround, groundToAngles, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {expect, test} from 'vitest';

const east = nominalViewpoint(-75);

test('matches the worked example of the GOES-R users guide, both ways', () => {
  expect(anglesToGround(east, {x: -0.024052, y: 0.09534})).toEqual({lat: expect.closeTo(33.846162, 5), lon: expect.closeTo(-84.690932, 5)});
  expect(groundToAngles(east, {lat: 33.846162, lon: -84.690932})).toEqual({x: expect.closeTo(-0.024052, 7), y: expect.closeTo(0.09534, 7)});
});

test('wraps longitudes that West sees beyond 180°', () => {
  const west = nominalViewpoint(-137);
  expect(anglesToGround(west, groundToAngles(west, {lat: 50, lon: 170})!)?.lon).toBeCloseTo(170, 6);
});

test('has no answer for space or the far side', () => {
  expect(anglesToGround(east, {x: 0.15, y: 0.15})).toBeNull();
  expect(groundToAngles(east, {lat: 0, lon: 20})).toBeNull();
});
