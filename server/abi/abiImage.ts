import type {PixelBox} from '@skyperch/domain/frames';
import type {Channel} from '@skyperch/domain/products/channels';
import {readCalibration} from '@skyperch/server/abi/calibration';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import {readFootprint} from '@skyperch/server/abi/navigation';
import type {Field} from '@skyperch/server/render/sampling/field';

export interface AbiImage extends Field {
  layout: Footprint;
  /** Starts fetching the whole file, unless it holds other channels too. */
  prefetch: () => void;
}

/** One channel of an L1b, CMIP or MCMIP file. */
export function openAbiImage(file: HdfFile, channel: Channel): AbiImage {
  const sharedName = `CMI_C${String(channel).padStart(2, '0')}`;
  const name = ['Rad', 'CMI', sharedName].find(candidate => file.has(candidate));
  if (!name) throw file.damaged(`it holds no image of channel ${channel}`);
  const {shape, chunks, size} = file.variable(name, variable => variable.metadata);
  if (shape?.length !== 2 || size !== Uint16Array.BYTES_PER_ELEMENT) throw file.damaged(`${name} is not a 16-bit image`);
  const [chunkHeight, chunkWidth] = chunks ?? shape;

  // A row of chunks at a time, so that each is unpacked once and a large window never sits in memory.
  const readRows = ({left, top, width, height}: PixelBox, takeRow: (counts: Uint16Array) => void): void => {
    for (let start = top; start < top + height;) {
      const rows = Math.min(chunkHeight - (start % chunkHeight), top + height - start);
      file.bytes.chunksAhead = Math.ceil((left + width) / chunkWidth) - Math.floor(left / chunkWidth);
      file.withCounts(name, {left, top: start, width, height: rows}, counts => {
        for (let row = 0; row < rows; row++) takeRow(counts.subarray(row * width, (row + 1) * width));
      });
      start += rows;
    }
  };

  return {
    layout: readFootprint(file, shape[1], shape[0]),
    ...readCalibration(file, name, channel),
    readRows,
    prefetch: () => {
      if (name !== sharedName) file.bytes.prefetchAll();
    },
  };
}
