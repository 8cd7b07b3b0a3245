import { androidpublisher, auth } from '@googleapis/androidpublisher'
import { PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import { expect, it } from 'vitest'
import { startLoopbackServer } from '../../test/startLoopbackServer'
import { createPlayVerifier } from './playVerifier'

const EXPIRES_AT = '2090-02-01T00:00:00.000Z'

function createLineItem(overrides = {}) {
  return { productId: PRODUCT_IDS.yearly, expiryTime: EXPIRES_AT, ...overrides }
}

async function startPlayStore({
  state = 'ACTIVE',
  lineItems = [createLineItem()],
  httpStatus = 200,
} = {}) {
  const { url, requestUrls } = await startLoopbackServer(httpStatus, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems,
  })
  const client = androidpublisher({
    version: 'v3',
    rootUrl: url,
    noProxy: [url],
  })
  return { verifyToken: createPlayVerifier(client), requestUrls }
}

it('grants an active subscription', async () => {
  const { verifyToken } = await startPlayStore()

  expect(await verifyToken('token')).toEqual({
    active: true,
    status: 'active',
    plan: 'yearly',
    expiresAt: EXPIRES_AT,
    trialUsed: false,
  })
})

it("sends the token as one path segment under this app's package", async () => {
  const { verifyToken, requestUrls } = await startPlayStore()

  await verifyToken('a/b?c')

  expect(requestUrls).toEqual([
    '/androidpublisher/v3/applications/app.orbquill/purchases/subscriptionsv2/tokens/a%2Fb%3Fc',
  ])
})

it('grants a free trial', async () => {
  const { verifyToken } = await startPlayStore({
    lineItems: [createLineItem({ offerPhase: { freeTrial: {} } })],
  })

  expect(await verifyToken('token')).toMatchObject({
    active: true,
    status: 'trial',
    trialUsed: true,
  })
})

it.each([
  ['IN_GRACE_PERIOD', 'gracePeriod', true],
  ['CANCELED', 'active', true],
  ['ON_HOLD', 'suspended', false],
  ['PAUSED', 'suspended', false],
  ['PENDING', 'suspended', false],
  ['EXPIRED', 'expired', false],
])('maps the state %s to %s', async (state, status, active) => {
  const { verifyToken } = await startPlayStore({ state })

  expect(await verifyToken('token')).toMatchObject({ active, status })
})

it('denies a canceled subscription after its paid period', async () => {
  const { verifyToken } = await startPlayStore({
    state: 'CANCELED',
    lineItems: [createLineItem({ expiryTime: '2020-01-01T00:00:00Z' })],
  })

  expect(await verifyToken('token')).toMatchObject({ status: 'expired' })
})

it('reports the plan in force during a deferred plan change', async () => {
  const deferredItem = createLineItem({
    productId: PRODUCT_IDS.monthly,
    expiryTime: undefined,
  })
  const { verifyToken } = await startPlayStore({
    lineItems: [deferredItem, createLineItem()],
  })

  expect(await verifyToken('token')).toMatchObject({ plan: 'yearly' })
})

it('denies an unknown product', async () => {
  const { verifyToken } = await startPlayStore({
    lineItems: [createLineItem({ productId: 'other' })],
  })

  expect(await verifyToken('token')).toMatchObject({ status: 'invalid' })
})

it.each([
  [400, 'invalid'],
  [404, 'invalid'],
  [410, 'expired'],
])('denies a token that gets HTTP %i as %s', async (httpStatus, status) => {
  const { verifyToken } = await startPlayStore({ httpStatus })

  expect(await verifyToken('token')).toMatchObject({ active: false, status })
})

it.each([401, 403, 503])('gives no verdict on HTTP %i', async (httpStatus) => {
  const { verifyToken } = await startPlayStore({ httpStatus })

  await expect(verifyToken('token')).rejects.toMatchObject({
    status: httpStatus,
  })
})

it('gives no verdict on an unknown state', async () => {
  const { verifyToken } = await startPlayStore({ state: 'UNSPECIFIED' })

  await expect(verifyToken('token')).rejects.toThrow(
    'unknown subscriptionState'
  )
})

it('gives no verdict when the service account is refused with HTTP 400', async () => {
  const { url } = await startLoopbackServer(200, {})
  const error = Object.assign(new Error('invalid_grant'), { status: 400 })
  const authClient = new auth.OAuth2()
  authClient.refreshHandler = () => Promise.reject(error)
  const client = androidpublisher({
    version: 'v3',
    rootUrl: url,
    auth: authClient,
  })

  await expect(createPlayVerifier(client)('token')).rejects.toBe(error)
})
