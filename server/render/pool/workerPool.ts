import {answerFileRequests, type ByteSource} from '@skyperch/server/render/pool/fileRequests';
import type {TaskInput, TaskName, TaskResult} from '@skyperch/server/render/pool/tasks';
import {createThreadPool} from '@skyperch/server/threads/threadPool';
import {MessageChannel} from 'node:worker_threads';

/** Pixels live outside the heap. Under these limits V8 collects sooner, which frees zlib's output buffers and saves 30 MB per thread. */
const RESOURCE_LIMITS = {maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 2000};

export interface WorkerPool {
  /** An abort fails the task's next read. That stops it within a row of chunks, without the cost of replacing its thread. */
  run: <Name extends TaskName>(name: Name, input: TaskInput<Name>, signal?: AbortSignal) => Promise<TaskResult<Name>>;
  close: () => Promise<void>;
}

export function createWorkerPool(source: ByteSource, threads: number, niceIncrement: number = 0): WorkerPool {
  const pool = createThreadPool(new URL('worker.ts', import.meta.url), {maxThreads: threads, resourceLimits: RESOURCE_LIMITS, niceIncrement});

  async function run<Name extends TaskName>(name: Name, input: TaskInput<Name>, signal?: AbortSignal): Promise<TaskResult<Name>> {
    signal?.throwIfAborted();
    const {port1: mainPort, port2: port} = new MessageChannel();
    const failures = answerFileRequests(mainPort, source, signal);
    const result = await pool.run({name, input, port}, [port]).catch(error => failures.push(error));
    mainPort.close();
    signal?.throwIfAborted();
    // The first failure is the cause: a read that fails also makes its file look damaged.
    if (failures.length > 0) throw failures[0];
    return result as TaskResult<Name>;
  }

  return {run, close: pool.close};
}
