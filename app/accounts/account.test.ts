import {launchSignedInApp} from '@skyperch/dev-app/testing/testAccount';

test('the tier follows the entitlement from the server', async () => {
  const app = await launchSignedInApp('pro');
  expect(app.account.statusStore.getState().tier).toBe('pro');

  await app.setTier('free');

  expect(app.account.statusStore.getState().tier).toBe('free');
});
