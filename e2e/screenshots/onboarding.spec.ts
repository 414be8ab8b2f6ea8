import { defineScreenshots } from './defineScreenshots';

defineScreenshots('onboarding', { scenario: 'fresh' }, async ({ t, press, capture }) => {
  await capture('onboarding-language');
  await press(t('actions.continue'));
  await capture('onboarding-introduction');
  await press(t('actions.continue'));
  await capture('onboarding-reminder');
  await press(t('reminders:toggle'), 'switch');
  await capture('onboarding-reminder-on');
});

defineScreenshots(
  'onboarding without notifications',
  { scenario: 'fresh', faults: ['notifications-denied'] },
  async ({ t, press, capture }) => {
    await press(t('actions.continue'));
    await press(t('actions.continue'));
    await press(t('reminders:toggle'), 'switch');
    await capture('onboarding-reminder-denied');
  },
);
