import {
  AppStoreServerAPIClient,
  Environment,
  OfferDiscountType,
  OfferType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library'
import type {
  JWSTransactionDecodedPayload,
  LastTransactionsItem,
} from '@apple/app-store-server-library'
import { findPlan } from '@orbquill/contracts/entitlement'
import type {
  Entitlement,
  EntitlementStatus,
} from '@orbquill/contracts/entitlement'
import { APPLICATION_ID, createEntitlement } from './verifier'
import type { ReceiptVerifier } from './verifier'

export interface AppStoreCredentials {
  appId: number
  issuerId: string
  keyId: string
  privateKey: string
  rootCertificate: Buffer
}

interface StoreEnvironment {
  apiClient: AppStoreServerAPIClient
  dataVerifier: SignedDataVerifier
}

// App Review and TestFlight purchase in the sandbox. The library's other
// environments skip signature verification and must never be listed.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX]

// Online checks validate certificates at today's date, which would reject a stored
// receipt whose certificate has since expired. The verdict comes from Apple's API.
const ENABLE_ONLINE_CHECKS = false

const STATUSES = new Map<number | undefined, EntitlementStatus>([
  [Status.ACTIVE, 'active'],
  [Status.BILLING_GRACE_PERIOD, 'gracePeriod'],
  [Status.BILLING_RETRY, 'suspended'],
  [Status.EXPIRED, 'expired'],
  [Status.REVOKED, 'refunded'],
])

export function createAppStoreVerifier(
  { appId, issuerId, keyId, privateKey, rootCertificate }: AppStoreCredentials,
  ApiClient = AppStoreServerAPIClient
): ReceiptVerifier {
  const environments = ENVIRONMENTS.map((name) => ({
    apiClient: new ApiClient(privateKey, keyId, issuerId, APPLICATION_ID, name),
    dataVerifier: new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      name,
      APPLICATION_ID,
      appId
    ),
  }))

  return async (token) => {
    const receipt = await decodeReceipt(environments, token)
    const transactionId = receipt?.transaction.originalTransactionId
    if (!transactionId || !findPlan(receipt.transaction.productId)) {
      return createEntitlement('invalid')
    }
    return fetchEntitlement(receipt.environment, transactionId)
  }
}

/** Null when Apple did not sign `token` for this app. */
async function decodeReceipt(
  environments: StoreEnvironment[],
  token: string
): Promise<{
  environment: StoreEnvironment
  transaction: JWSTransactionDecodedPayload
} | null> {
  for (const environment of environments) {
    try {
      const transaction =
        await environment.dataVerifier.verifyAndDecodeTransaction(token)
      return { environment, transaction }
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error
      if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) return null
    }
  }
  return null
}

/** A receipt is a snapshot; only the API knows of later renewals and refunds. */
async function fetchEntitlement(
  { apiClient, dataVerifier }: StoreEnvironment,
  transactionId: string
): Promise<Entitlement> {
  const response = await apiClient.getAllSubscriptionStatuses(transactionId)
  const entitlements = await Promise.all(
    (response.data ?? [])
      .flatMap((group) => group.lastTransactions ?? [])
      .map((item) => decodeSubscription(dataVerifier, item))
  )
  return (
    entitlements.find(({ active }) => active) ??
    entitlements.find(({ plan }) => plan !== null) ??
    createEntitlement('invalid')
  )
}

async function decodeSubscription(
  dataVerifier: SignedDataVerifier,
  item: LastTransactionsItem
): Promise<Entitlement> {
  const status = STATUSES.get(item.status)
  if (!status) throw new Error(`unknown subscription status ${item.status}`)

  const transaction = await dataVerifier.verifyAndDecodeTransaction(
    item.signedTransactionInfo ?? ''
  )
  const plan = findPlan(transaction.productId)
  if (!plan) return createEntitlement('invalid')

  const isTrial =
    transaction.offerType === OfferType.INTRODUCTORY_OFFER &&
    transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL
  const renewal =
    status === 'gracePeriod'
      ? await dataVerifier.verifyAndDecodeRenewalInfo(
          item.signedRenewalInfo ?? ''
        )
      : null
  return createEntitlement(status === 'active' && isTrial ? 'trial' : status, {
    plan,
    expiresAt: renewal?.gracePeriodExpiresDate ?? transaction.expiresDate,
    trialUsed: isTrial,
  })
}
