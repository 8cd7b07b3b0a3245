import { PRODUCT_IDS } from '@orbquill/contracts/entitlement'
import { inject, it } from 'vitest'
import { getCannedToken } from '../src/backend/dev/cannedReceipts'
import { dictateClip } from './support/dictateClip'
import { openKeyboard } from './support/keyboard'
import { expect, openPhone } from './support/openPhone'
import { isAllowedRequest } from './support/recordOutput'

const RECEIPT = {
  platform: 'ios',
  productId: PRODUCT_IDS.yearly,
  token: getCannedToken('active', 'yearly'),
}
const CATALOG_REQUEST = {
  method: 'GET',
  url: '/catalog',
  headerNames: ['accept'],
  body: null,
}

function createPurchaseCheck(body: object) {
  return { method: 'POST', url: '/entitlement', body: JSON.stringify(body) }
}

it('makes no request while a free user dictates and types online', async () => {
  const phone = await openPhone({ installed: ['Micro'] })

  await dictateClip(phone, 'call-kwan.wav')
  const keyboard = await openKeyboard(phone)
  await keyboard.typeText('hi ')

  expect(phone.output.requests).toEqual([])
})

it('sends only the receipt when a subscriber launches the app', async () => {
  const phone = await openPhone({ subscription: 'active' })

  await expect
    .poll(() => phone.output.requests)
    .toMatchObject([createPurchaseCheck(RECEIPT)])
})

it.each(['app', 'notes'] as const)(
  'records a request and a message from the %s frame',
  async (frameName) => {
    const phone = await openPhone()
    const { requests, consoleMessages } = phone.output

    await phone[frameName].locator('body').evaluate(async (_, backendUrl) => {
      console.debug('secret')
      await fetch(`${backendUrl}/catalog?text=secret`)
    }, inject('backendUrl'))

    // The entries are removed, because they would otherwise fail this test as it ends.
    expect(requests.splice(0)).toMatchObject([{ url: '/catalog?text=secret' }])
    expect(consoleMessages.splice(0)).toEqual(['secret'])
  }
)

it.each([
  ['another server', { url: 'https://example.invalid/catalog' }],
  ['another path', { url: '/events' }],
  ['a query string', { url: '/catalog?text=secret' }],
  ['an extra header', { headerNames: ['x-device-id'] }],
  ['a body', { method: 'POST', body: 'secret' }],
  ['more than a receipt', createPurchaseCheck({ ...RECEIPT, text: 'secret' })],
])('refuses a request with %s', (_, overrides) => {
  expect(isAllowedRequest({ ...CATALOG_REQUEST, ...overrides })).toBe(false)
})
