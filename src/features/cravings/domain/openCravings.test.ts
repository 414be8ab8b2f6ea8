import { buildCraving } from '../../../../dev/scenarios/recordBuilders';
import { findLatestOpenCraving, isExpired } from './openCravings';

const OPEN = { state: 'open', outcome: null, localDate: '2027-01-13' } as const;

test.each([
  ['2027-01-13T11:00:00.000Z', false],
  ['2027-01-13T11:00:00.001Z', true],
])('at %s, isExpired is %s for a craving opened at 09:00', (time, expected) => {
  expect(isExpired(buildCraving({ ...OPEN, localTime: '09:00' }), Date.parse(time))).toBe(expected);
});

test('findLatestOpenCraving returns the newest craving that is open', () => {
  const expected = buildCraving({ ...OPEN, localTime: '15:00' });
  const cravings = [
    buildCraving({ ...OPEN, localTime: '14:00' }),
    expected,
    buildCraving({ localTime: '15:10' }),
  ];
  expect(findLatestOpenCraving(cravings, Date.now())).toBe(expected);
});

test('findLatestOpenCraving skips an expired craving', () => {
  expect(findLatestOpenCraving([buildCraving({ ...OPEN, localTime: '09:00' })], Date.now())).toBeUndefined();
});
