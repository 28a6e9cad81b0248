import {bboxContains, bboxSchema, bboxWidth} from '@skyperch/domain/geo/coordinates';
import {findView, VIEWS} from '@skyperch/domain/views/catalog';
import {expect, test} from 'vitest';

const inGroup = group => VIEWS.filter(view => view.group === group);

test('only CONUS, the full disk and Meso 2 are free', () => {
  expect(VIEWS.filter(view => view.tier === 'free').map(view => view.id)).toEqual(['conus', 'disk', 'meso2']);
  expect(findView('custom', [-100, 30, -95, 35]).tier).toBe('pro');
});

test('every group is filled, under distinct ids that fit in an address', () => {
  expect(['ocean', 'region', 'subregion', 'state', 'metro'].map(group => inGroup(group).length)).toEqual([7, 12, 28, 51, 74]);
  expect(new Set(VIEWS.map(view => view.id)).size).toBe(VIEWS.length);
  expect(VIEWS.filter(view => !/^[a-z0-9]+(-[a-z]+)*$/.test(view.id))).toEqual([]);
});

test('every local view has a valid box that a satellite sees', () => {
  const faulty = VIEWS.filter(({grid, satellites}) => grid.kind === 'local' && !(bboxSchema.safeParse(grid.bbox).success && satellites.length > 0));
  expect(faulty).toEqual([]);
});

test.each([
  ['state-ok', 36.9, -102.9],
  ['state-pr', 18.2, -66.5],
  ['state-ak', 52.9, 172.9],
  ['state-ak', 55.3, -131.6],
  ['metro-portland', 45.52, -122.68],
  ['metro-san-juan', 18.47, -66.11],
])('%s holds %f, %f', (id, lat, lon) => {
  expect(bboxContains(findView(id).grid.bbox, {lat, lon})).toBe(true);
});

test('Alaska crosses 180° the short way', () => {
  expect(bboxWidth(findView('state-ak').grid.bbox)).toBeLessThan(70);
});

test.each([
  ['state-hi', ['west']],
  ['state-ak', ['west']],
  ['state-me', ['east']],
  ['ocean-tropical-atlantic', ['east']],
  ['state-ok', ['east', 'west']],
  ['state-ca', ['west', 'east']],
])('%s is offered from %j', (id, satellites) => {
  expect(findView(id).satellites).toEqual(satellites);
});

test('a custom view needs a box, and has no satellite where neither sees it', () => {
  expect(findView('custom')).toBeUndefined();
  expect(findView('custom', [70, 10, 90, 30]).satellites).toEqual([]);
  expect(findView('custom', [170, -20, -170, 0]).satellites).toEqual(['west']);
  expect(findView('custom', [-5, -10, 40, 10]).satellites).toEqual(['east']);
});
