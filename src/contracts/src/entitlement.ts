import * as z from 'zod/mini'

export const PLANS = ['monthly', 'yearly'] as const
export type Plan = (typeof PLANS)[number]

/** The same in both stores. */
export const PRODUCT_IDS: Record<Plan, string> = {
  monthly: 'app.orbquill.fullaccess.monthly',
  yearly: 'app.orbquill.fullaccess.yearly',
}

export function findPlan(productId: string | null | undefined): Plan | null {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId) ?? null
}

/** The body of `POST /entitlement`. */
export const receiptSchema = z.object({
  platform: z.enum(['ios', 'android']),
  productId: z.string().check(z.minLength(1)),
  /** The signed transaction on iOS, the purchase token on Android. */
  token: z.string().check(z.minLength(1)),
})
export type Receipt = z.infer<typeof receiptSchema>

/**
 * The 200 response of `POST /entitlement`. It is the store's verdict, so
 * `active: false` is definitive. Any other HTTP status means "could not check".
 */
export const entitlementSchema = z.object({
  active: z.boolean(),
  /**
   * The first three grant access. `suspended` is an unpaid, paused or pending
   * subscription, which can recover. `invalid` is a forged or foreign receipt.
   */
  status: z.enum([
    'active',
    'trial',
    'gracePeriod',
    'suspended',
    'expired',
    'refunded',
    'invalid',
  ]),
  /** The store's current plan, which differs from the receipt's after a plan change. */
  plan: z.nullable(z.enum(PLANS)),
  /** The end of the current period, or of the grace period. A renewal moves it. */
  expiresAt: z.nullable(z.iso.datetime()),
  /** True when the store reports a trial. False does not imply eligibility for one. */
  trialUsed: z.boolean(),
})
export type Entitlement = z.infer<typeof entitlementSchema>
export type EntitlementStatus = Entitlement['status']
