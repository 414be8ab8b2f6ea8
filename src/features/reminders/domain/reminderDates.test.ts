import { differenceInHours } from 'date-fns/differenceInHours';
import fc from 'fast-check';
import { toLocalDate, toLocalTime } from '../../../shared/date/localDate';
import { findTrialReminderDate, listDailyReminderDates } from './reminderDates';

function listDates(reminderTime: string, now: string, checkInDates: string[] = []): Date[] {
  return listDailyReminderDates(reminderTime, (localDate) => checkInDates.includes(localDate), new Date(now));
}

describe('listDailyReminderDates', () => {
  test.each([
    ['today before the reminder time', '2027-01-13T19:59Z', [], '2027-01-13'],
    ['tomorrow at the reminder time', '2027-01-13T20:00Z', [], '2027-01-14'],
    ['tomorrow after a check-in', '2027-01-13T09:00Z', ['2027-01-13'], '2027-01-14'],
    ['after a check-in that is dated tomorrow', '2027-01-13T21:00Z', ['2027-01-14'], '2027-01-15'],
  ])('lists 30 dates that start %s', (_case, now, checkInDates, expectedFirstDate) => {
    const dates = listDates('20:00', now, checkInDates);

    expect(dates).toHaveLength(30);
    expect(dates[0]).toEqual(new Date(`${expectedFirstDate}T20:00Z`));
  });

  test.each(['2027-03-20T08:00Z', '2027-10-20T08:00Z'])(
    'keeps the clock time across the daylight saving change after %s',
    (now) => {
      setTimeZone('Europe/Berlin');

      expect(new Set(listDates('20:00', now).map(toLocalTime))).toEqual(new Set(['20:00']));
    },
  );

  test.each([
    ['skipped', '2027-03-20T08:00Z', '2027-03-28', '03:30'],
    ['repeated', '2027-10-20T08:00Z', '2027-10-31', '02:30'],
  ])('lists one date on the day when the reminder time is %s', (_case, now, changeDate, expectedTime) => {
    setTimeZone('Europe/Berlin');

    const dates = listDates('02:30', now).filter((date) => toLocalDate(date) === changeDate);

    expect(dates.map(toLocalTime)).toEqual([expectedTime]);
  });
});

describe('findTrialReminderDate', () => {
  test('returns a local noon 30 to 55 hours before any charge', () => {
    setTimeZone('Europe/Berlin');
    const chargeDates = fc.date({
      min: new Date('2027-02-01'),
      max: new Date('2028-02-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(chargeDates, (chargeDate) => {
        const reminderDate = findTrialReminderDate(chargeDate, new Date()) ?? chargeDate;

        expect(toLocalTime(reminderDate)).toBe('12:00');
        expect(differenceInHours(chargeDate, reminderDate)).toBeGreaterThanOrEqual(30);
        expect(differenceInHours(chargeDate, reminderDate)).toBeLessThan(55);
      }),
      { seed: 1 },
    );
  });

  test('returns null once the reminder was due', () => {
    expect(findTrialReminderDate(new Date('2027-01-16T20:00Z'), new Date('2027-01-15T12:01Z'))).toBeNull();
  });
});
