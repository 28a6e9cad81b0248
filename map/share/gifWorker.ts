import {applyPalette, GIFEncoder, quantize} from 'gifenc';

/** The worker answers each frame with null, and the last with the file. */
export interface GifFrame {
  image: ImageData;
  delay: number;
  isLast: boolean;
}

const encoder = GIFEncoder();

self.onmessage = ({data: {image, delay, isLast}}: MessageEvent<GifFrame>) => {
  const palette = quantize(image.data, 256);
  encoder.writeFrame(applyPalette(image.data, palette), image.width, image.height, {palette, delay});
  if (isLast) encoder.finish();
  self.postMessage(isLast ? new Blob([encoder.bytesView()]) : null);
};
