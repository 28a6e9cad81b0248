import {testFavorite, testRegion} from '@skyperch/dev/accounts/backendClient';
import {describeContract} from '@skyperch/dev/accounts/contract';
import {DAY, MINUTE, SECOND} from '@skyperch/domain/time';
import {expect, it} from 'vitest';

describeContract('sync', ({send, signIn, pass, at}) => {
  const put = (session, record, kind = 'favorites') => send(`PUT /${kind}/${record.id}`, record, session);
  const pull = async (session, since = '') => (await send(`GET /sync?since=${since}`, undefined, session)).body;
  const favorite = fields => testFavorite({updatedAt: at(0), ...fields});

  it('keeps a whole record, and answers an older write with the winner', async () => {
    const session = await signIn('free');
    const saved = favorite({layers: [{layerId: 'model-wind', visible: true, opacity: 0.5, order: 2, variable: 'wind', level: 500}], parallax: true});
    await put(session, saved);
    expect((await put(session, {...saved, name: 'Older', updatedAt: at(-SECOND)})).body).toEqual({...saved, userId: session.user.id});
  });

  it.each([
    ['free', 1],
    ['pro', 25],
  ])('lets 30 concurrent adds fill a %s account to %i and no further', async (tier, limit) => {
    const session = await signIn(tier);
    const replies = await Promise.all(Array.from({length: 30}, () => put(session, favorite())));
    expect(replies.filter(reply => reply.status === 403 && reply.body.code === 'limit_reached')).toHaveLength(30 - limit);
    expect((await pull(session)).favorites).toHaveLength(limit);
  });

  it('sends tombstones, frees their slot, and counts an undelete against the limit', async () => {
    const session = await signIn('free');
    const first = favorite();
    await put(session, first);
    const {syncedAt} = await pull(session);
    await put(session, {...first, deleted: true, updatedAt: at(1)});
    expect((await pull(session, syncedAt)).favorites).toMatchObject([{id: first.id, deleted: true}]);
    expect((await put(session, favorite())).status).toBe(200);
    expect((await put(session, {...first, updatedAt: at(2)})).status).toBe(403);
  });

  it('brings an edit made offline yesterday to a device that synced today', async () => {
    const session = await signIn('free');
    const region = testRegion({updatedAt: at(-2 * DAY)});
    await put(session, region, 'regions');
    const today = await pull(session);
    expect((await pull(session, today.syncedAt)).regions).toEqual([]);
    await put(session, {...region, name: 'Edited in a dead zone', updatedAt: at(-DAY)}, 'regions');
    expect((await pull(session, today.syncedAt)).regions).toMatchObject([{name: 'Edited in a dead zone'}]);
  });

  it("misses no write that commits during a sync, even while the server's clock runs backward", async () => {
    const session = await signIn('free');
    const seen = new Set();
    let since;
    async function catchUp() {
      const changes = await pull(session, since);
      since = changes.syncedAt;
      for (const {id} of changes.regions) seen.add(id);
    }
    for (let round = 0; round < 15; round++) {
      pass(-SECOND);
      await Promise.all([put(session, testRegion(), 'regions'), put(session, testRegion(), 'regions'), catchUp(), put(session, testRegion(), 'regions')]);
    }
    await catchUp();
    expect(seen.size).toBe(45);
  });

  it('does not let a clock that is a year ahead lock a record', async () => {
    const session = await signIn('free');
    const record = favorite({updatedAt: at(365 * DAY)});
    expect((await put(session, record)).body.updatedAt).toBe(at(0));
    pass(SECOND);
    expect((await put(session, {...record, name: 'Honest', updatedAt: at(0)})).body.name).toBe('Honest');
  });

  it.each([
    ['favorites', testFavorite],
    ['regions', testRegion],
  ])("lets no account read or overwrite another's %s by id", async (kind, make) => {
    const [ann, eve] = [await signIn('free'), await signIn('free')];
    const anns = (await put(ann, make({name: "Ann's", updatedAt: at(0)}), kind)).body;
    expect((await pull(eve))[kind]).toEqual([]);
    expect((await put(eve, {...anns, name: "Eve's", updatedAt: at(-DAY)}, kind)).body).toMatchObject({name: "Eve's", userId: eve.user.id});
    await put(eve, {...anns, deleted: true, updatedAt: at(MINUTE)}, kind);
    expect((await pull(ann))[kind]).toEqual([anns]);
  });

  it('keeps every favorite after a downgrade, and lets only the first be edited', async () => {
    const session = await signIn('pro');
    const [first, second, third] = [0, 1, 2].map(position => favorite({position}));
    for (const record of [first, second, third]) await put(session, record);
    await send('POST /dev/entitlement', {email: session.user.email, status: 'expired'});

    expect((await pull(session)).favorites).toHaveLength(3);
    expect((await put(session, {...second, name: 'Renamed', updatedAt: at(1)})).body.code).toBe('limit_reached');
    expect((await put(session, {...second, position: -1, updatedAt: at(2)})).status).toBe(200);
    expect((await put(session, {...second, position: -1, name: 'Renamed', updatedAt: at(3)})).status).toBe(200);
    expect((await put(session, {...first, name: 'Renamed', updatedAt: at(4)})).status).toBe(403);
    expect((await put(session, {...third, deleted: true, updatedAt: at(5)})).status).toBe(200);
  });

  it.each([
    [{name: 'x'.repeat(41)}, 'name'],
    [{name: 'nul\u0000'}, 'name'],
    [{bbox: [-100, 40, -90, 30]}, 'inverted'],
    [{updatedAt: 'yesterday'}, 'updatedAt'],
    [{id: testRegion().id}, 'same id'],
  ])('refuses a bad region (%#) and names the cause', async (fields, cause) => {
    const region = testRegion();
    const reply = await send(`PUT /regions/${region.id}`, {...region, ...fields}, await signIn('free'));
    expect(reply).toMatchObject({status: 400, body: {code: 'invalid_request', message: expect.stringContaining(cause)}});
  });
});
