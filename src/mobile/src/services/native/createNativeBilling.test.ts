import { PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import { expect, it } from 'vitest'
import type { Spec } from '../../../specs/NativeOrbquillBilling'
import { createNativeBilling } from './createNativeBilling'

function createBilling(methods: Partial<Spec>) {
  return createNativeBilling(methods as Spec, 'android')
}

it('returns a purchase as the backend’s receipt', async () => {
  const billing = createBilling({
    purchaseProduct: async (productId) => ({
      status: 'purchased',
      receipt: { productId, token: 'token' },
    }),
  })

  expect(await billing.purchasePlan('yearly')).toEqual({
    status: 'purchased',
    receipt: {
      platform: 'android',
      productId: PRODUCT_IDS.yearly,
      token: 'token',
    },
  })
})

it.each(['pending', 'canceled'])('passes on a %s purchase', async (status) => {
  const billing = createBilling({ purchaseProduct: async () => ({ status }) })

  expect(await billing.purchasePlan('yearly')).toEqual({ status })
})

it.each([
  { code: 'network', expected: 'network' },
  { code: 'EUNSPECIFIED', expected: 'failed' },
])('reports the native code $code as $expected', async ({ code, expected }) => {
  const billing = createBilling({ getProducts: () => Promise.reject({ code }) })

  await expect(billing.getProducts()).rejects.toMatchObject({
    name: 'BillingError',
    code: expected,
  })
})
