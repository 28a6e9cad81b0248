declare module 'gifenc' {
  type Palette = number[][];

  export function quantize(rgba: Uint8ClampedArray, maxColors: number): Palette;
  export function nearestColorIndex(palette: Palette, color: number[]): number;
  export function GIFEncoder(): {
    writeFrame: (indexes: Uint8Array, width: number, height: number, options: {palette: Palette; delay: number}) => void;
    finish: () => void;
    bytesView: () => Uint8Array<ArrayBuffer>;
  };
}
