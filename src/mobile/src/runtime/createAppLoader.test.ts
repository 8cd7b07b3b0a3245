import { expect, it, vi } from 'vitest'
import { createFakeServices } from '../../test/createFakeServices'
import { createAppLoader } from './createAppLoader'

/** One key from each part of the runtime, in start order. */
const STORAGE_KEYS = [
  'appearance',
  'models',
  'dictation',
  'languagePair',
  'keyboard',
  'onboarding',
]

async function retryAfterFailedRead(
  services: ReturnType<typeof createFakeServices>,
  failingKey: string
) {
  const getItem = vi
    .spyOn(services.keyValueStorage, 'getItem')
    .mockImplementation(async (key) => {
      if (key === failingKey) throw new Error('disk I/O error')
      return null
    })
  const loader = createAppLoader(services)
  await expect(loader.getRuntime()).rejects.toThrow('disk I/O error')
  getItem.mockRestore()
  loader.retryStart()
  await loader.getRuntime()
}

async function changeThemeOnFullDisk() {
  const services = createFakeServices()
  const runtime = await createAppLoader(services).getRuntime()
  services.keyValueStorage.setItem = () =>
    Promise.reject(new Error('disk full'))
  await runtime.appearanceStore.setState({ theme: 'dark' })
  return runtime
}

it.each(STORAGE_KEYS)(
  'runs one handoff server after a failed read of %s',
  async (key) => {
    const services = createFakeServices()
    const subscribe = vi.spyOn(services.sharedContainer, 'subscribe')

    await retryAfterFailedRead(services, key)

    expect(
      subscribe.mock.calls.filter(([name]) => name === 'request')
    ).toHaveLength(1)
  }
)

it.each(STORAGE_KEYS)(
  'observes purchases once after a failed read of %s',
  async (key) => {
    const services = createFakeServices()
    const subscribe = vi.spyOn(services.billing, 'subscribeToPurchaseUpdates')

    await retryAfterFailedRead(services, key)

    expect(subscribe).toHaveBeenCalledOnce()
  }
)

it('keeps the audio capture of a start that failed later', async () => {
  const services = createFakeServices()
  const subscribe = vi.spyOn(
    services.microphoneService,
    'subscribeToStopRequests'
  )

  await retryAfterFailedRead(services, 'onboarding')

  expect(subscribe).toHaveBeenCalledOnce()
})

it('keeps a running runtime when a screen is retried', async () => {
  const loader = createAppLoader(createFakeServices())
  const runtime = await loader.getRuntime()

  loader.retryStart()

  expect(await loader.getRuntime()).toBe(runtime)
})

it('applies a setting that cannot be saved', async () => {
  const { appearanceStore } = await changeThemeOnFullDisk()

  expect(appearanceStore.getState().theme).toBe('dark')
})

it('tells the user when a setting cannot be saved', async () => {
  const { toasts } = await changeThemeOnFullDisk()

  expect(toasts.store.getState().toast?.message).toContain('free storage')
})

it('passes the chosen theme to the system', async () => {
  const services = createFakeServices()
  const setTheme = vi.spyOn(services.device, 'setTheme')
  const { appearanceStore } = await createAppLoader(services).getRuntime()

  appearanceStore.setState({ theme: 'dark' })

  expect(setTheme.mock.calls).toEqual([['system'], ['dark']])
})
