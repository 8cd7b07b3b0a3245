import type { EngineContext } from '../engine/types'
import type { GlideInput } from '../prediction/types'
import { memoizeLast } from '../utils/memoizeLast'
import { computeSuggestions } from './computeSuggestions'
import { deleteBackward } from './deleteBackward'
import { insertGlide, pickSuggestion } from './insertWord'
import { persistLearnedWords } from './learnedWords'
import type {
  KeyTarget,
  Suggestions,
  TypingSession,
  TypingState,
} from './types'
import { pressReturn, typeText } from './typeText'

const IDLE_STATE: TypingState = { type: 'idle' }

/** Turns keys, glides and picked suggestions into edits of the field. */
export interface TypingController extends KeyTarget {
  getSuggestions(): Suggestions
  pickSuggestion(word: string): void
  /** Returns false when `points` spell no word. */
  insertGlide(
    points: GlideInput['points'],
    applyShift: (word: string) => string
  ): boolean
  removeLearnedWord(word: string): void
}

export function createTypingController(
  context: EngineContext
): TypingController {
  const { editor, preferences, predictor } = context
  let state = IDLE_STATE
  let stateRevision = -1
  let removedWordCount = 0

  const getCachedSuggestions = memoizeLast<
    [TypingState, ...dependencies: unknown[]],
    Suggestions
  >((currentState) => computeSuggestions(context, currentState))

  const session: TypingSession = {
    context,
    getState: () =>
      stateRevision === editor.getRevision() ? state : IDLE_STATE,
    setState(nextState) {
      state = nextState
      stateRevision = editor.getRevision()
    },
    getSuggestions: () =>
      getCachedSuggestions(
        session.getState(),
        editor.getRevision(),
        editor.getSnapshot().isKnown,
        editor.getSnapshot().textAfter,
        preferences.get(),
        removedWordCount
      ),
  }

  return {
    getSuggestions: session.getSuggestions,
    typeText: (text, touch) => typeText(session, text, touch),
    deleteBackward: (unit) => deleteBackward(session, unit),
    pressReturn: () => pressReturn(session),
    pickSuggestion: (word) => pickSuggestion(session, word),
    insertGlide: (points, applyShift) =>
      insertGlide(session, points, applyShift),
    removeLearnedWord(word) {
      predictor.removeLearnedWord(word)
      removedWordCount++
      persistLearnedWords(context)
    },
  }
}
