import {getScreenAngle} from '@skyperch/map/overlays/symbols/windBarb';
import {createProjection} from '@skyperch/map/projection/projection';
import {expect, test} from 'vitest';

const projection = createProjection('east');

test('a west wind points left at nadir', () => {
  expect(getScreenAngle({lat: 0, lon: -75}, 270, projection)).toBeCloseTo(-Math.PI / 2);
});

test('a north wind follows the tilted meridian at Seattle', () => {
  const [south, north] = [47.5, 47.7].map(lat => projection.project({lat, lon: -122.3})!);
  const meridianAngle = Math.atan2(north[0] - south[0], north[1] - south[1]);
  expect(meridianAngle).toBeGreaterThan(0.5);
  expect(getScreenAngle({lat: 47.6, lon: -122.3}, 0, projection)).toBeCloseTo(meridianAngle);
});
