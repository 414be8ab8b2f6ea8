import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { launchStore } from '../../../../tests/support/launchStore';
import { addLocalMonths } from '../../../shared/date/localDate';
import { hasEnoughEntriesForReminder } from './backupReminder';

function buildEntries(entryCount: number, localDate: string) {
  return Array.from({ length: entryCount }, () => buildFoodEntry({ localDate }));
}

test.each([
  [19, false],
  [20, true],
])('%i entries across two months give %s', async (entryCount, expected) => {
  const entries = [...buildEntries(10, '2026-12-05'), ...buildEntries(entryCount - 10, '2027-01-05')];
  const { store } = await launchStore({ scenario: { entries } });

  expect(await store.dispatch(hasEnoughEntriesForReminder())).toBe(expected);
});

test('reads no month beyond the twentieth entry', async () => {
  const entries = [...buildEntries(1, '2026-09-05'), ...buildEntries(20, '2026-10-05')];
  const { store, context } = await launchStore({ scenario: { entries } });
  const readMonth = jest.spyOn(context.diaryRepository, 'readMonth');

  await store.dispatch(hasEnoughEntriesForReminder());

  expect(readMonth.mock.calls).toEqual([['2026-10']]);
});

test('reads at most twelve months of a diary without entries', async () => {
  const cravings = Array.from({ length: 24 }, (_, monthIndex) =>
    buildCraving({ localDate: `${addLocalMonths('2024-01', monthIndex)}-05` }),
  );
  const { store, context } = await launchStore({ scenario: { cravings } });
  const readMonth = jest.spyOn(context.diaryRepository, 'readMonth');

  await store.dispatch(hasEnoughEntriesForReminder());

  expect(readMonth).toHaveBeenCalledTimes(12);
});
