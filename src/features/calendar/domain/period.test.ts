import fc from 'fast-check';
import { addLocalDays, type Weekday } from '../../../shared/date/localDate';
import { getPeriod, getPeriodIndex, splitIntoWeeks, type PeriodKind } from './period';

function findPeriod(kind: PeriodKind, localDate: string, firstWeekday: Weekday = 1) {
  return getPeriod(kind, getPeriodIndex(kind, localDate, firstWeekday), firstWeekday);
}

test.each([
  [0, '2027-01-10', '2027-01-16'],
  [1, '2027-01-11', '2027-01-17'],
  [6, '2027-01-09', '2027-01-15'],
] as const)(
  'with first weekday %i the week of 13 January is %s to %s',
  (firstWeekday, firstDate, lastDate) => {
    expect(findPeriod('week', '2027-01-13', firstWeekday)).toMatchObject({ firstDate, lastDate });
  },
);

test('a week with a 23-hour day has seven distinct dates', () => {
  setTimeZone('Europe/Berlin');
  const dayNumbers = findPeriod('week', '2027-03-28', 6).dates.map((localDate) => localDate.slice(-2));
  expect(dayNumbers).toEqual(['27', '28', '29', '30', '31', '01', '02']);
});

test.each([
  ['2027-01-31', 31],
  ['2027-02-01', 28],
  ['2028-02-29', 29],
  ['1999-11-30', 30],
])('the month of %s has %i dates', (localDate, dayCount) => {
  expect(findPeriod('month', localDate).dates).toHaveLength(dayCount);
});

test.each(['UTC', 'America/Santiago', 'Pacific/Auckland'])(
  'in %s each date is in the period of its index, and the next period follows without a gap',
  (timeZone) => {
    setTimeZone(timeZone);
    const property = fc.property(
      fc.constantFrom<PeriodKind>('week', 'month'),
      fc.integer({ min: -12_000, max: 8_000 }),
      fc.constantFrom<Weekday>(0, 1, 2, 3, 4, 5, 6),
      (kind, dayOffset, firstWeekday) => {
        const localDate = addLocalDays('2027-01-13', dayOffset);
        const periodIndex = getPeriodIndex(kind, localDate, firstWeekday);
        const { dates, lastDate } = getPeriod(kind, periodIndex, firstWeekday);
        expect(dates).toContain(localDate);
        expect(getPeriod(kind, periodIndex + 1, firstWeekday).firstDate).toBe(addLocalDays(lastDate, 1));
      },
    );
    fc.assert(property, { seed: 1 });
  },
);

test.each([
  [0, 5, 6],
  [1, 4, 5],
  [6, 6, 6],
] as const)(
  'with first weekday %i January 2027 starts in column %i and has %i rows',
  (firstWeekday, columnIndex, rowCount) => {
    const days = findPeriod('month', '2027-01-13').dates.map((localDate) => ({ localDate }));
    const weeks = splitIntoWeeks(days, firstWeekday);
    expect(weeks).toHaveLength(rowCount);
    expect(weeks[0]?.[columnIndex]).toEqual({ localDate: '2027-01-01' });
    expect(weeks.flat().filter(Boolean)).toEqual(days);
  },
);
