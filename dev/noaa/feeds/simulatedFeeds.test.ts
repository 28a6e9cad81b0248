import {createSimulatedFeeds} from '@skyperch/dev/noaa/feeds/simulatedFeeds';
import {stormsAt} from '@skyperch/dev/noaa/scene/weather';
import {startOverlayRig} from '@skyperch/dev/testing/overlayRig';
import {bboxContains} from '@skyperch/domain/geo/coordinates';
import {FEED_LAYERS} from '@skyperch/domain/layers/feedLayers';
import {createRange} from '@skyperch/domain/numbers';
import {isInForce} from '@skyperch/domain/overlays/validity';
import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import {shapeBounds} from '@skyperch/server/overlays/shapes/shapes';
import {afterAll, beforeAll, expect, test} from 'vitest';

const NOW = Date.parse('2027-01-01T00:32Z');
const rig = await startOverlayRig(createSimulatedFeeds);
afterAll(rig.close);

beforeAll(async () => {
  rig.setTime(NOW);
  await rig.run('');
});

const paths = FEED_LAYERS.flatMap(({id, variables}) => variables?.map(variable => `${id}?variable=${variable.id}&`) ?? [`${id}?`]);

test.each(paths)('%s has something to show over the lower 48 at first launch', async path => {
  const {features, ...state} = await rig.get(`${path}bbox=-125,24,-66,50`);
  expect(state).toMatchObject({status: 'ok', skipped: 0, thinned: false});
  expect(features.length).toBeGreaterThan(0);
});

test('/health gives every source an age', async () => {
  const {sources} = (await rig.api.inject('/health')).json();
  expect(sources.alerts.ageSeconds).toBe(0);
  expect(Object.keys(sources).filter(name => sources[name].ageSeconds === null)).toEqual([]);
});

test('within the first loop a warning appears over a storm, shrinks and ends', async () => {
  const times = createRange(NOW - 95 * MINUTE, NOW, 5 * MINUTE);
  const {features} = await rig.get(`warnings?times=${times.map(toIsoTime)}`);
  const {eventId} = features.find(({properties}) => Date.parse(properties.endsAt) < NOW && Date.parse(properties.endsAt) > NOW - 45 * MINUTE).properties;
  const frames = times.map(time => features.filter(feature => feature.properties.eventId === eventId && isInForce(feature, time)));
  expect(frames.map(visibleFeatures => visibleFeatures.length).join('')).toMatch(/^0+1{9}0+$/);

  const versions = [...new Set(frames.flat())];
  const [first, second, third] = versions.map(({geometry}) => shapeBounds(geometry)).map(([west, , east]) => east - west);
  expect(first > second && second > third).toBe(true);
  for (const {geometry, validFrom} of versions) expect(stormsAt(Date.parse(validFrom)).some(storm => bboxContains(shapeBounds(geometry), storm.center))).toBe(true);
});
