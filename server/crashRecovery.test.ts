import {call, freshEmail, testRegion} from '@skyperch/dev/accounts/backendClient';
import {startMailCatcher} from '@skyperch/dev/accounts/mailCatcher';
import {memorySky} from '@skyperch/dev/noaa/sky';
import {startNoaa} from '@skyperch/dev/noaa/startNoaa';
import {createScratchDatabase} from '@skyperch/dev/server/databases';
import {findPostgresBinaryDirectory, startPostgresCluster} from '@skyperch/dev/testing/postgresCluster';
import {spawnProductionServer} from '@skyperch/dev/testing/spawnProductionServer';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

const WRITER_COUNT = 4;
const WRITES_BEFORE_FAULT = 8;
const POLL_OPTIONS = {timeout: 45_000};

let mail, noaa;

beforeAll(async () => {
  mail = await startMailCatcher();
  noaa = await startNoaa({sky: memorySky()});
});
afterAll(() => Promise.all([mail.stop(), noaa.close()]));

const spawnServer = database => spawnProductionServer({DATABASE_URL: database.url, SMTP_URL: mail.url, SOURCE_URL_TEMPLATE: noaa.urlTemplate, RENDER_AHEAD_VIEWS: '0'});

async function signIn(server) {
  const email = freshEmail();
  await call(server.url, 'POST /auth/login', {email});
  return (await call(server.url, 'POST /auth/login', {email, code: mail.newestCode(email)})).body;
}

/** Saves regions concurrently, calls `injectFault` while writes are in flight, and returns the ids of the acknowledged writes. */
async function writeUntilFault(server, session, injectFault) {
  const acknowledgedIds = [];
  async function writeRegions() {
    for (;;) {
      const region = testRegion();
      const response = await call(server.url, `PUT /regions/${region.id}`, region, session).catch(() => undefined);
      if (response?.status !== 200) return;
      acknowledgedIds.push(region.id);
      if (acknowledgedIds.length === WRITES_BEFORE_FAULT) await injectFault();
    }
  }
  await Promise.all(Array.from({length: WRITER_COUNT}, writeRegions));
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(WRITES_BEFORE_FAULT);
  return acknowledgedIds;
}

async function fetchRegionIds(server, session) {
  const {body} = await call(server.url, 'GET /sync', undefined, session);
  return body.regions.map(region => region.id);
}

const refreshSession = (server, {refreshToken}) => call(server.url, 'POST /auth/refresh', {refreshToken});

describe('after the server is killed during writes', () => {
  let database, server, session, acknowledgedIds;

  beforeAll(async () => {
    database = await createScratchDatabase();
    const killedServer = await spawnServer(database);
    session = await signIn(killedServer);
    acknowledgedIds = await writeUntilFault(killedServer, session, () => killedServer.stop('SIGKILL'));
    server = await spawnServer(database);
  });
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  test('every acknowledged write is stored', async () => {
    expect(await fetchRegionIds(server, session)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  test('the session is still valid', async () => {
    expect((await refreshSession(server, session)).status).toBe(200);
  });
});

const binaryDirectory = findPostgresBinaryDirectory();

describe.skipIf(!binaryDirectory && !process.env.CI)('after PostgreSQL crashes during writes and restarts', () => {
  let cluster, server, session, acknowledgedIds, responseDuringOutage;

  beforeAll(async () => {
    cluster = await startPostgresCluster(binaryDirectory);
    server = await spawnServer(cluster);
    session = await signIn(server);
    acknowledgedIds = await writeUntilFault(server, session, cluster.crash);
    responseDuringOutage = await refreshSession(server, session);
    await cluster.start();
  });
  afterAll(async () => {
    await server.stop();
    await cluster.remove();
  });

  test('a request during the outage got a retryable error that names the database', () => {
    expect(responseDuringOutage).toEqual({status: 503, body: {code: 'busy', message: expect.stringContaining('database')}});
  });

  test('every acknowledged write is stored', async () => {
    expect(await fetchRegionIds(server, session)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  test('the session is still valid', async () => {
    expect((await refreshSession(server, session)).status).toBe(200);
  });

  test('recurring jobs resume', async () => {
    const listings = noaa.count('ABI-L1b-Rad');
    await expect.poll(() => listings.requests, POLL_OPTIONS).toBeGreaterThan(0);
  });
});
