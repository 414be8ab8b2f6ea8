import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '../../dev/createFakeServices';
import { buildFoodEntry } from '../../dev/scenarios/recordBuilders';
import { listPhotoPaths } from '../../src/features/diary/domain/foodEntry';
import { listLocalDates } from '../../src/shared/date/localDate';
import { completeLogFood, openLogForm, pickFood } from '../support/logFood';
import { readStoredDiary } from '../support/readStoredDiary';
import { advanceClock, pressControl, renderApp, restartApp, resumeApp } from '../support/renderApp';

const FREE_SKILL_IDS = ['mindful-pause', 'guided-imagery', 'portion-reduction'];
const CELEBRATION_DELAY_MS = 1000;

async function renderFreshInstall(services = createFakeServices()) {
  await renderApp({ services, scenario: null });
  for (const name of ['Continue', 'Continue', 'Get started']) await pressControl(name);
  return services;
}

async function chooseOutcome(outcome: RegExp) {
  await pressControl('I have a craving');
  await pressControl('Stressed', 'radio');
  await pressControl('Show me what may help');
  await pressControl("I'm ready to choose");
  await pressControl(outcome);
}

async function dismissCelebration() {
  await advanceClock(CELEBRATION_DELAY_MS);
  await pressControl('Nice');
}

function getDayTotal(sugarGrams: number) {
  return screen.getByRole('heading', { name: new RegExp(`^Sugar (today|this day), ${sugarGrams} g,`) });
}

describe('acceptance 1: half a can of cola', () => {
  test('shows 17 g for the entry and the day, also after a restart', async () => {
    const services = await renderFreshInstall();
    await openLogForm();

    await pickFood('Cola');
    await pressControl('Can, 330 g', 'radio');
    await pressControl('50%', 'radio');
    await pressControl('Save');
    await restartApp(services);

    expect(screen.getByRole('button', { name: /^Cola, .*about 17 g of sugar$/ })).toBeOnTheScreen();
    expect(getDayTotal(17)).toBeOnTheScreen();
  });
});

