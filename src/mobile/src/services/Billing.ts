import type { Plan, Receipt } from '@orbquill/contracts/entitlement'
import { CodedError } from '@/utils/CodedError'
import type { Unsubscribe } from '@/utils/createEmitter'

export interface Product {
  plan: Plan
  /** The recurring price, formatted by the store. */
  displayPrice: string
  priceMicros: number
  currencyCode: string
  /** 0 when this store account is not eligible for a free trial. */
  trialDayCount: number
}

/** `pending` awaits a parent's approval or a deferred payment. */
export type PurchaseResult =
  { status: 'purchased'; receipt: Receipt } | { status: 'pending' | 'canceled' }

/** The App Store or Google Play. Every method rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>
  purchasePlan(plan: Plan): Promise<PurchaseResult>
  /** The store account's completed purchases. Never prompts. */
  getReceipts(): Promise<Receipt[]>
  /** Like `getReceipts`, after a store synchronization that can prompt for sign-in. */
  restorePurchases(): Promise<Receipt[]>
  /** A pending purchase was approved, or a subscription was renewed or refunded. */
  subscribeToPurchaseUpdates(listener: () => void): Unsubscribe
}

/** `unavailable`: no store, or purchases are restricted. `canceled`: the sign-in was dismissed. */
export const BILLING_ERROR_CODES = [
  'network',
  'unavailable',
  'canceled',
  'failed',
] as const
export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number]

export class BillingError extends CodedError<BillingErrorCode> {
  override name = 'BillingError'
}
