import { openRecordingFile } from '@/features/audio/openRecordingFile'
import type { RecordingFile } from '@/features/audio/openRecordingFile'
import { countWords } from '@/features/formatting/countWords'
import type { SelectedModel } from '@/features/models/types'
import { SAMPLE_RATE } from '@/services/Microphone'
import type { Dictation } from '../dictationSchema'
import { resolveLanguage } from '../dictationSettings'
import { getDictationAudioPath } from '../storage/dictationPaths'
import { CancellationError } from './createSessionControls'
import type { DictationDependencies, Session } from './types'

/** A running dictation's row and audio file, which change together. */
export interface Draft {
  file: RecordingFile
  language: string
  /**
   * Stores the status `recording`. The next launch recovers such a row, and History hides
   * it, so that it cannot be deleted while a session will write it again.
   */
  markRecording(): Promise<void>
  /** Stores the text, then deletes the audio. */
  complete(result: Pick<Dictation, 'text' | 'language'>): Promise<void>
  /** Keeps the audio for Resume or Retry. */
  suspend(status: 'unfinished' | 'failed', partialText: string): Promise<void>
  /** Undoes this session. Audio from earlier sessions stays. */
  revert(): Promise<void>
  discard(): Promise<void>
}

function createPrivateDraft(file: RecordingFile, language: string): Draft {
  return {
    file,
    language,
    // With no row, the next launch deletes the audio if the process dies.
    markRecording: () => Promise.resolve(),
    complete: file.delete,
    suspend: file.delete,
    revert: file.delete,
    discard: file.delete,
  }
}

function createStoredDraft(
  {
    repository,
    accessStore,
    errorReporter: { reportError },
    findCurrentPlace,
  }: DictationDependencies,
  dictation: Dictation,
  file: RecordingFile
): Draft {
  const initialSampleCount = file.getSampleCount()

  function createRevision(
    status: Dictation['status'],
    text: string
  ): Dictation {
    return {
      ...dictation,
      status,
      text,
      wordCount: countWords(text),
      durationSec: file.getSampleCount() / SAMPLE_RATE,
      audioPath: status === 'done' ? null : getDictationAudioPath(dictation.id),
      updatedAt: new Date().toISOString(),
    }
  }

  async function attachPlace(): Promise<void> {
    const place = await findCurrentPlace()
    if (place) await repository.setPlace(dictation.id, place)
  }

  async function discard(): Promise<void> {
    await repository.deleteDictation(dictation.id)
  }

  return {
    file,
    language: dictation.language,
    discard,
    async markRecording() {
      await repository.storeDictation(
        createRevision('recording', dictation.text)
      )
      if (initialSampleCount === 0) attachPlace().catch(reportError)
    },
    async complete({ text, language }) {
      const isSaved = accessStore.getState().isEntitled
      await repository.storeResult({
        ...createRevision('done', text),
        language,
        isSaved,
      })
      // The text is committed. If the deletion fails, the next launch deletes the file.
      await file.delete().catch(reportError)
    },
    async suspend(status, partialText) {
      if (file.getSampleCount() === 0) return discard()
      await repository.storeDictation(
        createRevision(status, partialText || dictation.text)
      )
    },
    async revert() {
      if (initialSampleCount === 0) return discard()
      await file.truncate(initialSampleCount)
      const status = dictation.status === 'failed' ? 'failed' : 'unfinished'
      await repository.storeDictation(createRevision(status, dictation.text))
    },
  }
}

function createEmptyDictation(
  { dictationId, request }: Session,
  modelId: string,
  defaultLanguage: string
): Dictation {
  const createdAt = new Date().toISOString()
  return {
    id: dictationId,
    text: '',
    createdAt,
    updatedAt: createdAt,
    durationSec: 0,
    modelId,
    language: request.language ?? defaultLanguage,
    sourceApp: request.sourceApp ?? null,
    status: 'recording',
    audioPath: null,
    placeId: null,
    lat: null,
    lon: null,
    wordCount: 0,
    isSaved: true,
  }
}

export async function openDraft(
  dependencies: DictationDependencies,
  session: Session,
  model: SelectedModel
): Promise<Draft> {
  const { repository, settingsStore, fileStore } = dependencies
  const { modelId } = model
  const dictation =
    session.mode === 'new'
      ? createEmptyDictation(
          session,
          modelId,
          settingsStore.getState().language
        )
      : await repository.getDictation(session.dictationId)
  // The dictation was deleted or completed after Resume was offered.
  if (dictation === null || dictation.status === 'done')
    throw new CancellationError()

  const language = resolveLanguage(dictation.language, model)
  const file = await openRecordingFile(
    fileStore,
    getDictationAudioPath(dictation.id)
  )
  return session.request.isPrivate
    ? createPrivateDraft(file, language)
    : createStoredDraft(dependencies, { ...dictation, modelId, language }, file)
}
