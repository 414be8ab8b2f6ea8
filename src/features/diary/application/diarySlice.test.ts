import { launchStore } from '../../../../tests/support/launchStore';
import { addLocalMonths } from '../../../shared/date/localDate';
import { retainMonths, selectLoadedMonths } from './diarySlice';
import { loadMonths } from './diaryThunks';

const TEN_YEARS_OF_MONTHS = Array.from({ length: 120 }, (_, index) => addLocalMonths('2026-12', -index));

test('keeps a bounded number of months while ten years are paged through', async () => {
  const { store } = await launchStore();

  await store.dispatch(loadMonths(TEN_YEARS_OF_MONTHS));

  expect(Object.keys(selectLoadedMonths(store.getState()))).toHaveLength(5);
});

test('never drops a month that a screen shows', async () => {
  const { store } = await launchStore();
  store.dispatch(retainMonths(['2027-01']));

  await store.dispatch(loadMonths(TEN_YEARS_OF_MONTHS));

  expect(selectLoadedMonths(store.getState())).toHaveProperty(['2027-01']);
});
