import type {CacheFolder} from '@skyperch/app/platform/fileCache/cacheFolder';
import {Directory, File, Paths} from 'expo-file-system';

/** Turns the library's throws into rejections. */
const attempt = <Result>(work: () => Result | Promise<Result>): Promise<Result> => Promise.resolve().then(work);

export function openPhoneCacheFolder(): CacheFolder {
  const folder = new Directory(Paths.cache, 'saved-data');
  return {
    list: () =>
      attempt(() =>
        (folder.exists ? folder.list() : []).filter(entry => entry instanceof File).map(file => ({name: file.name, bytes: file.size, savedAt: file.lastModified ?? 0})),
      ),
    read: name =>
      attempt(() => {
        const file = new File(folder, name);
        return file.exists ? file.text() : null;
      }),
    write: (name, text) =>
      attempt(() => {
        // The system can remove the folder at any time.
        folder.create({idempotent: true});
        new File(folder, name).write(text);
      }),
    remove: name =>
      attempt(() => {
        const file = new File(folder, name);
        if (file.exists) file.delete();
      }),
  };
}
