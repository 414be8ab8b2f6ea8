import type { Page } from '@playwright/test';
import { defineScreenshots, type ScreenshotContext } from './defineScreenshots';

async function openBackup({ t, press }: ScreenshotContext) {
  await press(t('today:openSettings'));
  await press(t('settings:backup'));
}

/** Holds the first call whose target contains `targetPart`, and returns the function that releases it. */
async function holdCall(page: Page, targetPart: string) {
  const release = await page.evaluateHandle((part) => {
    const handle: { resolve?: () => void } = {};
    const promise = new Promise<void>((resolve) => (handle.resolve = resolve));
    fakeServices.faults.onCall = ({ target }) => (target.includes(part) ? promise : undefined);
    return handle;
  }, targetPart);
  return () => release.evaluate((handle) => handle.resolve?.());
}

defineScreenshots('backup and restore', { scenario: 'sample' }, async (context) => {
  const { page, t, press, capture } = context;
  await page.getByRole('button', { name: t('backup:backUp') }).scrollIntoViewIfNeeded();
  await context.scrollDown();
  await capture('backup-reminder');
  await openBackup(context);
  await capture('backup');

  const releaseExport = await holdCall(page, '2027-01/');
  await press(t('backup:backUp'));
  await capture('backup-progress');
  await releaseExport();
  await capture('backup-saved');
  await press(t('actions.done'));

  await press(t('backup:restore.title'));
  await capture('backup-restore');
  await press(t('backup:restore.choose'));
  await capture('backup-restore-preview');
  await page.evaluate(() => fakeServices.disk.photoFiles.clear());
  const releaseRestore = await holdCall(page, '2027-01/');
  await press(t('backup:restore.confirm'));
  await capture('backup-restore-progress');
  await releaseRestore();
  await capture('backup-restore-done');
});

defineScreenshots('backup problems', { scenario: 'sample' }, async (context) => {
  const { page, t, press, capture } = context;
  await openBackup(context);
  await page.evaluate(() => fakeServices.faults.failCalls(({ operation }) => operation === 'writeBackup'));
  await press(t('backup:backUp'));
  await capture('backup-failed');

  await press(t('backup:restore.title'));
  await press(t('backup:restore.choose'));
  await capture('backup-restore-refused');
  await press(t('actions.back'));

  await page.evaluate(() => {
    fakeServices.disk.photoFiles.clear();
    fakeServices.faults.failCalls(({ target }) => target === 'diary:month:2026-12');
  });
  await press(t('backup:backUp'));
  await capture('backup-saved-gaps');
  await press(t('actions.done'));

  await page.evaluate(() => fakeServices.faults.clearFaults());
  await press(t('backup:restore.title'));
  await press(t('backup:restore.choose'));
  await page.getByText(t('backup:restore.foundBody')).waitFor();
  await page.evaluate(() => fakeServices.faults.failCalls(({ operation }) => operation === 'readBackup'));
  await press(t('backup:restore.confirm'));
  await capture('backup-restore-failed');
});
