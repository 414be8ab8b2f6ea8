import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { getMonthKeys, type LocalDate } from '../../../shared/date/localDate';
import { useAppDispatch, useAppSelector } from '../../../shared/hooks/storeHooks';
import {
  releaseMonths,
  retainMonths,
  selectLoadedMonths,
  selectMonthsStatus,
} from '../application/diarySlice';
import { loadMonths } from '../application/diaryThunks';
import { EMPTY_MONTH, type DiaryMonths } from '../domain/diaryMonth';

/** Loads the months of `localDates` and keeps them in memory while the component is mounted. */
export function useDiaryMonths(localDates: readonly LocalDate[]) {
  const dispatch = useAppDispatch();
  // Callers pass a new array on each render, so its content is the dependency.
  const joinedKeys = getMonthKeys(localDates).join();
  const monthKeys = useMemo(() => joinedKeys.split(',').filter(Boolean), [joinedKeys]);

  useEffect(() => {
    dispatch(retainMonths(monthKeys));
    void dispatch(loadMonths(monthKeys));
    return () => void dispatch(releaseMonths(monthKeys));
  }, [dispatch, monthKeys]);

  const status = useAppSelector((state) => selectMonthsStatus(state, monthKeys));
  const months: DiaryMonths = useAppSelector(
    (state) =>
      Object.fromEntries(monthKeys.map((key) => [key, selectLoadedMonths(state)[key] ?? EMPTY_MONTH])),
    shallowEqual,
  );
  return { status, months, retryLoad: () => void dispatch(loadMonths(monthKeys)) };
}
