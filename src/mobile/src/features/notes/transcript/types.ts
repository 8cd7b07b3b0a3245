import type { CueMatch } from '../cueMatching'
import type { Cue } from '../languages/types'
import type { Language } from '../languages/loadLanguage'
import type { NoteItem } from '../types'

export interface Word {
  /** What cue phrases match: the normalized word, `@name` or `@number`. */
  symbol: string
  /** The stem of a content word; null for a stop word. */
  term: string | null
  startsClause: boolean
}

/** `text` is ready to show. `words` also holds the opening markers that `text` omits. */
export interface Sentence extends NoteItem {
  words: Word[]
  /** The index in `words` at which `text` begins. */
  bodyIndex: number
  wordCount: number
  terms: Set<string>
  matches: CueMatch[]
  cues: Set<Cue>
  isQuestion: boolean
  /** False when the speaker broke off. */
  isComplete: boolean
  /** False when `text` lacks its final mark or probably keeps a false start. */
  isFluent: boolean
}

/** How a meeting uses a term. These counts replace a model of its topic. */
export interface TermUsage {
  /** Mentions in a noun phrase with a determiner. */
  nounCount: number
  /** Mentions in a sentence that proposes or chooses something. */
  debateCount: number
  /** Mentions in a sentence that runs the meeting or schedules work. */
  procedureCount: number
}

export interface Transcript {
  language: Language | null
  sentences: Sentence[]
  /** For each sentence, the number of words before it. */
  wordOffsets: number[]
  wordCount: number
  /** For each term and each pair of adjacent terms, the indices of the sentences that hold it. */
  termIndex: Map<string, number[]>
  termUsage: Map<string, TermUsage>
}
