import { openRecordingFile } from '@/features/audio/openRecordingFile'
import { deleteUnreferencedFiles } from '@/features/audio/recordingDirectory'
import type { FileStore } from '@/services/FileStore'
import { SAMPLE_RATE } from '@/services/Microphone'
import {
  DICTATION_AUDIO_DIRECTORY,
  getDictationAudioPath,
} from './dictationPaths'
import type { DictationRepository } from './createDictationRepository'

/** Repairs what a killed process left behind. No dictation may be running. */
export async function recoverDictations(
  repository: DictationRepository,
  fileStore: FileStore
): Promise<void> {
  const dictations = await repository.listIncompleteDictations()

  const referencedPaths = new Set(
    dictations.map(({ id }) => getDictationAudioPath(id))
  )
  await deleteUnreferencedFiles(
    fileStore,
    DICTATION_AUDIO_DIRECTORY,
    referencedPaths
  )

  for (const dictation of dictations) {
    if (dictation.status !== 'recording') continue
    const file = await openRecordingFile(
      fileStore,
      getDictationAudioPath(dictation.id)
    )
    const durationSec = file.getSampleCount() / SAMPLE_RATE
    if (durationSec === 0) {
      await repository.deleteDictation(dictation.id)
    } else {
      await repository.storeDictation({
        ...dictation,
        status: 'unfinished',
        durationSec,
      })
    }
  }
}
