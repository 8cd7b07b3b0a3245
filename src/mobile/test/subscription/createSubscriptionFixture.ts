import type { Receipt } from '@orbquill/contracts/entitlement'
import { AxiosError } from 'axios'
import { onTestFinished, vi } from 'vitest'
import { createSubscription } from '@/features/subscription/createSubscription'
import { getSubscriptionStatus } from '@/features/subscription/getSubscriptionStatus'
import { waitForDelay } from '@/utils/timers'
import { verifyCannedToken } from '../../../backend/dev/verifyCannedToken'
import { createFakeHttpClient } from '../createFakeHttpClient'
import { createFakeKeyValueStorage } from '../createFakeKeyValueStorage'
import { createFakeLifecycle } from '../createFakeLifecycle'
import { createFakeNetwork } from '../createFakeNetwork'
import { createFakeBilling } from './createFakeBilling'

function createFakeBackend() {
  const backend = {
    receivedReceipts: [] as Receipt[],
    delayMs: 0,
    isReachable: true,
    createResponseBody: verifyCannedToken as (
      token: string
    ) => Promise<unknown>,
  }
  const httpClient = createFakeHttpClient(async (config) => {
    const { delayMs, isReachable } = backend
    const timeoutMs = config.timeout || Infinity
    const receipt: Receipt = JSON.parse(config.data)
    backend.receivedReceipts.push(receipt)
    if (delayMs > 0) await waitForDelay(Math.min(delayMs, timeoutMs))
    if (!isReachable || delayMs > timeoutMs) throw new AxiosError('no response')
    return backend.createResponseBody(receipt.token)
  })
  return { backend, httpClient }
}

/** Launches the subscription on fake timers, and waits for its first check. */
export async function createSubscriptionFixture(receipts: Receipt[] = []) {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const { backend, httpClient } = createFakeBackend()
  const keyValueStorage = createFakeKeyValueStorage()

  async function launchApp() {
    // Clearing the previous process's timers also resets the fake clock.
    const now = Date.now()
    vi.clearAllTimers().setSystemTime(now)
    const services = {
      billing: createFakeBilling(receipts),
      lifecycle: createFakeLifecycle(),
      network: createFakeNetwork(),
    }
    const subscription = await createSubscription({
      ...services,
      httpClient,
      keyValueStorage,
    })
    await vi.advanceTimersByTimeAsync(0)
    const isEntitled = () => subscription.accessStore.getState().isEntitled
    return {
      ...services,
      subscription,
      isEntitled,
      getStatus: () =>
        getSubscriptionStatus(subscription.store.getState(), isEntitled()),
      async returnToForeground() {
        services.lifecycle.setForeground(true)
        await vi.advanceTimersByTimeAsync(0)
      },
    }
  }

  return { ...(await launchApp()), backend, relaunchApp: launchApp }
}
