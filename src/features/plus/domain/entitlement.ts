import * as v from 'valibot';

const OFFLINE_GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const entitlementSchema = v.object({
  tier: v.picklist(['none', 'monthly', 'yearly', 'lifetime']),
  /** End of the paid period or the trial. Null for the tiers `none` and `lifetime`. */
  expiresAt: v.nullable(timestampSchema),
  inTrial: v.boolean(),
  /** Null until the store has answered once. */
  lastVerifiedAt: v.nullable(timestampSchema),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export type PlusProductId = Exclude<Entitlement['tier'], 'none'>;

export const NO_ENTITLEMENT: Entitlement = {
  tier: 'none',
  expiresAt: null,
  inTrial: false,
  lastVerifiedAt: null,
};

/**
 * A subscription stays valid for 3 days past `expiresAt`, because it may have renewed while the store was
 * unreachable. When the store reports an expiry, the tier becomes `none` and no grace period applies.
 */
export function hasPlusAccess({ tier, expiresAt }: Entitlement, now: Date): boolean {
  if (tier === 'lifetime') return true;
  if (tier === 'none' || expiresAt === null) return false;
  return now.getTime() <= Date.parse(expiresAt) + OFFLINE_GRACE_PERIOD_MS;
}
