import { PLANS, PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import type { Plan, Receipt } from '@orbquill/contracts/entitlement'
import { BillingError } from '@/services/Billing'
import type { Billing } from '@/services/Billing'
import { getCannedToken } from '../../../backend/dev/cannedReceipts'
import { phoneStore, subscribeToPhoneValue } from '../phone/phoneStore'
import { showSystemDialog } from '../phone/showSystemDialog'

const PLAN_STORAGE_KEY = 'billing/plan'
const TRIAL_DAY_COUNT = 7
const PRICES: Record<Plan, number> = { monthly: 4.99, yearly: 34.99 }

function requireNetwork(): void {
  if (phoneStore.getState().isAirplaneMode) throw new BillingError('network')
}

function isEligibleForTrial(): boolean {
  return phoneStore.getState().subscription === 'none'
}

function listReceipts(): Receipt[] {
  const { platform, subscription } = phoneStore.getState()
  if (subscription === 'none') return []
  const plan = (localStorage.getItem(PLAN_STORAGE_KEY) ?? 'yearly') as Plan
  const token = getCannedToken(subscription, plan)
  return [{ platform, productId: PRODUCT_IDS[plan], token }]
}

/** A store account that follows the panel. Choosing `active` there approves a pending purchase. */
export const previewBilling: Billing = {
  async getProducts() {
    requireNetwork()
    return PLANS.map((plan) => ({
      plan,
      displayPrice: PRICES[plan].toLocaleString(
        phoneStore.getState().languageTag,
        { style: 'currency', currency: 'USD' }
      ),
      priceMicros: Math.round(PRICES[plan] * 1_000_000),
      currencyCode: 'USD',
      trialDayCount: isEligibleForTrial() ? TRIAL_DAY_COUNT : 0,
    }))
  },
  async purchasePlan(plan) {
    requireNetwork()
    const answer = await showSystemDialog({
      title: 'Test purchase',
      message: `Full Access, ${plan}. Nothing is charged.`,
      buttonLabels: ['Buy', 'Ask to buy', 'Decline the card', 'Cancel'],
    })
    if (answer === 'Decline the card') throw new BillingError('failed')
    if (answer === 'Ask to buy') return { status: 'pending' }
    if (answer !== 'Buy') return { status: 'canceled' }
    localStorage.setItem(PLAN_STORAGE_KEY, plan)
    phoneStore.setState({
      subscription: isEligibleForTrial() ? 'trial' : 'active',
    })
    return { status: 'purchased', receipt: listReceipts()[0] }
  },
  getReceipts: async () => listReceipts(),
  async restorePurchases() {
    requireNetwork()
    return listReceipts()
  },
  subscribeToPurchaseUpdates: (listener) =>
    subscribeToPhoneValue((phone) => phone.subscription, listener),
}
