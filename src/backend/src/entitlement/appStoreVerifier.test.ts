import {
  AppStoreServerAPIClient,
  Status,
  VerificationException,
} from '@apple/app-store-server-library'
import { PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import { expect, it } from 'vitest'
import { createCertificateChain } from '../../test/createCertificateChain'
import { generatePrivateKey } from '../../test/generatePrivateKey'
import { startLoopbackServer } from '../../test/startLoopbackServer'
import { createAppStoreVerifier } from './appStoreVerifier'

const EXPIRES_AT = '2040-02-01T00:00:00.000Z'
const GRACE_EXPIRES_AT = '2040-02-17T00:00:00.000Z'
const INVALID = { active: false, status: 'invalid' }

const trustedChain = await createCertificateChain()
const untrustedChain = await createCertificateChain()

function signTransaction(overrides = {}, chain = trustedChain) {
  return chain.signPayload({
    bundleId: 'app.orbquill',
    environment: 'Production',
    originalTransactionId: '1000',
    productId: PRODUCT_IDS.monthly,
    expiresDate: Date.parse(EXPIRES_AT),
    ...overrides,
  })
}

async function startAppStore({
  status = Status.ACTIVE,
  transaction = {},
  chain = trustedChain,
  httpStatus = 200,
} = {}) {
  const lastTransaction = {
    status,
    signedTransactionInfo: await signTransaction(transaction, chain),
    signedRenewalInfo: await chain.signPayload({
      environment: 'Production',
      gracePeriodExpiresDate: Date.parse(GRACE_EXPIRES_AT),
    }),
  }
  const { url, requestUrls } = await startLoopbackServer(httpStatus, {
    data: [{ lastTransactions: [lastTransaction] }],
  })
  class LoopbackClient extends AppStoreServerAPIClient {
    override makeFetchRequest(path: string) {
      return fetch(url + path) as never
    }
  }
  const credentials = {
    appId: 1,
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: generatePrivateKey(),
    rootCertificate: trustedChain.rootCertificate,
  }
  return {
    verifyToken: createAppStoreVerifier(credentials, LoopbackClient),
    requestUrls,
  }
}

const validToken = await signTransaction()

it('grants an active subscription', async () => {
  const { verifyToken } = await startAppStore()

  expect(await verifyToken(validToken)).toEqual({
    active: true,
    status: 'active',
    plan: 'monthly',
    expiresAt: EXPIRES_AT,
    trialUsed: false,
  })
})

it('asks the store about the original transaction', async () => {
  const { verifyToken, requestUrls } = await startAppStore()

  await verifyToken(validToken)

  expect(requestUrls).toEqual(['/inApps/v1/subscriptions/1000'])
})

it('grants a free trial', async () => {
  const { verifyToken } = await startAppStore({
    transaction: { offerType: 1, offerDiscountType: 'FREE_TRIAL' },
  })

  expect(await verifyToken(validToken)).toMatchObject({
    active: true,
    status: 'trial',
    trialUsed: true,
  })
})

it('grants a grace period until it ends', async () => {
  const { verifyToken } = await startAppStore({
    status: Status.BILLING_GRACE_PERIOD,
  })

  expect(await verifyToken(validToken)).toMatchObject({
    active: true,
    status: 'gracePeriod',
    expiresAt: GRACE_EXPIRES_AT,
  })
})

it.each([
  ['expired', Status.EXPIRED],
  ['refunded', Status.REVOKED],
  ['suspended', Status.BILLING_RETRY],
])(
  'denies an unexpired receipt that the store reports %s',
  async (expectedStatus, status) => {
    const { verifyToken } = await startAppStore({ status })

    expect(await verifyToken(validToken)).toMatchObject({
      active: false,
      status: expectedStatus,
    })
  }
)

it("reports the store's plan after a plan change", async () => {
  const { verifyToken } = await startAppStore({
    transaction: { productId: PRODUCT_IDS.yearly },
  })

  expect(await verifyToken(validToken)).toMatchObject({ plan: 'yearly' })
})

it('grants a sandbox purchase', async () => {
  const transaction = { environment: 'Sandbox' }
  const { verifyToken } = await startAppStore({ transaction })

  const entitlement = await verifyToken(await signTransaction(transaction))

  expect(entitlement.active).toBe(true)
})

it.each([
  ['of another app', await signTransaction({ bundleId: 'com.example.other' })],
  ['of an unknown product', await signTransaction({ productId: 'other' })],
  [
    'from the Xcode environment',
    await signTransaction({ environment: 'Xcode' }),
  ],
  ['signed under another root', await signTransaction({}, untrustedChain)],
  ['without its signature', validToken.replace(/[^.]+$/, '')],
  ['that is not a JWS', 'canned-active-monthly'],
])('denies a receipt %s', async (_description, token) => {
  const { verifyToken } = await startAppStore()

  expect(await verifyToken(token)).toMatchObject(INVALID)
})

it('denies a receipt whose payload was replaced', async () => {
  const { verifyToken } = await startAppStore()
  const [header, , signature] = validToken.split('.')
  const otherToken = await signTransaction({ originalTransactionId: '2000' })
  const token = [header, otherToken.split('.')[1], signature].join('.')

  expect(await verifyToken(token)).toMatchObject(INVALID)
})

it("gives no verdict when the store's response has an untrusted signature", async () => {
  const { verifyToken } = await startAppStore({ chain: untrustedChain })

  await expect(verifyToken(validToken)).rejects.toThrow(VerificationException)
})

it.each([401, 429, 500])('gives no verdict on HTTP %i', async (httpStatus) => {
  const { verifyToken } = await startAppStore({ httpStatus })

  await expect(verifyToken(validToken)).rejects.toMatchObject({
    httpStatusCode: httpStatus,
  })
})
