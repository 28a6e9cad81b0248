import type {PixelBox} from '@skyperch/domain/frames';
import {clamp} from '@skyperch/domain/numbers';
import type {BlockingFile} from '@skyperch/server/abi/blockingFile';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import {Dataset, File, ready} from 'h5wasm';
import {randomUUID} from 'node:crypto';

const hdf5 = await ready;
const {ErrnoError} = hdf5.FS as unknown as {ErrnoError: new (code: number) => Error};
const INPUT_OUTPUT_ERROR = 29;
const TOLERATED_EXCEPTIONS = 20;

let exceptions = 0;

/** Each exception that escapes the WebAssembly code leaks some of its stack, and a trap leaves its heap in doubt. Only a new thread cures either. */
export function isHdfUnstable(): boolean {
  return exceptions >= TOLERATED_EXCEPTIONS;
}

/** Shows the remote file to HDF5 as a local one. */
function mount(path: string, bytes: BlockingFile): void {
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

/** A netCDF-4 file, read in a worker thread. Whatever is wrong with it is thrown as a `DamagedFileError`. */
export class HdfFile {
  readonly bytes: BlockingFile;
  private readonly path = `/${randomUUID()}`;
  private file: File | undefined;

  constructor(bytes: BlockingFile) {
    this.bytes = bytes;
    mount(this.path, bytes);
  }

  damaged(reason: string): DamagedFileError {
    return new DamagedFileError(this.bytes.source, reason);
  }

  has(name: string): boolean {
    return this.guarded(file => file.get(name) instanceof Dataset);
  }

  variable<Result>(name: string, read: (variable: Dataset) => Result): Result {
    return this.guarded(file => {
      const variable = file.get(name);
      if (!(variable instanceof Dataset)) throw this.damaged(`it has no variable ${name}`);
      return read(variable);
    });
  }

  /** A variable's numeric attributes, in the order asked for. */
  attributes(name: string, keys: string[]): (number | undefined)[] {
    return this.variable(name, variable => {
      const present = hdf5.get_attribute_names(variable.file_id, variable.path);
      return keys.map(key => (present.includes(key) ? Number(variable.get_attribute(key, true)) : undefined));
    });
  }

  /** Lends the 16-bit counts of a window where HDF5 unpacked them. `Dataset.slice` would copy them, and it ignores a failed read. */
  withCounts(name: string, {left, top, width, height}: PixelBox, use: (counts: Uint16Array) => void): void {
    const pointer = hdf5._malloc(width * height * Uint16Array.BYTES_PER_ELEMENT);
    try {
      const status = this.guarded(file => hdf5.get_dataset_data(file.file_id, name, [height, width].map(BigInt), [top, left].map(BigInt), [1n, 1n], BigInt(pointer)));
      if (status < 0) throw this.damaged(`the pixels of ${name} do not unpack`);
      use(new Uint16Array(hdf5.HEAPU8.buffer, pointer, width * height));
    } finally {
      hdf5._free(pointer);
    }
  }

  close(): void {
    if (this.file && this.file.file_id >= 0) this.file.close();
    hdf5.FS.unlink(this.path);
  }

  private guarded<Result>(read: (file: File) => Result): Result {
    try {
      if (this.bytes.source.size === 0) throw this.damaged('it is empty');
      this.file ??= new File(this.path, 'r');
      if (this.file.file_id < 0) throw this.damaged('it is cut short, or is not netCDF-4');
      return read(this.file);
    } catch (error) {
      if (error instanceof DamagedFileError) throw error;
      exceptions += error instanceof Error && error.name === 'RuntimeError' ? TOLERATED_EXCEPTIONS : 1;
      throw this.damaged(`its structure is unreadable (${String(error)})`);
    }
  }
}
