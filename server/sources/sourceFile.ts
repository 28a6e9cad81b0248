/** One version of one object in a bucket. A new copy under the same key has a new `version`. */
export interface SourceFile {
  url: string;
  size: number;
  version: string;
}

/** From `start` up to, but not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Resolves to exactly the bytes from `start` up to `end`, or up to the file's end if that comes first. */
export type ReadRange = (file: SourceFile, start: number, end: number, signal?: AbortSignal) => Promise<Uint8Array>;

/** Like `ReadRange`, but copies the bytes from `start` into `target` without an intermediate buffer. Resolves to the number of bytes copied. */
export type ReadInto = (file: SourceFile, start: number, target: Uint8Array, signal?: AbortSignal) => Promise<number>;

/** Brings the bytes into the cache without holding them all in memory. */
export type PrefetchRange = (file: SourceFile, start: number, end: number, signal?: AbortSignal) => Promise<void>;

export function fileIdentity({url, version}: SourceFile): string {
  return `${url} ${version}`;
}

/** A listed file that is gone, cut short or unreadable. Asking again does not help until a new copy arrives. */
export class DamagedFileError extends Error {
  constructor(
    readonly file: SourceFile,
    readonly reason: string,
  ) {
    super(`${file.url} is damaged: ${reason}`);
  }
}