describe('acceptance 2: no category', () => {
  test('keeps Save disabled', async () => {
    await renderFreshInstall();

    await openLogForm();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('acceptance 3: the month view without Plus', () => {
  test('opens the Plus screen and leaves the week working', async () => {
    await renderApp({ scenario: { entries: [buildFoodEntry()] } });
    await pressControl('Calendar', 'tab');

    await pressControl('Month, needs Plus', 'radio');
    expect(screen.getByRole('heading', { name: 'Smidgen Plus' })).toBeOnTheScreen();
    await pressControl('Close');
    await pressControl(/January 13/);

    expect(getDayTotal(35)).toBeOnTheScreen();
  });
});

describe('acceptance 4: skill 4 without Plus', () => {
  test('shows a Plus lock that leads to the Plus screen', async () => {
    await renderApp({ scenario: { practisedSkillIds: FREE_SKILL_IDS } });
    await pressControl('Skills', 'tab');

    await pressControl(/Swap the drink, Needs Plus/);
    await pressControl('See Plus');

    expect(screen.getByRole('heading', { name: 'Smidgen Plus' })).toBeOnTheScreen();
  });
});

describe('acceptance 5: hunger at intensity 2', () => {
  test('lists the regular meal', async () => {
    await renderApp();
    await pressControl('I have a craving');

    await pressControl('Hungry', 'radio');
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2 · Mild' });
    await pressControl('Show me what may help');

    expect(screen.getByText('Eat a regular meal')).toBeOnTheScreen();
  });
});

describe('acceptance 6: the outcome none', () => {
  test('resolves the craving without an entry and earns its badge', async () => {
    const services = await renderApp();

    await chooseOutcome(/^Nothing sweet this time/);
    await advanceClock(CELEBRATION_DELAY_MS);

    expect(await readStoredDiary(services)).toMatchObject({
      entries: [],
      cravings: [{ state: 'resolved', outcome: 'none' }],
    });
    expect(screen.getByText('Let it pass')).toBeOnTheScreen();
  });
});

describe('acceptance 7: a smaller portion', () => {
  test('asks for the portion and links the saved entry to the craving', async () => {
    const services = await renderApp({ scenario: { entries: [buildFoodEntry()] } });

    await chooseOutcome(/^A smaller portion/);
    await pressControl('Take photo');
    await pressControl('Cola', 'radio');
    expect(screen.getByText('Last time: 1 can · 330 g. How much this time?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    await pressControl('Glass, 250 g', 'radio');
    await pressControl('Save');

    const { entries, cravings } = await readStoredDiary(services);
    expect(cravings).toMatchObject([{ id: entries[1]?.cravingId, state: 'resolved', outcome: 'smaller' }]);
    expect(getDayTotal(62)).toBeOnTheScreen();
  });
});

describe('acceptance 8: a seven-day streak', () => {
  test('shows 7 and earns the badge on day 7', async () => {
    await renderApp({ scenario: { checkInDates: listLocalDates('2027-01-07', 6) } });

    await pressControl('Check in');
    expect(screen.getByText('7-day streak')).toBeOnTheScreen();
    await advanceClock(CELEBRATION_DELAY_MS);

    expect(screen.getByText('Full week')).toBeOnTheScreen();
  });

  test('shows 0 after a skipped day', async () => {
    await renderApp({ scenario: { checkInDates: listLocalDates('2027-01-07', 7) } });

    await resumeApp('2027-01-15T08:00:00Z');

    expect(screen.getByText('0 days so far')).toBeOnTheScreen();
  });
});

describe('acceptance 9: location denied', () => {
  test('saves the entry with null coordinates', async () => {
    const services = await renderApp();
    services.locationProvider.answer = 'denied';
    await openLogForm();

    await pressControl('Save approximate location', 'switch');
    expect(screen.getByRole('switch')).toBeChecked();
    await pressControl('Cola', 'radio');
    await pressControl('Save');

    expect((await readStoredDiary(services)).entries).toMatchObject([{ latApprox: null, lonApprox: null }]);
  });
});

describe('acceptance 10: the yearly plan with a trial', () => {
  async function startTrial() {
    const services = await renderApp({ scenario: { entries: [buildFoodEntry()] } });
    await pressControl('Calendar', 'tab');
    await pressControl('Month, needs Plus', 'radio');
    await pressControl('Start free trial');
    return services;
  }

  test('unlocks Plus in a trial and earns the membership badge', async () => {
    await startTrial();
    expect(screen.getByText('Your free trial ends on January 16.')).toBeOnTheScreen();

    await pressControl('Continue');
    expect(screen.getByRole('radio', { name: 'Month' })).toBeOnTheScreen();
    await advanceClock(CELEBRATION_DELAY_MS);

    expect(screen.getByText('Plus member')).toBeOnTheScreen();
  });

  test('keeps every entry visible after cancellation and expiry', async () => {
    const services = await startTrial();
    await pressControl('Continue');
    await dismissCelebration();

    services.billing.cancelSubscription();
    services.billing.expire();
    await resumeApp('2027-01-16T18:00:00Z');
    expect(screen.getByRole('radio', { name: 'Month, needs Plus' })).toBeOnTheScreen();
    await pressControl(/January 13/);

    expect(screen.getByRole('button', { name: /^Cola/ })).toBeOnTheScreen();
  });
});

describe('acceptance 11: deleting an entry', () => {
  test('removes its row and files and updates the total', async () => {
    const apple = buildFoodEntry({ categoryId: 'apple', sugarPer100g: 10, portionGrams: 180 });
    const services = await renderApp({ scenario: { entries: [buildFoodEntry(), apple] } });

    await pressControl(/^Cola/);
    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(await readStoredDiary(services)).toMatchObject({
      entries: [apple],
      photoPaths: listPhotoPaths(apple).sort(),
    });
    expect(getDayTotal(18)).toBeOnTheScreen();
  });
});

describe('acceptance 12: airplane mode', () => {
  const networkCall = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeEach(() => {
    for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
      Object.defineProperty(globalThis, name, { value: networkCall, configurable: true });
    }
  });

  test('every free feature works without an error or a network call', async () => {
    const services = createFakeServices();
    services.billing.setMode('unreachable');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await renderFreshInstall(services);

    await pressControl('Check in');
    await pressControl('Log food');
    await completeLogFood();
    await chooseOutcome(/^Nothing sweet this time/);
    await dismissCelebration();
    await pressControl('Skills', 'tab');
    await pressControl(/Take a pause/);
    await pressControl('Mark practised');
    await pressControl('Back');
    await dismissCelebration();
    await pressControl('Calendar', 'tab');
    await pressControl(/January 13/);
    expect(getDayTotal(35)).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Badges', 'tab');
    expect(screen.getByRole('progressbar', { name: '5 of 25 earned' })).toBeOnTheScreen();
    await pressControl('Today', 'tab');
    await pressControl('Settings');
    await pressControl('Daily reminder', 'switch');
    await pressControl(/^Backup and export/);
    await pressControl('Back up now');
    await advanceClock(1000);
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();

    // Every error message and notice is announced, so the announcements list all that were shown.
    expect(announce.mock.calls.flat().join()).not.toMatch(/couldn't|can't|didn't|try again/i);
    expect(networkCall).not.toHaveBeenCalled();
  });
});

test('an edit shows at once on Today, in Day detail and in the calendar', async () => {
  await renderApp({ scenario: { entries: [buildFoodEntry({ amountEatenPct: 50 })] } });
  await pressControl('Calendar', 'tab');
  await pressControl(/January 13/);
  await pressControl(/^Cola/);

  await pressControl('Edit');
  await pressControl('100%', 'radio');
  await pressControl('Save');

  await pressControl('Back');
  expect(getDayTotal(35)).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByRole('button', { name: /January 13.*35 g/ })).toBeOnTheScreen();
  await pressControl('Today', 'tab');
  expect(getDayTotal(35)).toBeOnTheScreen();
});
