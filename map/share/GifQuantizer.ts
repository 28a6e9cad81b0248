import {nearestColorIndex, quantize} from 'gifenc';

const MAX_COLORS = 256;
const MAX_COARSE_COLORS = 192;
/** A prime, so that the sampled pixels do not line up in columns. */
const SAMPLE_STRIDE = 13;
/** Seven bits for each channel. gifenc's `applyPalette` matches on five, which causes banding in smooth cloud. */
const COLOR_KEY_COUNT = 2 ** 21;
const UNMATCHED = -1;
/** A palette is replaced when a frame's error exceeds that of the palette's first frame by this factor. */
const MAX_ERROR_GROWTH = 1.25;

type Rgb = number[];

export interface IndexedFrame {
  palette: Rgb[];
  indexes: Uint8Array;
}

function getSquaredError(color: Rgb, red: number, green: number, blue: number): number {
  return (color[0] - red) ** 2 + (color[1] - green) ** 2 + (color[2] - blue) ** 2;
}

/** Returns the distinct colors of `samples`, ordered by the total error that `palette` gives them, largest first. */
function rankColorsByError(samples: Uint32Array, palette: Rgb[]): Rgb[] {
  const sampleCounts = new Map<number, number>();
  for (const sample of samples) sampleCounts.set(sample, (sampleCounts.get(sample) ?? 0) + 1);
  const colorErrors = Array.from(sampleCounts, ([sample, sampleCount]) => {
    const [red, green, blue] = [sample & 0xff, (sample >> 8) & 0xff, (sample >> 16) & 0xff];
    const color = [red, green, blue];
    return {color, error: sampleCount * getSquaredError(palette[nearestColorIndex(palette, color)], red, green, blue)};
  });
  return colorErrors.sort((first, second) => second.error - first.error).map(({color}) => color);
}

/** `quantize` distinguishes only 32 grays, so the rest of the palette goes to the colors that it approximates worst. */
function createPalette(rgba: Uint8ClampedArray): Rgb[] {
  const pixels = new Uint32Array(rgba.buffer);
  const samples = Uint32Array.from({length: Math.ceil(pixels.length / SAMPLE_STRIDE)}, (_, index) => pixels[index * SAMPLE_STRIDE]);
  const coarsePalette = quantize(new Uint8ClampedArray(samples.buffer), MAX_COARSE_COLORS);
  return [...coarsePalette, ...rankColorsByError(samples, coarsePalette)].slice(0, MAX_COLORS);
}

/** Reduces consecutive frames to MAX_COLORS. A palette is slow to create, so it is reused for as long as it fits the frames. */
export class GifQuantizer {
  private palette: Rgb[] = [];
  private maxSquaredError = 0;
  private readonly indexByColorKey = new Int16Array(COLOR_KEY_COUNT);

  quantizeFrame(rgba: Uint8ClampedArray): IndexedFrame {
    const indexes = new Uint8Array(rgba.length / 4);
    if (this.palette.length === 0 || this.matchColors(rgba, indexes) > this.maxSquaredError) {
      this.palette = createPalette(rgba);
      this.indexByColorKey.fill(UNMATCHED);
      this.maxSquaredError = MAX_ERROR_GROWTH * this.matchColors(rgba, indexes);
    }
    return {palette: this.palette, indexes};
  }

  /** Writes the palette index of each pixel to `indexes`, and returns the sum of the squared color errors. */
  private matchColors(rgba: Uint8ClampedArray, indexes: Uint8Array): number {
    const {palette, indexByColorKey} = this;
    let squaredError = 0;
    for (let pixelIndex = 0; pixelIndex < indexes.length; pixelIndex++) {
      const red = rgba[4 * pixelIndex];
      const green = rgba[4 * pixelIndex + 1];
      const blue = rgba[4 * pixelIndex + 2];
      const colorKey = ((red >> 1) << 14) | ((green >> 1) << 7) | (blue >> 1);
      if (indexByColorKey[colorKey] === UNMATCHED) indexByColorKey[colorKey] = nearestColorIndex(palette, [red, green, blue]);
      indexes[pixelIndex] = indexByColorKey[colorKey];
      squaredError += getSquaredError(palette[indexes[pixelIndex]], red, green, blue);
    }
    return squaredError;
  }
}
