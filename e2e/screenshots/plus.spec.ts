import type { FakeBillingMode } from '../../dev/FakeBillingService';
import { defineScreenshots, type ScreenshotContext } from './defineScreenshots';

async function openPlus({ t, press }: ScreenshotContext): Promise<void> {
  await press(t('today:openSettings'));
  await press(t('plus:title'));
}

async function setBillingMode({ page }: ScreenshotContext, mode: FakeBillingMode): Promise<void> {
  await page.evaluate(`fakeServices.billing.setMode('${mode}')`);
}

defineScreenshots('offer and unsuccessful actions', { scenario: 'onboarded' }, async (context) => {
  const { page, t, press, capture } = context;
  await openPlus(context);
  await capture('plus-offer');
  await press(t('plus:trialSwitch', { count: 3 }), 'switch');
  await capture('plus-offer-without-trial');
  await page
    .getByRole('button', { name: t('plus:restore'), exact: true })
    .last()
    .click();
  await capture('plus-nothing-to-restore');
  for (const mode of ['cancel', 'refuse', 'pending', 'timeout'] as const) {
    await setBillingMode(context, mode);
    await press(t('plus:buy'));
    await capture(mode === 'timeout' ? 'plus-purchasing' : `plus-purchase-${mode}`);
  }
});

defineScreenshots('trial', { scenario: 'onboarded' }, async (context) => {
  const { page, t, press, capture } = context;
  await openPlus(context);
  await press(t('plus:startTrial'));
  await capture('plus-success');
  await press(t('actions.continue'));
  await press(t('plus:title'));
  await capture('plus-trial');
  await page.evaluate('fakeServices.billing.cancelSubscription()');
  await capture('plus-trial-cancelled');
  await page.evaluate('fakeServices.billing.expire()');
  await capture('plus-expired');
});

defineScreenshots('subscriber', { scenario: 'plus' }, async (context) => {
  const { t, press, capture } = context;
  await openPlus(context);
  await capture('plus-subscribed');
  await press(t('plus:member.changePlan'));
  await press(t('plus:status.lifetime'), 'radio');
  await capture('plus-change-plan');
  await press(t('plus:buy'));
  await press(t('actions.continue'));
  await press(t('plus:title'));
  await capture('plus-lifetime');
});

defineScreenshots('no response', { scenario: 'onboarded', faults: ['billing-timeout'] }, async (context) => {
  const { page, t, capture } = context;
  await openPlus(context);
  await capture('plus-loading');
  await page.getByText(t('plus:slow')).scrollIntoViewIfNeeded();
  await capture('plus-slow');
  await page.clock.fastForward(30_000);
  await capture('plus-unreachable');
});
