import { expect, it, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import { INITIAL_PROGRESS } from '@/features/dictation/createDictationController'
import type { InstallState } from '@/features/downloads/installState'
import { createFakeNetwork } from '../../test/createFakeNetwork'
import { createWakeLockFactory, holdWakeLockDuringActivity } from './wakeLocks'

function createFixture(downloads: InstallState<string>['downloads'] = []) {
  const setEnabled = vi.fn()
  const sources = {
    network: createFakeNetwork(),
    dictationStore: createStore(() => ({ progressById: new Map() })),
    installStores: [createStore(() => ({ installedEntries: [], downloads }))],
  }
  holdWakeLockDuringActivity({ setEnabled }, sources)
  return { ...sources, setEnabled }
}

it('keeps the screen awake while another lock is enabled', () => {
  const setEnabled = vi.fn()
  const createWakeLock = createWakeLockFactory({ setEnabled })
  createWakeLock().setEnabled(true)

  createWakeLock().setEnabled(false)

  expect(setEnabled).toHaveBeenLastCalledWith(true)
})

it('keeps the screen awake during a dictation', () => {
  const { dictationStore, setEnabled } = createFixture()

  dictationStore.setState({ progressById: new Map([['id', INITIAL_PROGRESS]]) })

  expect(setEnabled).toHaveBeenLastCalledWith(true)
})

it('keeps the screen awake during a download', () => {
  const { setEnabled } = createFixture([{ entry: 'micro', errorCode: null }])

  expect(setEnabled).toHaveBeenLastCalledWith(true)
})

it('lets the screen lock while a download waits for the network', () => {
  const { network, setEnabled } = createFixture([
    { entry: 'micro', errorCode: null },
  ])

  network.setOnline(false)

  expect(setEnabled).toHaveBeenLastCalledWith(false)
})

it('lets the screen lock after a download fails', () => {
  const { setEnabled } = createFixture([
    { entry: 'micro', errorCode: 'server' },
  ])

  expect(setEnabled).toHaveBeenLastCalledWith(false)
})
