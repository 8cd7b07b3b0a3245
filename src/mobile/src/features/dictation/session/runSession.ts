import type { ModelSelector, SelectedModel } from '@/features/models/types'
import type { ErrorReporter } from '@/services/ErrorReporter'
import { StorageFullError } from '@/services/FileStore'
import type { SerialQueue } from '@/utils/createSerialQueue'
import type { DictationOrigin, DictationOutcome } from '../types'
import { CancellationError } from './createSessionControls'
import { DictationError } from './DictationError'
import { openDraft } from './openDraft'
import type { Draft } from './openDraft'
import { recordAudio } from './recordAudio'
import { startFormattedTranscription } from './startFormattedTranscription'
import type { FormattedTranscription } from './startFormattedTranscription'
import type { DictationDependencies, Session } from './types'

type AbortedOutcome = Extract<
  DictationOutcome,
  { status: 'canceled' | 'error' }
>

export function selectModel(
  modelSelector: ModelSelector,
  origin: DictationOrigin
): SelectedModel | null {
  return origin === 'keyboard'
    ? modelSelector.getKeyboardModel()
    : modelSelector.getActiveModel()
}

function convertErrorToOutcome(
  error: unknown,
  errorReporter: ErrorReporter
): AbortedOutcome {
  if (error instanceof CancellationError) return { status: 'canceled' }
  if (error instanceof DictationError)
    return { status: 'error', errorCode: error.code }
  // Capture and the engine throw `DictationError`, so any other error is a failed file or database write.
  if (!(error instanceof StorageFullError)) errorReporter.reportError(error)
  return { status: 'error', errorCode: 'storageFull' }
}

async function completeDraft(
  session: Session,
  draft: Draft,
  transcription: FormattedTranscription,
  sampleCount: number
): Promise<DictationOutcome> {
  session.updateProgress({ status: 'transcribing' })
  const [transcript] = await session.controls.raceCancellation(
    Promise.all([
      transcription.finish(sampleCount),
      draft.file.truncate(sampleCount),
    ])
  )
  if (transcript.text === '') {
    await draft.discard()
    return { status: 'noSpeech' }
  }
  await draft.complete(transcript)
  return {
    status: 'done',
    dictationId: session.dictationId,
    text: transcript.text,
  }
}

function abortDraft(
  draft: Draft,
  outcome: AbortedOutcome,
  partialText: string
): Promise<void> {
  if (outcome.status === 'canceled') return draft.revert()
  // After a late stop, the partial text of a failed transcription can reach past the stop.
  const hasEngineFailed =
    outcome.errorCode === 'engineFailed' || outcome.errorCode === 'modelCorrupt'
  return hasEngineFailed
    ? draft.suspend('failed', '')
    : draft.suspend('unfinished', partialText)
}

async function processDraft(
  dependencies: DictationDependencies,
  session: Session,
  enqueueRecording: SerialQueue
): Promise<DictationOutcome> {
  const { modelSelector, lifecycle, errorReporter } = dependencies
  const model = selectModel(modelSelector, session.request.origin)
  if (model === null) throw new DictationError('noModel')
  const draft = await openDraft(dependencies, session, model)
  const transcription = startFormattedTranscription(
    dependencies,
    session,
    draft,
    model
  )
  transcription.advance(draft.file.getSampleCount())

  async function collectAudio(): Promise<number> {
    if (session.mode === 'finish') {
      await draft.markRecording()
      return draft.file.getSampleCount()
    }
    return enqueueRecording(() =>
      recordAudio(dependencies, {
        session,
        draft,
        onWritten: transcription.advance,
      })
    )
  }

  try {
    const sampleCount = await collectAudio()
    return await lifecycle.runBackgroundTask(() =>
      completeDraft(session, draft, transcription, sampleCount)
    )
  } catch (error) {
    transcription.cancel()
    const outcome = convertErrorToOutcome(error, errorReporter)
    // If this fails too, the row stays `recording`, and Home still offers Resume.
    await lifecycle
      .runBackgroundTask(() =>
        abortDraft(draft, outcome, transcription.getPartialText())
      )
      .catch(errorReporter.reportError)
    return outcome
  }
}

/**
 * Never rejects. `enqueueRecording` makes a session wait until the previous
 * one has received its last samples.
 */
export function runSession(
  dependencies: DictationDependencies,
  session: Session,
  enqueueRecording: SerialQueue
): Promise<DictationOutcome> {
  return processDraft(dependencies, session, enqueueRecording).catch((error) =>
    convertErrorToOutcome(error, dependencies.errorReporter)
  )
}
