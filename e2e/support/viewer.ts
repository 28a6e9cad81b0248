import {expect, type Locator, type Page} from '@playwright/test';
import {SECOND} from '@skyperch/domain/time';

/** A view about 100 km wide, which the simulated sky's strongest storm fills. */
export const STORM_VIEW = '/?view=custom&bbox=-98.6,34.9,-97.4,35.6&product=c13';
export const STORM_TOP = {lat: 35.25, lon: -98};

/** The server simulates each scan on demand, and a loop has up to 100. */
const LOOP_TIMEOUT = 150 * SECOND;

export function getLoopSlider(page: Page): Locator {
  return page.getByRole('slider', {name: 'Loop position'});
}

/** Waits until a frame is on screen and no frame is still loading. Without `frameCount`, any number of frames passes. */
export async function waitForLoop(page: Page, frameCount?: number): Promise<void> {
  await expect(getLoopSlider(page)).toHaveAttribute('aria-valuetext', new RegExp(`: ${frameCount ?? '[1-9]\\d*'} loaded, 0 loading`), {timeout: LOOP_TIMEOUT});
  await expect(page.getByTestId('frame-time')).toBeVisible();
}
