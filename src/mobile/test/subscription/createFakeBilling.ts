import { PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import type { Plan, Receipt } from '@orbquill/contracts/entitlement'
import { BillingError } from '@/services/Billing'
import type {
  Billing,
  BillingErrorCode,
  Product,
  PurchaseResult,
} from '@/services/Billing'
import { createEmitter } from '@/utils/createEmitter'
import { getCannedToken } from '../../../backend/dev/cannedReceipts'
import type { CannedStatus } from '../../../backend/dev/cannedReceipts'

export function createReceipt(
  status: CannedStatus,
  plan: Plan = 'yearly'
): Receipt {
  return {
    platform: 'ios',
    productId: PRODUCT_IDS[plan],
    token: getCannedToken(status, plan),
  }
}

export function createProduct(overrides: Partial<Product> = {}): Product {
  return {
    plan: 'monthly',
    displayPrice: '$5.00',
    priceMicros: 5_000_000,
    currencyCode: 'USD',
    trialDayCount: 7,
    ...overrides,
  }
}

export interface FakeBilling extends Billing {
  /** What the store lists. A purchase is not added, as when the list lags behind it. */
  receipts: Receipt[]
  /** What the store lists only after a restore. */
  restorableReceipts: Receipt[]
  purchaseStatus: PurchaseResult['status']
  errorCode: BillingErrorCode | null
  emitPurchaseUpdate(): void
}

export function createFakeBilling(receipts: Receipt[] = []): FakeBilling {
  const updates = createEmitter()

  async function sendResult<Result>(result: Result): Promise<Result> {
    if (billing.errorCode) throw new BillingError(billing.errorCode)
    return result
  }

  const billing: FakeBilling = {
    receipts,
    restorableReceipts: [],
    purchaseStatus: 'purchased',
    errorCode: null,
    emitPurchaseUpdate: updates.emit,
    subscribeToPurchaseUpdates: updates.subscribe,
    getProducts: () => sendResult([createProduct()]),
    getReceipts: () => sendResult(billing.receipts),
    purchasePlan(plan) {
      const status = billing.purchaseStatus
      return sendResult(
        status === 'purchased'
          ? { status, receipt: createReceipt('trial', plan) }
          : { status }
      )
    },
    restorePurchases() {
      billing.receipts = [...billing.receipts, ...billing.restorableReceipts]
      return sendResult(billing.receipts)
    },
  }
  return billing
}
