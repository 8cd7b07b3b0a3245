import type { Plan } from '@orbquill/contracts/entitlement'
import type { AppServices } from '@/services/AppServices'
import type { Billing } from '@/services/Billing'
import { createEmitter } from '@/utils/createEmitter'
import type { Unsubscribe } from '@/utils/createEmitter'
import { createAccessTracker } from './createAccessTracker'
import type { AccessTracker } from './createAccessTracker'
import { createEntitlementChecker } from './createEntitlementChecker'
import type { CheckEntitlement } from './createEntitlementChecker'
import { createSubscriptionStore } from './subscriptionState'
import type { SubscriptionStore } from './subscriptionState'

/** `unverified`: the backend gave no verdict, and the check is retried. */
export type CheckOutcome = 'entitled' | 'notEntitled' | 'unverified'
export type PurchaseOutcome = CheckOutcome | 'pending' | 'canceled'

export interface Subscription extends Omit<AccessTracker, 'updateAccess'> {
  store: SubscriptionStore
  checkEntitlement: CheckEntitlement
  /** Each verdict moves `getUnlockedUntil`, even when the access stays the same. */
  subscribeToVerdicts(listener: () => void): Unsubscribe
  /** Rejects with a `BillingError`. */
  purchasePlan(plan: Plan): Promise<PurchaseOutcome>
  /** Rejects with a `BillingError`. */
  restorePurchases(): Promise<CheckOutcome>
}

interface SubscriptionDependencies extends Pick<
  AppServices,
  'httpClient' | 'keyValueStorage' | 'lifecycle' | 'network'
> {
  billing: Billing
}

/** Resolves with the cached access, and checks it in the background for the life of the process. */
export async function createSubscription(
  dependencies: SubscriptionDependencies
): Promise<Subscription> {
  const { billing, keyValueStorage, lifecycle, network } = dependencies
  const store = await createSubscriptionStore(keyValueStorage)
  const { accessStore, getUnlockedUntil, updateAccess } =
    createAccessTracker(store)
  const verdicts = createEmitter()
  verdicts.subscribe(updateAccess)
  const checkEntitlement = createEntitlementChecker({
    ...dependencies,
    store,
    onVerdict: verdicts.emit,
  })

  function refreshAccess(): void {
    updateAccess()
    void checkEntitlement()
  }

  async function verifyPurchases(): Promise<CheckOutcome> {
    if (!(await checkEntitlement())) return 'unverified'
    return accessStore.getState().isEntitled ? 'entitled' : 'notEntitled'
  }

  lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground) refreshAccess()
  })
  network.subscribe((isOnline) => {
    if (isOnline) refreshAccess()
  })
  billing.subscribeToPurchaseUpdates(refreshAccess)
  void checkEntitlement()

  return {
    store,
    accessStore,
    getUnlockedUntil,
    checkEntitlement,
    subscribeToVerdicts: verdicts.subscribe,
    async purchasePlan(plan) {
      const result = await billing.purchasePlan(plan)
      if (result.status !== 'purchased') return result.status
      store.setState({ unverifiedReceipt: result.receipt })
      return verifyPurchases()
    },
    async restorePurchases() {
      await billing.restorePurchases()
      return verifyPurchases()
    },
  }
}
