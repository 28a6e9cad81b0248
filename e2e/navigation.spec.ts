import {expect, test} from '@skyperch/e2e/support/test';

test('each tab has an address that opens it again', async ({page}) => {
  await page.goto('/tools');
  await page.getByRole('tab', {name: 'Account'}).click();
  await expect(page).toHaveURL('/account');

  await page.reload();
  await expect(page).toHaveTitle('Account · Skyperch');
});
