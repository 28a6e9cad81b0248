import {samplePath} from '@skyperch/dev/testing/samples';
import {ChunkReader, findChunkStorage, splitIntoBands} from '@skyperch/server/abi/chunkReader';
import {HdfFile} from '@skyperch/server/abi/hdfFile';
import {readdirSync, readFileSync} from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';

function openFirstFile(directory) {
  const bytes = readFileSync(
    samplePath(
      directory,
      readdirSync(samplePath(directory)).find(name => name.endsWith('.nc')),
    ),
  );
  const file = new HdfFile({
    source: {url: directory, size: bytes.length},
    read: (target, position) => bytes.copy(target, 0, position),
    startRead: ranges => () => ranges.map(({start, end}) => bytes.subarray(start, end)),
    prefetch: () => undefined,
  });
  onTestFinished(() => file.close());
  return file;
}

test.each([
  ['abi/g16-meso1-l1b-cmip-2017-07-12-day', 'Rad'],
  ['abi/g16-meso1-l1b-2019-07-28-morning', 'Rad'],
  ['abi/g16-conus-l1b-2023-09-13-day', 'Rad'],
  ['abi/g19-conus-cmip-2026-02-27-night', 'CMI'],
  // A full-disk grid with chunks that were never written.
  ['fire/g19-fulldisk-2026-01-03', 'Mask'],
])('decodes the same counts as HDF5 from %s', (directory, name) => {
  const file = openFirstFile(directory);
  const {shape, chunks} = file.variable(name, variable => variable.metadata);
  const reader = new ChunkReader(file.bytes, findChunkStorage(file, name), file.attributes(name, ['_FillValue'])[0] & 0xffff);
  const window = {left: 3, top: 1, width: shape[1] - 10, height: shape[0] - 2};

  const decodedBands = Array.from(reader.readBands(window), counts => counts.slice());

  for (const [bandIndex, band] of splitIntoBands(window, chunks[0]).entries()) {
    expect(file.readCounts(name, band).findIndex((count, index) => count !== decodedBands[bandIndex][index])).toBe(-1);
  }
});
