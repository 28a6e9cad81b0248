import {ApiError} from '@skyperch/domain/errors';
import {roundToEven, type OverlayPatch, type SourceImage, type VideoFrame, type VideoLayout} from '@skyperch/domain/videoExport';
import {renderPaneImagery, type ReadTile} from '@skyperch/server/export/paneImagery';
import {copyRaster, createRaster, type PositionedRaster, type Raster} from '@skyperch/server/export/raster';
import sharp from 'sharp';

const DEFAULT_LONGEST_SIDE = 1250;
/** Frames whose imagery is rendered concurrently. */
const BATCH_SIZE = 3;

export interface RawFrame {
  imagery: Buffer;
  overlay: Buffer;
}

interface Composition {
  frames: VideoFrame[];
  layout: VideoLayout;
  readTile: ReadTile;
}

/** One pane that shows the whole image. */
export function createDefaultLayout({extent, levels}: SourceImage): VideoLayout {
  const fullSize = levels[levels.length - 1];
  const scale = Math.min(DEFAULT_LONGEST_SIDE / Math.max(fullSize.width, fullSize.height), 1);
  const width = Math.max(roundToEven(fullSize.width * scale), 2);
  const height = Math.max(roundToEven(fullSize.height * scale), 2);
  return {width, height, panes: [{box: {left: 0, top: 0, width, height}, extent}]};
}

async function renderImagery(frame: VideoFrame, {layout, readTile}: Composition): Promise<Raster> {
  const imagery = createRaster(layout.width, layout.height);
  const images = [frame, ...frame.otherPanes];
  for (const [paneIndex, pane] of layout.panes.entries()) {
    const image = images.at(paneIndex);
    if (!image) continue;
    for (const raster of await renderPaneImagery(image, pane, readTile)) copyRaster(raster, imagery);
  }
  return imagery;
}

async function decodePatch({left, top, image}: OverlayPatch, maxPixelCount: number): Promise<PositionedRaster> {
  try {
    const decoder = sharp(Buffer.from(image, 'base64'), {limitInputPixels: maxPixelCount});
    const {data, info} = await decoder.toColorspace('srgb').ensureAlpha().raw().toBuffer({resolveWithObject: true});
    return {left, top, width: info.width, height: info.height, pixels: data};
  } catch {
    throw new ApiError('invalid_request', `overlayPatches: the patch at ${left},${top} is not a valid image of at most ${maxPixelCount} pixels`);
  }
}

async function applyPatches(patches: OverlayPatch[], overlay: Raster): Promise<void> {
  const maxPixelCount = overlay.width * overlay.height;
  let pixelCount = 0;
  for (const patch of patches) {
    const raster = await decodePatch(patch, maxPixelCount);
    if (raster.left + raster.width > overlay.width || raster.top + raster.height > overlay.height) {
      throw new ApiError('invalid_request', `overlayPatches: the patch at ${patch.left},${patch.top} reaches outside the video`);
    }
    pixelCount += raster.width * raster.height;
    if (pixelCount > maxPixelCount) throw new ApiError('invalid_request', `overlayPatches: the patches of one frame exceed ${maxPixelCount} pixels`);
    copyRaster(raster, overlay);
  }
}

/** Yields frames on demand, so that memory use does not grow with the frame count. */
export async function* composeFrames(composition: Composition): AsyncGenerator<RawFrame> {
  const {frames, layout} = composition;
  const overlay = createRaster(layout.width, layout.height);
  for (let start = 0; start < frames.length; start += BATCH_SIZE) {
    const batch = frames.slice(start, start + BATCH_SIZE);
    const imageryRasters = await Promise.all(batch.map(frame => renderImagery(frame, composition)));
    for (const [index, frame] of batch.entries()) {
      await applyPatches(frame.overlayPatches, overlay);
      // Copied, because the consumer may still hold it when the next frame's patches are applied.
      yield {imagery: imageryRasters[index].pixels, overlay: Buffer.from(overlay.pixels)};
    }
  }
}
