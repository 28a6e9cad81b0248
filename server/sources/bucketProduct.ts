import type {SourceFile} from '@skyperch/server/sources/sourceFile';

/** What a key says: when its data was observed, and which of that time's files it is (a channel, a forecast hour; 0 where there is only one). */
export interface KeyFacts {
  time: number;
  part: number;
}

/** All that the index has to know about one kind of file in an S3 bucket. */
export interface BucketProduct {
  /** Unique, since it names the product's rows and its job. */
  name: string;
  host: string;
  /** The span that one listing covers, such as an hour. */
  period: number;
  /** The key prefixes of the period that starts at this instant. */
  prefixes: (periodStart: number) => string[];
  /** Null for a key that is not this product's. */
  parseKey: (key: string) => KeyFacts | null;
  /** A period that holds fewer files is listed again now and then, in case the rest have come. */
  filesPerPeriod: number;
}

export type IndexedFile = SourceFile & KeyFacts;
