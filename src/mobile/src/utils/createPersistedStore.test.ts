import { expect, it } from 'vitest'
import { z } from 'zod'
import { createFakeKeyValueStorage } from '../../test/createFakeKeyValueStorage'
import { createPersistedStore } from './createPersistedStore'

const defaultState = { theme: 'system', volume: 5 }

function createOptions(storedValue?: string) {
  return {
    storage: createFakeKeyValueStorage(
      storedValue ? { settings: storedValue } : {}
    ),
    key: 'settings',
    schema: z.object({ theme: z.string(), volume: z.number() }),
    defaultState,
  }
}

it('restores a change at the next launch', async () => {
  const options = createOptions()
  const firstStore = await createPersistedStore(options)

  firstStore.setState({ theme: 'dark' })

  const secondStore = await createPersistedStore(options)
  expect(secondStore.getState().theme).toBe('dark')
})

it('gives a missing field its default', async () => {
  const store = await createPersistedStore(
    createOptions('{"version":1,"state":{"theme":"dark"}}')
  )

  expect(store.getState()).toEqual({ theme: 'dark', volume: 5 })
})

it.each([
  ['fails the schema', '{"version":1,"state":{"volume":"loud"}}'],
  ['is not JSON', '{"version":'],
])('ignores a stored state that %s', async (_description, storedValue) => {
  const store = await createPersistedStore(createOptions(storedValue))

  expect(store.getState()).toEqual(defaultState)
})

it('rejects when the storage cannot be read', async () => {
  const options = createOptions()
  options.storage.getItem = () => Promise.reject(new Error('disk I/O error'))

  await expect(createPersistedStore(options)).rejects.toThrow('disk I/O error')
})
