import type {CacheDirectory} from '@skyperch/app/platform/fileCache/cacheDirectory';
import type {Log} from '@skyperch/app/utils/log';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {HOUR} from '@skyperch/domain/time';
import {createStore, type StoreApi} from 'zustand';

export const CACHE_LIMIT_BYTES = 300_000_000;

// No loop reaches further back, so nothing that was saved with the newest entry can name an older one.
const ORPHAN_AGE = TIER_LIMITS.pro.archiveHours * HOUR;

/** Text kept on the device under a byte limit. No call fails: an entry that cannot be written or read is just absent. */
export interface FileCache {
  /** Reads only the in-memory index, which is built in the background after launch. */
  has: (key: string) => boolean;
  get: (key: string) => Promise<string | null>;
  set: (key: string, text: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
  usage: StoreApi<{bytes: number}>;
}

/** FNV-1a. Two keys may share a name, which the heading of the file tells apart. */
function fileName(key: string): string {
  return ([...key].reduce((hash, letter) => Math.imul(hash ^ letter.charCodeAt(0), 0x01000193), 0x811c9dc5) >>> 0).toString(16);
}

const heading = (key: string, text: string): string => `${text.length} ${encodeURI(key)}\n`;

export function openFileCache(directory: CacheDirectory, log: Log, limitBytes: number = CACHE_LIMIT_BYTES): FileCache {
  /** Sizes by file name, from the least recently used. */
  const sizes = new Map<string, number>();
  const usage = createStore(() => ({bytes: 0}));

  function logFailure(error: unknown): null {
    log.warn({err: error}, 'the file cache failed');
    return null;
  }

  function record(name: string, size: number): void {
    usage.setState(({bytes}) => ({bytes: bytes + size - (sizes.get(name) ?? 0)}));
    sizes.delete(name);
    if (size > 0) sizes.set(name, size);
  }

  async function removeFile(name: string): Promise<void> {
    record(name, 0);
    await directory.remove(name).catch(logFailure);
  }

  async function shrinkTo(bytes: number): Promise<void> {
    const removals: Promise<void>[] = [];
    for (const name of sizes.keys()) {
      if (usage.getState().bytes <= bytes) break;
      removals.push(removeFile(name));
    }
    await Promise.all(removals);
  }

  async function takeStock(): Promise<void> {
    const files = (await directory.list()).sort((first, second) => first.savedAt - second.savedAt);
    for (const file of files) record(file.name, file.bytes);
    const orphans = files.filter(file => file.bytes === 0 || file.savedAt < files[files.length - 1].savedAt - ORPHAN_AGE);
    await Promise.all(orphans.map(file => removeFile(file.name)));
  }

  // Reads do not wait for this, so that the first picture is not held up.
  const stockTaken = takeStock().catch(logFailure);

  return {
    usage,
    has: key => sizes.has(fileName(key)),
    get: async key => {
      const name = fileName(key);
      const content = await directory.read(name).catch(logFailure);
      if (content === null) return null;
      const text = content.slice(content.indexOf('\n') + 1);
      if (!content.startsWith(heading(key, text))) return null;
      if (sizes.has(name)) record(name, content.length);
      return text;
    },
    set: async (key, text) => {
      const content = heading(key, text) + text;
      await stockTaken;
      try {
        await directory.write(fileName(key), content);
        record(fileName(key), content.length);
        await shrinkTo(limitBytes);
      } catch (error) {
        logFailure(error);
        await removeFile(fileName(key));
      }
    },
    remove: key => removeFile(fileName(key)),
    clear: () => stockTaken.then(() => shrinkTo(0)),
  };
}
