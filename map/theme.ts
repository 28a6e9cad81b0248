import type {Geometry} from 'ol/geom.js';
import {Fill, Stroke, Style, Text} from 'ol/style.js';
import type {Options as TextOptions} from 'ol/style/Text.js';

export const COLORS = {
  space: '#060B15',
  sea: '#0C1729',
  land: '#1A2740',
  landEdge: '#52658A',
  page: '#0A1220',
  backing: 'rgba(10, 18, 32, 0.85)',
  text: '#F2F5FA',
  secondaryText: '#B8C4D6',
  accent: '#40A9FF',
  location: '#096DD9',
  /** Drawn under light lines to keep them visible on white cloud. */
  casing: 'rgba(4, 8, 16, 0.55)',
  lightCasing: 'rgba(255, 255, 255, 0.7)',
};

export const DIVIDER_WIDTH = 2;

export function getFont(size: number): string {
  return `700 ${size}px Lato, sans-serif`;
}

export function getCasingWidth(lineWidth: number): number {
  return lineWidth + Math.min(lineWidth, 2);
}

/** A light line over a dark one, which is legible on any imagery. */
export function createCasedLine(color: string, width: number, {lineDash, geometry}: {lineDash?: number[]; geometry?: Geometry} = {}): Style[] {
  const casing = new Stroke({color: COLORS.casing, width: getCasingWidth(width), lineDash});
  return [new Style({geometry, stroke: casing}), new Style({geometry, stroke: new Stroke({color, width, lineDash}), zIndex: 1})];
}

export function createHaloText(text: string, size: number, options: TextOptions = {}, color: string = COLORS.text): Text {
  return new Text({text, font: getFont(size), fill: new Fill({color}), stroke: new Stroke({color: COLORS.backing, width: size / 4}), ...options});
}
