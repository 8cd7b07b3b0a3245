import type { FieldType } from '../protocol/events'

export interface DictationContext {
  /** Null when the editor did not report the text. */
  textBefore: string | null
  textAfter: string | null
  fieldType: FieldType
  /** The dictation's ISO 639-1 code, or `auto`. */
  language: string
  /** See `Predictor.isCommonWord`. */
  isCommonWord: (word: string) => boolean
  /** Phrases that keep their case at the start of a dictation. */
  vocabularyPhrases?: readonly string[]
}
