import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function saveHalfCola(page: Page) {
  await page.getByRole('radio', { name: 'Cola', exact: true }).click();
  await page.getByRole('radio', { name: 'Can, 330 g' }).click();
  await page.getByRole('radio', { name: '50%' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Nice');
}

test('a logged cola is still on Today after a restart', async ({ page }) => {
  await page.goto('/?scenario=onboarded');
  await pressButton(page, 'Log food');
  await pressButton(page, 'Take photo');
  await saveHalfCola(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: /^Sugar today, 17\sg/ })).toBeVisible();
});

test('an imported image file is stored at 1280 px', async ({ page }) => {
  const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  await page.goto('/?scenario=onboarded');
  await pressButton(page, 'Log food');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'lunch.jpg', mimeType: 'image/jpeg', buffer });
  await saveHalfCola(page);
  await pressButton(page, /^Cola/);

  await expect(page.getByRole('img', { name: 'Photo of Cola' })).toHaveJSProperty('naturalWidth', 1280);
});

test('a desktop window shows the app at the width of a phone', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/?scenario=onboarded');

  await expect(page.frameLocator('iframe').getByRole('button', { name: 'Log food' })).toBeVisible();
  expect((await page.locator('iframe').boundingBox())?.width).toBe(390);
});

test('reloading a desktop window does not apply its scenario again', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/?scenario=sample');

  await expect(page).toHaveURL('/');
});
