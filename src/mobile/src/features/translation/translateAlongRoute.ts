import type {
  LocalTranslationModel,
  SentenceTranslator,
} from '@/services/Translator'
import { splitSegments } from './text/splitSegments'
import { translateSegment } from './text/translateSegment'

/** Fits the transcript of a meeting of nearly two hours. */
export const MAX_TEXT_LENGTH = 100_000

/** Loads `model` and runs `task` with it. */
export type ModelRunner = <Result>(
  model: LocalTranslationModel,
  task: (translator: SentenceTranslator) => Promise<Result>
) => Promise<Result>

export interface TranslationProgress {
  /** From 0 to 1. */
  fraction: number
  /** The start of the translation. Empty during the translation into the pivot language. */
  partialText: string
}

export interface TranslationOptions {
  signal?: AbortSignal
  onProgress?(progress: TranslationProgress): void
}

export class TranslationCanceledError extends Error {
  override name = 'TranslationCanceledError'
}

function throwIfCanceled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TranslationCanceledError('signal was aborted')
}

async function translateSegments(
  translator: SentenceTranslator,
  segments: string[],
  { signal, onProgress }: TranslationOptions
): Promise<string> {
  let translation = ''
  for (const [index, segment] of segments.entries()) {
    throwIfCanceled(signal)
    translation += await translateSegment(translator, segment)
    onProgress?.({
      fraction: (index + 1) / segments.length,
      partialText: translation,
    })
  }
  return translation
}

/** Passes the whole text through each model in turn, so that only one is in memory. */
export async function translateAlongRoute(
  runWithModel: ModelRunner,
  models: LocalTranslationModel[],
  text: string,
  { signal, onProgress }: TranslationOptions = {}
): Promise<string> {
  let translation = text
  for (const [index, model] of models.entries()) {
    throwIfCanceled(signal)
    const segments = splitSegments(translation, model.sourceLanguage)
    const reportProgress = ({
      fraction,
      partialText,
    }: TranslationProgress): void =>
      onProgress?.({
        fraction: (index + fraction) / models.length,
        partialText: index === models.length - 1 ? partialText : '',
      })
    translation = await runWithModel(model, (translator) =>
      translateSegments(translator, segments, {
        signal,
        onProgress: reportProgress,
      })
    )
  }
  return translation
}
