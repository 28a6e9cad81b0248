import {BlockingFile} from '@skyperch/server/abi/blockingFile';
import {HdfFile, isHdfWornOut} from '@skyperch/server/abi/hdfFile';
import {askMainThread} from '@skyperch/server/render/pool/fileRequests';
import {TASKS, type OpenFile, type TaskName} from '@skyperch/server/render/pool/tasks';
import {returnBorrowedFloats} from '@skyperch/server/render/sampling/scratch';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import type {MessagePort} from 'node:worker_threads';
import {move} from 'piscina';

/** Nothing read from a file outlives its task, so a bad file cannot spoil a later one. */
export default function runTask({name, input, port}: {name: TaskName; input: never; port: MessagePort}): unknown {
  const files = new Map<string, HdfFile>();
  const open: OpenFile = source => {
    const file = files.get(source.url) ?? new HdfFile(new BlockingFile(source, port));
    files.set(source.url, file);
    return file;
  };

  try {
    const result = TASKS[name](input, open);
    return result instanceof ArrayBuffer ? move(result) : result;
  } catch (error) {
    if (error instanceof DamagedFileError) askMainThread(port, {kind: 'damage', file: error.file, reason: error.reason});
    throw error;
  } finally {
    // This ends only the thread, and the pool starts another.
    if (isHdfWornOut()) process.exit(1);
    for (const file of files.values()) file.close();
    returnBorrowedFloats();
  }
}
