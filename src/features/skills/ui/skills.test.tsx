import { screen } from '@testing-library/react-native';
import type { Scenario } from '../../../../dev/scenarios/seedScenario';
import { advanceClock, pressControl, renderApp } from '../../../../tests/support/renderApp';

const FREE_SKILL_IDS = ['mindful-pause', 'guided-imagery', 'portion-reduction'];

async function openSkill(name: RegExp, scenario: Scenario = {}) {
  await renderApp({ scenario });
  await pressControl('Skills', 'tab');
  await pressControl(name);
}

async function startFirstSkill() {
  await openSkill(/Take a pause/);
  await pressControl('Start');
}

async function skipSteps(stepCount: number) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) await pressControl('Next step');
}

/** Moves the clock without running timers, as in the background, then lets the guide poll. */
async function suspendTimers(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceClock(100);
}

describe('skill page', () => {
  test('Mark practised counts one practice and unlocks the next skill', async () => {
    await openSkill(/Take a pause/);

    await pressControl('Mark practised');

    expect(screen.getByText('Practised once')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Marked as practised' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Picture somewhere else, Up next/ })).toBeOnTheScreen();
  });

  test('an order lock leads to the first unpractised skill', async () => {
    await openSkill(/Serve a little less, Locked/);
    expect(screen.queryByRole('button', { name: 'Mark practised' })).toBeNull();

    await pressControl('Go to “Take a pause”');

    expect(screen.getByText('Skill 1 of 20')).toBeOnTheScreen();
  });

  test('a Plus lock hides the steps and leads to the Plus screen', async () => {
    await openSkill(/Swap the drink, Needs Plus/, { practisedSkillIds: FREE_SKILL_IDS });
    expect(screen.queryByText('Steps')).toBeNull();

    await pressControl('See Plus');

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });

  test('a practised Plus skill is readable but not markable without Plus', async () => {
    await openSkill(/Swap the drink/, { practisedSkillIds: [...FREE_SKILL_IDS, 'drink-substitution'] });

    expect(screen.getByText(/What sounds best about that drink/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Mark practised|Start)$/ })).toBeNull();
  });
});

describe('player', () => {
  test('finishing counts one practice', async () => {
    await startFirstSkill();
    await skipSteps(3);

    await pressControl('Finish');
    await pressControl('Done');

    expect(screen.getByText('Practised once')).toBeOnTheScreen();
  });

  test('leaving counts no practice', async () => {
    await startFirstSkill();

    await pressControl('Close');

    expect(screen.getByRole('button', { name: 'Mark practised' })).toBeEnabled();
  });

  test('the breathing guide changes phase after four seconds', async () => {
    await startFirstSkill();
    expect(screen.getByRole('timer', { name: 'Breathe in' })).toBeOnTheScreen();

    await suspendTimers(4000);

    expect(screen.getByRole('timer', { name: 'Breathe out' })).toBeOnTheScreen();
  });

  test('a timer counts background time and excludes paused time', async () => {
    await startFirstSkill();
    await skipSteps(2);

    await suspendTimers(12_000);
    await pressControl('Pause');
    await suspendTimers(60_000);
    await pressControl('Resume');
    await suspendTimers(3000);

    expect(screen.getByRole('timer', { name: 'Time left: 0:05' })).toBeOnTheScreen();
  });

  test('an elapsed guide stays on its step', async () => {
    await startFirstSkill();

    await suspendTimers(600_000);

    expect(screen.getByRole('timer', { name: 'Ready when you are' })).toBeOnTheScreen();
    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });
});
