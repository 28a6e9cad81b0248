import type {Page} from '@playwright/test';
import {call, testFavorite} from '@skyperch/dev/accounts/backendClient';
import {bboxContains} from '@skyperch/domain/geo/coordinates';
import {openSignedIn, setEntitlement, signIn} from '@skyperch/e2e/support/accounts';
import {expect, sharePage, test} from '@skyperch/e2e/support/test';

const getCards = (page: Page) => page.getByTestId('favorite-card');
const clickButton = (page: Page, name: string) => page.getByRole('button', {name, exact: true}).click();

async function addFavorite(page: Page, name: string) {
  await clickButton(page, 'Add current view');
  await page.getByLabel('Name', {exact: true}).fill(name);
  await clickButton(page, 'Save');
}

async function openWithProFavorites(page: Page, names: string[]) {
  const account = await signIn(page, 'pro');
  for (const [position, name] of names.entries()) {
    const favorite = testFavorite({name, position});
    await call(account.origin, `PUT /favorites/${favorite.id}`, favorite, account);
  }
  await page.goto('/favorites');
  await expect(getCards(page)).toHaveCount(names.length);
  return account;
}

test('acceptance 1: a fresh install shows the empty state and 0/1', async ({page}) => {
  await page.goto('/');
  await page.getByRole('tab', {name: 'Favorites'}).click();

  await expect(page.getByRole('heading', {name: 'No favorites yet'})).toBeVisible();
  await expect(page.getByText('0/1', {exact: true})).toBeVisible();
});

test('acceptance 2: a second favorite opens the Paywall for a free user and is not created', async ({page}) => {
  await openSignedIn(page, 'free', '/favorites');
  await addFavorite(page, 'Dryline');

  await clickButton(page, 'Add current view');
  await expect(page.getByRole('heading', {name: 'Skyperch Pro'})).toBeVisible();

  await page.goBack();
  await expect(getCards(page)).toHaveCount(1);
  await expect(page.getByText('1/1', {exact: true})).toBeVisible();
});

test('acceptance 10: a favorite saved on device A appears on device B', async ({page, browser}) => {
  const {user} = await openSignedIn(page, 'free', '/favorites');
  const upload = page.waitForResponse(response => response.request().method() === 'PUT' && response.ok());
  await addFavorite(page, 'Dryline');
  await upload;

  const deviceB = await browser.newPage();
  await signIn(deviceB, 'free', {email: user.email});
  await deviceB.goto('/favorites');

  await expect(getCards(deviceB)).toContainText(['Dryline']);
  await deviceB.close();
});

test('acceptance 12: after Pro expires, 5 favorites are listed, 1 active and 4 read-only', async ({page}) => {
  const account = await openWithProFavorites(page, ['Plains', 'Gulf', 'Rockies', 'Lakes', 'Coast']);

  await setEntitlement(page, account, {status: 'expired'});
  await page.reload();

  await expect(getCards(page).filter({hasText: 'Read-only'})).toContainText(['Gulf', 'Rockies', 'Lakes', 'Coast']);
  await expect(getCards(page).filter({hasText: 'Active'})).toContainText('Plains');
  await expect(getCards(page)).toHaveCount(5);
});

test('a favorite saved offline is uploaded on reconnect', async ({page, context}) => {
  await openSignedIn(page, 'free', '/favorites');
  await expect(page.getByText('Synced', {exact: true})).toBeVisible();
  await context.setOffline(true);
  await addFavorite(page, 'Dryline');
  await expect(page.getByText('Will sync when online')).toBeVisible();

  const upload = page.waitForResponse(response => response.request().method() === 'PUT');
  await context.setOffline(false);

  expect(await (await upload).json()).toMatchObject({name: 'Dryline'});
});

test.describe('with three favorites', () => {
  sharePage(page => openWithProFavorites(page, ['Plains', 'Gulf', 'Rockies']));

  test('dragging a handle reorders favorites', async ({page}) => {
    await expect(getCards(page).locator('img')).toHaveCount(3);
    const firstHandle = (await page.getByTestId('drag-handle').first().boundingBox())!;

    await page.getByTestId('drag-handle').last().hover();
    await page.mouse.down();
    await page.mouse.move(firstHandle.x + firstHandle.width / 2, firstHandle.y, {steps: 20});
    await expect.poll(async () => (await getCards(page).first().boundingBox())!.y).toBeGreaterThan(firstHandle.y);
    await page.mouse.up();

    await expect(getCards(page)).toContainText(['Rockies', 'Plains', 'Gulf']);
  });

  test('a favorite shows its newest frame as a thumbnail', async ({page}) => {
    await expect(getCards(page).locator('img').first()).toHaveJSProperty('naturalWidth', 625);
  });
});

test('a rectangle dragged on the map is saved and synced as a region', async ({page}) => {
  await openSignedIn(page, 'free', '/region');
  await expect(page.getByRole('radio', {name: 'Draw'})).toBeChecked();
  const map = (await page.getByTestId('region-map').boundingBox())!;
  const [centerX, centerY] = [map.x + map.width / 2, map.y + map.height / 2];

  await page.mouse.move(centerX - 60, centerY - 20);
  await page.mouse.down();
  await page.mouse.move(centerX + 60, centerY + 70, {steps: 5});
  await page.mouse.up();
  await expect(page.getByText('Drag a corner to adjust')).toBeVisible();
  await page.getByLabel('Name', {exact: true}).fill('竜巻街道 🌪️');
  const upload = page.waitForResponse(/\/regions\//);
  await clickButton(page, 'Save region');

  const {name, bbox} = await (await upload).json();
  const [wichita, seattle] = [
    {lat: 37.7, lon: -97.3},
    {lat: 47.6, lon: -122.3},
  ];
  expect(name).toBe('竜巻街道 🌪️');
  expect([bboxContains(bbox, wichita), bboxContains(bbox, seattle)]).toEqual([true, false]);
});

test('the Viewer’s star saves a favorite', async ({page}) => {
  await page.goto('/?product=c13');

  await clickButton(page, 'Save as favorite');
  await clickButton(page, 'Save');
  await page.getByRole('tab', {name: 'Favorites'}).click();

  await expect(getCards(page)).toContainText(['CONUS · Clean IR']);
});
