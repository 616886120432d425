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

export function hasProAccess(entitlement: Entitlement, now: number): boolean {
  return (
    entitlement.tier === 'pro' &&
    (entitlement.expiresAt === null || entitlement.expiresAt > now)
  );
}
