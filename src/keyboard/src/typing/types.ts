import type { EngineContext } from '../engine/types'
import type { TypedCharacter } from '../prediction/types'
import type { Shift } from './createShift'

/** Receives what the keys type: the field, or the emoji search. */
export interface KeyTarget {
  typeText(text: string, touch: TypedCharacter['touch']): void
  deleteBackward(unit: 'grapheme' | 'word'): void
  pressReturn(): void
}

/** The last typing action. Any other change to the text or the cursor resets it to `idle`. */
export type TypingState =
  | { type: 'idle' }
  /** `characters` are the end of the word before the cursor. */
  | { type: 'composing'; characters: TypedCharacter[] }
  | {
      type: 'separated'
      separator: string
      timeMs: number
      correction: AppliedCorrection | null
    }
  /** A suggestion was picked, and the space after it is provisional. */
  | { type: 'autoSpaced' }
  /** The space after `word` is added when the next word starts. */
  | { type: 'glided'; word: string; candidates: string[] }

export interface AppliedCorrection {
  typedWord: string
  characters: TypedCharacter[]
  replacement: string
}

export interface TypingSession {
  context: EngineContext
  shift: Shift
  getState(): TypingState
  /** Call it after the action's edits: the state is tied to the editor's revision. */
  setState(state: TypingState): void
  getSuggestions(): Suggestions
}

/** The word that the cursor touches. It is empty between words. */
export interface CursorWord {
  textBefore: string
  text: string
  /** The length of the word's part after the cursor. */
  tailLength: number
}

export interface Suggestion {
  word: string
  /** `correction` is applied by the next separator. `typed` keeps the word as it is. */
  kind: 'typed' | 'correction' | 'candidate'
}

export interface Suggestions {
  /** Null where words are neither predicted nor learned. */
  word: CursorWord | null
  correction: string | null
  /** The decoder's ranking. */
  candidates: string[]
  /** What the bar shows, most prominent first. */
  items: Suggestion[]
}
