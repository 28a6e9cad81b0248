import type {Channel} from '@skyperch/domain/products/channels';
import type {ByteSource} from '@skyperch/server/render/pool/fileRequests';
import type {FrameJob} from '@skyperch/server/render/renderer';
import {goesStartTime} from '@skyperch/server/sources/goesNames';
import {readdirSync, statSync} from 'node:fs';
import {open} from 'node:fs/promises';
import {join} from 'node:path';

/** A `ByteSource` that reads each `url` as a local path. */
export const diskSource: ByteSource = {
  readInto: async (file, start, target) => {
    const handle = await open(file.url);
    const {bytesRead} = await handle.read({buffer: target, position: start}).finally(() => handle.close());
    return bytesRead;
  },
  prefetchRange: () => Promise.resolve(),
};

/** The single-channel images of the one scan in `directory`. */
export function findScanInDirectory(directory: string): Pick<FrameJob, 'files' | 'scanTime'> {
  const files = readdirSync(directory).flatMap(name => {
    const channel = Number(/^OR_ABI-.*-M\dC(\d\d)_.*\.nc$/.exec(name)?.[1]) as Channel;
    const url = join(directory, name);
    return channel ? {channel, file: {url, size: statSync(url).size, version: ''}} : [];
  });
  const scanTime = files.length > 0 ? goesStartTime(files[0].file.url) : null;
  if (scanTime === null) throw new Error(`${directory} holds no ABI images under NOAA's names.`);
  return {files, scanTime};
}
