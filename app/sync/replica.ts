import {favoriteSchema, regionSchema, type Changes, type RecordKind, type RecordTypes, type SyncedRecord} from '@skyperch/domain/sync/records';
import {isoTimeSchema} from '@skyperch/domain/time';
import {z} from 'zod';

const writeFields = {
  /** True after the server rejected the write. It stays queued until the tier limit allows it. */
  rejected: z.boolean().optional(),
};
const writeSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('favorites'), record: favoriteSchema, ...writeFields}),
  z.object({kind: z.literal('regions'), record: regionSchema, ...writeFields}),
]);
export type Write = z.infer<typeof writeSchema>;

/** The local copy of one owner's records: those that the server confirmed, and a queue with at most one unconfirmed write per record. */
const replicaSchema = z.object({favorites: z.array(favoriteSchema), regions: z.array(regionSchema), syncedAt: isoTimeSchema.optional(), queue: z.array(writeSchema)});
export type Replica = z.infer<typeof replicaSchema>;

function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .catch([])
    .transform(items => items.map(item => itemSchema.safeParse(item).data).filter(item => item !== undefined));
}

/** Reads a corrupt replica too: it keeps the valid items and drops `syncedAt`, so that the next sync downloads every record again. */
export const storedReplicaSchema: z.ZodType<Replica> = replicaSchema.or(
  z.object({favorites: createLenientArraySchema(favoriteSchema), regions: createLenientArraySchema(regionSchema), queue: createLenientArraySchema(writeSchema)}),
);

export const EMPTY_REPLICA: Replica = {favorites: [], regions: [], queue: []};

function mergeRecords<Item extends SyncedRecord>(older: Item[], newer: Item[]): Item[] {
  const recordsById = new Map([...older, ...newer].map(record => [record.id, record]));
  return [...recordsById.values()].filter(record => !record.deleted);
}

function isSameRecord(first: Write, second: Write): boolean {
  return first.kind === second.kind && first.record.id === second.record.id;
}

function isSameWrite(first: Write, second: Write): boolean {
  return isSameRecord(first, second) && first.record.updatedAt === second.record.updatedAt;
}

/** The confirmed records with the queued writes applied, without tombstones. */
export function listRecords<Kind extends RecordKind>(replica: Replica, kind: Kind): RecordTypes[Kind][] {
  const queuedRecords = replica.queue.filter(write => write.kind === kind).map(write => write.record);
  return mergeRecords(replica[kind], queuedRecords) as RecordTypes[Kind][];
}

/** The records that the server will hold once the queue is sent. Tier limits count these. */
export function listAcceptedRecords<Kind extends RecordKind>(replica: Replica, kind: Kind): RecordTypes[Kind][] {
  return listRecords({...replica, queue: replica.queue.filter(write => !write.rejected)}, kind);
}

export function enqueueWrite(replica: Replica, write: Write): Replica {
  return {...replica, queue: [...replica.queue.filter(other => !isSameRecord(other, write)), write]};
}

/** A newer write to the same record, made while `sentWrite` was in flight, stays queued. */
export function dequeueWrite(replica: Replica, sentWrite: Write): Replica {
  return {...replica, queue: replica.queue.filter(write => !isSameWrite(write, sentWrite))};
}

export function markRejected(replica: Replica, sentWrite: Write): Replica {
  return {...replica, queue: replica.queue.map(write => (isSameWrite(write, sentWrite) ? {...write, rejected: true} : write))};
}

export function applyServerChanges(replica: Replica, {favorites = [], regions = [], syncedAt = replica.syncedAt}: Partial<Changes>): Replica {
  return {...replica, favorites: mergeRecords(replica.favorites, favorites), regions: mergeRecords(replica.regions, regions), syncedAt};
}

export function hasNewWrite(replica: Replica, previousReplica: Replica): boolean {
  return replica.queue.some(write => !previousReplica.queue.some(other => isSameWrite(write, other)));
}
