import {getScaledPath, type PathGeometry} from '@skyperch/map/rendering/paths';
import {COLORS, getCasingWidth, getFont} from '@skyperch/map/theme';
import type {Coordinate} from 'ol/coordinate.js';
import {getHeight, getWidth, intersects, type Extent} from 'ol/extent.js';
import type {Pixel} from 'ol/pixel.js';

export interface LineStyle {
  color: string;
  width: number;
  dash?: number[];
  /** The color of the wider line underneath. Null draws none. */
  casing?: string | null;
}

export interface TextStyle {
  size: number;
  color?: string;
  align?: CanvasTextAlign;
}

interface Label {
  text: string;
  /** The center of the text. */
  pixel: Pixel;
  style: Omit<TextStyle, 'align'>;
  onDraw?: () => void;
}

const LABEL_PADDING = 4;

/** A canvas that covers `extent`. Pixels and sizes are in points. */
export class Surface {
  private readonly queuedLabels: Label[] = [];

  constructor(
    readonly context: CanvasRenderingContext2D,
    readonly extent: Extent,
    readonly resolution: number,
    readonly pixelRatio: number,
  ) {}

  /** Runs `draw` with the context scaled from pixels to points, and draws the labels that it queued. */
  drawInPoints(draw: () => void): void {
    this.context.save();
    this.context.scale(this.pixelRatio, this.pixelRatio);
    draw();
    this.drawQueuedLabels();
    this.context.restore();
  }

  toPixel([x, y]: Coordinate): Pixel {
    return [(x - this.extent[0]) / this.resolution, (this.extent[3] - y) / this.resolution];
  }

  containsPixel([x, y]: Pixel, margin: number): boolean {
    return x >= -margin && y >= -margin && x <= getWidth(this.extent) / this.resolution + margin && y <= getHeight(this.extent) / this.resolution + margin;
  }

  fillGeometries(geometries: PathGeometry[], color: string, opacity: number = 1): void {
    this.withGeometryTransform(geometries, paths => paths.forEach(path => this.fillPath(path, color, opacity)));
  }

  strokeGeometries(geometries: PathGeometry[], style: LineStyle): void {
    this.withGeometryTransform(geometries, (paths, scale) => this.strokePaths(paths, style, scale));
  }

  clipToGeometry(geometry: PathGeometry): void {
    this.withGeometryTransform([geometry], ([path]) => this.context.clip(path, 'evenodd'));
  }

  fillPath(path: Path2D, color: string, opacity: number = 1): void {
    const {context} = this;
    context.globalAlpha = opacity;
    context.fillStyle = color;
    context.fill(path, 'evenodd');
    context.globalAlpha = 1;
  }

  /** Draws all casings first, so that none covers a neighboring line. `scale` is the number of points per path unit. */
  strokePaths(paths: Path2D[], {color, width, dash = [], casing = COLORS.casing}: LineStyle, scale: number = 1): void {
    const {context} = this;
    if (casing) this.strokePaths(paths, {color: casing, width: getCasingWidth(width), dash, casing: null}, scale);
    context.setLineDash(dash.map(length => length / scale));
    // Round joins are slow to rasterize and cannot be seen on a thin line.
    context.lineJoin = width > 2 ? 'round' : 'bevel';
    context.strokeStyle = color;
    context.lineWidth = width / scale;
    for (const path of paths) context.stroke(path);
    context.setLineDash([]);
  }

  fillCircle([x, y]: Pixel, radius: number, color: string): void {
    const {context} = this;
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }

  drawDot(pixel: Pixel, radius: number, color: string): void {
    this.fillCircle(pixel, radius + 1, COLORS.backing);
    this.fillCircle(pixel, radius, color);
  }

  /** Runs `draw` with the origin at `pixel`, rotated clockwise by `angle` radians. */
  drawAt([x, y]: Pixel, angle: number, draw: () => void): void {
    this.context.save();
    this.context.translate(x, y);
    this.context.rotate(angle);
    draw();
    this.context.restore();
  }

  fillText(text: string, [x, y]: Pixel, style: TextStyle): void {
    this.setTextStyle(style);
    this.context.fillText(text, x, y);
  }

  drawHaloText(text: string, [x, y]: Pixel, style: TextStyle): void {
    const {context} = this;
    this.setTextStyle(style);
    context.lineJoin = 'round';
    context.lineWidth = 3;
    context.strokeStyle = COLORS.page;
    context.strokeText(text, Math.round(x), Math.round(y));
    context.fillText(text, Math.round(x), Math.round(y));
  }

  /** Queued labels are drawn above the layer's other content. Of two that overlap, only the later is drawn. */
  queueLabel(label: Label): void {
    this.queuedLabels.push(label);
  }

  private drawQueuedLabels(): void {
    const occupiedBoxes: Extent[] = [];
    for (const label of this.queuedLabels.splice(0).reverse()) {
      const box = this.measureLabel(label);
      if (occupiedBoxes.some(occupied => intersects(occupied, box))) continue;
      occupiedBoxes.push(box);
      label.onDraw?.();
      this.drawHaloText(label.text, label.pixel, label.style);
    }
  }

  /** Transforms the context instead of the cached paths, which avoids copying them on every repaint. */
  private withGeometryTransform(geometries: PathGeometry[], draw: (paths: Path2D[], scale: number) => void): void {
    const {context, pixelRatio} = this;
    // Paths are rebuilt only when the resolution crosses a power of two.
    const pathResolution = 2 ** Math.floor(Math.log2(this.resolution));
    const paths = geometries.map(geometry => getScaledPath(geometry, pathResolution));
    const scale = pathResolution / this.resolution;
    const [originX, originY] = this.toPixel([0, 0]);
    context.transform(scale, 0, 0, scale, originX, originY);
    draw(paths, scale);
    context.setTransform(pixelRatio, 0, 0, pixelRatio, 0, 0);
  }

  private measureLabel({text, pixel: [x, y], style}: Label): Extent {
    this.setTextStyle(style);
    const halfWidth = this.context.measureText(text).width / 2 + LABEL_PADDING;
    const halfHeight = style.size / 2 + LABEL_PADDING;
    return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
  }

  private setTextStyle({size, color = COLORS.text, align = 'center'}: TextStyle): void {
    const {context} = this;
    context.font = getFont(size);
    context.fillStyle = color;
    context.textAlign = align;
    context.textBaseline = 'middle';
  }
}

/** Sizes the canvas of `context` to cover `extent`, and returns it as a Surface. */
export function resizeSurface(context: CanvasRenderingContext2D, extent: Extent, resolution: number, pixelRatio: number): Surface {
  const {canvas} = context;
  const [width, height] = [getWidth(extent), getHeight(extent)].map(length => Math.round(Math.round(length / resolution) * pixelRatio));
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, {width, height});
  return new Surface(context, extent, resolution, pixelRatio);
}
