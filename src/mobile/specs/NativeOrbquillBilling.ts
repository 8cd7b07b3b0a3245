import { TurboModuleRegistry } from 'react-native'
import type { CodegenTypes, TurboModule } from 'react-native'

export type StoreProduct = {
  productId: string
  /** The recurring price, formatted by the store. */
  displayPrice: string
  priceMicros: number
  currencyCode: string
  /** 0 when this store account is not eligible for a free trial. */
  trialDayCount: number
}

export type StoreReceipt = {
  productId: string
  /** The signed transaction on iOS, the purchase token on Android. */
  token: string
}

export type StorePurchaseResult = {
  /** `purchased`, `pending` or `canceled`. */
  status: string
  /** Present when `status` is `purchased`. */
  receipt?: StoreReceipt
}

/**
 * Rejections carry the code `network`, `unavailable` (no store, or purchases are
 * restricted), `canceled` (the restore sign-in was dismissed) or `failed`.
 * Every completed purchase that a method or event reports is also finished (iOS) or
 * acknowledged (Android); `getReceipts` keeps returning it.
 */
export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<StoreProduct[]>
  purchaseProduct(productId: string): Promise<StorePurchaseResult>
  /** The store account's completed purchases. Never prompts. */
  getReceipts(productIds: string[]): Promise<StoreReceipt[]>
  /** Like `getReceipts`, after a store synchronization that can prompt for sign-in. */
  restorePurchases(productIds: string[]): Promise<StoreReceipt[]>
  /** A purchase completed outside `purchaseProduct`: an approved pending one, or a renewal. */
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<StoreReceipt>
}

export default TurboModuleRegistry.getEnforcing<Spec>('OrbquillBilling')
