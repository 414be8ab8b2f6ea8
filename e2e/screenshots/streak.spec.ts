import { defineScreenshots } from './defineScreenshots';

defineScreenshots('no streak', { scenario: 'onboarded' }, ({ capture }) => capture('streak-none'));

defineScreenshots('check-in', { scenario: 'sample' }, async ({ t, press, capture }) => {
  await capture('streak-open');
  await press(t('actions.checkIn'));
  await press(t('badges:celebration.dismiss'));
  await capture('streak-checked-in');
});

defineScreenshots('ten-year streak', { scenario: 'ten-years' }, ({ capture }) => capture('streak-ten-years'));

defineScreenshots('streak after a missed day', { scenario: 'sample' }, async ({ t, page, capture }) => {
  await page.clock.fastForward('24:00:00');
  await page.getByText(t('streak:start')).waitFor();
  await capture('streak-after-missed-day');
});
