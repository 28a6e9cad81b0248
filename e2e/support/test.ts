import {test as base, expect} from '@playwright/test';

// Logged by Chromium for each failed request and by Playwright for `serviceWorkers: 'block'`. The tests cause both on purpose.
const EXPECTED_MESSAGE = /^(Failed to load resource|Service Worker registration blocked)/;

/** Fails any test during which the page throws, or writes an error or a warning to its console. */
export const test = base.extend({
  page: async ({page}, use) => {
    const complaints: string[] = [];
    page.on('pageerror', error => complaints.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()) && !EXPECTED_MESSAGE.test(message.text())) complaints.push(message.text());
    });
    await use(page);
    expect(complaints).toEqual([]);
  },
});

export {expect};
