import type {Page} from '@playwright/test';
import type AxeCore from 'axe-core';
import {readFileSync} from 'node:fs';

declare const axe: typeof AxeCore;

const AXE_SOURCE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Runs axe-core on the whole page, and describes each serious or critical violation. The map's iframe holds only canvases and is skipped. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in globalThis))) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(async () => (await axe.run({iframes: false, resultTypes: ['violations']})).violations);
  return violations.filter(({impact}) => impact === 'serious' || impact === 'critical').flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}
