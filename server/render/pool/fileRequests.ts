import type {PrefetchRange, ReadInto, SourceFile} from '@skyperch/server/sources/sourceFile';
import {DamagedFileError, type ByteRange} from '@skyperch/server/sources/sourceFile';
import type {MessagePort} from 'node:worker_threads';

// HDF5 reads synchronously, but bytes arrive on the main thread. So a worker posts a request and sleeps until it is answered in shared memory.

export interface ByteSource {
  readInto: ReadInto;
  prefetchRange: PrefetchRange;
}

type BlockingRequest = {kind: 'read'; file: SourceFile; reads: {start: number; target: Uint8Array}[]} | {kind: 'damage'; file: SourceFile; reason: string};
type FileRequest = (BlockingRequest & {status: Int32Array}) | ({kind: 'prefetch'; file: SourceFile} & ByteRange);

const [WAITING, DONE, FAILED] = [0, 1, 2];

/** The worker's side. The returned function blocks until the main thread has handled `request`. It returns false on failure, and the main thread keeps the error. */
export function postRequest(port: MessagePort, request: BlockingRequest): () => boolean {
  const status = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  port.postMessage({...request, status} satisfies FileRequest);
  return () => {
    Atomics.wait(status, 0, WAITING);
    return Atomics.load(status, 0) === DONE;
  };
}

export function reportDamage(port: MessagePort, {file, reason}: DamagedFileError): void {
  const waitUntilHandled = postRequest(port, {kind: 'damage', file, reason});
  waitUntilHandled();
}

export function requestPrefetch(port: MessagePort, file: SourceFile, start: number, end: number): void {
  port.postMessage({kind: 'prefetch', file, start, end} satisfies FileRequest);
}

/** The main thread's side. Errors lose their class between threads, so the returned list collects them here. */
export function answerFileRequests(port: MessagePort, source: ByteSource, signal?: AbortSignal): unknown[] {
  const failures: unknown[] = [];

  async function handleRequest(request: BlockingRequest): Promise<number> {
    try {
      signal?.throwIfAborted();
      if (request.kind === 'damage') throw new DamagedFileError(request.file, request.reason);
      for (const {start, target} of request.reads) {
        const byteCount = await source.readInto(request.file, start, target, signal);
        if (byteCount !== target.length) throw new DamagedFileError(request.file, 'it is shorter than its listed size');
      }
      return DONE;
    } catch (error) {
      failures.push(error);
      return FAILED;
    }
  }

  port.on('message', (request: FileRequest) => {
    // A failed prefetch needs no report: the read that follows meets the same fault.
    if (request.kind === 'prefetch') return void source.prefetchRange(request.file, request.start, request.end, signal).catch(() => undefined);
    void handleRequest(request).then(status => {
      Atomics.store(request.status, 0, status);
      Atomics.notify(request.status, 0);
    });
  });
  return failures;
}
