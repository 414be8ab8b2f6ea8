import { expect, test } from '@playwright/test';

test('choosing Arabic reloads into a mirrored onboarding with Arabic selected', async ({ page }) => {
  await page.goto('/?scenario=fresh');

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect(page.getByRole('radio', { name: 'العربية' })).toBeChecked();
});
