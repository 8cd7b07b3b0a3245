export interface LexiconWord {
  /** In its usual case. */
  spelling: string
  probability: number
  /** Whether a spelling with capitals is also correct in lower case. */
  isAlsoLowerCase: boolean
  /** Whether a spelling list has the word. */
  isVerified: boolean
}

/** The words that follow one context in a backoff model. */
export interface Distribution {
  /** By word identifier. */
  probabilities: Map<number, number>
  backoffWeight: number
}

/** A word identifier is an index into `words`. */
export interface TrigramModel {
  words: string[]
  unigramProbabilities: number[]
  /** By the identifier of the last word. */
  bigrams: Distribution[]
  /** By the identifier of the last word, then of the word before it. */
  trigrams: Map<number, Distribution>[]
}

export const EMPTY_MODEL: TrigramModel = {
  words: [],
  unigramProbabilities: [],
  bigrams: [],
  trigrams: [],
}

export interface LexiconContent {
  words: LexiconWord[]
  isOffensive(normalizedWord: string): boolean
  /** Normalized words that sound the same. */
  homophones: [string, string][]
  trigramModel: TrigramModel
}
