export function createContext(width: number, height: number, settings?: CanvasRenderingContext2DSettings): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), {width, height}).getContext('2d', settings);
  if (!context) throw new Error('There is not enough memory to draw the map.');
  return context;
}

/** WebKit counts an unreferenced canvas against its memory limit until it is resized. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
  Object.assign(canvas, {width: 0, height: 0});
}
