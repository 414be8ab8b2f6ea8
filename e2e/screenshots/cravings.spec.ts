import { expect } from '@playwright/test';
import { defineScreenshots } from './defineScreenshots';

defineScreenshots('craving flow', { scenario: 'sample' }, async ({ page, t, press, capture }) => {
  await press(t('actions.haveCraving'));
  await capture('cravings-reason-empty');
  await press(t('diary:reasons.stress'), 'radio');

  const slider = page.getByRole('slider');
  await slider.locator(':scope > :last-child > :nth-child(1)').click();
  await expect(slider).toHaveAttribute('aria-valuetext', new RegExp(t('cravings:intensity.levels.1')));
  await page.mouse.down();
  const target = await slider.locator(':scope > :last-child > :nth-child(4)').boundingBox();
  if (target) await page.mouse.move(target.x + target.width / 2, target.y, { steps: 10 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', new RegExp(t('cravings:intensity.levels.4')));
  await capture('cravings-reason');

  await press(t('cravings:reason.submit'));
  await capture('cravings-support');
  await press(t('skills:readyToChoose'));
  await capture('cravings-outcome');
  await press(t('cravings:outcome.later'));
  await capture('cravings-open');
  await press(t('cravings:open.title'));
  await press(t('diary:outcomes.none'));
  await capture('cravings-saved');
});

defineScreenshots('craving with hunger', { scenario: 'onboarded' }, async ({ t, press, capture }) => {
  await press(t('actions.haveCraving'));
  await press(t('diary:reasons.hunger'), 'radio');
  await press(t('cravings:reason.submit'));
  await capture('cravings-support-hunger');
  await press(t('cravings:meal.open'));
  await capture('cravings-meal');
});

defineScreenshots(
  'craving with full storage',
  { scenario: 'onboarded', faults: ['storage-full'] },
  async ({ t, press, capture }) => {
    await press(t('actions.haveCraving'));
    await press(t('diary:reasons.boredom'), 'radio');
    await press(t('cravings:reason.submit'));
    await capture('cravings-storage-full');
  },
);
