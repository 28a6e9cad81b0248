import {expect, type Locator, type Page} from '@playwright/test';

export function getLoopSlider(page: Page): Locator {
  return page.getByRole('slider', {name: 'Loop position'});
}

/** Waits until a frame is on screen and no frame is still loading. Without `frameCount`, any number of frames passes. */
export async function waitForLoop(page: Page, frameCount?: number): Promise<void> {
  await expect(getLoopSlider(page)).toHaveAttribute('aria-valuetext', new RegExp(`: ${frameCount ?? '[1-9]\\d*'} loaded, 0 loading`));
  await expect(page.getByTestId('frame-time')).toBeVisible();
}
