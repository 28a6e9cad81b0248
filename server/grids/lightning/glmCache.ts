import {MEGABYTE} from '@skyperch/server/cache/byteCache';
import type {GlmFile} from '@skyperch/server/grids/lightning/glmProduct';
import type {Sources} from '@skyperch/server/sources/createSources';
import {DamagedFileError, fileIdentity} from '@skyperch/server/sources/sourceFile';
import {LRUCache} from 'lru-cache';
import PQueue from 'p-queue';

const CACHE_BYTES = 128 * MEGABYTE;
const ENTRY_OVERHEAD_BYTES = 1024;
const CONCURRENT_READS = 8;

function getByteSize(content: object): number {
  return Object.values(content).reduce((sum: number, value) => sum + (ArrayBuffer.isView(value) ? value.byteLength : 0), ENTRY_OVERHEAD_BYTES);
}

/** Caches what `parse` extracts from each GLM file. A loop needs hundreds of files, so they are read a few at a time, newest first. */
export class GlmCache<Content extends object> {
  private readonly queue = new PQueue({concurrency: CONCURRENT_READS});
  private readonly cache = new LRUCache<string, Content, GlmFile>({
    maxSize: CACHE_BYTES,
    sizeCalculation: getByteSize,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, {context}) => this.queue.add(() => this.loadFile(context), {priority: context.file.time}),
  });

  constructor(
    private readonly sources: Sources,
    private readonly parse: (glmFile: GlmFile) => Promise<Content>,
  ) {}

  /** Resolves to undefined for a damaged file, after reporting it. */
  readFile(glmFile: GlmFile): Promise<Content | undefined> {
    return this.cache.fetch(fileIdentity(glmFile.file), {context: glmFile});
  }

  /** Drops the queued reads. */
  close(): void {
    this.queue.clear();
  }

  private async loadFile(glmFile: GlmFile): Promise<Content | undefined> {
    try {
      await this.sources.prefetchRange(glmFile.file, 0, glmFile.file.size);
      return await this.parse(glmFile);
    } catch (error) {
      if (!(error instanceof DamagedFileError)) throw error;
      await this.sources.reportDamage(error);
      return undefined;
    }
  }
}
