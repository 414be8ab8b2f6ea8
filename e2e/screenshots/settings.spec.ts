import type { FakeServices } from '../../dev/createFakeServices';
import { defineScreenshots } from './defineScreenshots';

declare const fakeServices: FakeServices;

const SUBPAGES = [
  ['language', 'settings:language'],
  ['theme', 'settings:theme'],
  ['summary', 'settings:summary.title'],
  ['disclaimer', 'legal:disclaimer.title'],
  ['privacy', 'legal:privacy.title'],
  ['terms', 'legal:terms.title'],
  ['licenses', 'legal:licenses.title'],
] as const;

defineScreenshots('settings', { scenario: 'sample' }, async ({ t, press, capture, scrollDown }) => {
  await press(t('today:openSettings'));
  await capture('settings');
  await scrollDown();
  await capture('settings-scrolled');
  for (const [name, titleKey] of SUBPAGES) {
    await press(t(titleKey));
    await capture(`settings-${name}`);
    await press(new RegExp(`^${t('actions.back')}$`));
  }
  await press(t('legal:licenses.title'));
  await press('Fluent Emoji');
  await capture('settings-license-text');
});

defineScreenshots(
  'settings without permissions',
  { scenario: 'plus', faults: ['notifications-denied', 'location-denied'] },
  async ({ t, press, capture }) => {
    await press(t('today:openSettings'));
    await press(t('reminders:toggle'), 'switch');
    await press(t('diary:location.toggle'), 'switch');
    await capture('settings-denied');
  },
);

defineScreenshots(
  'settings with failing storage',
  { scenario: 'sample' },
  async ({ page, t, press, capture }) => {
    await press(t('today:openSettings'));
    await page.evaluate(() => {
      fakeServices.faults.onCall = () => new Promise(() => undefined);
    });
    await press(t('settings:summary.title'));
    await capture('settings-summary-loading');
    await press(new RegExp(`^${t('actions.back')}$`));
    await page.evaluate(() =>
      fakeServices.faults.failCalls(({ target }) => target === 'diary:month:2026-12'),
    );
    await press(t('settings:summary.title'));
    await capture('settings-summary-incomplete');
  },
);

defineScreenshots(
  'settings deletion',
  { scenario: 'sample', faults: ['storage-full'] },
  async ({ t, press, capture }) => {
    await press(t('today:openSettings'));
    await press(t('settings:deletion.title'));
    await capture('settings-delete');
    await press(t('actions.continue'));
    await capture('settings-delete-final');
    await press(t('settings:deletion.final.confirm'));
    await capture('settings-delete-failed');
  },
);

defineScreenshots('software credits', { scenario: 'onboarded' }, async ({ t, page, press, capture }) => {
  await press(t('today:openSettings'));
  await press(t('legal:licenses.title'));
  await page.getByText('intl-pluralrules').scrollIntoViewIfNeeded();
  await capture('settings-licenses-software');
});
