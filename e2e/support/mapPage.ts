import {expect, type Page} from '@playwright/test';
import {createFrames, parseTileUrl} from '@skyperch/dev/testing/mapFixtures';
import type {Frame} from '@skyperch/domain/frames';
import {MapPageHost} from '@skyperch/e2e/support/MapPageHost';
import type {MapState} from '@skyperch/map/messages/state';
import sharp from 'sharp';

const METERS_PER_DEGREE = 111_319.49;
const TILE_SIZE = 8;
/** The gray value of frame n is (n + 1) times this. */
const GRAY_STEP = 20;

/** What one pane displayed in one animation frame. */
export interface PaneSample {
  /** -1 if the imagery is blank. */
  frameIndex: number;
  /** For each degree of longitude along the equator, whether a red feature or an annotation is drawn there. */
  drawnColumns: boolean[];
}

/** Creates Mercator frames of a uniform gray that cover 85° W to 75° W and about 5° S to 5° N. */
export function createGrayFrames(frameCount: number, productId?: string): Frame[] {
  const halfSize = 5 * METERS_PER_DEGREE;
  const levels = [{width: TILE_SIZE, height: TILE_SIZE, columns: 1, rows: 1}];
  return createFrames(frameCount, {productId, projection: '+proj=merc +lon_0=-80', extent: [-halfSize, -halfSize, halfSize, halfSize], levels});
}

export function createGrayTile(url: string): Promise<Buffer> {
  const gray = (parseTileUrl(url).frameIndex + 1) * GRAY_STEP;
  return sharp({create: {width: TILE_SIZE, height: TILE_SIZE, channels: 3, background: {r: gray, g: gray, b: gray}}})
    .png()
    .toBuffer();
}

export async function waitForPaint({mapFrame}: MapPageHost): Promise<void> {
  await mapFrame.evaluate(() => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Opens the map page alone and waits until every frame has loaded and one is painted. */
export async function openMapPage(page: Page, state: Partial<MapState> & Pick<MapState, 'loops'>): Promise<MapPageHost> {
  const host = await MapPageHost.open(page, createGrayTile);
  await host.send({type: 'state', state});
  await expect.poll(() => Object.values(host.getMessages('loadStates').at(-1)?.states ?? {})).toEqual(state.loops[0].map(() => 'loaded'));
  await expect.poll(() => host.getMessages('frameShown').length).toBeGreaterThan(0);
  await waitForPaint(host);
  return host;
}

/** Samples every pane in each animation frame. The frames must fill the pane's width. Returns a function that reads the samples so far. */
export async function recordPaneSamples({mapFrame}: MapPageHost): Promise<() => Promise<PaneSample[][]>> {
  const samplesHandle = await mapFrame.evaluateHandle(grayStep => {
    const columnCount = 10;
    const context = new OffscreenCanvas(1, 1).getContext('2d', {willReadFrequently: true}) as OffscreenCanvasRenderingContext2D;
    const samples: PaneSample[][] = [];

    function readPixel(canvas: HTMLCanvasElement, column: number, heightFraction: number = 0.5): Uint8ClampedArray {
      context.clearRect(0, 0, 1, 1);
      context.drawImage(canvas, -Math.round((canvas.width * (column + 0.5)) / columnCount), -Math.round(canvas.height * heightFraction));
      return context.getImageData(0, 0, 1, 1).data;
    }
    function samplePane(pane: Element): PaneSample {
      const [paneCanvas, ...annotationCanvases] = Array.from(pane.querySelectorAll('canvas'));
      const drawnColumns = Array.from({length: columnCount}, (_, column) => {
        const [red, green] = readPixel(paneCanvas, column);
        return red > green || annotationCanvases.some(canvas => readPixel(canvas, column)[3] > 0);
      });
      // Read north of the equator, where no feature tints the imagery.
      const [red, , blue] = readPixel(paneCanvas, columnCount / 2, 0.25);
      return {frameIndex: red === blue ? Math.round(red / grayStep) - 1 : -1, drawnColumns};
    }
    function sampleContinuously(): void {
      samples.push(Array.from(document.querySelectorAll('.pane'), samplePane));
      requestAnimationFrame(sampleContinuously);
    }
    sampleContinuously();
    return samples;
  }, GRAY_STEP);
  return () => samplesHandle.jsonValue();
}
