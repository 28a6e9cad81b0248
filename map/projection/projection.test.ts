import {createFrames} from '@skyperch/dev/testing/mapFixtures';
import {toCameraPosition, toViewState} from '@skyperch/map/camera/viewState';
import {projectLine} from '@skyperch/map/projection/geometry';
import {createProjection} from '@skyperch/map/projection/projection';
import proj4 from 'proj4';
import {expect, test} from 'vitest';

const [geostationaryFrame] = createFrames(1);
const [mercatorFrame] = createFrames(1, {projection: '+proj=merc +lon_0=-97 +a=6378137 +b=6378137 +units=m', extent: [-500_000, 4_000_000, 500_000, 4_600_000]});
const SEATTLE = {lat: 47.6, lon: -122.3};

test.each([geostationaryFrame, mercatorFrame])('matches proj4 within a meter for $projection', frame => {
  const [x, y] = createProjection('east', frame).project(SEATTLE)!;
  const [expectedX, expectedY] = proj4(frame.projection, [SEATTLE.lon, SEATTLE.lat]);
  expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(1);
});

test.each([geostationaryFrame, mercatorFrame])('a camera position survives a round trip through $projection', frame => {
  const projection = createProjection('east', frame);
  const position = toCameraPosition(toViewState({center: SEATTLE, zoom: 6}, projection)!, projection);
  expect(position).toEqual({center: {lat: expect.closeTo(SEATTLE.lat), lon: expect.closeTo(SEATTLE.lon)}, zoom: expect.closeTo(6)});
});

test.each([
  ['geostationary', createProjection('west')],
  ['Mercator', createProjection('west', {...mercatorFrame, projection: '+proj=merc +lon_0=178'})],
])('a line across 180° stays continuous in the %s projection', (_, projection) => {
  const points = [179, 180, -179].map(lon => ({lat: 50, lon}));
  const [[west, middle, east]] = projectLine(points, projection);
  expect(middle[0]).toBeGreaterThan(west[0]);
  expect(east[0]).toBeGreaterThan(middle[0]);
});

test('a line is split where it passes beyond the limb', () => {
  const points = [-10, 0, 30, 0, -10].map((lon, lat) => ({lat, lon}));
  expect(projectLine(points, createProjection('east'))).toHaveLength(2);
});

test('an unsupported projection is named in the error', () => {
  expect(() => createProjection('east', {...mercatorFrame, projection: '+proj=lcc'})).toThrow('+proj=lcc');
});
