import type { StoreApi } from 'zustand/vanilla'
import type { DictationState } from '@/features/dictation/createDictationController'
import type { InstallState } from '@/features/downloads/installState'
import type { KeepAwake } from '@/services/KeepAwake'
import type { Network } from '@/services/Network'

type ReadableStore<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'>

interface ActivitySources {
  network: Network
  dictationStore: ReadableStore<DictationState>
  installStores: ReadableStore<InstallState<unknown>>[]
}

/** The system has one flag. It is set while any lock from the returned factory is enabled. */
export function createWakeLockFactory(keepAwake: KeepAwake): () => KeepAwake {
  const enabledLockIds = new Set<symbol>()
  return () => {
    const lockId = Symbol()
    return {
      setEnabled(isEnabled) {
        if (isEnabled) enabledLockIds.add(lockId)
        else enabledLockIds.delete(lockId)
        keepAwake.setEnabled(enabledLockIds.size > 0)
      },
    }
  }
}

/** The automatic screen lock would hide a dictation's Stop button, and suspend a download. */
export function holdWakeLockDuringActivity(
  wakeLock: KeepAwake,
  { network, dictationStore, installStores }: ActivitySources
): void {
  function updateWakeLock(): void {
    const isDictating = dictationStore.getState().progressById.size > 0
    const hasDownload = installStores
      .flatMap((store) => store.getState().downloads)
      .some(({ errorCode }) => errorCode === null)
    wakeLock.setEnabled(isDictating || (hasDownload && network.isOnline()))
  }

  for (const source of [network, dictationStore, ...installStores]) {
    source.subscribe(updateWakeLock)
  }
  updateWakeLock()
}
