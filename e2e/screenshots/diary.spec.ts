import { defineScreenshots, type ScreenshotContext } from './defineScreenshots';

async function openForm({ t, press }: ScreenshotContext) {
  await press(t('actions.logFood'));
  await press(t('diary:camera.takePhoto'));
}

async function openEntry({ page }: ScreenshotContext) {
  await page
    .getByRole('button')
    .filter({ has: page.getByTestId(/^photo/) })
    .first()
    .click();
}

defineScreenshots('log food', { scenario: 'sample' }, async ({ t, page, press, capture, scrollDown }) => {
  await press(t('actions.logFood'));
  await capture('log-camera');
  await press(t('diary:camera.takePhoto'));
  await page.getByText(t('diary:form.pickFood')).waitFor();
  await capture('log-form-empty');
  await press(t('diary:form.search'));
  await capture('log-picker');
  await page.getByRole('textbox').last().fill('choc');
  await capture('log-picker-search');
  await page.getByRole('textbox').last().fill('zzyzx');
  await capture('log-picker-no-match');
  await page.getByRole('textbox').last().fill('cola');
  await page.getByRole('button', { name: t('foods:cola.name'), exact: true }).click();
  await capture('log-form');
  await press(t('diary:form.otherPortionHint'), 'radio');
  await page.getByRole('textbox', { name: t('diary:form.weight') }).fill('3001');
  await capture('log-form-invalid-grams');
  await page.getByRole('textbox', { name: t('diary:form.weight') }).fill('250');
  await page.getByRole('textbox', { name: t('diary:form.note') }).fill('With lunch');
  await scrollDown();
  await capture('log-form-details');
  await press(t('actions.close'));
  await capture('log-discard');
  await press(t('discard.cancel'));
  await press(t('actions.save'));
  await capture('log-saved');
});

defineScreenshots(
  'log faults',
  { scenario: 'sample', faults: ['storage-full', 'cutout-fails'] },
  async (context) => {
    const { t, page, press, capture } = context;
    await openForm(context);
    await press(t('diary:form.removeBackground'));
    await capture('log-cutout-failed');
    await page.getByRole('radio').first().click();
    await press(t('actions.save'));
    await capture('log-storage-full');
  },
);

defineScreenshots(
  'log location denied',
  { scenario: 'onboarded', faults: ['location-denied'] },
  async (context) => {
    await openForm(context);
    await context.press(context.t('diary:location.toggle'), 'switch');
    await context.scrollDown();
    await context.capture('log-location-denied');
  },
);

defineScreenshots(
  'camera denied',
  { scenario: 'onboarded', faults: ['camera-denied'] },
  async ({ t, press, capture }) => {
    await press(t('actions.logFood'));
    await capture('log-camera-denied');
  },
);

defineScreenshots(
  'photos denied',
  { scenario: 'onboarded', faults: ['photos-denied'] },
  async ({ t, press, capture }) => {
    await press(t('actions.logFood'));
    await press(t('diary:camera.choosePhoto'));
    await capture('log-photos-denied');
  },
);

defineScreenshots(
  'camera unavailable',
  { scenario: 'onboarded', parameters: { camera: 'unavailable' } },
  async (context) => {
    await context.press(context.t('actions.logFood'));
    await context.capture('log-camera-unavailable');
  },
);

defineScreenshots('entry', { scenario: 'sample' }, async (context) => {
  const { t, press, capture, scrollDown } = context;
  await openEntry(context);
  await capture('entry');
  await scrollDown();
  await capture('entry-scrolled');
  await press(t('diary:detail.delete'));
  await capture('entry-delete');
  await press(t('actions.cancel'));
  await press(t('actions.edit'));
  await capture('entry-edit');
});

defineScreenshots(
  'entry without photo',
  { scenario: 'sample', faults: ['photos-missing'] },
  async (context) => {
    await openEntry(context);
    await context.capture('entry-photo-missing');
  },
);

defineScreenshots('own foods', { scenario: 'onboarded' }, async ({ t, page, press, capture }) => {
  await press(t('today:openSettings'));
  await press(t('catalog:title'));
  await capture('own-foods-empty');
  await press(t('catalog:add'));
  await press(t('actions.save'));
  await capture('own-foods-errors');
  const fields = page.getByRole('textbox');
  await fields.nth(0).fill('Oma’s plum cake');
  await fields.nth(1).fill('24,5');
  await fields.nth(2).fill('90');
  await capture('own-foods-form');
  await press(t('actions.save'));
  await capture('own-foods-list');
});
