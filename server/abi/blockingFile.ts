import {askMainThread, requestPrefetch} from '@skyperch/server/render/pool/fileRequests';
import type {SourceFile} from '@skyperch/server/sources/sourceFile';
import type {MessagePort} from 'node:worker_threads';

const PAGE_BYTES = 64 * 1024;
/** HDF5 reads its own structures in pieces below this size. A larger read is a chunk of pixels. */
const LARGEST_STRUCTURE = 4200;

const pageBuffer = new Uint8Array(new SharedArrayBuffer(PAGE_BYTES));
const runBuffer = new Uint8Array(new SharedArrayBuffer(2 * 1024 * 1024));
/** What `runBuffer` holds. One is enough for a thread, which reads one file at a time. */
let run: {owner: BlockingFile; start: number; end: number} | undefined;

/** netCDF keeps most of its structures at a file's two ends. */
export function structureRanges({size}: SourceFile): [start: number, end: number][] {
  const length = Math.min(PAGE_BYTES, size);
  return [0, size - length].map(start => [start, start + length]);
}

/** Synchronous reads of a remote file from a worker thread, gathered into few round trips. */
export class BlockingFile {
  readonly source: SourceFile;
  /** How many chunks are about to be read. Neighbors lie together in the file, so one request brings them all. */
  chunksAhead = 0;
  private readonly port: MessagePort;
  private readonly pages = new Map<number, Uint8Array>();

  constructor(source: SourceFile, port: MessagePort) {
    this.source = source;
    this.port = port;
    for (const [start, end] of structureRanges(source)) requestPrefetch(port, source, start, end);
  }

  prefetchAll(): void {
    requestPrefetch(this.port, this.source, 0, this.source.size);
  }

  /** Throws if the main thread could not get the bytes. */
  read(target: Uint8Array, position: number): void {
    const isChunk = this.chunksAhead > 0 && target.length > LARGEST_STRUCTURE;
    for (let filled = 0; filled < target.length;) {
      const bytes = isChunk ? this.runFrom(position + filled, target.length * this.chunksAhead - filled) : this.pageFrom(position + filled);
      target.set(bytes.subarray(0, target.length - filled), filled);
      filled += bytes.length;
    }
    if (isChunk) this.chunksAhead -= 1;
  }

  private pageFrom(position: number): Uint8Array {
    const start = position - (position % PAGE_BYTES);
    const page = this.pages.get(start) ?? this.fetch(pageBuffer, start).slice();
    this.pages.set(start, page);
    return page.subarray(position - start);
  }

  private runFrom(position: number, expectedBytes: number): Uint8Array {
    if (run?.owner !== this || position < run.start || position >= run.end) {
      run = {owner: this, start: position, end: position + this.fetch(runBuffer.subarray(0, expectedBytes), position).length};
    }
    return runBuffer.subarray(position - run.start, run.end - run.start);
  }

  private fetch(buffer: Uint8Array, start: number): Uint8Array {
    const target = buffer.subarray(0, this.source.size - start);
    if (!askMainThread(this.port, {kind: 'read', file: this.source, start, target})) throw new Error(`Could not read ${this.source.url}`);
    return target;
  }
}
