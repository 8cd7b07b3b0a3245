import type { VocabularyTerm } from '@/features/formatting/applyVocabulary'
import { formatTranscript } from '@/features/formatting/formatTranscript'
import type { SelectedModel } from '@/features/models/types'
import { ModelLoadError } from '@/features/speech/types'
import type { Transcript, Transcription } from '@/features/speech/types'
import { SAMPLE_RATE } from '@/services/Microphone'
import { DictationError } from './DictationError'
import type { Draft } from './openDraft'
import type { DictationDependencies, Session } from './types'

/** At real-time decoding speed, the backlog after a segment is at most one phrase. */
const MAX_NORMAL_BACKLOG_SEC = 10

/** A transcription whose text has passed through formatting and vocabulary. */
export interface FormattedTranscription extends Transcription {
  getPartialText(): string
}

export function startFormattedTranscription(
  {
    speechPipeline,
    modelSelector,
    settingsStore,
    errorReporter,
    getTerms,
  }: DictationDependencies,
  session: Session,
  draft: Draft,
  model: SelectedModel
): FormattedTranscription {
  let partialText = ''
  let recordedSec = 0
  let terms: readonly VocabularyTerm[] = []
  // If `getTerms` rejects, the text is formatted without the vocabulary.
  const termsLoad = getTerms().then(
    (loadedTerms) => (terms = loadedTerms),
    errorReporter.reportError
  )

  function formatText({ text, language }: Transcript): string {
    return formatTranscript(text, {
      ...settingsStore.getState(),
      language,
      terms,
      isQuery: session.request.isQuery,
    })
  }

  async function classifyError(error: unknown): Promise<DictationError> {
    if (
      error instanceof ModelLoadError &&
      (await modelSelector.removeIfCorrupt(model.modelId))
    ) {
      return new DictationError('modelCorrupt')
    }
    if (!session.controls.isCanceled()) errorReporter.reportError(error)
    return new DictationError('engineFailed')
  }

  const transcription = speechPipeline.startTranscription({
    model,
    language: draft.language,
    source: draft.file,
    onProgress(progress) {
      partialText = formatText(progress)
      const decodedSec = Math.floor(progress.decodedSampleCount / SAMPLE_RATE)
      const isBehind = recordedSec - decodedSec > MAX_NORMAL_BACKLOG_SEC
      session.updateProgress({ partialText, decodedSec, isBehind })
    },
  })

  return {
    getPartialText: () => partialText,
    cancel: () => transcription.cancel(),
    advance(sampleCount) {
      transcription.advance(sampleCount)
      recordedSec = Math.floor(sampleCount / SAMPLE_RATE)
      session.updateProgress({ recordedSec })
    },
    async finish(sampleCount) {
      try {
        const transcript = await transcription.finish(sampleCount)
        await termsLoad
        return { ...transcript, text: formatText(transcript) }
      } catch (error) {
        throw await classifyError(error)
      }
    },
  }
}
