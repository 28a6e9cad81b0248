import {readNoaaName, type NoaaName} from '@skyperch/dev/noaa/names';
import {etagOf, readFileRange, type Sky, type SkyFile} from '@skyperch/dev/noaa/sky';
import {readdir, stat} from 'node:fs/promises';
import {basename, join, normalize, sep} from 'node:path';

interface Recording extends Partial<NoaaName> {
  address: string;
  path: string;
}

/** Serves NOAA names under their keys and other files by their paths. The folder is read at each request, so files may come and go. */
export function folderSky(folder: string): Sky {
  return async prefix => {
    const recordings = await findCandidates(folder, prefix);
    return (await Promise.all(recordings.map(toSkyFile))).filter(file => file !== undefined);
  };
}

/** Only buckets need a directory scan. Feeds are looked up by path, because one alert list requests hundreds of zone files. */
async function findCandidates(directory: string, prefix: string): Promise<Recording[]> {
  if (!prefix.includes('.s3.amazonaws.com/')) return [{address: prefix, path: join(directory, normalize(`/${prefix}`))}];
  return (await findRecordings(directory)).filter(({address}) => address.startsWith(prefix));
}

export async function findRecordings(folder: string): Promise<Recording[]> {
  const paths = await readdir(folder, {recursive: true});
  return paths.sort().map(path => ({path: join(folder, path), address: path.replaceAll(sep, '/'), ...readNoaaName(basename(path))}));
}

async function toSkyFile({address, path, time}: Recording): Promise<SkyFile | undefined> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) return undefined;
  const {size, mtimeMs} = stats;
  return {address, size, modified: time ?? mtimeMs, etag: etagOf(`${address} ${size} ${mtimeMs}`), read: (start, end) => readFileRange(path, start, end)};
}
