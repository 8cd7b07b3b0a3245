import { findPlan, PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import type { Receipt } from '@orbquill/contracts/entitlement'
import type {
  Spec as BillingModule,
  StoreReceipt,
} from '../../../specs/NativeOrbquillBilling'
import { BILLING_ERROR_CODES, BillingError } from '../Billing'
import type { Billing } from '../Billing'

function throwBillingError(error: Error & { code?: string }): never {
  const code = BILLING_ERROR_CODES.find((code) => code === error.code)
  throw new BillingError(code ?? 'failed', error.message)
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

  async function convertReceipts(
    request: Promise<StoreReceipt[]>
  ): Promise<Receipt[]> {
    const receipts = await request.catch(throwBillingError)
    return receipts.map(addPlatform)
  }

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
    getReceipts: () => convertReceipts(billingModule.getReceipts(productIds)),
    restorePurchases: () =>
      convertReceipts(billingModule.restorePurchases(productIds)),
    subscribeToPurchaseUpdates(listener) {
      const subscription = billingModule.onPurchaseUpdated(listener)
      return () => subscription.remove()
    },
  }
}
