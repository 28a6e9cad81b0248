import {test as base, expect, type Page} from '@playwright/test';

// Logged by Chromium for each failed request and by Playwright for `serviceWorkers: 'block'`. The tests cause both on purpose.
const EXPECTED_MESSAGE = /^(Failed to load resource|Service Worker registration blocked)/;

/** Returns an array that receives the uncaught exceptions, console errors and console warnings of `page`. */
function recordErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type()) && !EXPECTED_MESSAGE.test(message.text())) errors.push(message.text());
  });
  return errors;
}

/** Fails any test during which the page throws, or writes an error or a warning to its console. */
export const test = base.extend({
  page: async ({page}, use) => {
    const errors = recordErrors(page);
    await use(page);
    expect(errors).toEqual([]);
  },
});

/**
 * Runs the tests of the enclosing block on one `page`, which `setUpPage` prepares once. Launching the app takes longer than most tests do.
 * No test may depend on another: each must also pass alone.
 */
export function sharePage(setUpPage: (page: Page) => Promise<unknown>): void {
  let page: Page;
  let errors: string[];
  test.describe.configure({mode: 'default'});
  test.beforeAll(async ({browser}) => {
    page = await browser.newPage();
    errors = recordErrors(page);
    await setUpPage(page);
  });
  test.use({
    page: async ({browser: _browser}, use) => {
      await use(page);
      expect(errors).toEqual([]);
    },
  });
  test.afterAll(() => page.close());
}

export {expect};
