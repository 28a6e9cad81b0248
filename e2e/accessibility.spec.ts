import type {Page} from '@playwright/test';
import {freshEmail} from '@skyperch/dev/accounts/backendClient';
import {openSignedIn} from '@skyperch/e2e/support/accounts';
import {findSeriousViolations} from '@skyperch/e2e/support/axe';
import {pressButton, selectRadio, setFrameCount, tapMap} from '@skyperch/e2e/support/field';
import {SCREEN_SIZES} from '@skyperch/e2e/support/screenSizes';
import {expect, test} from '@skyperch/e2e/support/test';
import {STORM_TOP, STORM_VIEW} from '@skyperch/e2e/support/viewer';

/** Waits for `visibleText`, then checks the whole screen. */
async function expectAccessible(page: Page, visibleText: string | RegExp) {
  await expect(page.getByText(visibleText).filter({visible: true}).first()).toBeInViewport();
  // axe-core would measure contrast in the middle of a dialog's fade.
  await page.waitForFunction(() => document.getAnimations().every(({effect}) => effect?.getTiming().iterations === Infinity));
  expect.soft(await findSeriousViolations(page), `Violations on the screen with ${visibleText}`).toEqual([]);
}

test('the Viewer, its sheets and its dialogs are accessible', async ({page, context}) => {
  await context.grantPermissions([]);
  await page.goto('/?product=c13&layers=states,warnings');
  await pressButton(page, 'Pause');
  await expectAccessible(page, /\d UTC/);

  await pressButton(page, /^Layers, /);
  await pressButton(page, /^Warnings/);
  await expectAccessible(page, 'On the map');
  await pressButton(page, /^Boundaries layers/);
  await expectAccessible(page, 'Boundaries');
  await pressButton(page, 'Close Layers');

  await pressButton(page, /^Loop settings/);
  await selectRadio(page, '50, needs Pro');
  await expectAccessible(page, 'See Pro');
  await pressButton(page, 'Close Loop');

  await pressButton(page, 'Share');
  await expectAccessible(page, 'GIF');
  await pressButton(page, 'Close Share');

  await pressButton(page, /^About /);
  await expectAccessible(page, 'Done');
  await pressButton(page, 'Done');

  await pressButton(page, 'Locate');
  await expectAccessible(page, 'Location access is off');
});

test('Draw and Measure are accessible', async ({page}) => {
  await page.goto('/?product=c13&layers=states');
  await pressButton(page, 'Pause');

  await pressButton(page, 'Draw');
  await expectAccessible(page, /\d UTC/);
  await selectRadio(page, 'Text');
  await tapMap(page, STORM_TOP);
  await expectAccessible(page, 'Add text');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Done');

  await pressButton(page, 'Measure');
  await expect(page.getByRole('tablist')).toBeHidden();
  await tapMap(page, STORM_TOP);
  await tapMap(page, {lat: 40, lon: -85});
  await expectAccessible(page, /\d km/);
});

test('the pickers and the region editor are accessible', async ({page}) => {
  await page.goto('/products');
  await expectAccessible(page, 'Red Visible');
  await pressButton(page, /^Channel 13/);

  await pressButton(page, /^View:/);
  await expectAccessible(page, 'Full Disk');
  await pressButton(page, 'Draw a custom region');
  await pressButton(page, 'Save region');
  await expectAccessible(page, 'Enter a name');
});

test('the tabs, the Paywall and Sign in are accessible', async ({page}) => {
  await page.goto('/favorites');
  await expectAccessible(page, 'No favorites yet');
  await pressButton(page, 'Add current view');
  await expectAccessible(page, 'Add a favorite');
  await pressButton(page, 'Save');
  await pressButton(page, /^Options for/);
  await expectAccessible(page, 'Rename');

  await page.getByRole('tab', {name: 'Account'}).click();
  await expectAccessible(page, 'You’re not signed in');
  await page.getByRole('tab', {name: 'Tools'}).click();
  await expectAccessible(page, 'Pixel inspector');

  await pressButton(page, /^Sounding/);
  await expectAccessible(page, 'Sign in to start free trial');
  await pressButton(page, 'Sign in to start free trial');
  await expectAccessible(page, 'Email me a code');
  await page.getByLabel('Email', {exact: true}).fill(freshEmail());
  await pressButton(page, 'Email me a code');
  await expectAccessible(page, 'Check your email');
});

test('a signed-in Account and its confirmation dialog are accessible', async ({page}) => {
  await openSignedIn(page, 'pro', '/account');
  await expectAccessible(page, 'Manage subscription');
  await pressButton(page, 'Delete account');
  await expectAccessible(page, 'Delete your account?');
});

test('cards, panes and side panels are accessible', async ({page}) => {
  await page.setViewportSize(SCREEN_SIZES.phoneSideways);
  await openSignedIn(page, 'pro', `${STORM_VIEW}&layers=watches`);
  await setFrameCount(page, 6);
  await pressButton(page, 'Pause');

  await tapMap(page, STORM_TOP);
  await expectAccessible(page, 'Official text');
  await pressButton(page, 'Official text');
  await expectAccessible(page, 'This tornado watch is simulated.');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Panes');
  await selectRadio(page, 'Dual');
  await expectAccessible(page, 'Dual');
});

test('each tool’s result is accessible', async ({page}) => {
  const tools = [
    {title: 'Pixel inspector', points: [STORM_TOP], resultText: 'Estimated cloud top'},
    {title: 'Sounding', points: [STORM_TOP], resultText: /^500$/},
    {title: 'Cross-section', points: [STORM_TOP, {lat: 35.3, lon: -97.6}], resultText: /^500$/},
    {title: 'Time series', points: [STORM_TOP], resultText: /^Coldest/},
    {title: 'Follow a storm', points: [STORM_TOP], resultText: /^Moving /},
  ];
  await openSignedIn(page, 'pro', STORM_VIEW);
  await pressButton(page, 'Pause');
  await setFrameCount(page, 6);
  await page.getByRole('tab', {name: 'Tools'}).click();
  await pressButton(page, /^Pixel inspector/);

  for (const {title, points, resultText} of tools) {
    await selectRadio(page, title);
    await expectAccessible(page, 'Done');
    for (const point of points) await tapMap(page, point);
    await expectAccessible(page, resultText);
    await pressButton(page, `Close ${title}`);
  }
});
