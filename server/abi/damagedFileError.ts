import type {SourceFile} from '@skyperch/server/sources/sourceFile';

/** A file that is truncated, empty or corrupt, or that lacks what its name promises. */
export class DamagedFileError extends Error {
  readonly file: SourceFile;
  readonly reason: string;

  constructor(file: SourceFile, reason: string) {
    super(`${file.url} is damaged: ${reason}`);
    this.file = file;
    this.reason = reason;
  }
}
