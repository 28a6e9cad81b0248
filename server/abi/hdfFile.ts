import type {PixelBox} from '@skyperch/domain/frames';
import {clamp} from '@skyperch/domain/numbers';
import type {BlockingFile} from '@skyperch/server/abi/blockingFile';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import {Dataset, File, ready} from 'h5wasm';
import {randomUUID} from 'node:crypto';

const hdf5 = await ready;
// Emscripten members that h5wasm's type declarations omit.
const {ErrnoError, streams} = hdf5.FS as unknown as {ErrnoError: new (code: number) => Error; streams: Parameters<typeof hdf5.FS.close>[0][]};
const INPUT_OUTPUT_ERROR = 29;
const STDERR_DESCRIPTOR = 2;
const MAX_EXCEPTION_COUNT = 20;

let exceptionCount = 0;

// HDF5 prints its error stack to stderr for every failed read, including aborted ones. The next open takes over the freed descriptor.
hdf5.FS.close(streams[STDERR_DESCRIPTOR]);
hdf5.FS.open('/dev/null', 'w');

/** Each exception that escapes the WebAssembly code leaks stack space, and a trap can corrupt the heap. If this returns true, the thread must be replaced. */
export function isHdfUnstable(): boolean {
  return exceptionCount >= MAX_EXCEPTION_COUNT;
}

/** Creates a node at `path` in the Emscripten file system whose reads go to `bytes`. */
function mountFile(path: string, bytes: BlockingFile): void {
  function read(_stream: unknown, heap: Int8Array, offset: number, length: number, position: number): number {
    const target = new Uint8Array(heap.buffer, offset, clamp(bytes.source.size - position, 0, length));
    try {
      bytes.read(target, position);
    } catch {
      // HDF5 cleans up after an error code, but not after an exception.
      throw new ErrnoError(INPUT_OUTPUT_ERROR);
    }
    return target.length;
  }
  hdf5.FS.writeFile(path, '');
  const node: {name: string; stream_ops?: object} = hdf5.FS.lookupPath(path, {}).node;
  Object.assign(node, {usedBytes: bytes.source.size, stream_ops: {...node.stream_ops, read}});
}

/** A netCDF-4 file, read in a worker thread. Every format error is thrown as a `DamagedFileError`. */
export class HdfFile {
  readonly bytes: BlockingFile;
  private readonly path = `/${randomUUID()}`;
  private file: File | undefined;

  constructor(bytes: BlockingFile) {
    this.bytes = bytes;
    mountFile(this.path, bytes);
  }

  damaged(reason: string): DamagedFileError {
    return new DamagedFileError(this.bytes.source, reason);
  }

  has(name: string): boolean {
    return this.readGuarded(file => file.get(name) instanceof Dataset);
  }

  variable<Result>(name: string, read: (variable: Dataset) => Result): Result {
    return this.readGuarded(file => {
      const variable = file.get(name);
      if (!(variable instanceof Dataset)) throw this.damaged(`it has no variable ${name}`);
      return read(variable);
    });
  }

  /** The numeric attributes `keys` of the variable `name`, in the order of `keys`. */
  attributes(name: string, keys: string[]): (number | undefined)[] {
    return this.variable(name, variable => {
      const present = hdf5.get_attribute_names(variable.file_id, variable.path);
      return keys.map(key => (present.includes(key) ? Number(variable.get_attribute(key, true)) : undefined));
    });
  }

  /** Reads the 16-bit counts of a window, whatever the storage layout. `Dataset.slice` is unsuitable because it ignores a failed read. */
  readCounts(name: string, {left, top, width, height}: PixelBox): Uint16Array {
    const pointer = hdf5._malloc(width * height * Uint16Array.BYTES_PER_ELEMENT);
    try {
      const status = this.readGuarded(file => hdf5.get_dataset_data(file.file_id, name, [height, width].map(BigInt), [top, left].map(BigInt), [1n, 1n], BigInt(pointer)));
      if (status < 0) throw this.damaged(`the pixels of ${name} cannot be decoded`);
      return new Uint16Array(hdf5.HEAPU8.buffer, pointer, width * height).slice();
    } finally {
      hdf5._free(pointer);
    }
  }

  /** Copies the stored bytes of a whole variable. Unlike `Dataset.value`, it throws when the read fails. */
  readBytes(name: string): ArrayBuffer {
    const byteCount = this.variable(name, ({metadata}) => metadata.size * metadata.total_size);
    if (byteCount === 0) return new ArrayBuffer(0);
    const pointer = hdf5._malloc(byteCount);
    try {
      const status = this.readGuarded(file => hdf5.get_dataset_data(file.file_id, name, null, null, null, BigInt(pointer)));
      if (status < 0) throw this.damaged(`the values of ${name} do not unpack`);
      return hdf5.HEAPU8.slice(pointer, pointer + byteCount).buffer;
    } finally {
      hdf5._free(pointer);
    }
  }

  close(): void {
    if (this.file && this.file.file_id >= 0) this.file.close();
    hdf5.FS.unlink(this.path);
  }

  private readGuarded<Result>(read: (file: File) => Result): Result {
    try {
      if (this.bytes.source.size === 0) throw this.damaged('it is empty');
      this.file ??= new File(this.path, 'r');
      if (this.file.file_id < 0) throw this.damaged('it is cut short, or is not netCDF-4');
      return read(this.file);
    } catch (error) {
      if (error instanceof DamagedFileError) throw error;
      exceptionCount += error instanceof Error && error.name === 'RuntimeError' ? MAX_EXCEPTION_COUNT : 1;
      throw this.damaged(`its structure is unreadable (${String(error)})`);
    }
  }
}
