import type {PixelBox, TiledPicture} from '@skyperch/domain/frames';
import {clamp, interpolate} from '@skyperch/domain/numbers';

export interface Point {
  x: number;
  y: number;
}

/** Evenly spaced pixels in some projection, rows from the top. The extent runs along their outer edges. */
export interface Layout {
  extent: TiledPicture['extent'];
  width: number;
  height: number;
}

export function pixelSize({extent: [left, bottom, right, top], width, height}: Layout): Point {
  return {x: (right - left) / width, y: (top - bottom) / height};
}

/** Positions count from the top left corner, so the first pixel's center is at 0.5, 0.5. */
export function fromPixel({extent: [left, bottom, right, top], width, height}: Layout, column: number, row: number): Point {
  return {x: interpolate(left, right, column / width), y: interpolate(top, bottom, row / height)};
}

export function toPixel(layout: Layout, {x, y}: Point): Point {
  const size = pixelSize(layout);
  return {x: (x - layout.extent[0]) / size.x, y: (layout.extent[3] - y) / size.y};
}

/** The part of a box that the layout holds, which may be empty. */
export function windowWithin({width, height}: Layout, left: number, top: number, right: number, bottom: number): PixelBox {
  const corner = {left: clamp(left, 0, width), top: clamp(top, 0, height)};
  return {width: clamp(right, corner.left, width) - corner.left, height: clamp(bottom, corner.top, height) - corner.top, ...corner};
}

/** The layout of a window once each `shrink.x` by `shrink.y` of its pixels have become one. */
export function shrunkLayout(layout: Layout, window: PixelBox, shrink: Point): Layout {
  const [width, height] = [Math.ceil(window.width / shrink.x), Math.ceil(window.height / shrink.y)];
  const first = fromPixel(layout, window.left, window.top);
  const last = fromPixel(layout, window.left + width * shrink.x, window.top + height * shrink.y);
  return {extent: [first.x, last.y, last.x, first.y], width, height};
}
