import {freshEmail} from '@skyperch/dev/accounts/backendClient';
import {openSignedIn, signIn} from '@skyperch/e2e/support/accounts';
import {expect, test} from '@skyperch/e2e/support/test';

test('acceptance 7: a free user sees locks on the tools, and tapping one opens the Paywall', async ({page}) => {
  await openSignedIn(page, 'free', '/account');
  await page.getByRole('tab', {name: 'Tools'}).click();
  for (const name of [/^Pixel inspector/i, /^Sounding/i, /^Cross-section/i, /^Time series/i]) {
    await expect(page.getByRole('button', {name}).getByRole('img', {name: 'Locked, needs Pro'})).toBeVisible();
  }

  await page.getByRole('button', {name: /Pixel inspector/i}).click();

  await expect(page.getByRole('heading', {name: 'Skyperch Pro'})).toBeVisible();
});

test('a signed-out user signs in by email code, starts a trial and arrives in the tool they tapped', async ({page}) => {
  const email = freshEmail();
  await page.goto('/tools');
  await page.getByRole('button', {name: /Pixel inspector/i}).click();
  await page.getByRole('button', {name: 'Sign in to start free trial'}).click();

  await page.getByLabel('Email', {exact: true}).fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  await expect(page.getByRole('heading', {name: 'Check your email'})).toBeVisible();
  const {code} = await (await page.request.get('/dev/mail', {params: {to: email}})).json();
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByRole('button', {name: 'Start free trial', exact: true}).click();

  await expect(page.getByText('Tap the map, then drag the crosshair.')).toBeVisible();
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('tab', {name: 'Account'}).click();
  await expect(page.getByText('Free trial until May 20, 2027.')).toBeVisible();
});

test('platform sign-in completes through the provider’s page', async ({page}) => {
  await page.goto('/account');
  await page.getByRole('button', {name: 'Sign in or sign up'}).click();

  const popup = page.waitForEvent('popup');
  await page.getByRole('button', {name: 'Continue with Google'}).click();
  await (await popup).getByRole('button', {name: /^Continue as/}).click();

  await expect(page.getByText('google@skyperch.test')).toBeVisible();
});

test('two tabs that refresh the same session at once both stay signed in', async ({page, context}) => {
  const {user, accessToken} = await signIn(page, 'pro');
  const storageState = JSON.stringify(await context.storageState());
  await context.setStorageState(JSON.parse(storageState.replace(accessToken, 'rejected-access-token')));
  const tabs = [page, await context.newPage()];

  await Promise.all(tabs.map(tab => tab.goto('/account')));

  for (const tab of tabs) {
    await expect(tab.getByText('Synced', {exact: true})).toBeVisible();
    await expect(tab.getByText(user.email)).toBeVisible();
  }
});

test('signing out in one tab signs out the other', async ({page, context}) => {
  await openSignedIn(page, 'pro', '/account');
  const otherTab = await context.newPage();
  await otherTab.goto('/account');

  await otherTab.getByRole('button', {name: 'Sign out'}).click();
  await otherTab.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();

  await expect(page.getByText('You’re not signed in')).toBeVisible();
});
