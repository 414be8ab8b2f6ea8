import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FAULTS } from '../../../../dev/faultFlags';
import { completeLogFood } from '../../../../tests/support/logFood';
import { readStoredDiary } from '../../../../tests/support/readStoredDiary';
import { pressControl, renderApp, restartApp, resumeApp } from '../../../../tests/support/renderApp';

const OPEN_CRAVING_CARD = /How did your craving go/;

// Gesture Handler applies new callbacks in the real `setImmediate`, which it captures before the timers are faked.
const realSetImmediate = setImmediate;

async function startCraving() {
  const services = await renderApp();
  await pressControl('I have a craving');
  return services;
}

async function submitReason(reason: string) {
  await pressControl(reason, 'radio');
  await pressControl('Show me what may help');
}

async function openOutcomes() {
  const services = await startCraving();
  await submitReason('Stressed');
  await pressControl("I'm ready to choose");
  return services;
}

function getSlider() {
  return screen.getByRole('adjustable', { name: 'How strong is it?' });
}

describe('intensity slider', () => {
  test.each([
    { testId: 'intensity-tap', isRtl: false, expected: '5 · Very strong' },
    { testId: 'intensity-drag', isRtl: true, expected: '1 · Faint' },
  ])('$testId at the right edge with isRtl $isRtl selects $expected', async ({ testId, isRtl, expected }) => {
    const services = await renderApp();
    // Set after launch, which resets the direction to that of the language.
    services.system.isLaidOutRtl = isRtl;
    await pressControl('I have a craving');
    fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 320 } } });
    await act(() => new Promise<void>((resolve) => realSetImmediate(resolve)));

    act(() => fireGestureHandler(getByGestureTestId(testId), [{ x: 310 }, { x: 310 }]));

    expect(getSlider()).toHaveAccessibilityValue({ text: expected });
  });

  test('a screen reader adjusts the stored intensity', async () => {
    const services = await startCraving();

    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    await submitReason('Bored');

    expect((await readStoredDiary(services)).cravings).toMatchObject([{ reasonId: 'boredom', intensity: 2 }]);
  });
});

test('the first skill ends with the step for the reason and leads to the outcomes', async () => {
  await startCraving();
  await submitReason('Thirsty');
  await pressControl('Start');
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await pressControl('Next step');
  expect(screen.getByText(/Have a glass of water first/)).toBeOnTheScreen();

  await pressControl('Finish');
  await pressControl("I'm ready to choose");

  expect(screen.getByText('What did you choose?')).toBeOnTheScreen();
});

test('changing the reason to hunger updates the same craving and offers a meal', async () => {
  const services = await startCraving();
  await submitReason('Stressed');
  await pressControl('Back');

  await submitReason('Hungry');
  await pressControl('See easy ideas');
  await pressControl("I'm ready to choose");

  expect(screen.getByText('What did you choose?')).toBeOnTheScreen();
  expect((await readStoredDiary(services)).cravings).toMatchObject([{ reasonId: 'hunger', state: 'open' }]);
});

test('full storage shows a message and keeps the reason', async () => {
  const services = await startCraving();
  FAULTS['storage-full'](services);

  await submitReason('Tired');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Tired' })).toBeChecked();
});

test('nothing sweet saves at once and returns to Today', async () => {
  await openOutcomes();

  await pressControl(/Nothing sweet this time/);

  expect(screen.getByText('Your choice is saved')).toBeOnTheScreen();
  expect(screen.getByText('Craving: Stressed')).toBeOnTheScreen();
});

test('a craving interrupted in Log food can be finished after a restart', async () => {
  const services = await openOutcomes();
  await pressControl(/My usual serving/);

  await restartApp(services);
  await pressControl(OPEN_CRAVING_CARD);
  await pressControl(/My usual serving/);
  await completeLogFood();

  const { entries, cravings } = await readStoredDiary(services);
  expect(cravings).toMatchObject([{ state: 'resolved', outcome: 'usual', id: entries[0]?.cravingId }]);
});

test('Decide later keeps the craving on Today across a month boundary, until it expires', async () => {
  jest.setSystemTime(new Date('2027-01-31T23:55:00Z'));
  await openOutcomes();
  await pressControl('Decide later');

  await resumeApp('2027-02-01T00:05:00Z');
  expect(screen.getByRole('button', { name: OPEN_CRAVING_CARD })).toBeOnTheScreen();

  await resumeApp('2027-02-01T02:00:00Z');
  expect(screen.queryByRole('button', { name: OPEN_CRAVING_CARD })).toBeNull();
});
