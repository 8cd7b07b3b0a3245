import { findPlan, PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import type { Receipt } from '@orbquill/contracts/entitlement'
import type {
  Spec as BillingModule,
  StoreReceipt,
} from '../../../specs/NativeOrbquillBilling'
import { BILLING_ERROR_CODES, BillingError } from '../Billing'
import type { Billing } from '../Billing'

function throwBillingError(error: { code?: string }): never {
  const code = BILLING_ERROR_CODES.find((code) => code === error.code)
  throw new BillingError(code ?? 'failed', { cause: error })
}

export function createNativeBilling(
  billingModule: BillingModule,
  platform: Receipt['platform']
): Billing {
  const productIds = Object.values(PRODUCT_IDS)
  const addPlatform = (receipt: StoreReceipt): Receipt => ({
    ...receipt,
    platform,
  })

  return {
    async getProducts() {
      const products = await billingModule
        .getProducts(productIds)
        .catch(throwBillingError)
      return products.flatMap(({ productId, ...product }) => {
        const plan = findPlan(productId)
        return plan ? [{ ...product, plan }] : []
      })
    },
    async purchasePlan(plan) {
      const { status, receipt } = await billingModule
        .purchaseProduct(PRODUCT_IDS[plan])
        .catch(throwBillingError)
      if (receipt) return { status: 'purchased', receipt: addPlatform(receipt) }
      return { status: status === 'pending' ? 'pending' : 'canceled' }
    },
    async getReceipts() {
      const receipts = await billingModule
        .getReceipts(productIds)
        .catch(throwBillingError)
      return receipts.map(addPlatform)
    },
    async restorePurchases() {
      const receipts = await billingModule
        .restorePurchases(productIds)
        .catch(throwBillingError)
      return receipts.map(addPlatform)
    },
    subscribeToPurchaseUpdates(listener) {
      const subscription = billingModule.onPurchaseUpdated(listener)
      return () => subscription.remove()
    },
  }
}
