import {bboxContains} from '@skyperch/domain/geo/coordinates';
import {anglesToGround, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {interpolate} from '@skyperch/domain/numbers';
import {SATELLITES} from '@skyperch/domain/satellites';
import {homeBox, sectorPoint, viewBounds} from '@skyperch/domain/views/boxes';
import {findView} from '@skyperch/domain/views/catalog';
import {expect, test} from 'vitest';

const toMeters = radians => radians.map(angle => angle * nominalViewpoint(0).height);

function groundUnder(satellite, [left, bottom, right, top]) {
  const steps = Array.from({length: 61}, (_, step) => step / 60);
  const viewpoint = nominalViewpoint(SATELLITES[satellite].longitude);
  return steps.flatMap(across => steps.flatMap(up => anglesToGround(viewpoint, {x: interpolate(left, right, across), y: interpolate(bottom, top, up)}) ?? []));
}

test.each([
  ['conus', 'east', [-0.10136, 0.04424, 0.03864, 0.12824]],
  ['conus', 'west', [-0.07, 0.04424, 0.07, 0.12824]],
  ['disk', 'west', [-0.151872, -0.151872, 0.151872, 0.151872]],
  ['disk-south', 'east', [-0.151872, -0.151872, 0.151872, 0]],
  ['meso2', 'east', [-0.066, 0.084, -0.038, 0.112]],
  ['meso1', 'west', [-0.05, 0.118, -0.022, 0.146]],
])('the bounds of %s from %s hold all of its ground', (id, satellite, radians) => {
  const bounds = viewBounds(findView(id), satellite, toMeters(radians));
  expect(groundUnder(satellite, radians).filter(point => !bboxContains(bounds, point))).toEqual([]);
});

test('a mesoscale view opens on its sector', () => {
  const box = homeBox(findView('meso2'), 'east', toMeters([-0.066, 0.084, -0.038, 0.112]));
  expect(bboxContains(box, {lat: 35.5, lon: -97.5})).toBe(true);
  expect(bboxContains(box, {lat: 33.7, lon: -84.4})).toBe(false);
});

test('the bounds of a tall state take in the sides that its picture adds', () => {
  const illinois = findView('state-il');
  const indianapolis = {lat: 39.77, lon: -86.16};
  expect(bboxContains(homeBox(illinois, 'east'), indianapolis)).toBe(false);
  expect(bboxContains(viewBounds(illinois, 'east'), indianapolis)).toBe(true);
});

test('a sector’s center is where the navigation puts it', () => {
  const center = sectorPoint('east', toMeters([-0.034052, 0.08534, -0.014052, 0.10534]), 0.5, 0.5);
  expect(center).toEqual({lat: expect.closeTo(33.846162, 4), lon: expect.closeTo(-84.690932, 4)});
});
