import {HOUR, MINUTE} from '@skyperch/domain/time';
import {openSignedIn, setEntitlement, signIn} from '@skyperch/e2e/support/accounts';
import {SCREEN_SIZES} from '@skyperch/e2e/support/screenSizes';
import {expect, sharePage, test} from '@skyperch/e2e/support/test';
import {getLoopSlider, waitForLoop} from '@skyperch/e2e/support/viewer';
import {randomUUID} from 'node:crypto';

const INFRARED_PATH = '/?product=c13&layers=states';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});
const chooseOption = (page, group, name) => page.getByRole('radiogroup', {name: group}).getByRole('radio', {name}).click();

async function waitForFrameList(page, expectedParams) {
  const hasParams = ({searchParams}) => Object.entries(expectedParams).every(([name, value]) => searchParams.get(name) === value);
  const response = await page.waitForResponse(candidate => candidate.url().includes('/frames?') && hasParams(new URL(candidate.url())));
  return response.json();
}

test('acceptance 3: a free loop of 50 frames is capped at 20, with a Pro hint', async ({page}) => {
  await page.goto(INFRARED_PATH);
  await getButton(page, /^Loop settings/).click();
  await chooseOption(page, 'Frames', '50');

  await expect(page.getByText('Free loops stop at 20 frames. Pro plays up to 100.')).toBeVisible();
  await expect(page.getByRole('radio', {name: '20'})).toBeChecked();
  await waitForLoop(page, 20);
});

test('acceptance 4: stepping back as a free user stops at the 6 h boundary', async ({page}) => {
  const frameList = waitForFrameList(page, {product: 'c13'});
  await page.goto(INFRARED_PATH);
  await waitForLoop(page);
  const boundaryNotice = page.getByText('The free archive ends 6 hours back.');
  while (!(await boundaryNotice.isVisible())) await page.keyboard.press('ArrowLeft', {delay: 50});
  await getButton(page, 'Step back').click();

  const {archiveStart} = await frameList;
  const shownTime = Date.parse(`${archiveStart.slice(0, 10)}T${(await page.getByTestId('frame-time').innerText()).slice(0, 5)}Z`);
  expect(shownTime).toBeGreaterThanOrEqual(Date.parse(archiveStart));
  expect(shownTime).toBeLessThan(Date.parse(archiveStart) + 10 * MINUTE);
  await expect(boundaryNotice).toBeVisible();
});

test('acceptance 5: a Pro loop of 48 h on Full Disk has at most 100 frames within 48 h', async ({page}) => {
  await openSignedIn(page, 'pro', `${INFRARED_PATH}&view=disk`);
  const frameList = waitForFrameList(page, {view: 'disk', count: '100', hours: '48'});
  await getButton(page, 'Pause').click();
  await getButton(page, /^Loop settings/).click();
  await chooseOption(page, 'Hours back', '48 h');
  await chooseOption(page, 'Frames', '100');

  const {frames} = await frameList;
  const span = Date.parse(frames.at(-1).scanTime) - Date.parse(frames[0].scanTime);
  expect(span).toBeGreaterThan(46 * HOUR);
  expect(span).toBeLessThanOrEqual(48 * HOUR);
  await waitForLoop(page, 100);
});

test.describe('on the first frame of the loop', () => {
  sharePage(page => page.goto(INFRARED_PATH));

  test.beforeEach(async ({page}) => {
    await waitForLoop(page, 20);
    await getLoopSlider(page).click({position: {x: 1, y: 22}});
  });

  test('one tap returns from the archive to the live loop', async ({page}) => {
    await getButton(page, 'Step back').click();
    await getButton(page, 'Back to live').click();

    await expect(getButton(page, 'Pause')).toBeVisible();
    await expect(page.getByTestId('frame-time')).toHaveText(/· \d+ min ago/);
  });

  test('Space and the arrow keys control the loop, also after a click on the map', async ({page}) => {
    await page.mouse.click(150, 450);

    await page.keyboard.press('ArrowRight');
    await expect(getLoopSlider(page)).toHaveAttribute('aria-valuenow', /^[23]$/);
    await page.keyboard.press('Space');
    await expect(getButton(page, 'Pause')).toBeVisible();
  });
});

test('picker choices go into the URL and are restored at the next launch', async ({page}) => {
  await page.goto(INFRARED_PATH);
  await getButton(page, 'View: CONUS').click();
  await getButton(page, /^Meso 2/).click();
  await getButton(page, /^Product:/).click();
  await page.getByRole('searchbox').fill('channel 9');
  await getButton(page, /^Channel 9/).click();
  await expect(page).toHaveURL(/view=meso2.*product=c09/);

  await page.goto('/');
  await expect(page).toHaveURL(/view=meso2.*product=c09/);
});

test('a local view falls back to CONUS when Pro lapses', async ({page}) => {
  const account = await openSignedIn(page, 'pro', `${INFRARED_PATH}&view=state-co`);
  await expect(getButton(page, 'View: Colorado')).toBeVisible();
  await expect(page.getByTestId('frame-time')).toBeVisible();
  await setEntitlement(page, account, {status: 'expired'});

  await expect(page.getByText('Colorado needs Pro, so this is CONUS.')).toBeVisible();
  await expect(getButton(page, 'View: CONUS')).toBeVisible();
  await waitForLoop(page, 20);
});

test('each of four panes on a tablet has its own product', async ({page}) => {
  await page.setViewportSize(SCREEN_SIZES.tablet);
  await openSignedIn(page, 'pro', INFRARED_PATH);
  await getButton(page, 'Panes').click();
  await chooseOption(page, 'Layout', 'Quad');
  await getButton(page, /^Product of pane 4/).click();
  const frameList = waitForFrameList(page, {product: 'c07'});
  await getButton(page, /^Channel 7/).click();

  expect((await frameList).frames).toHaveLength(20);
  await expect(getButton(page, /^Product of pane/)).toContainText([/Clean/, /Water Vapor/, /Air Mass/, /Shortwave/]);
});

test('a custom region opens from the view picker under its own name', async ({page}) => {
  const {accessToken} = await signIn(page, 'pro');
  const region = {id: randomUUID(), name: 'Chase area', bbox: [-101, 34, -97, 37], updatedAt: '2027-05-06T20:00:00Z', deleted: false};
  await expect(await page.request.put(`/regions/${region.id}`, {data: region, headers: {authorization: `Bearer ${accessToken}`}})).toBeOK();
  await page.goto(INFRARED_PATH);
  const frameList = waitForFrameList(page, {view: 'custom', bbox: '-101,34,-97,37'});
  await getButton(page, 'View: CONUS').click();
  await getButton(page, 'Chase area').click();

  expect((await frameList).frames[0]).toMatchObject({width: 2500, height: 1500});
  await expect(getButton(page, 'View: Chase area')).toBeVisible();
});

test('the loop controls stay at the bottom when the window grows', async ({page}) => {
  await page.goto(INFRARED_PATH);
  await expect(page.getByTestId('frame-time')).toBeVisible();

  await page.setViewportSize(SCREEN_SIZES.tablet);

  // The Layers button moves to the right edge once the new size is measured.
  await expect.poll(async () => (await getButton(page, /^Layers, /).boundingBox()).x).toBeGreaterThan(900);
  expect((await getLoopSlider(page).boundingBox()).y).toBeGreaterThan(SCREEN_SIZES.tablet.height - 120);
});
