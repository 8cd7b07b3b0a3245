import { millisecondsInHour } from 'date-fns/constants'
import { describe, expect, it, vi } from 'vitest'
import { createReceipt } from '../../../test/subscription/createFakeBilling'
import { createSubscriptionFixture } from '../../../test/subscription/createSubscriptionFixture'
import { FIRST_RETRY_DELAY_MS } from './createEntitlementChecker'

describe('purchases', () => {
  it('unlocks before the store lists the purchase', async () => {
    const app = await createSubscriptionFixture()

    expect(await app.subscription.purchasePlan('monthly')).toBe('entitled')
  })

  it.each(['pending', 'canceled'] as const)(
    'grants nothing for a %s purchase',
    async (status) => {
      const app = await createSubscriptionFixture()
      app.billing.purchaseStatus = status

      const outcome = await app.subscription.purchasePlan('monthly')

      expect([outcome, app.getStatus()]).toEqual([status, 'free'])
    }
  )

  it('unlocks when a pending purchase is approved', async () => {
    const app = await createSubscriptionFixture()
    app.billing.receipts = [createReceipt('active')]

    app.billing.emitPurchaseUpdate()
    await vi.advanceTimersByTimeAsync(0)

    expect(app.isEntitled()).toBe(true)
  })

  it('is not undone by a slow check that started earlier', async () => {
    const app = await createSubscriptionFixture([createReceipt('expired')])
    app.backend.delayMs = 5_000
    await app.returnToForeground()
    app.backend.delayMs = 0

    await app.subscription.purchasePlan('yearly')
    await vi.advanceTimersByTimeAsync(5_000)

    expect(app.isEntitled()).toBe(true)
  })

  it.each([
    { status: 'active', expected: 'entitled' },
    { status: 'expired', expected: 'notEntitled' },
  ] as const)(
    'restores an $status subscription as $expected',
    async ({ status, expected }) => {
      const app = await createSubscriptionFixture()
      app.billing.restorableReceipts = [createReceipt(status)]

      expect(await app.subscription.restorePurchases()).toBe(expected)
    }
  )
})

describe('a purchase while the backend is down', () => {
  async function createBuyer() {
    const app = await createSubscriptionFixture()
    app.backend.isReachable = false
    await app.subscription.purchasePlan('yearly')
    return app
  }

  it('grants nothing yet', async () => {
    expect((await createBuyer()).getStatus()).toBe('unverified')
  })

  it('is retried while the app stays open', async () => {
    const app = await createBuyer()
    app.backend.isReachable = true

    await vi.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS)

    expect(app.isEntitled()).toBe(true)
  })

  it('is retried after a relaunch', async () => {
    const app = await createBuyer()
    app.backend.isReachable = true

    expect((await app.relaunchApp()).isEntitled()).toBe(true)
  })

  it('is retried less and less often', async () => {
    const app = await createBuyer()

    await vi.advanceTimersByTimeAsync(millisecondsInHour)

    expect(app.backend.receivedReceipts).toHaveLength(8)
  })
})
