import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { USER_ACTION_TIMEOUT_MS } from '@/features/handoff/documents'
import {
  createContainerServices,
  writeControlAction,
} from '../../../test/handoff/containerServices'
import { watchControlAction } from './watchControlAction'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

async function tapControlInBackground() {
  const services = createContainerServices()
  const listener = vi.fn()
  services.lifecycle.setForeground(false)
  watchControlAction(services, 'turnOn', listener)
  await writeControlAction(services.sharedContainer, 'turnOn')
  await vi.advanceTimersByTimeAsync(0)
  return {
    listener,
    async enterForeground() {
      services.lifecycle.setForeground(true)
      await vi.advanceTimersByTimeAsync(0)
    },
  }
}

it('does not turn on in the background', async () => {
  const { listener } = await tapControlInBackground()

  expect(listener).not.toHaveBeenCalled()
})

it('turns on once when the app reaches the foreground', async () => {
  const { listener, enterForeground } = await tapControlInBackground()

  await enterForeground()
  await enterForeground()

  expect(listener).toHaveBeenCalledOnce()
})

it('ignores an old tap', async () => {
  const { listener, enterForeground } = await tapControlInBackground()

  vi.advanceTimersByTime(USER_ACTION_TIMEOUT_MS)
  await enterForeground()

  expect(listener).not.toHaveBeenCalled()
})
