import {BlockingFile} from '@skyperch/server/abi/blockingFile';
import {HdfFile, isHdfUnstable} from '@skyperch/server/abi/hdfFile';
import {reportDamage} from '@skyperch/server/render/pool/fileRequests';
import {TASKS, type OpenFile, type TaskName} from '@skyperch/server/render/pool/tasks';
import {releaseScratch} from '@skyperch/server/render/sampling/scratch';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import type {MessagePort} from 'node:worker_threads';

/** Files are closed when the task ends, so a damaged file cannot affect a later task. */
export default async function runTask({name, input, port}: {name: TaskName; input: never; port: MessagePort}): Promise<unknown> {
  const files = new Map<string, HdfFile>();
  const open: OpenFile = source => {
    const file = files.get(source.url) ?? new HdfFile(new BlockingFile(source, port));
    files.set(source.url, file);
    return file;
  };

  try {
    const task: (input: never, open: OpenFile) => unknown = TASKS[name];
    return await task(input, open);
  } catch (error) {
    if (error instanceof DamagedFileError) reportDamage(port, error);
    throw error;
  } finally {
    // In a worker this exits only the thread, which the pool replaces.
    if (isHdfUnstable()) process.exit(1);
    for (const file of files.values()) {
      file.close();
      file.bytes.close();
    }
    releaseScratch();
  }
}
