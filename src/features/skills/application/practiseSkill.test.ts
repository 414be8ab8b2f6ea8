import { flushAsyncWork, launchStore } from '../../../../tests/support/launchStore';
import { getSkill } from '../domain/skills';
import { practiseSkill } from './practiseSkill';
import { selectSkillProgress } from './skillsSlice';

test('practices are counted and persisted with the first timestamp', async () => {
  const { store, services } = await launchStore({ scenario: {} });
  const firstPractisedAt = new Date().toISOString();

  store.dispatch(practiseSkill(getSkill('mindful-pause')));
  await flushAsyncWork();
  store.dispatch(practiseSkill(getSkill('mindful-pause')));
  await flushAsyncWork();

  const relaunched = await launchStore({ services });
  expect(selectSkillProgress(relaunched.store.getState())).toEqual({
    'mindful-pause': { practisedCount: 2, firstPractisedAt },
  });
});

test.each([
  ['an order-locked', 'guided-imagery', []],
  ['a Plus-locked', 'drink-substitution', ['portion-reduction']],
  ['a read-only', 'drink-substitution', ['drink-substitution']],
])('%s skill records no practice', async (_status, skillId, practisedSkillIds) => {
  const { store } = await launchStore({ scenario: { practisedSkillIds } });
  const expected = selectSkillProgress(store.getState());

  store.dispatch(practiseSkill(getSkill(skillId)));

  expect(selectSkillProgress(store.getState())).toEqual(expected);
});
