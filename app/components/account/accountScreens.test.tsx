import type {PlanOffer} from '@skyperch/app/accounts/billingService';
import {launchApp} from '@skyperch/dev-app/testing/launchApp';
import {pressText} from '@skyperch/dev-app/testing/press';
import {createTestSession, launchSignedInApp} from '@skyperch/dev-app/testing/testAccount';
import {cannedTransport} from '@skyperch/dev-app/testing/testServices';
import {ApiError} from '@skyperch/domain/errors';
import {fireEvent, screen} from '@testing-library/react-native';

function createMockBilling() {
  const offers: PlanOffer[] = [
    {plan: 'yearly', price: 60, currency: 'USD'},
    {plan: 'monthly', price: 8, currency: 'USD'},
  ];
  return {
    getPlans: async () => offers,
    startPurchase: jest.fn(async () => {}),
    restore: jest.fn(async () => {}),
    manage: jest.fn(async () => {}),
    onEntitlementChange: () => () => {},
  };
}

function handleLogin({data}: {data?: string}) {
  const {email, code} = JSON.parse(data!);
  if (code === undefined) return {sent: true};
  if (email !== 'ann@skyperch.test' || code !== '123456') throw new ApiError('unauthorized', 'That code is not right.');
  return createTestSession('free');
}

async function submitCode(code: string) {
  await launchApp({transport: cannedTransport({'/auth/login': handleLogin})});
  await pressText('Account');
  await pressText('Sign in or sign up');
  fireEvent.changeText(screen.getByLabelText('Email'), ' Ann@Skyperch.test ');
  await pressText('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

describe('Sign in', () => {
  test('accepts an address and a code with spaces and capitals', async () => {
    await submitCode('123 456');

    expect(await screen.findByText('ann@skyperch.test')).toBeVisible();
  });

  test('keeps a wrong code in the field, with the error', async () => {
    await submitCode('654321');

    expect(await screen.findByText('That code is not right.')).toBeVisible();
    expect(screen.getByDisplayValue('654321')).toBeVisible();
  });

  test('offers only the configured providers', async () => {
    await launchApp({transport: cannedTransport({'/auth/providers': () => ({providers: ['apple']})})});
    await pressText('Account');
    await pressText('Sign in or sign up');

    expect(await screen.findByText('Continue with Apple')).toBeVisible();
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });
});

describe('Account', () => {
  test('shows the renewal date and opens subscription management', async () => {
    const billing = createMockBilling();
    await launchSignedInApp('pro', {createBilling: () => billing});
    await pressText('Account');
    await screen.findByText(/^Yearly plan. Renews on May \d, 2099.$/);

    await pressText('Manage subscription');

    expect(billing.manage).toHaveBeenCalled();
  });

  test('reports a restore that finds no subscription', async () => {
    const billing = createMockBilling();
    await launchSignedInApp('free', {createBilling: () => billing});
    await pressText('Account');

    await pressText('Restore purchases');

    expect(await screen.findByText('No active subscription was found for this account.')).toBeOnTheScreen();
    expect(billing.restore).toHaveBeenCalled();
  });

  test('deletes the account after confirmation', async () => {
    const handleDelete = jest.fn(() => '');
    await launchSignedInApp('free', {transport: cannedTransport({'/account': handleDelete})});
    await pressText('Account');
    await pressText('Delete account');
    expect(handleDelete).not.toHaveBeenCalled();

    await pressText('Delete account');

    expect(await screen.findByText('You’re not signed in')).toBeVisible();
    expect(handleDelete).toHaveBeenCalledTimes(1);
  });
});

describe('Paywall', () => {
  test('says that purchases are unavailable without a BillingService', async () => {
    await launchApp();
    await pressText('Account');
    await pressText('See what Pro adds');

    expect(await screen.findByText('Purchases are unavailable here')).toBeVisible();
  });

  test('purchases the selected plan', async () => {
    const billing = createMockBilling();
    await launchSignedInApp('free', {createBilling: () => billing});
    await pressText('Account');
    await pressText('Try Pro free for 14 days');

    await pressText('$8.00/month');
    await pressText('Start free trial');

    expect(billing.startPurchase).toHaveBeenCalledWith('monthly');
  });
});
