import type {ByteCache} from '@skyperch/server/cache/byteCache';
import type {ServerContext} from '@skyperch/server/capability';
import {sourceUnavailable, withRetries} from '@skyperch/server/sources/bucketRequest';
import {fetchRange} from '@skyperch/server/sources/fetchRange';
import {DamagedFileError, fileIdentity, type PrefetchRange, type ReadInto, type ReadRange, type SourceFile} from '@skyperch/server/sources/sourceFile';

const BLOCK_BYTES = 128 * 1024;
// One connection to S3 is slower than a server's link, so a long read goes out as several requests.
const MOST_BLOCKS_PER_REQUEST = 32;
const PREFETCH_CONNECTIONS = 6;

function blockKey(file: SourceFile, index: number): string {
  return `${fileIdentity(file)} ${index * BLOCK_BYTES}+${BLOCK_BYTES}`;
}

function blocksBetween(start: number, end: number): number[] {
  const first = Math.floor(start / BLOCK_BYTES);
  return Array.from({length: Math.ceil(end / BLOCK_BYTES) - first}, (_, offset) => first + offset);
}

function splitIntoRuns(indexes: number[]): number[][] {
  const runs: number[][] = [];
  for (const index of indexes) {
    const run = runs.at(-1);
    if (run?.at(-1) === index - 1 && run.length < MOST_BLOCKS_PER_REQUEST) run.push(index);
    else runs.push([index]);
  }
  return runs;
}

/** Reads parts of bucket files through a cache of blocks. Readers of the same block share one request. */
export class BlockReader {
  private readonly arriving = new Map<string, Promise<Uint8Array>>();

  constructor(
    private readonly context: Pick<ServerContext, 'settings' | 'log'>,
    private readonly cache: ByteCache,
    private readonly shutdown: AbortSignal,
  ) {}

  readonly readRange: ReadRange = async (file, start, end, signal) => Buffer.concat(await this.readSlices(file, start, end, signal));

  readonly readInto: ReadInto = async (file, start, target, signal) => {
    let byteCount = 0;
    // `Buffer.copy` is a plain memmove, whereas `TypedArray.set` copies into shared memory byte by byte.
    for (const {buffer, byteOffset, length} of await this.readSlices(file, start, start + target.length, signal))
      byteCount += Buffer.from(buffer, byteOffset, length).copy(target, byteCount);
    return byteCount;
  };

  readonly prefetchRange: PrefetchRange = async (file, start, end, signal) => {
    const isMissing = (index: number): boolean => !this.arriving.has(blockKey(file, index)) && !this.cache.has(blockKey(file, index));
    const runs = splitIntoRuns(blocksBetween(start, Math.min(end, file.size)));
    const fetchInTurn = async (): Promise<void> => {
      for (let run = runs.shift(); run; run = runs.shift()) {
        signal?.throwIfAborted();
        const underWay = run.flatMap(index => this.arriving.get(blockKey(file, index)) ?? []);
        await Promise.all([...underWay, ...splitIntoRuns(run.filter(isMissing)).flatMap(missing => this.fetchRun(file, missing))]);
      }
    };
    await Promise.all(Array.from({length: PREFETCH_CONNECTIONS}, fetchInTurn));
  };

  async forget(file: SourceFile): Promise<void> {
    await Promise.all(blocksBetween(0, file.size).map(index => this.cache.delete(blockKey(file, index))));
  }

  /** The part of each block that lies between `start` and `requestedEnd`. */
  private async readSlices(file: SourceFile, start: number, requestedEnd: number, signal?: AbortSignal): Promise<Uint8Array[]> {
    const end = Math.min(requestedEnd, file.size);
    if (end <= start) return [];

    const indexes = blocksBetween(start, end);
    const stored = await Promise.all(indexes.map(index => this.cache.get(blockKey(file, index))));
    signal?.throwIfAborted();
    const available = indexes.map((index, position) => stored[position] ?? this.justFetched(blockKey(file, index)));
    const missing = indexes.filter((_, position) => !available[position]);
    const fetched = splitIntoRuns(missing).flatMap(run => this.fetchRun(file, run));
    const blocks = await Promise.all(indexes.map(async (index, position) => available[position] ?? fetched[missing.indexOf(index)]));
    return indexes.map((index, position) => blocks[position].subarray(Math.max(start - index * BLOCK_BYTES, 0), end - index * BLOCK_BYTES));
  }

  /** Another reader may have asked for the block while this one was looking on disk. */
  private justFetched(key: string): Uint8Array | Promise<Uint8Array> | undefined {
    return this.arriving.get(key) ?? this.cache.getFromMemory(key);
  }

  private fetchRun(file: SourceFile, run: number[]): Promise<Uint8Array>[] {
    const start = run[0] * BLOCK_BYTES;
    const reply = this.fetchBytes(file, start, Math.min(start + run.length * BLOCK_BYTES, file.size));
    return run.map((index, position) => {
      const key = blockKey(file, index);
      const block = reply.then(bytes => bytes.slice(position * BLOCK_BYTES, (position + 1) * BLOCK_BYTES));
      const stored = block.then(bytes => this.cache.set(key, bytes));
      void Promise.allSettled([stored]).then(() => this.arriving.delete(key));
      this.arriving.set(key, block);
      return block;
    });
  }

  private async fetchBytes(file: SourceFile, start: number, end: number): Promise<Uint8Array> {
    const bytes = await withRetries(() => fetchRange(this.context.settings, file, start, end, this.shutdown), this.shutdown).catch((error: unknown) => {
      if (!this.shutdown.aborted) this.context.log.warn({err: error, url: file.url}, 'could not read from a bucket');
      throw sourceUnavailable();
    });
    if (!bytes) throw new DamagedFileError(file, 'the bucket no longer holds the listed copy');
    return bytes;
  }
}
