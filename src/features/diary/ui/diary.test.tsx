import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/createFakeServices';
import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { createFakeCameraView } from '../../../../dev/views/createFakeCameraView';
import { openLogForm, pickFood } from '../../../../tests/support/logFood';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import {
  advanceClock,
  pressControl,
  renderApp,
  resumeApp,
  typeText,
} from '../../../../tests/support/renderApp';
import arabic from '../../../shared/i18n/locales/ar';
import { StorageFullError } from '../../../shared/storage/storageErrors';

describe('Log food', () => {
  test('logs a recent food at its last portion in 4 taps', async () => {
    const services = await renderApp({
      scenario: { entries: [buildFoodEntry({ portionGrams: 660, portionCount: 2 })] },
    });

    await pressControl('Log food');
    await pressControl('Take photo');
    await pressControl('Cola', 'radio');
    await pressControl('Save');

    expect((await readStoredDiary(services)).entries).toMatchObject([
      {},
      { portionGrams: 660, sugarGrams: 70 },
    ]);
  });

  test('disables Save and names the range for invalid grams', async () => {
    await renderApp();
    await openLogForm();
    await pressControl('Cola', 'radio');

    await pressControl(/^Other/, 'radio');
    await typeText('Portion size', '3001');

    expect(screen.getByText('Enter an amount from 1 to 3,000 g.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('offers the generic categories when a search has no match', async () => {
    await renderApp();
    await openLogForm();

    await pressControl('Search');
    await typeText('Search foods and drinks', 'zzyzx');

    expect(screen.getByRole('button', { name: 'Other sweet drink' })).toBeOnTheScreen();
  });

  test('stores and shows a note unchanged', async () => {
    const note = '🍩 with Sam\nمع الشاي ';
    await renderApp({ scenario: { entries: [buildFoodEntry()] } });
    await pressControl(/^Cola/);
    await pressControl('Edit');

    await typeText('Note', note);
    await pressControl('Save');

    expect(screen.getByText(note, { normalizer: (text) => text })).toBeOnTheScreen();
  });

  test('keeps the input after a full disk, so that a retry saves it', async () => {
    const services = await renderApp();
    await openLogForm();
    await pressControl('Apple', 'radio');
    services.faults.failCalls(({ operation }) => operation === 'copyPhoto', new StorageFullError());
    await pressControl('Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

    services.faults.clearFaults();
    await pressControl('Save');

    expect((await readStoredDiary(services)).entries).toMatchObject([{ categoryId: 'apple' }]);
  });

  test('leaves no entry and no file when the form is discarded', async () => {
    const services = await renderApp();
    await openLogForm();

    await pressControl('Close');
    await pressControl('Discard');

    expect(await readStoredDiary(services)).toMatchObject({ entries: [], photoPaths: [] });
    expect(services.photoStorage.cacheFiles.size).toBe(0);
  });

  test('stores ASCII dates while it shows Arabic digits', async () => {
    const services = createFakeServices();
    services.system.locale = { ...services.system.locale, languageTags: ['ar-EG-u-ca-islamic'] };
    await renderApp({ services });
    await pressControl(arabic.common.actions.logFood);
    await pressControl(arabic.diary.camera.takePhoto);
    await pressControl(arabic.foods.cola.name, 'radio');

    await pressControl(arabic.common.actions.save);

    expect(screen.getByText(/١٣ يناير/)).toBeOnTheScreen();
    expect((await readStoredDiary(services)).entries).toMatchObject([
      { localDate: '2027-01-13', localTime: '15:20' },
    ]);
  });

  test('logs an own food that is added from the picker', async () => {
    await renderApp();
    await openLogForm();
    await pressControl('Search');
    await typeText('Search foods and drinks', 'Zzyzx bar');

    await pressControl('Add your own food');
    await typeText('Sugars', '24,5');
    await typeText('Usual portion', '200');
    await pressControl('Save');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Zzyzx bar.*49 g/ })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('offers the library and the settings when the camera is denied', async () => {
    const services = createFakeServices();
    services.cameraPermission.answer = 'denied';
    await renderApp({ services });
    await pressControl('Log food');

    await pressControl('Open phone settings');
    await pressControl('Choose from library');

    expect(services.system.openSettingsCount).toBe(1);
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('offers the library when the camera cannot start', async () => {
    await renderApp({ views: { CameraView: createFakeCameraView(null) } });

    await pressControl('Log food');

    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  });

  test('offers the camera when photos are denied', async () => {
    const services = await renderApp();
    services.photoPicker.result = { status: 'denied' };
    await pressControl('Log food');

    await pressControl('Choose from library');

    expect(screen.getByText(/take a photo with the camera instead/)).toBeOnTheScreen();
  });

  test('hides background removal where it is unsupported', async () => {
    const services = await renderApp();
    services.backgroundRemover.mode = 'unsupported';

    await openLogForm();

    expect(screen.queryByRole('button', { name: 'Remove background' })).toBeNull();
  });

  test('says once that background removal failed', async () => {
    const services = await renderApp();
    services.backgroundRemover.mode = 'fail';
    await openLogForm();

    await pressControl('Remove background');

    expect(screen.getByText(/your photo stays as it is/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove background' })).toBeNull();
  });

  test('stores no cutout after the background is restored', async () => {
    const services = await renderApp();
    await openLogForm();
    await pressControl('Cola', 'radio');

    await pressControl('Remove background');
    await pressControl('Restore background');
    await pressControl('Save');

    expect((await readStoredDiary(services)).entries).toMatchObject([{ cutoutPath: null }]);
  });

  test("shows the food's picture for a photo that does not load", async () => {
    await renderApp({ scenario: { entries: [buildFoodEntry()] } });

    fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'No such file' } });
    await advanceClock();

    expect(screen.getByTestId('photo-fallback')).toBeOnTheScreen();
  });
});

describe('Entry detail', () => {
  test('edits an entry whose photo is missing', async () => {
    const services = await renderApp({ scenario: { entries: [buildFoodEntry()] } });
    services.disk.photoFiles.clear();
    await pressControl(/^Cola/);

    await pressControl('Edit');
    await pressControl('25%', 'radio');
    await pressControl('Save');

    expect((await readStoredDiary(services)).entries).toMatchObject([{ sugarGrams: 9 }]);
  });

  test('stays on the day when Back is pressed during a slow deletion', async () => {
    const services = await renderApp({ scenario: { entries: [buildFoodEntry()] } });
    await pressControl('Calendar', 'tab');
    await pressControl(/January 13/);
    await pressControl(/^Cola/);
    services.faults.onCall = () => new Promise((resolve) => setTimeout(resolve, 100));

    for (const name of ['Delete entry', 'Delete', 'Back']) await pressControl(name);
    await advanceClock(2000);

    expect(screen.getByText('Entry deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  test('logs an entry again with its own copy of the photo', async () => {
    const services = await renderApp({
      scenario: { entries: [buildFoodEntry({ localDate: '2027-01-13' })] },
    });
    await pressControl(/^Cola/);

    await pressControl('Log again');
    await pressControl('Save');

    const { entries, photoPaths } = await readStoredDiary(services);
    expect(entries).toMatchObject([{ localTime: '09:00' }, { categoryId: 'cola', localTime: '15:20' }]);
    expect(photoPaths).toHaveLength(4);
  });

  test('logs another food at the time of the photo', async () => {
    const services = await renderApp({ scenario: { entries: [buildFoodEntry()] } });
    await pressControl(/^Cola/);

    await pressControl('Another food in this photo');
    await pickFood('Doughnut');
    await pressControl('Save');

    expect((await readStoredDiary(services)).entries[1]).toMatchObject({
      categoryId: 'doughnut',
      localTime: '09:00',
    });
  });

  test('logs another food at the current time when the photo is dated tomorrow', async () => {
    const services = await renderApp({ scenario: { entries: [buildFoodEntry()] } });
    await pressControl(/^Cola/);
    setTimeZone('Pacific/Honolulu');
    await resumeApp('2027-01-13T09:30:00Z');

    await pressControl('Another food in this photo');
    await pickFood('Doughnut');
    await pressControl('Save');

    expect((await readStoredDiary(services)).entries).toMatchObject([
      { localDate: '2027-01-13', localTime: '09:00' },
      { localDate: '2027-01-12', localTime: '23:30' },
    ]);
  });

  test('shows the outcome of a craving that is stored in an earlier month than the entry', async () => {
    const craving = buildCraving({ localDate: '2026-12-31', localTime: '23:55', outcome: 'smaller' });
    const entry = buildFoodEntry({ createdAt: '2027-01-01T00:05:00.000Z', cravingId: craving.id });
    await renderApp({ scenario: { entries: [entry], cravings: [craving] } });

    await pressControl(/^Cola/);

    expect(screen.getByText('A smaller portion')).toBeOnTheScreen();
  });
});

test('hidden numbers leave no sugar figure on Today, Entry detail, the form or the picker', async () => {
  const sugarFigure = /\b(35|10\.6)\b/;
  await renderApp({ scenario: { entries: [buildFoodEntry()], settings: { areNumbersHidden: true } } });

  for (const name of [/^Cola/, 'Edit', 'Search']) await pressControl(name);

  // The screens below the picker stay mounted, but are hidden from the screen reader.
  const options = { includeHiddenElements: true };
  expect(screen.getAllByText('Cola', options).length).toBeGreaterThanOrEqual(4);
  expect(screen.queryAllByText(sugarFigure, options)).toEqual([]);
  expect(screen.queryAllByLabelText(sugarFigure, options)).toEqual([]);
  expect(screen.queryAllByHintText(sugarFigure, options)).toEqual([]);
});
