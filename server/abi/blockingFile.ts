import {postRequest, requestPrefetch} from '@skyperch/server/render/pool/fileRequests';
import {DamagedFileError, type ByteRange, type SourceFile} from '@skyperch/server/sources/sourceFile';
import type {MessagePort} from 'node:worker_threads';

const PAGE_BYTES = 64 * 1024;
/** Twice the uncompressed size of the largest row of chunks. Untouched pages use no memory. */
const MAX_READ_BYTES = 32 * 1024 * 1024;

/** Blocks until the bytes of each range have arrived. The next read that starts on this thread overwrites them. */
export type PendingRead = () => Uint8Array[];

/** Each pending read holds one of these, which the main thread writes into. */
const freeTransferBuffers: Uint8Array[] = [];

/** netCDF-4 stores most of its metadata at the start and the end of a file. */
export function getMetadataRanges({size}: SourceFile): [start: number, end: number][] {
  const length = Math.min(PAGE_BYTES, size);
  return [0, size - length].map(start => [start, start + length]);
}

/** Synchronous reads of a remote file from a worker thread. A read throws if the main thread cannot get the bytes. */
export class BlockingFile {
  private readonly pages = new Map<number, Uint8Array>();
  private readonly unfinishedReads = new Set<() => boolean>();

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

  /** Asks the main thread for `ranges`, so that the caller can work while they are read. */
  startRead(ranges: ByteRange[]): PendingRead {
    const buffer = freeTransferBuffers.pop() ?? new Uint8Array(new SharedArrayBuffer(MAX_READ_BYTES));
    const reads = this.assignTargets(ranges, buffer);
    const waitUntilHandled = postRequest(this.port, {kind: 'read', file: this.source, reads});
    const finishRead = (): boolean => {
      const hasSucceeded = waitUntilHandled();
      if (this.unfinishedReads.delete(finishRead)) freeTransferBuffers.push(buffer);
      return hasSucceeded;
    };
    this.unfinishedReads.add(finishRead);
    return () => {
      if (!finishRead()) throw new Error(`Could not read ${this.source.url} at offset ${ranges[0]?.start}`);
      return reads.map(read => read.target);
    };
  }

  /** Waits for the reads that a failed task left pending, so that their buffers can be reused. */
  close(): void {
    for (const finishRead of this.unfinishedReads) finishRead();
  }

  private assignTargets(ranges: ByteRange[], buffer: Uint8Array): {start: number; target: Uint8Array}[] {
    let usedBytes = 0;
    return ranges.map(({start, end}) => {
      this.requireLength(end);
      const target = buffer.subarray(usedBytes, usedBytes + end - start);
      if (target.length < end - start) throw new DamagedFileError(this.source, `its chunks at offset ${start} exceed ${MAX_READ_BYTES} bytes`);
      usedBytes += target.length;
      return {start, target};
    });
  }

  private readPage(start: number): Uint8Array {
    const waitForBytes = this.startRead([{start, end: Math.min(start + PAGE_BYTES, this.source.size)}]);
    return waitForBytes()[0].slice();
  }

  private getPage(start: number): Uint8Array {
    const page = this.pages.get(start) ?? this.readPage(start);
    this.pages.set(start, page);
    return page;
  }

  private requireLength(length: number): void {
    if (length > this.source.size) throw new DamagedFileError(this.source, `offset ${length} is beyond its size of ${this.source.size} bytes`);
  }
}
