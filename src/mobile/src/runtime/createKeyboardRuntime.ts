import { startHandoffServer } from '@/features/handoff/startHandoffServer'
import type { HandoffServer } from '@/features/handoff/startHandoffServer'
import { createKeyboardMode } from '@/features/keyboardMode/createKeyboardMode'
import type { KeyboardMode } from '@/features/keyboardMode/createKeyboardMode'
import { createKeyboardSettings } from '@/features/keyboardSettings/createKeyboardSettings'
import type { KeyboardSettings } from '@/features/keyboardSettings/createKeyboardSettings'
import type { Translation } from '@/features/translation/createTranslation'
import type { CoreRuntime } from './createCoreRuntime'
import type { RecordingRuntime } from './createRecordingRuntime'

export interface KeyboardRuntime {
  keyboardMode: KeyboardMode
  handoffServer: HandoffServer
  keyboardSettings: KeyboardSettings
}

/** The app's side of the system keyboard. */
export async function createKeyboardRuntime(
  core: CoreRuntime,
  recording: RecordingRuntime,
  { translateSelection }: Translation
): Promise<KeyboardRuntime> {
  const dependencies = { ...core.services, ...core, ...recording }
  // This can reject, so it precedes the server, which cannot be stopped.
  const keyboardSettings = await createKeyboardSettings({
    ...dependencies,
    getTerms: recording.vocabulary.getTerms,
  })
  const keyboardMode = createKeyboardMode(dependencies)
  recording.modelLibrary.store.subscribe(({ keyboardModel }, previous) => {
    if (previous.keyboardModel && !keyboardModel) void keyboardMode.turnOff()
  })
  return {
    keyboardSettings,
    keyboardMode,
    handoffServer: startHandoffServer({
      ...dependencies,
      keyboardMode,
      translateSelection,
    }),
  }
}
