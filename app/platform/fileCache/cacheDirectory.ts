/** The suffix is the version of the entry format. */
export const CACHE_NAME = 'skyperch-data-v1';

export interface CachedFile {
  name: string;
  bytes: number;
  savedAt: number;
}

/** Text files that outlive a launch. The system may remove any of them, and any call may fail. */
export interface CacheDirectory {
  list: () => Promise<CachedFile[]>;
  read: (name: string) => Promise<string | null>;
  write: (name: string, text: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}
