import type { EngineOptions } from './WhisperBinding'

export type DecodeOptions = Omit<EngineOptions, 'maxThreads'>

/** Whisper encodes 1,500 positions, or 30 s, unless `audioCtx` reduces them. */
const POSITIONS_PER_SECOND = 50

/** Flash attention pads the context to a multiple of this, and reads the padding unmasked. */
const CONTEXT_STEP = 256

/** At 512 positions the models mishear more, and Micro repeats three segments in ten. */
const MIN_CONTEXT = 768

/** The largest context that needs no padding. */
const MAX_CONTEXT = 1280

/** With less silence after the speech, the models miss its end and start over. */
const TRAILING_SILENCE_SEC = 3

/** A fifth more CPU time than greedy decoding, for over a point of word error rate. */
const BEAM_OPTIONS = { beamSize: 3, bestOf: 3 }

/** Stops a repetition loop early. Fast speech in `COMPACT_LANGUAGES` stays below it. */
const MAX_TOKENS_PER_SECOND = 10
const EXTRA_TOKEN_COUNT = 4

/**
 * Other languages can need several tokens per letter, and so more than one pass can write.
 * They keep their timestamps, from which the engine continues.
 */
const COMPACT_LANGUAGES = ['en', 'fr', 'de', 'es']

function getAudioContext(durationSec: number): number {
  const positionCount =
    (durationSec + TRAILING_SILENCE_SEC) * POSITIONS_PER_SECOND
  return Math.max(
    MIN_CONTEXT,
    Math.ceil(positionCount / CONTEXT_STEP) * CONTEXT_STEP
  )
}

/** The first attempt, with the smallest context that holds the audio. */
export function getFastOptions(
  language: string,
  durationSec: number
): DecodeOptions {
  const options = {
    ...BEAM_OPTIONS,
    language,
    audioCtx: getAudioContext(durationSec),
  }
  if (!COMPACT_LANGUAGES.includes(language)) return options
  return {
    ...options,
    noTimestamps: true,
    temperatureInc: 0,
    maxTokens:
      Math.ceil(durationSec * MAX_TOKENS_PER_SECOND) + EXTRA_TOKEN_COUNT,
  }
}

/** The second attempt, with timestamps and the engine's temperature fallback. */
export function getFallbackOptions(language: string): DecodeOptions {
  return { ...BEAM_OPTIONS, language, audioCtx: MAX_CONTEXT }
}
