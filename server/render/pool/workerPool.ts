import {HOUR} from '@skyperch/domain/time';
import {answerFileRequests, type ByteSource} from '@skyperch/server/render/pool/fileRequests';
import type {TaskInput, TaskName, TaskResult} from '@skyperch/server/render/pool/tasks';
import {MessageChannel} from 'node:worker_threads';
import {Piscina} from 'piscina';

/** Half of V8's default. A larger young generation adds memory per thread, and a smaller one adds major garbage collections. */
const RESOURCE_LIMITS = {maxYoungGenerationSizeMb: 24};

export interface WorkerPool {
  /** An abort fails the task's next read. That stops it within a row of chunks, without the cost of replacing its thread. */
  run: <Name extends TaskName>(name: Name, input: TaskInput<Name>, signal?: AbortSignal) => Promise<TaskResult<Name>>;
  close: () => Promise<void>;
}

/** Threads start when they are first needed. */
export function createWorkerPool(source: ByteSource, threads: number, niceIncrement: number = 0): WorkerPool {
  const piscina = new Piscina({
    filename: new URL('workerEntry.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: HOUR,
    resourceLimits: RESOURCE_LIMITS,
    niceIncrement,
  });

  async function run<Name extends TaskName>(name: Name, input: TaskInput<Name>, signal?: AbortSignal): Promise<TaskResult<Name>> {
    signal?.throwIfAborted();
    const {port1: mainPort, port2: port} = new MessageChannel();
    const failures = answerFileRequests(mainPort, source, signal);
    const result: unknown = await piscina.run({name, input, port}, {transferList: [port]}).catch(error => failures.push(error));
    mainPort.close();
    signal?.throwIfAborted();
    // The first failure is the cause: a read that fails also makes its file look damaged.
    if (failures.length > 0) throw failures[0];
    return result as TaskResult<Name>;
  }

  return {run, close: () => piscina.destroy()};
}
