import {startAccountBackend} from '@skyperch/dev/accounts/accountBackend';
import {call, testFavorite} from '@skyperch/dev/accounts/backendClient';
import {createTestContext, testSettings} from '@skyperch/dev/testing/testContext';
import {postgresStores} from '@skyperch/server/accounts/createAccounts';
import {createLog} from '@skyperch/server/log';
import {sql} from 'kysely';
import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {expect, it, onTestFinished} from 'vitest';

const email = 'private.person@example.com';

async function startLoggedBackend(options) {
  const lines = [];
  const {url, stop} = await startAccountBackend({...options, log: createLog('debug', {write: line => lines.push(line)})});
  onTestFinished(stop);
  return {url, logged: () => lines.join('')};
}

async function startWithMailServer(behavior) {
  const smtp = new SMTPServer({disabledCommands: ['AUTH', 'STARTTLS'], disableReverseLookup: true, ...behavior});
  const listener = smtp.listen(0, '127.0.0.1');
  onTestFinished(() => smtp.close());
  await once(listener, 'listening');
  return startLoggedBackend({environment: {SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`}});
}

it('keeps tokens and codes out of the database, and those with addresses and coordinates out of the log', async () => {
  const {database, close} = await createTestContext();
  onTestFinished(close);
  const {url, logged} = await startLoggedBackend({stores: postgresStores(database)});
  const table = async name => JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(database)).rows);

  await call(url, 'POST /auth/login', {email});
  const {code} = (await call(url, `GET /dev/mail?to=${email}`)).body;
  const secrets = new RegExp(`\\b${code}\\b|private\\.person|35\\.2271|97\\.4395`);
  expect(await table('sign_in_attempts')).toContain('triesLeft');
  expect(await table('sign_in_attempts')).not.toMatch(secrets);

  const session = (await call(url, 'POST /auth/login', {email, code})).body;
  expect(await table('sessions')).not.toContain(session.refreshToken);

  // PostgreSQL quotes the whole row when a constraint refuses it.
  await sql`alter table synced_records add check (deleted)`.execute(database);
  const favorite = testFavorite({center: {lat: 35.2271, lon: -97.4395}});
  expect((await call(url, `PUT /favorites/${favorite.id}`, favorite, session)).status).toBe(500);

  expect(logged()).toContain('violates check constraint');
  for (const secret of [secrets, session.accessToken, session.refreshToken]) expect(logged()).not.toMatch(secret);
});

it('answers 503 while the mail server is down, without using up sends', async () => {
  const {url} = await startWithMailServer({onConnect: (_session, done) => done(new Error('Closed for repairs'))});
  for (let send = 0; send < 6; send++) {
    expect(await call(url, 'POST /auth/login', {email})).toMatchObject({status: 503, body: {code: 'source_unavailable', message: expect.stringContaining('mail server')}});
  }
});

it("tells the user of a refused mailbox, and keeps the mail server's words out of the log", async () => {
  const {url, logged} = await startWithMailServer({onRcptTo: ({address}, _session, done) => done(new Error(`No ${address} here`))});
  expect(await call(url, 'POST /auth/login', {email})).toMatchObject({status: 400, body: {message: expect.stringContaining('spelling')}});
  expect(logged()).toContain('could not send a sign-in mail');
  expect(logged()).not.toContain('private.person');
});

it('limits sign-in requests from one caller', async () => {
  const {url} = await startLoggedBackend({environment: {SIGN_INS_PER_MINUTE: '1'}});
  expect((await call(url, 'POST /auth/login', {email: 'one@example.com'})).status).toBe(202);
  expect((await call(url, 'POST /auth/login', {email: 'two@example.com'})).body.code).toBe('rate_limited');
});

it.each(['SIGNING_SECRET', 'BILLING_SECRET', 'SMTP_URL'])('refuses to start without %s', name => {
  expect(() => testSettings({[name]: ''})).toThrow(`${name}: is not set`);
});
