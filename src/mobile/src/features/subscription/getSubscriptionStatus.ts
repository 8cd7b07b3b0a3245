import type { EntitlementStatus } from '@orbquill/contracts/entitlement'
import type { SubscriptionState } from './subscriptionState'

/** `unverified` is a new purchase without a verdict; `stale` is an active verdict that is too old. */
export type SubscriptionStatus =
  Exclude<EntitlementStatus, 'invalid'> | 'free' | 'unverified' | 'stale'

export function getSubscriptionStatus(
  { entitlement, unverifiedReceipt }: SubscriptionState,
  isEntitled: boolean
): SubscriptionStatus {
  if (!isEntitled && unverifiedReceipt) return 'unverified'
  if (!isEntitled && entitlement?.active) return 'stale'
  if (!entitlement || entitlement.status === 'invalid') return 'free'
  return entitlement.status
}
