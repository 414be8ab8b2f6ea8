import { defineScreenshots } from './defineScreenshots';

defineScreenshots('today', { scenario: 'sample' }, async ({ t, press, capture, scrollDown }) => {
  await capture('today');
  await scrollDown();
  await capture('today-scrolled');
  await press(t('quickActions.open'));
  await capture('today-quick-actions');
});

defineScreenshots('today empty', { scenario: 'onboarded' }, ({ capture }) => capture('today-empty'));

defineScreenshots('today hidden', { scenario: 'hidden-numbers' }, ({ capture }) =>
  capture('today-hidden-numbers'),
);

defineScreenshots('today unreadable', { scenario: 'sample', faults: ['month-unreadable'] }, ({ capture }) =>
  capture('today-unreadable'),
);

defineScreenshots(
  'launch error',
  { scenario: 'sample', faults: ['read-error'] },
  async ({ t, page, capture }) => {
    await page.getByText(t('launchError.title')).waitFor();
    await capture('launch-error');
  },
);

defineScreenshots('launch slow', { scenario: 'sample', faults: ['slow-read'] }, ({ capture }) =>
  capture('launch-slow'),
);

defineScreenshots('crash', { scenario: 'onboarded' }, async ({ t, page, press, capture }) => {
  await page.evaluate(() => {
    fakeServices.system.createId = () => {
      throw new Error('Injected failure');
    };
  });
  await press(t('actions.logFood'));
  // Metro's error overlay belongs to the development build only.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
  await capture('crash');
});
