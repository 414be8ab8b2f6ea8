import { buildCraving, buildFoodEntry } from '../../../../dev/scenarios/recordBuilders';
import { listLocalDates } from '../../../shared/date/localDate';
import { getDiaryDay } from '../../diary/domain/diaryDay';
import { findLastReachableDate, listDiaryDays } from './calendarDays';

const months = {
  '2027-01': {
    entries: [
      buildFoodEntry({ localDate: '2027-01-02' }),
      buildFoodEntry({ localDate: '2027-01-31', localTime: '08:00' }),
      buildFoodEntry({ localDate: '2027-01-31', localTime: '19:00' }),
    ],
    cravings: [buildCraving({ localDate: '2027-01-30' })],
  },
  '2027-02': {
    entries: [buildFoodEntry({ localDate: '2027-02-01' })],
    cravings: [buildCraving({ localDate: '2027-02-02', state: 'abandoned', outcome: null })],
  },
};

test('the days of a week that spans two months equal those of the day detail', () => {
  const localDates = listLocalDates('2027-01-28', 7);
  expect(listDiaryDays(months, localDates)).toEqual(localDates.map((date) => getDiaryDay(months, date)));
});

test.each([
  ['2027-01-31', '2027-02-01'],
  ['2027-02-05', '2027-02-05'],
])('on %s the last reachable date is %s', (currentDate, expectedDate) => {
  expect(findLastReachableDate(months, currentDate)).toBe(expectedDate);
});
