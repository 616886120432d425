import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

export const PLANS = ['annual', 'lifetime', 'weekly'] as const;

export type Plan = (typeof PLANS)[number];

export const entitlementSchema = z.discriminatedUnion('tier', [
  z.object({ tier: z.literal('free') }),
  z.object({
    tier: z.literal('pro'),
    plan: z.enum(PLANS),
    /** Milliseconds since the epoch, or null for a plan without a known end. */
    expiresAt: z.number().nullable(),
  }),
]);

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free' };

/**
 * Returns the milliseconds until the store must be asked again, or null for a
 * plan without an expiry. Passing `expiresAt` does not itself end a plan,
 * because only the store knows whether it was renewed.
 */
export function computeRecheckDelay(
  entitlement: Entitlement,
  now: number,
): number | null {
  if (entitlement.tier === 'free' || entitlement.expiresAt === null) {
    return null;
  }
  return Math.min(
    Math.max(entitlement.expiresAt - now, millisecondsInMinute),
    millisecondsInDay,
  );
}
