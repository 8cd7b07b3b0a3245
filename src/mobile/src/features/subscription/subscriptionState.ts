import {
  entitlementSchema,
  receiptSchema,
} from '@orbquill/contracts/entitlement'
import * as z from 'zod/mini'
import type { StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import { createPersistedStore } from '@/utils/createPersistedStore'

const subscriptionStateSchema = z.object({
  /** The backend's latest verdict. Null when the store account has no purchase. */
  entitlement: z.nullable(entitlementSchema),
  /** Unix milliseconds on the device clock. */
  lastCheckedAt: z.number(),
  /** The latest reading of the device clock, which shows when it is set back. */
  lastObservedAt: z.number(),
  /** A purchase on which the backend has given no verdict yet. */
  unverifiedReceipt: z.nullable(receiptSchema),
})
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>
export type SubscriptionStore = StoreApi<SubscriptionState>

export function createSubscriptionStore(
  storage: KeyValueStorage
): Promise<SubscriptionStore> {
  return createPersistedStore<SubscriptionState>({
    storage,
    key: 'subscription',
    schema: subscriptionStateSchema,
    defaultState: {
      entitlement: null,
      lastCheckedAt: 0,
      lastObservedAt: 0,
      unverifiedReceipt: null,
    },
  })
}
