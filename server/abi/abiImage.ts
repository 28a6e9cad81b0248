import type {PixelBox} from '@skyperch/domain/frames';
import type {Channel} from '@skyperch/domain/products/channels';
import {readCalibration} from '@skyperch/server/abi/calibration';
import {ChunkReader} from '@skyperch/server/abi/chunkReader';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import {readFootprint} from '@skyperch/server/abi/navigation';
import type {Field} from '@skyperch/server/render/sampling/field';

export interface AbiImage extends Field {
  layout: Footprint;
  /** Starts downloading the chunks under `window`, and no others. */
  prefetch: (window: PixelBox) => void;
}

/** Opens one channel of an L1b, CMIP or MCMIP file. */
export function openAbiImage(file: HdfFile, channel: Channel): AbiImage {
  const name = ['Rad', 'CMI', `CMI_C${String(channel).padStart(2, '0')}`].find(candidate => file.has(candidate));
  if (!name) throw file.damaged(`it has no image variable for channel ${channel}`);
  const {shape, chunks, size} = file.variable(name, variable => variable.metadata);
  if (shape?.length !== 2 || size !== Uint16Array.BYTES_PER_ELEMENT) throw file.damaged(`${name} is not a 16-bit image`);
  const [chunkHeight] = chunks ?? shape;
  const calibration = readCalibration(file, name, channel);
  const chunkReader = ChunkReader.open(file, name, calibration.fill);

  // One row of chunks at a time, so each chunk is decoded once and memory does not grow with the height of `window`.
  const readRows: Field['readRows'] = (window, onRow) => {
    const bottom = window.top + window.height;
    for (let top = window.top; top < bottom;) {
      const band = {...window, top, height: Math.min(chunkHeight - (top % chunkHeight), bottom - top)};
      const counts = chunkReader ? chunkReader.readBand(band) : file.readCounts(name, band);
      for (let row = 0; row < band.height; row++) onRow(counts.subarray(row * band.width, (row + 1) * band.width));
      top += band.height;
    }
  };

  return {layout: readFootprint(file, shape[1], shape[0]), ...calibration, readRows, prefetch: window => chunkReader?.prefetch(window)};
}
