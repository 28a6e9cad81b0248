import {TEST_START_TIME} from '@skyperch/dev/clock';
import {createSimulatedGrids} from '@skyperch/dev/noaa/grids/simulatedGrids';
import {stormsAt} from '@skyperch/dev/noaa/scene/weather';
import {startGridServer, type GridServer} from '@skyperch/dev/testing/gridServer';
import {afterAll, beforeAll, expect, test} from 'vitest';

const clock = {now: () => Date.parse(TEST_START_TIME)};
const grids = createSimulatedGrids(clock, 0.2);
const [strongestStorm] = stormsAt(clock.now()).sort((first, second) => second.strength - first.strength);
let server: GridServer;

beforeAll(async () => {
  server = await startGridServer(grids.sky, clock);
});
afterAll(() => Promise.all([server.close(), grids.close()]));

test.each([
  ['radar-reflectivity', '', 50],
  ['radar-hail', '', 20],
  ['radar-rotation', '', 4],
  ['lightning-density', 'parallax=1', 30],
  ['model-shaded', 'variable=cape', 1500],
  ['model-wind', 'level=500', 35],
])('%s %s exceeds %d at the strongest storm', async (layerId, query, threshold) => {
  expect((await server.fetchValue(layerId, strongestStorm.center, query)).value).toBeGreaterThan(threshold);
});
