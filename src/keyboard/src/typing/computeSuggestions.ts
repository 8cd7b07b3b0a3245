import type { EngineContext } from '../engine/types'
import { MAXIMUM_WORD_LENGTH } from '../prediction/lexicon/alphabet'
import type { Shift } from './createShift'
import { attachTouches, findCursorWord } from './cursorWord'
import { allowsSuggestions } from './fieldRules'
import { isInsideAddress } from './punctuation'
import type { CursorWord, Suggestion, Suggestions, TypingState } from './types'

const SUGGESTION_COUNT = 3

const NO_SUGGESTIONS: Suggestions = {
  word: null,
  correction: null,
  candidates: [],
  items: [],
}

function isSafeCorrection(word: CursorWord, correction: string): boolean {
  // Digits mark a code or an ordinal, and a final apostrophe may close a quotation.
  if (word.tailLength > 0 || /\d|['’]$/.test(word.text)) return false
  return correction !== word.text
}

function listCandidates(
  candidates: string[],
  excludedWords: (string | null)[]
): Suggestion[] {
  return candidates
    .filter((word) => !excludedWords.includes(word))
    .map((word) => ({ word, kind: 'candidate' }))
}

function listItems(
  { predictor }: EngineContext,
  typedWord: string,
  correction: string | null,
  candidates: string[]
): Suggestion[] {
  const typedItem: Suggestion = { word: typedWord, kind: 'typed' }
  const candidateItems = listCandidates(candidates, [typedWord, correction])
  if (correction !== null)
    return [
      { word: correction, kind: 'correction' },
      typedItem,
      ...candidateItems,
    ]
  if (typedWord === '') return candidateItems
  // An unknown word keeps a slot so that a tap can learn it, and a learned one so that it can be removed.
  const isKnownPrefix = candidates.some((word) =>
    word.toLowerCase().startsWith(typedWord.toLowerCase())
  )
  const typedRank =
    isKnownPrefix && !predictor.isLearnedWord(typedWord) ? SUGGESTION_COUNT : 1
  return [
    ...candidateItems.slice(0, typedRank),
    typedItem,
    ...candidateItems.slice(typedRank),
  ]
}

function predictSuggestions(
  context: EngineContext,
  word: CursorWord,
  state: TypingState,
  shift: Shift
): Suggestions {
  const prediction = context.predictor.predictWord({
    textBefore: word.textBefore,
    characters: attachTouches(word, state),
  })
  const proposal = prediction.correction
  const candidates =
    word.text === ''
      ? [...new Set(prediction.candidates.map(shift.apply))]
      : prediction.candidates
  const shouldCorrect =
    proposal !== null &&
    state.type === 'composing' &&
    context.preferences.get().typingOptions.autocorrect &&
    isSafeCorrection(word, proposal)
  const correction = shouldCorrect ? proposal : null
  const items = listItems(context, word.text, correction, candidates).slice(
    0,
    SUGGESTION_COUNT
  )
  return { word, correction, candidates, items }
}

export function computeSuggestions(
  context: EngineContext,
  state: TypingState,
  shift: Shift
): Suggestions {
  const snapshot = context.editor.getSnapshot()
  // Replacing a word requires text that the host can verify.
  if (!snapshot.isKnown || snapshot.selectedText !== '') return NO_SUGGESTIONS
  if (state.type === 'glided') {
    const items = listCandidates(state.candidates, [state.word]).slice(
      0,
      SUGGESTION_COUNT
    )
    return { ...NO_SUGGESTIONS, candidates: state.candidates, items }
  }
  if (!allowsSuggestions(context.state.field)) return NO_SUGGESTIONS
  const word = findCursorWord(snapshot)
  if (
    word.text.length > MAXIMUM_WORD_LENGTH ||
    isInsideAddress(word.textBefore)
  ) {
    return NO_SUGGESTIONS
  }

  return predictSuggestions(context, word, state, shift)
}
