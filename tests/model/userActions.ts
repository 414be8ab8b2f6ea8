import fc from 'fast-check';
import { INTENSITIES, REASON_IDS } from '../../src/features/diary/domain/craving';
import { AMOUNTS_EATEN } from '../../src/features/diary/domain/foodEntry';

/** Both sides of the date line, a 45-minute offset and daylight saving time. */
const TIME_ZONES = ['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'Europe/Berlin'];

/** Selects a record, modulo the number of records. */
const recordIndex = fc.nat(20);
/** Reaches more months than the store keeps in memory. */
const daysAgo = fc.oneof(fc.constant(0), fc.nat(3), fc.nat(240));
const amountEatenPct = fc.constantFrom(...AMOUNTS_EATEN);
const note = fc.option(fc.string({ unit: 'binary', minLength: 1, maxLength: 5 }));
const photoKind = fc.constantFrom('plain', 'cutout');

const logAction = fc.record({
  type: fc.constant('log'),
  daysAgo,
  amountEatenPct,
  note,
  photoKind,
  /** Resolves the oldest open craving, if there is one. */
  outcome: fc.option(fc.constantFrom('usual', 'smaller', 'alternative')),
});

const userAction = fc.oneof(
  { arbitrary: logAction, weight: 3 },
  fc.record({
    type: fc.constant('edit'),
    recordIndex,
    amountEatenPct,
    note,
    photoKind: fc.option(photoKind),
  }),
  fc.record({ type: fc.constant('move'), recordIndex, daysAgo }),
  fc.record({ type: fc.constant('delete'), recordIndex }),
  fc.record({
    type: fc.constant('openCraving'),
    reasonId: fc.constantFrom(...REASON_IDS),
    intensity: fc.constantFrom(...INTENSITIES),
  }),
  fc.record({ type: fc.constant('resolveWithoutFood') }),
  fc.record({ type: fc.constant('checkIn') }),
  fc.record({ type: fc.constant('practise'), skillIndex: fc.nat(3) }),
  fc.record({ type: fc.constant('viewMonth'), daysAgo }),
  fc.record({ type: fc.constant('restart') }),
  fc.record({ type: fc.constant('passMidnight') }),
  fc.record({ type: fc.constant('resume'), minuteCount: fc.nat(180) }),
  fc.record({ type: fc.constant('changeTimeZone'), timeZone: fc.constantFrom(...TIME_ZONES) }),
);

export const userActions = fc.array(userAction, { minLength: 1, maxLength: 40, size: 'max' });

export type UserAction = typeof userAction extends fc.Arbitrary<infer Action> ? Action : never;
export type ActionOf<Type> = Extract<UserAction, { type: Type }>;
