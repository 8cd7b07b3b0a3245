import type { EngineContext } from '../engine/types'
import type { GlideInput, TypedCharacter } from '../prediction/types'
import { memoizeLast } from '../utils/memoizeLast'
import { computeSuggestions } from './computeSuggestions'
import { createShift } from './createShift'
import type { Shift } from './createShift'
import { attachTouches } from './cursorWord'
import { deleteBackward } from './deleteBackward'
import { insertGlide, pickSuggestion } from './insertWord'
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
  shift: Shift
  getSuggestions(): Suggestions
  pickSuggestion(word: string): void
  /** Returns false when `points` spell no word. */
  insertGlide(points: GlideInput['points']): boolean
  /** Whether `tap`, between a letter and the space bar, more likely ends the word. Null when unknown. */
  isSpaceIntended(tap: TypedCharacter): boolean | null
}

export function createTypingController(
  context: EngineContext
): TypingController {
  const { editor, preferences, predictor } = context
  const shift = createShift(context)
  let state = IDLE_STATE
  let stateRevision = -1

  const getCachedSuggestions = memoizeLast<
    [TypingState, ...dependencies: unknown[]],
    Suggestions
  >((currentState) => computeSuggestions(context, currentState, shift))

  const session: TypingSession = {
    context,
    shift,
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
        editor.getSnapshot().textBefore,
        editor.getSnapshot().textAfter,
        shift.getState(),
        preferences.get(),
        context.state.vocabularyPhrases,
        context.state.learnedWordsRevision
      ),
  }

  return {
    shift,
    getSuggestions: session.getSuggestions,
    typeText: (text, touch) => typeText(session, text, touch),
    deleteBackward: (unit) => deleteBackward(session, unit),
    pressReturn: () => pressReturn(session),
    pickSuggestion: (word) => pickSuggestion(session, word),
    insertGlide: (points) => insertGlide(session, points),
    isSpaceIntended(tap) {
      const { word } = session.getSuggestions()
      if (word === null || word.tailLength > 0) return null
      const characters = [...attachTouches(word, session.getState()), tap]
      return predictor.isSpaceIntended({
        textBefore: word.textBefore,
        characters,
      })
    },
  }
}
