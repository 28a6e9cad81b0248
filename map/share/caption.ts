import type {PixelBox} from '@skyperch/domain/frames';
import {createContext} from '@skyperch/map/canvas';
import {COLORS, getFont} from '@skyperch/map/theme';

export const CAPTION_POINTS = 52;
const MARGIN = 12;
const CREDIT_WIDTH = 72;

export function drawCaption(title: string, time: string, width: number, height: number): HTMLCanvasElement {
  const context = createContext(width, height);
  context.fillStyle = COLORS.page;
  context.fillRect(0, 0, width, height);

  const scale = height / CAPTION_POINTS;
  const right = width / scale - MARGIN;
  const maxTextWidth = right - MARGIN - CREDIT_WIDTH;
  context.scale(scale, scale);
  Object.assign(context, {font: getFont(15), fillStyle: COLORS.text}).fillText(title, MARGIN, 22, maxTextWidth);
  Object.assign(context, {font: getFont(13), fillStyle: COLORS.secondaryText}).fillText(time, MARGIN, 41, maxTextWidth);
  context.textAlign = 'right';
  Object.assign(context, {font: getFont(13), fillStyle: COLORS.accent}).fillText('Skyperch', right, 22);
  Object.assign(context, {font: getFont(10), fillStyle: COLORS.secondaryText}).fillText('Data: NOAA', right, 41);
  return context.canvas;
}

/** `box` is in pixels, and `scale` is pixels to the point. */
export function drawPaneName(context: CanvasRenderingContext2D, name: string, box: PixelBox, scale: number): void {
  context.save();
  context.setTransform(scale, 0, 0, scale, box.left, box.top);
  Object.assign(context, {font: getFont(13), fillStyle: COLORS.backing}).beginPath();
  context.roundRect(8, 8, context.measureText(name).width + 2 * MARGIN, 26, 13);
  context.fill();
  Object.assign(context, {fillStyle: COLORS.text}).fillText(name, 8 + MARGIN, 26);
  context.restore();
}
