import { createStore } from 'zustand/vanilla'
import type { StoreApi } from 'zustand/vanilla'
import { createLeaseHolder } from '@/features/audio/createLeaseHolder'
import type { AudioCapture, CaptureLossReason } from '@/features/audio/types'
import type { DictationController } from '@/features/dictation/createDictationController'
import { createEmitter } from '@/utils/createEmitter'
import type { Unsubscribe } from '@/utils/createEmitter'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { watchControlAction } from './watchControlAction'
import type { ControlServices } from './watchControlAction'

export interface KeyboardModeState {
  status: 'off' | 'starting' | 'on'
  /** Unix milliseconds. Null unless the status is `on`. */
  startedAt: number | null
  /** Why the mode is off, when that was not the user's choice. */
  failure: CaptureLossReason | 'unavailable' | null
}

/** Holds the microphone open for the keyboard. It never sees a sample. */
export interface KeyboardMode {
  store: StoreApi<KeyboardModeState>
  /** The caller is in the foreground and has the microphone permission. */
  turnOn(): Promise<void>
  turnOff(): Promise<void>
  /** Calls `listener` for each microphone buffer while the mode is on. */
  subscribeToBuffers(listener: () => void): Unsubscribe
}

interface KeyboardModeDependencies extends ControlServices {
  audioCapture: AudioCapture
  dictationController: Pick<DictationController, 'preloadModel'>
}

const OFF_STATE: KeyboardModeState = {
  status: 'off',
  startedAt: null,
  failure: null,
}

export function createKeyboardMode(
  dependencies: KeyboardModeDependencies
): KeyboardMode {
  const { audioCapture, dictationController } = dependencies
  const store = createStore(() => OFF_STATE)
  const buffers = createEmitter()
  const enqueue = createSerialQueue()
  const leaseHolder = createLeaseHolder(audioCapture, {
    purpose: 'keyboardMode',
    onLost: setOffState,
    onStopRequested: () => void turnOff(),
    onBufferArrived: buffers.emit,
  })

  function setOffState(failure: KeyboardModeState['failure']): void {
    store.setState({ ...OFF_STATE, failure })
  }

  async function acquireMicrophone(): Promise<void> {
    if (store.getState().status === 'on') return
    store.setState({ status: 'starting', failure: null })
    if (!(await leaseHolder.acquireLease())) return setOffState('unavailable')
    store.setState({ status: 'on', startedAt: Date.now() })
    dictationController.preloadModel('keyboard')
  }

  function releaseMicrophone(): Promise<void> {
    // The state goes first, because iOS suspends the app soon after the microphone closes.
    setOffState(null)
    return leaseHolder.releaseLease()
  }

  function turnOff(): Promise<void> {
    return enqueue(releaseMicrophone)
  }

  watchControlAction(dependencies, 'turnOff', () => void turnOff())

  return {
    store,
    turnOn: () => enqueue(acquireMicrophone),
    turnOff,
    subscribeToBuffers: buffers.subscribe,
  }
}
