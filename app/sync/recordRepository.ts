import type {AccountStatus} from '@skyperch/app/accounts/account';
import type {AppServices} from '@skyperch/app/services';
import {openStoredStore} from '@skyperch/app/stores/storedStore';
import {dequeueWrite, EMPTY_REPLICA, enqueueWrite, listAcceptedRecords, listRecords, storedReplicaSchema, type Replica, type Write} from '@skyperch/app/sync/replica';
import {editTime} from '@skyperch/domain/sync/lastWriteWins';
import {findLimitViolation} from '@skyperch/domain/sync/limits';
import {inOrder, placeBetween} from '@skyperch/domain/sync/order';
import {RECORD_SCHEMAS, type Favorite, type RecordKind, type RecordTypes} from '@skyperch/domain/sync/records';
import {toIsoTime} from '@skyperch/domain/time';
import {viewerStateSchema} from '@skyperch/domain/viewerState';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

/** The owner id of records that were saved while signed out. */
export const ANONYMOUS_OWNER = 'anonymous';

const cameraSchema = viewerStateSchema.pick({center: true, zoom: true});

const recordsStateSchema = z.object({
  /** By owner id. Only the signed-in user's replica and the anonymous one are shown or sent. */
  replicas: z.record(z.string(), storedReplicaSchema.optional().catch(undefined)),
  /** By favorite id: camera positions derived from the device location. They are never sent. */
  privateCameras: z.record(z.string(), cameraSchema.optional().catch(undefined)),
  /** Milliseconds to add to the device clock for `updatedAt`. */
  clockOffset: z.number(),
});
export type RecordsState = z.infer<typeof recordsStateSchema>;

const INITIAL_STATE: RecordsState = {replicas: {}, privateCameras: {}, clockOffset: 0};
const STORAGE_ERROR_MESSAGE = 'This device could not store your changes. Free some space, or they may be lost.';

export type Draft<Kind extends RecordKind> = Omit<RecordTypes[Kind], 'updatedAt' | 'deleted' | 'position' | 'rank'>;

interface WriteError {
  isFavoriteLimit: boolean;
  message: string;
}

/** The favorites and custom regions on this device. Every write is stored here first, and sync sends it later. */
export interface RecordRepository {
  store: StoreApi<RecordsState>;
  /** The latest write error to show to the user. */
  errorStore: StoreApi<{error?: WriteError}>;
  updateReplica: (ownerId: string, update: (replica: Replica) => Replica) => void;
  /** The user-facing message if adding `draft` would exceed the tier limit. */
  checkLimit: <Kind extends RecordKind>(kind: Kind, draft: Draft<Kind>) => string | undefined;
  /** Appends a favorite to the end of the list. */
  addRecord: <Kind extends RecordKind>(kind: Kind, draft: Draft<Kind>, privateCamera?: z.infer<typeof cameraSchema>) => void;
  updateRecord: <Kind extends RecordKind>(kind: Kind, id: string, fields: Partial<RecordTypes[Kind]>) => void;
  moveFavorite: (id: string, toIndex: number) => void;
}

export function getReplica({replicas}: RecordsState, ownerId: string): Replica {
  return replicas[ownerId] ?? EMPTY_REPLICA;
}

/** Also drops the private cameras of favorites that no longer exist. */
function replaceReplica(state: RecordsState, ownerId: string, replica: Replica): RecordsState {
  const replicas = {...state.replicas, [ownerId]: replica};
  const favorites = Object.values(replicas).flatMap(ownerReplica => listRecords(ownerReplica ?? EMPTY_REPLICA, 'favorites'));
  return {...state, replicas, privateCameras: Object.fromEntries(favorites.map(({id}) => [id, state.privateCameras[id]]))};
}

export async function openRecordRepository(services: AppServices, statusStore: StoreApi<AccountStatus>): Promise<RecordRepository> {
  const errorStore: RecordRepository['errorStore'] = createStore(() => ({}));
  const onSaveError = (): void => errorStore.setState({error: {isFavoriteLimit: false, message: STORAGE_ERROR_MESSAGE}});
  const store = await openStoredStore(services, 'records', recordsStateSchema, INITIAL_STATE, {syncAcrossTabs: true, onSaveError});

  const getOwnerId = (): string => statusStore.getState().user?.id ?? ANONYMOUS_OWNER;
  const getCorrectedTime = (): number => services.clock.now() + store.getState().clockOffset;
  const listOwnRecords = <Kind extends RecordKind>(kind: Kind): RecordTypes[Kind][] => listAcceptedRecords(getReplica(store.getState(), getOwnerId()), kind);
  const listSortedFavorites = (): Favorite[] => inOrder(listOwnRecords('favorites'));
  const updateReplica: RecordRepository['updateReplica'] = (ownerId, update) => store.setState(state => replaceReplica(state, ownerId, update(getReplica(state, ownerId))));

  function createRecord<Kind extends RecordKind>(kind: Kind, draft: Draft<Kind>): RecordTypes[Kind] {
    const sortKey = kind === 'favorites' ? placeBetween(listSortedFavorites().at(-1), undefined) : {};
    return RECORD_SCHEMAS[kind].parse({...draft, ...sortKey, updatedAt: toIsoTime(getCorrectedTime())});
  }

  const updateRecord: RecordRepository['updateRecord'] = (kind, id, fields) => {
    const isAnonymous = listRecords(getReplica(store.getState(), ANONYMOUS_OWNER), kind).some(record => record.id === id);
    updateReplica(isAnonymous ? ANONYMOUS_OWNER : getOwnerId(), replica => {
      const currentRecord = listRecords(replica, kind).find(record => record.id === id);
      if (!currentRecord) return replica;
      const record = RECORD_SCHEMAS[kind].parse({...currentRecord, ...fields, updatedAt: editTime(currentRecord, getCorrectedTime())});
      const rejected = !record.deleted && replica.queue.some(queued => queued.rejected && queued.record === currentRecord);
      const write = {kind, record, rejected} as Write;
      // An anonymous record exists on this device only, so its deletion needs no tombstone.
      return isAnonymous && record.deleted ? dequeueWrite(enqueueWrite(replica, write), write) : enqueueWrite(replica, write);
    });
  };

  // A sign-out removes the user's records. Their unsent writes stay, hidden, until that same user signs in again.
  statusStore.subscribe(({user}, {user: previousUser}) => {
    if (previousUser && previousUser.id !== user?.id) updateReplica(previousUser.id, ({queue}) => ({...EMPTY_REPLICA, queue}));
  });

  return {
    store,
    errorStore,
    updateReplica,
    updateRecord,
    checkLimit: (kind, draft) => findLimitViolation(kind, createRecord(kind, draft), listOwnRecords(kind), statusStore.getState().tier),
    addRecord: (kind, draft, privateCamera) => {
      updateReplica(getOwnerId(), replica => enqueueWrite(replica, {kind, record: createRecord(kind, draft)} as Write));
      if (privateCamera) store.setState(({privateCameras}) => ({privateCameras: {...privateCameras, [draft.id]: privateCamera}}));
    },
    moveFavorite: (id, toIndex) => {
      const otherFavorites = listSortedFavorites().filter(favorite => favorite.id !== id);
      updateRecord('favorites', id, placeBetween(otherFavorites.slice(0, toIndex).at(-1), otherFavorites.at(toIndex)));
    },
  };
}
