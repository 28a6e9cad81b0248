import {GifQuantizer} from '@skyperch/map/share/GifQuantizer';
import {GIFEncoder} from 'gifenc';

/** The worker answers each frame with null, and the last with the file. */
export interface GifFrame {
  image: ImageData;
  delay: number;
  isLast: boolean;
}

const encoder = GIFEncoder();
const quantizer = new GifQuantizer();

self.onmessage = ({data: {image, delay, isLast}}: MessageEvent<GifFrame>) => {
  const {palette, indexes} = quantizer.quantizeFrame(image.data);
  encoder.writeFrame(indexes, image.width, image.height, {palette, delay});
  if (isLast) encoder.finish();
  self.postMessage(isLast ? new Blob([encoder.bytesView()]) : null);
};
