import type {PrefetchRange, ReadRange, SourceFile} from '@skyperch/server/sources/sourceFile';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import type {MessagePort} from 'node:worker_threads';

// HDF5 reads synchronously, but bytes arrive on the main thread. So a worker posts a request and sleeps until it is answered in shared memory.

export interface ByteSource {
  readRange: ReadRange;
  prefetchRange: PrefetchRange;
}

type Question = {kind: 'read'; file: SourceFile; start: number; target: Uint8Array} | {kind: 'damage'; file: SourceFile; reason: string};
type FileRequest = (Question & {status: Int32Array}) | {kind: 'prefetch'; file: SourceFile; start: number; end: number};

const [WAITING, DONE, FAILED] = [0, 1, 2];
const threadStatus = new Int32Array(new SharedArrayBuffer(4));

/** The worker's side. False if the read failed, and then the main thread holds the reason. */
export function askMainThread(port: MessagePort, question: Question): boolean {
  Atomics.store(threadStatus, 0, WAITING);
  port.postMessage({...question, status: threadStatus} satisfies FileRequest);
  // The wake-up of an earlier answer can arrive late, so only the status counts.
  while (Atomics.load(threadStatus, 0) === WAITING) Atomics.wait(threadStatus, 0, WAITING);
  return Atomics.load(threadStatus, 0) === DONE;
}

export function requestPrefetch(port: MessagePort, file: SourceFile, start: number, end: number): void {
  port.postMessage({kind: 'prefetch', file, start, end} satisfies FileRequest);
}

/** The main thread's side. Errors lose their class between threads, so the returned list collects them here. */
export function answerFileRequests(port: MessagePort, source: ByteSource, signal?: AbortSignal): unknown[] {
  const failures: unknown[] = [];

  async function answer(question: Question): Promise<number> {
    try {
      signal?.throwIfAborted();
      if (question.kind === 'damage') throw new DamagedFileError(question.file, question.reason);
      const {file, start, target} = question;
      const bytes = await source.readRange(file, start, start + target.length, signal);
      if (bytes.length !== target.length) throw new DamagedFileError(file, 'it is shorter than its listed size');
      target.set(bytes);
      return DONE;
    } catch (error) {
      failures.push(error);
      return FAILED;
    }
  }

  port.on('message', (request: FileRequest) => {
    // A failed prefetch needs no report: the read that follows meets the same fault.
    if (request.kind === 'prefetch') return void source.prefetchRange(request.file, request.start, request.end, signal).catch(() => undefined);
    void answer(request).then(status => {
      Atomics.store(request.status, 0, status);
      Atomics.notify(request.status, 0);
    });
  });
  return failures;
}
