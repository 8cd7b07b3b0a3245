import { vi } from 'vitest'
import type {
  DictationOutcome,
  DictationRequest,
} from '@/features/dictation/types'
import { startHandoffServer } from '@/features/handoff/startHandoffServer'
import type { HandoffDependencies } from '@/features/handoff/types'
import { createKeyboardMode } from '@/features/keyboardMode/createKeyboardMode'
import type { AppServices } from '@/services/AppServices'
import type { MicrophoneSignal } from '../audio/createTimedMicrophone'
import { createDictationFixture } from '../dictation/createDictationFixture'

export interface AppOptions extends Pick<
  AppServices,
  'database' | 'fileStore' | 'sharedContainer'
> {
  signal?: MicrophoneSignal
  getTranscript(samples: Int16Array): string
  onOutcome(request: DictationRequest, outcome: DictationOutcome): void
}

/** One process of the app: the real Keyboard Mode, handoff server and dictation controller. */
export async function launchApp(options: AppOptions) {
  let isAlive = true

  /** After the kill, no call reaches `service` or returns. */
  function bindToProcess<Service extends object>(service: Service) {
    return new Proxy(service, {
      get: (target, name) =>
        isAlive ? Reflect.get(target, name) : () => new Promise(() => {}),
    })
  }

  const dictation = await createDictationFixture({
    database: bindToProcess(options.database),
    fileStore: bindToProcess(options.fileStore),
    signal: options.signal,
    isEntitled: true,
  })
  dictation.transcriber.transcript = options.getTranscript
  const services = {
    ...dictation,
    sharedContainer: bindToProcess(options.sharedContainer),
  }
  const keyboardMode = createKeyboardMode({
    ...services,
    dictationController: dictation.controller,
  })
  const translateSelection = vi.fn<HandoffDependencies['translateSelection']>(
    async () => ({
      status: 'done',
      text: 'Bonjour',
    })
  )

  function startDictation(request: DictationRequest) {
    const handle = dictation.controller.startDictation(request)
    void handle.outcome.then(
      (outcome) => isAlive && options.onOutcome(request, outcome)
    )
    return handle
  }

  const handoffServer = startHandoffServer({
    ...services,
    keyboardMode,
    translateSelection,
    dictationController: { startDictation },
    dictationSettingsStore: dictation.settingsStore,
  })

  return {
    ...dictation,
    keyboardMode,
    translateSelection,
    handoffServer,
    isAlive: () => isAlive,
    async kill() {
      isAlive = false
      dictation.microphone.isAvailable = false
      await dictation.microphone.stop()
    },
  }
}
