import type {
  Entitlement,
  EntitlementStatus,
  Plan,
  Receipt,
} from '@orbquill/contracts/entitlement'

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.orbquill'

/** Below the 10 s after which the app abandons the request. */
export const STORE_TIMEOUT_MS = 8000

/** Resolves to the store's verdict on `token`. Rejects when the store gave none. */
export type ReceiptVerifier = (token: string) => Promise<Entitlement>

/** A platform is absent when its store's credentials are not configured. */
export type ReceiptVerifiers = Partial<
  Record<Receipt['platform'], ReceiptVerifier>
>

const GRANTING_STATUSES: EntitlementStatus[] = [
  'active',
  'trial',
  'gracePeriod',
]

interface Subscription {
  plan: Plan
  expiresAt: number | string | null | undefined
  trialUsed: boolean
}

export function createEntitlement(
  status: EntitlementStatus,
  subscription?: Subscription
): Entitlement {
  const expiresAt = subscription?.expiresAt
  return {
    active: GRANTING_STATUSES.includes(status),
    status,
    plan: subscription?.plan ?? null,
    expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
    trialUsed: subscription?.trialUsed ?? false,
  }
}
