import { millisecondsInDay } from 'date-fns/constants'
import { describe, expect, it, vi } from 'vitest'
import { createReceipt } from '../../../test/subscription/createFakeBilling'
import { createSubscriptionFixture } from '../../../test/subscription/createSubscriptionFixture'

const SEVEN_DAYS_MS = 7 * millisecondsInDay

function createSubscriber() {
  return createSubscriptionFixture([createReceipt('active')])
}

describe('checks', () => {
  it('unlocks a subscriber at launch', async () => {
    expect((await createSubscriber()).isEntitled()).toBe(true)
  })

  it('sends nothing for a user who never subscribed', async () => {
    const app = await createSubscriptionFixture()

    await app.returnToForeground()
    await app.subscription.restorePurchases()
    await vi.advanceTimersByTimeAsync(SEVEN_DAYS_MS)

    expect(app.backend.receivedReceipts).toEqual([])
  })

  it.each(['expired', 'refunded'] as const)(
    'locks on return to the foreground when the verdict is %s',
    async (status) => {
      const app = await createSubscriber()
      app.billing.receipts = [createReceipt(status)]

      await app.returnToForeground()

      expect([app.isEntitled(), app.getStatus()]).toEqual([false, status])
    }
  )

  it('locks when the store no longer lists a purchase', async () => {
    const app = await createSubscriber()
    app.billing.receipts = []

    await app.returnToForeground()

    expect(app.isEntitled()).toBe(false)
  })

  it('unlocks when any receipt is active', async () => {
    const app = await createSubscriptionFixture([
      createReceipt('expired', 'monthly'),
      createReceipt('active'),
    ])

    expect(app.isEntitled()).toBe(true)
  })

  it('grants nothing for a forged receipt', async () => {
    const app = await createSubscriptionFixture([
      { ...createReceipt('active'), token: 'forged' },
    ])

    expect(app.getStatus()).toBe('free')
  })

  it('keeps an online subscriber unlocked through weeks in the background', async () => {
    const app = await createSubscriber()
    const handleChange = vi.fn()
    app.subscription.accessStore.subscribe(handleChange)

    await vi.advanceTimersByTimeAsync(2 * SEVEN_DAYS_MS)

    expect(handleChange).not.toHaveBeenCalled()
  })

  it.each([
    { delayMs: 10_000, expected: 'expired' },
    { delayMs: 10_001, expected: 'active' },
  ])(
    'is $expected after an expired verdict that takes $delayMs ms',
    async ({ delayMs, expected }) => {
      const app = await createSubscriber()
      app.billing.receipts = [createReceipt('expired')]
      app.backend.delayMs = delayMs

      await app.returnToForeground()
      await vi.advanceTimersByTimeAsync(delayMs)

      expect(app.getStatus()).toBe(expected)
    }
  )
})

describe('the cached entitlement', () => {
  it('survives a response that is not a verdict', async () => {
    const app = await createSubscriber()
    app.backend.createResponseBody = async () => '<html>Sign in to Wi-Fi</html>'

    await app.returnToForeground()

    expect(app.isEntitled()).toBe(true)
  })

  it('survives a store that cannot be reached', async () => {
    const app = await createSubscriber()
    app.billing.errorCode = 'unavailable'

    await app.returnToForeground()

    expect(app.isEntitled()).toBe(true)
  })

  it('survives an empty list from the store while offline', async () => {
    const app = await createSubscriber()
    app.network.setOnline(false)
    app.billing.receipts = []

    await app.returnToForeground()

    expect(app.isEntitled()).toBe(true)
  })

  describe.each([
    { ageMs: SEVEN_DAYS_MS - 1, expected: 'active' },
    { ageMs: SEVEN_DAYS_MS, expected: 'stale' },
  ])('is $expected at $ageMs ms', ({ ageMs, expected }) => {
    it('while the app stays open', async () => {
      const app = await createSubscriber()
      app.backend.isReachable = false

      await vi.advanceTimersByTimeAsync(ageMs)

      expect(app.getStatus()).toBe(expected)
    })

    it('after a relaunch', async () => {
      const app = await createSubscriber()
      app.backend.isReachable = false

      vi.setSystemTime(Date.now() + ageMs)

      expect((await app.relaunchApp()).getStatus()).toBe(expected)
    })
  })

  it('keeps its age when the clock is set back', async () => {
    const app = await createSubscriber()
    app.backend.isReachable = false
    await vi.advanceTimersByTimeAsync(6 * millisecondsInDay)

    vi.setSystemTime(Date.now() - 365 * millisecondsInDay)
    const { subscription } = await app.relaunchApp()

    expect(subscription.getUnlockedUntil()).toBe(Date.now() + millisecondsInDay)
  })

  it('stays stale when the clock is set back', async () => {
    const app = await createSubscriber()
    app.network.setOnline(false)
    await vi.advanceTimersByTimeAsync(8 * millisecondsInDay)

    vi.setSystemTime(Date.now() - 3 * millisecondsInDay)

    expect(app.subscription.getUnlockedUntil()).toBeNull()
  })

  it('is renewed when the phone comes back online', async () => {
    const app = await createSubscriber()
    app.network.setOnline(false)
    await vi.advanceTimersByTimeAsync(SEVEN_DAYS_MS)

    app.network.setOnline(true)
    await vi.advanceTimersByTimeAsync(0)

    expect(app.isEntitled()).toBe(true)
  })
})
