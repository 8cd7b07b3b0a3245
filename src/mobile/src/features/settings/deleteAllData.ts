import { deleteAllRows } from '@/database/deleteAllRows'
import type { DictationController } from '@/features/dictation/createDictationController'
import { DICTATION_AUDIO_DIRECTORY } from '@/features/dictation/storage/dictationPaths'
import type { HandoffServer } from '@/features/handoff/startHandoffServer'
import type { KeyboardMode } from '@/features/keyboardMode/createKeyboardMode'
import type { KeyboardSettings } from '@/features/keyboardSettings/createKeyboardSettings'
import type { Meetings } from '@/features/meetings/createMeetings'
import { MEETING_AUDIO_DIRECTORY } from '@/features/meetings/storage/meetingPaths'
import type { AppServices } from '@/services/AppServices'
import type { Emitter } from '@/utils/createEmitter'

/** The documents in which an extension can leave text. The app rewrites its own on `recordChanges`. */
const EXTENSION_DOCUMENT_NAMES = ['request', 'shared-text']

export interface DeletionDependencies {
  services: Pick<AppServices, 'database' | 'fileStore' | 'sharedContainer'>
  dictationController: Pick<DictationController, 'cancelAll'>
  meetings: Pick<Meetings, 'cancelAll'>
  handoffServer: HandoffServer
  keyboardMode: Pick<KeyboardMode, 'turnOff'>
  keyboardSettings: Pick<KeyboardSettings, 'resetLearnedWords'>
  recordChanges: Emitter<void>
}

/** Keeps models, language packs, settings and the subscription. It can be repeated after a failure. */
export async function deleteAllData(
  dependencies: DeletionDependencies
): Promise<void> {
  const { database, fileStore, sharedContainer } = dependencies.services

  // Every writer stops first, or its result would arrive after the deletion.
  dependencies.handoffServer.eraseResponse()
  await dependencies.keyboardMode.turnOff()
  await Promise.all([
    dependencies.dictationController.cancelAll(),
    dependencies.meetings.cancelAll(),
  ])

  // The audio goes before the rows: on a full disk, that frees the space that the commit needs.
  await fileStore.deleteFile(DICTATION_AUDIO_DIRECTORY)
  await fileStore.deleteFile(MEETING_AUDIO_DIRECTORY)
  await deleteAllRows(database)
  dependencies.recordChanges.emit()

  dependencies.keyboardSettings.resetLearnedWords()
  for (const name of EXTENSION_DOCUMENT_NAMES)
    await sharedContainer.deleteDocument(name)
}
