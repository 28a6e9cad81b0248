import {askMainThread, requestPrefetch} from '@skyperch/server/render/pool/fileRequests';
import {DamagedFileError, type SourceFile} from '@skyperch/server/sources/sourceFile';
import type {MessagePort} from 'node:worker_threads';

const PAGE_BYTES = 64 * 1024;
export const MAX_READ_BYTES = 16 * 1024 * 1024;

/** One per thread is enough, because a thread blocks on each read. */
const transferBuffer = new Uint8Array(new SharedArrayBuffer(MAX_READ_BYTES));

/** netCDF-4 stores most of its metadata at the start and the end of a file. */
export function getMetadataRanges({size}: SourceFile): [start: number, end: number][] {
  const length = Math.min(PAGE_BYTES, size);
  return [0, size - length].map(start => [start, start + length]);
}

/** Synchronous reads of a remote file from a worker thread. A read throws if the main thread cannot get the bytes. */
export class BlockingFile {
  private readonly pages = new Map<number, Uint8Array>();

  constructor(
    readonly source: SourceFile,
    private readonly port: MessagePort,
  ) {
    for (const [start, end] of getMetadataRanges(source)) this.prefetch(start, end);
  }

  /** Starts a download into the block cache without waiting for it. */
  prefetch(start: number, end: number): void {
    requestPrefetch(this.port, this.source, start, end);
  }

  /** Fills `target` from `position` through a page cache, which suits the many small reads of metadata. */
  read(target: Uint8Array, position: number): void {
    this.requireLength(position + target.length);
    for (let filledLength = 0; filledLength < target.length;) {
      const pageOffset = (position + filledLength) % PAGE_BYTES;
      const bytes = this.getPage(position + filledLength - pageOffset).subarray(pageOffset);
      target.set(bytes.subarray(0, target.length - filledLength), filledLength);
      filledLength += bytes.length;
    }
  }

  /** Reads at most `MAX_READ_BYTES` in one round trip. The next read on this thread overwrites the result. */
  readRange(start: number, end: number): Uint8Array {
    this.requireLength(end);
    const target = transferBuffer.subarray(0, end - start);
    if (!askMainThread(this.port, {kind: 'read', file: this.source, start, target})) throw new Error(`Could not read bytes ${start} to ${end} of ${this.source.url}`);
    return target;
  }

  private getPage(start: number): Uint8Array {
    const page = this.pages.get(start) ?? this.readRange(start, Math.min(start + PAGE_BYTES, this.source.size)).slice();
    this.pages.set(start, page);
    return page;
  }

  private requireLength(length: number): void {
    if (length > this.source.size) throw new DamagedFileError(this.source, `offset ${length} is beyond its size of ${this.source.size} bytes`);
  }
}
