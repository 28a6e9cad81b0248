import {createRuntime} from '@skyperch/app/runtime';
import DEVICE_STATE_V1 from '@skyperch/app/stores/fixtures/deviceState.v1.json';
import {getReplica} from '@skyperch/app/sync/recordRepository';
import {createMemoryStorage} from '@skyperch/dev-app/testing/memoryStorage';
import {createTestDevice} from '@skyperch/dev-app/testing/testDevice';
import {createTestServices} from '@skyperch/dev-app/testing/testServices';

const USER_ID = DEVICE_STATE_V1['skyperch.session'].state.session.user.id;
const SAVED_REPLICA = Object.values(DEVICE_STATE_V1['skyperch.records'].state.replicas)[0];

/** Opens the fixture, with `corruptText` applied to the stored text of each key. Never regenerate the fixture: later releases must still read it. */
function openSavedState(corruptText = (text: string) => text) {
  const storage = createMemoryStorage(Object.fromEntries(Object.entries(DEVICE_STATE_V1).map(([key, value]) => [key, corruptText(JSON.stringify(value))])));
  return createRuntime(createTestServices({device: createTestDevice({storage, secureStorage: storage}), clock: {now: () => Date.parse('2027-05-07T00:00:00Z')}}));
}

describe('format version 1', () => {
  test('restores the session and the entitlement', async () => {
    const {account} = await openSavedState();

    expect(account.statusStore.getState()).toMatchObject({user: {email: 'ann@skyperch.test'}, tier: 'pro'});
  });

  test('restores the settings and the Viewer', async () => {
    const {settingsStore, viewer} = await openSavedState();

    expect(settingsStore.getState()).toMatchObject(DEVICE_STATE_V1['skyperch.settings'].state);
    expect(viewer.choices.getState()).toMatchObject(DEVICE_STATE_V1['skyperch.viewer'].state);
  });

  test('restores the records and the write queue', async () => {
    const {records} = await openSavedState();

    expect(records.store.getState()).toMatchObject(DEVICE_STATE_V1['skyperch.records'].state);
  });
});

describe('corrupt state', () => {
  test('an invalid favorite is dropped with syncedAt, and the other records and the queue are kept', async () => {
    const {records} = await openSavedState(text => text.replace('"name":"Plains"', '"name":null'));

    expect(getReplica(records.store.getState(), USER_ID)).toEqual({favorites: SAVED_REPLICA.favorites.slice(1), regions: SAVED_REPLICA.regions, queue: SAVED_REPLICA.queue});
  });

  test('an invalid Viewer field takes its default, and the other fields are kept', async () => {
    const {viewer} = await openSavedState(text => text.replace('"loopFrames":60', '"loopFrames":"sixty"'));

    expect(viewer.choices.getState()).toMatchObject({...DEVICE_STATE_V1['skyperch.viewer'].state, loopFrames: 20});
  });

  test('an invalid field beside the session does not sign the user out', async () => {
    const {account} = await openSavedState(text => text.replace('"tokensToRevoke":[]', '"tokensToRevoke":7'));

    expect(account.statusStore.getState().user?.id).toBe(USER_ID);
  });
});
