import * as v from 'valibot';

import { type Entitlement, entitlementSchema, hasPlusAccess, NO_ENTITLEMENT } from './entitlement';

const MONTHLY: Entitlement = {
  tier: 'monthly',
  expiresAt: '2027-03-12T10:00:00.000Z',
  inTrial: false,
  lastVerifiedAt: '2027-02-12T10:00:00.000Z',
};

describe('hasPlusAccess', () => {
  test.each([
    ['2027-03-01T00:00:00.000Z', true],
    ['2027-03-12T10:00:00.001Z', true],
    ['2027-03-15T10:00:00.000Z', true],
    ['2027-03-15T10:00:00.001Z', false],
  ])('at %s returns %s for a subscription that expires on 12 March at 10:00', (now, expected) => {
    expect(hasPlusAccess(MONTHLY, new Date(now))).toBe(expected);
  });

  test('keeps a grace period of 72 hours across a daylight saving change', () => {
    setTimeZone('America/New_York');

    expect(hasPlusAccess(MONTHLY, new Date('2027-03-15T09:30:00.000Z'))).toBe(true);
  });

  test('never expires the lifetime tier', () => {
    expect(hasPlusAccess({ ...MONTHLY, tier: 'lifetime' }, new Date('2099-01-01'))).toBe(true);
  });

  test('returns false for the tier none, even before expiresAt', () => {
    expect(hasPlusAccess({ ...MONTHLY, tier: 'none' }, new Date('2027-03-01'))).toBe(false);
  });

  test('returns false for a subscription without expiresAt', () => {
    expect(hasPlusAccess({ ...MONTHLY, expiresAt: null }, new Date('2027-03-01'))).toBe(false);
  });
});

describe('entitlementSchema', () => {
  test.each([NO_ENTITLEMENT, MONTHLY])('accepts the tier $tier', (entitlement) => {
    expect(v.parse(entitlementSchema, entitlement)).toEqual(entitlement);
  });

  test.each([{ tier: 'weekly' }, { expiresAt: 'tomorrow' }, { inTrial: null }])('rejects %j', (override) => {
    expect(v.is(entitlementSchema, { ...MONTHLY, ...override })).toBe(false);
  });
});
