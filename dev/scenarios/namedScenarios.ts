import { generateDiary } from './generateDiary';
import { buildCraving } from './recordBuilders';
import type { Scenario } from './seedScenario';

const FREE_PRACTICES = ['mindful-pause', 'mindful-pause', 'mindful-pause', 'guided-imagery'];

function createSampleScenario(): Scenario {
  const diary = generateDiary({ dayCount: 42, entryCounts: [0, 1, 2, 2, 3, 3, 4, 3], seed: 315 });
  return { ...diary, checkInDates: diary.checkInDates.slice(-6), practisedSkillIds: FREE_PRACTICES };
}

/** Null stands for a fresh install, where nothing is stored. */
export const SCENARIOS = {
  fresh: () => null,
  onboarded: () => ({}),
  sample: createSampleScenario,
  plus: () => ({
    ...createSampleScenario(),
    hasPlus: true,
    practisedSkillIds: [...FREE_PRACTICES, 'portion-reduction', 'drink-substitution', 'paced-breathing'],
  }),
  'open-craving': () => ({
    cravings: [
      buildCraving({ state: 'open', outcome: null, localTime: '15:05', createdAt: new Date().toISOString() }),
    ],
  }),
  'hidden-numbers': () => ({ ...createSampleScenario(), settings: { areNumbersHidden: true } }),
  'ten-years': () => ({ ...generateDiary({ dayCount: 3650 }), hasPlus: true }),
} satisfies Record<string, () => Scenario | null>;

export type ScenarioName = keyof typeof SCENARIOS;
