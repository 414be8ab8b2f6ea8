import { addLocalDays, addLocalMonths, listWeekDates, toLocalDate } from './localDate';

test.each([
  ['Pacific/Auckland', '2027-01-10'],
  ['America/Los_Angeles', '2027-01-09'],
])('the same instant in %s is on %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toLocalDate(new Date('2027-01-09T11:30:00Z'))).toBe(expected);
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-11'],
  [6, '2027-01-09'],
] as const)('the week of 2027-01-13 with firstWeekday %s starts on %s', (firstWeekday, expected) => {
  expect(listWeekDates('2027-01-13', firstWeekday)[0]).toBe(expected);
});

test('a week with a 23-hour day has seven distinct dates', () => {
  setTimeZone('Europe/Berlin');

  expect(new Set(listWeekDates('2027-03-28', 6)).size).toBe(7);
});

test('adds days across a leap day', () => {
  expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('subtracts months across a year', () => {
  expect(addLocalMonths('2027-01', -1)).toBe('2026-12');
});
