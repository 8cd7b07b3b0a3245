import { androidpublisher, auth } from '@googleapis/androidpublisher'
import type { androidpublisher_v3 } from '@googleapis/androidpublisher'
import { findPlan } from '@orbquill/contracts/entitlement'
import type {
  Entitlement,
  EntitlementStatus,
} from '@orbquill/contracts/entitlement'
import { APPLICATION_ID, createEntitlement, STORE_TIMEOUT_MS } from './verifier'
import type { ReceiptVerifier } from './verifier'

export interface PlayCredentials {
  clientEmail: string
  privateKey: string
}

type PlayClient = androidpublisher_v3.Androidpublisher
type Purchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem

/** The HTTP errors that are a verdict on the token. 410 is a long-expired purchase. */
const STATUSES_BY_HTTP_STATUS = new Map<number, EntitlementStatus>([
  [400, 'invalid'],
  [404, 'invalid'],
  [410, 'expired'],
])

export function createPlayClient(credentials: PlayCredentials): PlayClient {
  return androidpublisher({
    version: 'v3',
    auth: new auth.JWT({
      email: credentials.clientEmail,
      key: credentials.privateKey,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    }),
  })
}

export function createPlayVerifier(client: PlayClient): ReceiptVerifier {
  return async (token) => {
    const response = await client.purchases.subscriptionsv2.get(
      { packageName: APPLICATION_ID, token },
      {
        timeout: STORE_TIMEOUT_MS,
        retry: false,
        // Not a catch: the OAuth request also fails with 400, when the key is revoked.
        validateStatus: (httpStatus) =>
          httpStatus === 200 || STATUSES_BY_HTTP_STATUS.has(httpStatus),
      }
    )
    const status = STATUSES_BY_HTTP_STATUS.get(response.status)
    return status ? createEntitlement(status) : decodePurchase(response.data)
  }
}

function decodePurchase(purchase: Purchase): Entitlement {
  // A deferred plan change lists both plans; the one in force expires last.
  const item = (purchase.lineItems ?? [])
    .filter(({ productId }) => findPlan(productId))
    .sort((left, right) => getExpiryMs(right) - getExpiryMs(left))
    .at(0)
  const plan = findPlan(item?.productId)
  if (!item || !plan) return createEntitlement('invalid')

  return createEntitlement(getStatus(purchase, item), {
    plan,
    expiresAt: item.expiryTime,
    trialUsed: isTrial(item),
  })
}

function getStatus(purchase: Purchase, item: LineItem): EntitlementStatus {
  const runningStatus = isTrial(item) ? 'trial' : 'active'
  switch (purchase.subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return runningStatus
    case 'SUBSCRIPTION_STATE_CANCELED':
      return getExpiryMs(item) > Date.now() ? runningStatus : 'expired'
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'gracePeriod'
    case 'SUBSCRIPTION_STATE_ON_HOLD':
    case 'SUBSCRIPTION_STATE_PAUSED':
    case 'SUBSCRIPTION_STATE_PENDING':
      return 'suspended'
    // Play also reports a refunded and revoked purchase as expired.
    case 'SUBSCRIPTION_STATE_EXPIRED':
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return 'expired'
    default:
      throw new Error(`unknown subscriptionState ${purchase.subscriptionState}`)
  }
}

function getExpiryMs(item: LineItem): number {
  return item.expiryTime ? Date.parse(item.expiryTime) : 0
}

function isTrial(item: LineItem): boolean {
  return Boolean(item.offerPhase?.freeTrial)
}
