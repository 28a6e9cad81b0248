import {startAccountBackend} from '@skyperch/dev/accounts/accountBackend';
import {call} from '@skyperch/dev/accounts/backendClient';
import {createScratchDatabase} from '@skyperch/dev/server/databases';
import type {Session} from '@skyperch/domain/accounts/signIn';
import {postgresStores} from '@skyperch/server/accounts/createAccounts';
import {openDatabase} from '@skyperch/server/db/database';
import {migrate} from '@skyperch/server/db/migrate';
import {createLog} from '@skyperch/server/log';
import {sql} from 'kysely';
import {readFile} from 'node:fs/promises';
import {expect, it, onTestFinished} from 'vitest';

async function restoreSavedDatabase() {
  const scratchDatabase = await createScratchDatabase();
  const database = openDatabase(scratchDatabase.url, createLog('silent'));
  onTestFinished(() => database.destroy().then(scratchDatabase.drop));
  await sql.raw(await readFile(new URL('fixtures/database.v1.sql', import.meta.url), 'utf8')).execute(database);
  return database;
}

it('serves the session, entitlement and records of a release 0.1.0 database', async () => {
  const database = await restoreSavedDatabase();
  await migrate(database);
  const backend = await startAccountBackend({stores: postgresStores(database), clock: {now: () => Date.parse('2027-06-01T00:00:00Z')}});
  onTestFinished(backend.stop);

  const session = (await call(backend.url, 'POST /auth/refresh', {refreshToken: 'saved-refresh-token'})).body as Session;

  expect((await call(backend.url, 'GET /entitlement', undefined, session)).body).toMatchObject({status: 'active', plan: 'yearly'});
  expect((await call(backend.url, 'GET /sync', undefined, session)).body).toMatchObject({
    favorites: [
      {name: 'Plains', colorTable: 'dvorak', otherPanes: [{productId: 'c09'}], deleted: false},
      {name: 'Gulf', deleted: true},
    ],
    regions: [{name: 'Red River', bbox: [-100, 33, -95, 36]}],
  });
});

it('rejects a database that a newer release has migrated', async () => {
  const database = await restoreSavedDatabase();
  await sql`insert into kysely_migration values ('999_newer_release', '2099-01-01T00:00:00.000Z')`.execute(database);

  await expect(migrate(database)).rejects.toThrow('999_newer_release');
});
