import { expect, test, type Locator, type Page } from '@playwright/test';
import arabic from '../src/shared/i18n/locales/ar';
import german from '../src/shared/i18n/locales/de';
import { findLayoutProblems } from './screenshots/findLayoutProblems';
import { scaleText } from './screenshots/scaleText';

const SMALL_PHONE_HEIGHT = 568;
const STATUS_BAR_HEIGHT = 20;
const NUMBER_PAD_HEIGHT = 216;

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

async function getLeftEdge(locator: Locator): Promise<number> {
  return locator.evaluate((element) => element.getBoundingClientRect().left);
}

test.describe('German at 320 pt with 200 % text', () => {
  // The browser has no on-screen keyboard, and a resize resets the preview's fontScale, so the viewport starts short.
  const height = SMALL_PHONE_HEIGHT - STATUS_BAR_HEIGHT - NUMBER_PAD_HEIGHT;
  test.use({ locale: 'de-DE', viewport: { width: 320, height } });

  test('the grams field and Save fit above the keyboard', async ({ page }) => {
    const { common, diary, foods } = german;
    await page.goto('/?scenario=onboarded&fontScale=2');
    await scaleText(page, 2);
    await getButton(page, common.actions.logFood).click();
    await getButton(page, diary.camera.takePhoto).click();
    await page.getByRole('radio', { name: foods.cola.name, exact: true }).click();
    await page.getByRole('radio', { name: diary.form.otherPortionHint }).click();
    const gramsField = page.getByRole('textbox', { name: diary.form.weight });

    await gramsField.fill('330,5');
    await gramsField.scrollIntoViewIfNeeded();

    await expect(gramsField).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, common.actions.save)).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, common.actions.save)).toBeEnabled();
    expect(await page.evaluate(findLayoutProblems)).toEqual([]);
  });
});

test.describe('the week view in Arabic', () => {
  const { calendar, common } = arabic;
  test.use({ locale: 'ar-EG' });

  test.beforeEach(async ({ page }) => {
    await page.addInitScript(() => localStorage.setItem('direction', 'rtl'));
    await page.goto('/?scenario=sample');
    await page.getByRole('tab', { name: common.tabs.Calendar }).click();
  });

  test('the previous-week arrow is at the right and points right', async ({ page }) => {
    const previousButton = getButton(page, calendar.week.previous);

    expect(await getLeftEdge(previousButton)).toBeGreaterThan(
      await getLeftEdge(getButton(page, calendar.week.next)),
    );
    await expect(previousButton.locator('> div')).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
  });

  test("a day's date is to the right of its photos", async ({ page }) => {
    const row = page
      .getByTestId('pager')
      .getByRole('button')
      .filter({ has: page.getByTestId('photo') })
      .first();

    expect(await getLeftEdge(row.locator('> div').first())).toBeGreaterThan(
      await getLeftEdge(row.getByTestId('photo').first()),
    );
  });

  test('a swipe to the left shows the previous week', async ({ page }) => {
    await expect(getButton(page, calendar.week.next)).toBeDisabled();

    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 5 });
    await page.mouse.up();

    await expect(getButton(page, calendar.week.next)).toBeEnabled();
  });
});
