import {test as base, expect} from '@playwright/test';

// Chromium's own line for any refused or dropped request, which the tests cause on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

/** Fails any test during which the page throws, or writes an error or a warning to its console. */
export const test = base.extend({
  page: async ({page}, use) => {
    const complaints: string[] = [];
    page.on('pageerror', error => complaints.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()) && !FAILED_REQUEST.test(message.text())) complaints.push(message.text());
    });
    await use(page);
    expect(complaints).toEqual([]);
  },
});

export {expect};
