import {CACHE_NAME, type CachedFile, type CacheDirectory} from '@skyperch/app/platform/fileCache/cacheDirectory';
import {mapInBatches} from '@skyperch/app/utils/mapInBatches';
import {Directory, File, Paths} from 'expo-file-system';

/** Converts the synchronous exceptions of expo-file-system into rejections. */
function runAsync<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
  return Promise.resolve().then(operation);
}

function statFile(file: File): CachedFile {
  return {name: file.name, bytes: file.size, savedAt: file.lastModified ?? 0};
}

export function openPhoneCacheDirectory(): CacheDirectory {
  const directory = new Directory(Paths.cache, CACHE_NAME);
  const listFiles = (): File[] => (directory.exists ? directory.list().filter(entry => entry instanceof File) : []);
  return {
    // Each stat is a synchronous native call, and a full cache holds thousands of files.
    list: () => runAsync(() => mapInBatches(listFiles(), statFile)),
    read: name =>
      runAsync(() => {
        const file = new File(directory, name);
        return file.exists ? file.text() : null;
      }),
    write: (name, text) =>
      runAsync(() => {
        // The operating system can delete the directory at any time.
        directory.create({idempotent: true});
        new File(directory, name).write(text);
      }),
    remove: name =>
      runAsync(() => {
        const file = new File(directory, name);
        if (file.exists) file.delete();
      }),
  };
}
