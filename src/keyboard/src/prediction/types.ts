import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'

/** Returns a bundled read-only file, or null when it does not exist. */
export type ResourceReader = (name: string) => Uint8Array | null

/** In key units: x in key pitches, y in row pitches, from the top left of the first letter key. */
export interface KeyPoint {
  x: number
  y: number
}

export interface KeyGeometry {
  /** The center of each letter key, by its lower-case character. */
  keyCenters: Record<string, KeyPoint>
  spaceBar: { left: number; right: number; y: number }
}

export interface TypedCharacter {
  /** As it appears in the field, with its case. */
  character: string
  /** Null for a long press, a screen reader activation, or text already in the field. */
  touch: (KeyPoint & { timeMs: number }) | null
}

export interface WordInput {
  /** The text before the word. Only its end is read. */
  textBefore: string
  /** Empty to predict the next word. */
  characters: TypedCharacter[]
}

export interface GlideInput {
  /** The text before the word. Only its end is read. */
  textBefore: string
  /** The finger's path, from touch down to touch up. */
  points: (KeyPoint & { timeMs: number })[]
}

export interface Prediction {
  /** What a separator replaces the typed word with. Null keeps the word. May contain a space. */
  correction: string | null
  /** Corrections and completions, best first, cased for insertion. At most 5. */
  candidates: string[]
}

export interface CommittedWord {
  textBefore: string
  word: string
  /** `typed`: kept at a separator. `corrected`: autocorrected. `picked`: tapped in the bar. */
  source: 'typed' | 'corrected' | 'picked'
}

export interface Predictor {
  /** One or two languages, the layout's language first. */
  setLanguages(languages: KeyboardLanguage[]): void
  setGeometry(geometry: KeyGeometry): void
  /** Phrases that are suggested and never corrected. */
  setVocabulary(phrases: string[]): void
  /** Forgets which corrections were reverted in the previous field. */
  startField(options: { allowsLearning: boolean }): void

  /** Called after every key press. Reuses its work when `input` extends the previous one. */
  predictWord(input: WordInput): Prediction
  /**
   * Whether the last character of `input`, a touch near the top edge of the space bar given as
   * the nearest letter, was meant for the space bar.
   */
  isSpaceIntended(input: WordInput): boolean
  /** The words that a glide may spell, best first, in their dictionary case. At most 5. */
  decodeGlide(input: GlideInput): string[]
  /** Whether `word` is ordinarily written in lower case: true for "Call", false for "Paris" and unknown words. */
  isCommonWord(word: string): boolean

  recordWord(committedWord: CommittedWord): void
  /** The user undid the correction that `recordWord` last reported. */
  recordRevertedCorrection(typedWord: string): void
  isLearnedWord(word: string): boolean
  removeLearnedWord(word: string): void
  resetLearnedWords(): void
  /** The learned words to persist, or null when they have not changed since the last call. */
  takeLearnedWordsSnapshot(): string | null
}

export interface PredictorOptions {
  readResource: ResourceReader
  /** An earlier snapshot. Null or malformed content starts with nothing learned. */
  learnedWordsSnapshot: string | null
}
