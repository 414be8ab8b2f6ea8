import { defineScreenshots } from './defineScreenshots';

defineScreenshots('all locked', { scenario: 'onboarded' }, async ({ t, press, capture }) => {
  await press(t('tabs.Badges'), 'tab');
  await capture('badges-empty');
  await press(t('badges:names.first-photo'));
  await capture('badges-detail-locked');
});

defineScreenshots('grid and details', { scenario: 'plus' }, async ({ page, t, press, capture }) => {
  await press(t('tabs.Badges'), 'tab');
  await capture('badges');
  await press(t('badges:names.streak-3'));
  await capture('badges-detail-earned');
  await press(t('actions.done'));
  await press(t('badges:names.streak-7'));
  await capture('badges-detail-progress');
  await press(t('actions.done'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: t('badges:names.skill-20') }).scrollIntoViewIfNeeded();
  await capture('badges-learning');
  await page.getByText(t('badges:footnote')).scrollIntoViewIfNeeded();
  await capture('badges-end');
});

defineScreenshots('one new badge', { scenario: 'sample' }, async ({ page, t, press, capture }) => {
  await press(t('actions.checkIn'));
  await page.getByRole('button', { name: t('badges:celebration.dismiss') }).waitFor();
  await capture('badges-celebration');
});

defineScreenshots('several new badges', { scenario: 'sample' }, async ({ page, t, press, capture }) => {
  await press(t('actions.checkIn'));
  await page.evaluate('fakeServices.billing.setTier("lifetime"); fakeServices.billing.cancelSubscription()');
  await page.getByText(t('badges:celebration.several', { count: 2 })).waitFor();
  await capture('badges-celebration-several');
});
