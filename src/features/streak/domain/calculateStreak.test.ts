import fc from 'fast-check';
import { addLocalDays, listLocalDates } from '../../../shared/date/localDate';
import { calculateLongestStreak, calculateStreak } from './calculateStreak';

const TODAY = '2027-01-13';

describe('calculateStreak', () => {
  test.each([
    ['no check-in', [], 0],
    ['a check-in today', ['2027-01-13'], 1],
    ['a run that ends yesterday', ['2027-01-11', '2027-01-12'], 2],
    ['a run that ended two days ago', ['2027-01-10', '2027-01-11'], 0],
    ['a gap', ['2027-01-10', '2027-01-12', '2027-01-13'], 2],
    ['unordered and repeated dates', ['2027-01-13', '2027-01-11', '2027-01-12', '2027-01-11'], 3],
    ['a check-in dated tomorrow', ['2027-01-14'], 0],
    ['a run that continues into tomorrow', ['2027-01-12', '2027-01-13', '2027-01-14'], 2],
    ['ten years', listLocalDates(addLocalDays(TODAY, -3649), 3650), 3650],
  ])('handles %s', (_name, checkInDates, expectedStreak) => {
    expect(calculateStreak(checkInDates, TODAY)).toBe(expectedStreak);
  });

  test('counts a 23-hour day as one day', () => {
    setTimeZone('Europe/Berlin');

    expect(calculateStreak(['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29')).toBe(3);
  });

  test('equals a day-by-day count for any set of dates', () => {
    const offsetsArbitrary = fc.uniqueArray(fc.integer({ min: -15, max: 2 }), { size: 'max', maxLength: 18 });
    fc.assert(
      fc.property(offsetsArbitrary, (offsets) => {
        const lastOffset = offsets.includes(0) ? 0 : -1;
        let expectedStreak = 0;
        while (offsets.includes(lastOffset - expectedStreak)) expectedStreak += 1;
        const checkInDates = offsets.map((offset) => addLocalDays('2028-03-03', offset));

        expect(calculateStreak(checkInDates, '2028-03-03')).toBe(expectedStreak);
      }),
      { seed: 1 },
    );
  });
});

describe('calculateLongestStreak', () => {
  test.each([
    ['no check-in', [], 0],
    ['an earlier, longer run', ['2027-01-13', '2026-12-31', '2027-01-01', '2026-12-30'], 3],
    ['a check-in dated tomorrow', ['2027-01-13', '2027-01-14'], 1],
  ])('handles %s', (_name, checkInDates, expectedStreak) => {
    expect(calculateLongestStreak(checkInDates, TODAY)).toBe(expectedStreak);
  });
});
