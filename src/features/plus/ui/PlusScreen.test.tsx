import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/createFakeServices';
import type { FakeBillingService } from '../../../../dev/FakeBillingService';
import { advanceClock, pressControl, renderApp } from '../../../../tests/support/renderApp';

async function openPlus(prepareBilling?: (billing: FakeBillingService) => void): Promise<FakeBillingService> {
  const services = createFakeServices();
  prepareBilling?.(services.billing);
  await renderApp({ services });
  await pressControl('Settings');
  await pressControl(/^Smidgen Plus/);
  return services.billing;
}

test('states the date of the first charge and starts the trial', async () => {
  await openPlus();
  expect(screen.getByText(/^\$29\.99 a year from January 16/)).toBeOnTheScreen();

  await pressControl('Start free trial');

  expect(screen.getByText('Welcome to Plus')).toBeOnTheScreen();
  expect(screen.getByText('Your free trial ends on January 16.')).toBeOnTheScreen();
});

test('buys the standard yearly plan when the trial is switched off', async () => {
  const billing = await openPlus();

  await pressControl('Start with a 3-day free trial', 'switch');
  await pressControl('Buy');

  expect(await billing.getEntitlement()).toMatchObject({ tier: 'yearly', inTrial: false });
});

test('offers no trial to an account that is not eligible', async () => {
  await openPlus((billing) => billing.setTrialEligibility(false));

  expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('preselects an available plan, without a trial switch, when the store omits the yearly one', async () => {
  await openPlus((billing) =>
    jest
      .spyOn(billing, 'getProducts')
      .mockResolvedValue([{ id: 'lifetime', priceText: '49,99 €', trialOffer: null }]),
  );

  expect(screen.getByRole('radio', { name: /^Lifetime, 49,99 €/ })).toBeChecked();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('reports a slow store, then a timeout, and loads the plans on Retry', async () => {
  const billing = await openPlus((billing) => billing.setMode('timeout'));
  await advanceClock(2000);
  expect(screen.getByText('The store is taking longer than usual.')).toBeOnTheScreen();
  await advanceClock(18_000);
  billing.setMode('succeed');

  await pressControl('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

test('marks the button as busy during a purchase', async () => {
  const billing = await openPlus();
  billing.setMode('slow');

  await pressControl('Start free trial');

  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeBusy();
});

test.each([
  ['refuse', 'Start free trial', /declined the purchase/],
  ['cancel', 'Start free trial', /cancelled/i],
  ['succeed', 'Restore', /no active Plus to restore/],
  ['unreachable', 'Manage subscription', /store can't be reached/],
] as const)('in mode %s, %s shows %s', async (mode, buttonName, expectedText) => {
  const billing = await openPlus();
  billing.setMode(mode);

  await pressControl(buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('completes a pending purchase when it is approved', async () => {
  const billing = await openPlus((billing) => billing.setMode('pending'));
  await pressControl('Start free trial');
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  billing.approvePendingPurchase();
  await advanceClock();

  expect(screen.getByText('Welcome to Plus')).toBeOnTheScreen();
});

test('tells a subscriber who buys lifetime to cancel the subscription', async () => {
  await openPlus((billing) => billing.setTier('monthly'));

  await pressControl('Change plan');
  await pressControl(/^Lifetime/, 'radio');
  await pressControl('Buy');

  expect(screen.getByText(/Lifetime doesn't end your subscription/)).toBeOnTheScreen();
});

test('offers the plans again after Plus expires', async () => {
  const billing = await openPlus((billing) => billing.setTier('monthly'));

  billing.expire();
  await advanceClock();
  await advanceClock();

  expect(screen.getByText(/Your Plus has ended/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});
