import type {Locator, Page} from '@playwright/test';

export function getLayerCanvas(page: Page, layerId: string): Locator {
  return page.frameLocator('iframe').locator(`[data-layer-id="${layerId}"]`);
}

/** Returns the topmost non-transparent pixel. It reads a copy, because Chromium warns about repeated readbacks of one canvas. */
export function findDrawnPixel(canvas: Locator): Promise<{x: number; y: number} | undefined> {
  return canvas.evaluate((element: HTMLCanvasElement) => {
    const {width, height} = element;
    const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
    context.drawImage(element, 0, 0);
    const index = new Uint32Array(context.getImageData(0, 0, width, height).data.buffer).findIndex(pixel => pixel !== 0);
    return index < 0 ? undefined : {x: index % width, y: Math.floor(index / width)};
  });
}
