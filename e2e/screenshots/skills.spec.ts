import { defineScreenshots } from './defineScreenshots';

defineScreenshots('skill pages', { scenario: 'sample' }, async ({ t, press, capture, scrollDown }) => {
  await press(t('tabs.Skills'), 'tab');
  await capture('skills-list');
  await press(t('skills:items.portion-reduction.title'));
  await capture('skills-page-available');
  await press(t('skills:page.markPractised'));
  await scrollDown();
  await capture('skills-page-practised');
  await press(t('skills:items.drink-substitution.title'));
  await capture('skills-page-plus-lock');
});

defineScreenshots('skill player', { scenario: 'onboarded' }, async ({ page, t, press, capture }) => {
  await press(t('tabs.Skills'), 'tab');
  await capture('skills-list-fresh');
  await press(t('skills:items.guided-imagery.title'));
  await capture('skills-page-order-lock');
  await press(t('skills:page.openSkill', { title: t('skills:items.mindful-pause.title') }));
  await press(t('skills:start'));
  await page.clock.runFor(2000);
  await capture('skills-player-breathing');
  await press(t('skills:player.next'));
  await capture('skills-player-step');
  await press(t('skills:player.next'));
  await page.clock.fastForward(6000);
  await capture('skills-player-timer');
  await press(t('skills:player.pause'));
  await capture('skills-player-paused');
  await press(t('skills:player.resume'));
  await page.clock.fastForward(20_000);
  await capture('skills-player-elapsed');
  await press(t('skills:player.next'));
  await press(t('skills:player.finish'));
  await capture('skills-player-complete');
});

defineScreenshots(
  'skill after Plus has ended',
  { scenario: 'plus', faults: ['billing-expired'] },
  async ({ t, press, capture }) => {
    await press(t('tabs.Skills'), 'tab');
    await press(t('skills:items.drink-substitution.title'));
    await capture('skills-page-read-only');
  },
);
