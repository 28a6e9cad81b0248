import type {FeedRecord, Parsed} from '@skyperch/server/overlays/polling/feed';
import {tidyShape} from '@skyperch/server/overlays/shapes/shapes';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {z} from 'zod';

const TURN_MILLISECONDS = 10;
const [EARLIEST, LATEST] = [Date.UTC(2000), Date.UTC(2200)];

/** Maps a long list without keeping requests waiting. */
export async function mapInTurns<Item, Result>(items: Item[], convert: (item: Item, index: number) => Result): Promise<Result[]> {
  const results: Result[] = [];
  let turnStart = performance.now();
  for (const item of items) {
    results.push(convert(item, results.length));
    if (performance.now() - turnStart < TURN_MILLISECONDS) continue;
    await nextTurn();
    turnStart = performance.now();
  }
  return results;
}

function formatError(error: Error): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : error.message;
}

/** An item that throws is skipped and counted. If all of them do, the reply is garbled and not empty, so this throws. */
export async function parseEach<Item, Result>(items: Item[], parse: (item: Item, index: number) => Result[]): Promise<Parsed<Result>> {
  const errors: Error[] = [];
  const results = await mapInTurns(items, (item, index) => {
    try {
      return parse(item, index);
    } catch (error) {
      errors.push(error as Error);
      return [];
    }
  });
  if (errors.length > 0 && errors.length === items.length) throw new Error(`None of ${items.length} records could be read: ${formatError(errors[0])}`);
  return {records: results.flat(), skipped: errors.length};
}

function normalizeRecord(record: FeedRecord): FeedRecord {
  if (![record.validFrom, record.validTo].every(time => time > EARLIEST && time < LATEST)) throw new Error('a time is unreadable');
  return {...record, shape: tidyShape(record.shape)};
}

/** `parse` returns nothing for an item that is sound but does not belong on the map. */
export function parseRecords<Item>(items: Item[], parse: (item: Item, index: number) => FeedRecord | undefined): Promise<Parsed> {
  return parseEach(items, (item, index) => {
    const record = parse(item, index);
    return record ? [normalizeRecord(record)] : [];
  });
}

/** Joins the parts of a feed that has several files. It throws only if all of them failed. */
export async function joinParts(parts: Promise<Parsed>[]): Promise<Parsed & {failure?: unknown}> {
  const outcomes = await Promise.allSettled(parts);
  const read = outcomes.filter(outcome => outcome.status === 'fulfilled').map(({value}) => value);
  const failure = outcomes.find(outcome => outcome.status === 'rejected')?.reason as Error | undefined;
  if (failure && read.length === 0) throw failure;
  return {records: read.flatMap(part => part.records), skipped: read.reduce((sum, part) => sum + part.skipped, 0), failure};
}
