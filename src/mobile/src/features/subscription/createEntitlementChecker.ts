import type { Entitlement, Receipt } from '@orbquill/contracts/entitlement'
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import type { AxiosInstance } from 'axios'
import type { Billing } from '@/services/Billing'
import type { Network } from '@/services/Network'
import { fetchEntitlement } from './api/fetchEntitlement'
import type { SubscriptionStore } from './subscriptionState'

/** Short at first, because a buyer may be waiting. It doubles with each failure. */
export const FIRST_RETRY_DELAY_MS = 15_000
const MAX_RETRY_DELAY_MS = millisecondsInHour
/** Keyboard Mode can keep the app in the background for longer than the cache lasts. */
const RECHECK_INTERVAL_MS = millisecondsInDay

/** Resolves with false when no verdict was obtained, which leaves the cache as it is. */
export type CheckEntitlement = () => Promise<boolean>

interface CheckerDependencies {
  billing: Billing
  httpClient: AxiosInstance
  network: Network
  store: SubscriptionStore
  onVerdict(): void
}

export function createEntitlementChecker({
  billing,
  httpClient,
  network,
  store,
  onVerdict,
}: CheckerDependencies): CheckEntitlement {
  let timer: ReturnType<typeof setTimeout> | undefined
  let retryDelayMs = FIRST_RETRY_DELAY_MS
  let startedCheckCount = 0
  let savedCheckNumber = 0

  function scheduleCheck(delayMs: number): void {
    clearTimeout(timer)
    timer = setTimeout(() => void checkEntitlement(), delayMs)
  }

  /** A new purchase goes first, because the store's list can lag behind it. */
  async function fetchVerdict(
    newReceipt: Receipt | null
  ): Promise<Entitlement | null> {
    const verdict =
      newReceipt && (await fetchEntitlement(httpClient, [newReceipt]))
    if (verdict?.active) return verdict
    return fetchEntitlement(httpClient, await billing.getReceipts())
  }

  function saveVerdict(
    entitlement: Entitlement | null,
    verifiedReceipt: Receipt | null
  ): void {
    const now = Date.now()
    store.setState(({ unverifiedReceipt }) => ({
      entitlement,
      lastCheckedAt: now,
      lastObservedAt: now,
      unverifiedReceipt:
        unverifiedReceipt === verifiedReceipt ? null : unverifiedReceipt,
    }))
    onVerdict()
  }

  async function checkEntitlement(): Promise<boolean> {
    // Offline, an empty list from the store does not prove that there is no purchase.
    if (!network.isOnline()) return false
    const checkNumber = ++startedCheckCount
    const { unverifiedReceipt } = store.getState()
    let verdict: Entitlement | null
    try {
      verdict = await fetchVerdict(unverifiedReceipt)
    } catch {
      scheduleCheck(retryDelayMs)
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
      return false
    }
    retryDelayMs = FIRST_RETRY_DELAY_MS
    // A slow response must not replace the verdict of a check that started later.
    if (checkNumber > savedCheckNumber) {
      savedCheckNumber = checkNumber
      saveVerdict(verdict, unverifiedReceipt)
    }
    scheduleCheck(
      store.getState().unverifiedReceipt ? retryDelayMs : RECHECK_INTERVAL_MS
    )
    return true
  }

  return checkEntitlement
}
