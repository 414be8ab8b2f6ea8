import { expect } from '@playwright/test';
import { defineScreenshots, type ScreenshotContext } from './defineScreenshots';

async function openCalendar({ t, press }: ScreenshotContext) {
  await press(t('tabs.Calendar'), 'tab');
}

async function capturePatterns({ capture, scrollDown }: ScreenshotContext, name: string) {
  await scrollDown();
  await capture(`${name}-patterns`);
  await scrollDown();
  await capture(`${name}-cravings`);
}

/** Drags the pager towards the previous period. */
async function swipeBack({ page }: ScreenshotContext) {
  const isRtl = (await page.locator('html').getAttribute('dir')) === 'rtl';
  await page.mouse.move(160, 400);
  await page.mouse.down();
  await page.mouse.move(isRtl ? 40 : 280, 400, { steps: 5 });
  await page.mouse.up();
}

defineScreenshots('calendar week', { scenario: 'sample' }, async (context) => {
  const { page, t, press, capture } = context;
  await openCalendar(context);
  await capture('calendar-week');
  await swipeBack(context);
  await expect(page.getByRole('button', { name: t('calendar:goToToday') })).toBeVisible();
  await capture('calendar-week-previous');
  await capturePatterns(context, 'calendar-week');
  await press(t('calendar:goToToday'));
  await press(`, ${t('today')},`);
  await capture('calendar-day');
});

defineScreenshots('calendar month', { scenario: 'plus' }, async (context) => {
  const { t, press, capture } = context;
  await openCalendar(context);
  await press(t('calendar:month.name'), 'radio');
  await capture('calendar-month');
  await press(t('calendar:month.previous'));
  await capture('calendar-month-previous');
  await capturePatterns(context, 'calendar-month');
});

defineScreenshots('calendar without numbers', { scenario: 'hidden-numbers' }, async (context) => {
  await openCalendar(context);
  await context.press(context.t('calendar:week.previous'));
  await context.capture('calendar-hidden-numbers');
  await context.scrollDown();
  await context.capture('calendar-hidden-numbers-patterns');
});

defineScreenshots('calendar without records', { scenario: 'onboarded' }, async (context) => {
  const { page, t, press, capture } = context;
  async function showDate(localDate: string) {
    await press(t('calendar:goToDate'));
    await page.getByLabel('YYYY-MM-DD').fill(localDate);
    await press(t('actions.done'));
  }

  await openCalendar(context);
  await capture('calendar-empty');
  await press(t('diary:day.noEntries'));
  await capture('calendar-day-empty');
  await press(t('actions.back'));

  await page.evaluate(() => fakeServices.faults.failCalls(({ target }) => target === 'diary:month:2026-06'));
  await showDate('2026-06-30');
  await capture('calendar-unreadable');

  await page.evaluate(() => {
    fakeServices.faults.onCall = () => new Promise(() => undefined);
  });
  await showDate('2025-06-15');
  await capture('calendar-loading');
});
