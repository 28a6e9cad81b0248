import type {Logger} from '@skyperch/server/capability';
import {LRUCache} from 'lru-cache';
import {hash, randomUUID} from 'node:crypto';
import {mkdir, readdir, readFile, rename, rm, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import PQueue from 'p-queue';

export const MEGABYTE = 1024 * 1024;

// Node has four threads for all file work, and reads must not wait behind a burst of writes.
const CONCURRENT_WRITES = 2;
// Waiting writes hold their bytes, so a disk that cannot keep up is passed over.
const MOST_WAITING_WRITES = 2048;

interface ByteCacheOptions {
  folder: string;
  diskBytes: number;
  memoryBytes: number;
  log: Logger;
}

/** Keeps immutable bytes on disk, and the most recently used in memory too. A full or failing disk costs speed and never an answer. */
export class ByteCache {
  private readonly inMemory: LRUCache<string, Uint8Array>;
  private readonly fileSizes: LRUCache<string, number>;
  private readonly unwritten = new Map<string, {bytes: Uint8Array; written: Promise<void>}>();
  private readonly writes = new PQueue({concurrency: CONCURRENT_WRITES});
  private isDiskFailing = false;

  private constructor(private readonly options: ByteCacheOptions) {
    this.inMemory = new LRUCache({maxSize: options.memoryBytes, sizeCalculation: bytes => bytes.length});
    this.fileSizes = new LRUCache({maxSize: options.diskBytes, sizeCalculation: size => size, noDisposeOnSet: true, dispose: (_size, name) => this.removeFile(name)});
  }

  /** Takes over what an earlier run left in the folder. */
  static async open(options: ByteCacheOptions): Promise<ByteCache> {
    const cache = new ByteCache(options);
    await mkdir(options.folder, {recursive: true});
    const names = await readdir(options.folder);
    // Another process on the same folder may remove a file at any moment.
    const files = await Promise.all(names.map(async name => ({name, ...(await stat(cache.path(name)).catch(() => ({size: 0, mtimeMs: 0})))})));
    for (const {name, size} of files.sort((a, b) => a.mtimeMs - b.mtimeMs)) cache.countFile(name, size);
    return cache;
  }

  getFromMemory(key: string): Uint8Array | undefined {
    return this.inMemory.get(key) ?? this.unwritten.get(key)?.bytes;
  }

  async get(key: string): Promise<Uint8Array | undefined> {
    return this.getFromMemory(key) ?? (await this.readFromDisk(key)) ?? this.getFromMemory(key);
  }

  has(key: string): boolean {
    return this.inMemory.has(key) || this.unwritten.has(key) || this.fileSizes.get(fileName(key)) !== undefined;
  }

  set(key: string, bytes: Uint8Array): void {
    this.inMemory.set(key, bytes);
    if (this.unwritten.size >= MOST_WAITING_WRITES) return;
    const written = this.writes.add(() => this.writeToDisk(fileName(key), bytes)).finally(() => this.unwritten.delete(key));
    this.unwritten.set(key, {bytes, written});
  }

  async delete(key: string): Promise<void> {
    await this.unwritten.get(key)?.written;
    this.inMemory.delete(key);
    this.fileSizes.delete(fileName(key));
  }

  /** Resolves once the disk has caught up. */
  flush(): Promise<void> {
    return this.writes.onIdle();
  }

  private async readFromDisk(key: string): Promise<Uint8Array | undefined> {
    const name = fileName(key);
    const bytes = await readFile(this.path(name)).catch(() => undefined);
    if (!bytes?.length) return undefined;
    this.countFile(name, bytes.length);
    this.inMemory.set(key, bytes);
    return bytes;
  }

  private async writeToDisk(name: string, bytes: Uint8Array): Promise<void> {
    const draft = `${randomUUID()}.draft`;
    try {
      if (this.isDiskFailing) await mkdir(this.options.folder, {recursive: true});
      await writeFile(this.path(draft), bytes);
      await rename(this.path(draft), this.path(name));
      this.countFile(name, bytes.length);
      this.isDiskFailing = false;
    } catch (error) {
      if (!this.isDiskFailing) this.options.log.warn({err: error}, 'could not write to the cache folder');
      this.isDiskFailing = true;
      this.removeFile(draft);
      // On a full disk, giving up the oldest entry makes room for the next new one.
      this.fileSizes.pop();
    }
  }

  private countFile(name: string, size: number): void {
    if (size > 0 && size <= this.options.diskBytes) this.fileSizes.set(name, size);
    else this.removeFile(name);
  }

  private removeFile(name: string): void {
    this.writes.add(() => rm(this.path(name), {force: true}), {priority: 1}).catch((error: unknown) => this.options.log.debug({err: error}, 'could not remove a cached file'));
  }

  private path(name: string): string {
    return join(this.options.folder, name);
  }
}

function fileName(key: string): string {
  return hash('sha256', key);
}
