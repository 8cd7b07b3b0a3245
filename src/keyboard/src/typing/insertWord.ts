import { getLeadingWord } from '../editor/textBoundaries'
import type { GlideInput } from '../prediction/types'
import { capitalizeWord } from '../utils/letterCase'
import { commitWord } from './commitWord'
import { locateGlidedWord } from './cursorWord'
import { recordWord } from './learnedWords'
import { isSeparator, needsCapital, needsLeadingSpace } from './punctuation'
import type { CursorWord, TypingSession } from './types'

function getReplacedWord({
  context,
  getState,
  getSuggestions,
}: TypingSession): CursorWord | null {
  const state = getState()
  return state.type === 'glided'
    ? locateGlidedWord(context.editor.getSnapshot(), state.word)
    : getSuggestions().word
}

/** Replaces the word at the cursor with `pickedWord`, or inserts it between words. */
export function pickSuggestion(
  session: TypingSession,
  pickedWord: string
): void {
  const { context } = session
  const { editor } = context
  const word = getReplacedWord(session)
  if (word === null) return

  if (word.tailLength > 0) editor.moveCursor(word.tailLength)
  const { textBefore, textAfter } = editor.getSnapshot()
  const nextCharacter = textAfter.slice(0, 1)
  const isSeparated = isSeparator(nextCharacter) && nextCharacter !== '\n'
  const trailingSpace = !isSeparated && needsLeadingSpace(pickedWord) ? ' ' : ''
  if (word.text === '') {
    const leadingSpace = needsLeadingSpace(textBefore) ? ' ' : ''
    editor.insertText(leadingSpace + pickedWord + trailingSpace)
  } else {
    editor.replaceSuffix(word.text, pickedWord + trailingSpace, '')
  }
  recordWord(context, {
    textBefore: word.textBefore,
    word: pickedWord,
    source: 'picked',
  })
  if (trailingSpace !== '') session.setState({ type: 'autoSpaced' })
}

export function insertGlide(
  session: TypingSession,
  points: GlideInput['points']
): boolean {
  const { editor, predictor } = session.context
  const { textBefore, textAfter } = editor.getSnapshot()
  const leadingSpace = needsLeadingSpace(textBefore) ? ' ' : ''
  const words = predictor.decodeGlide({
    textBefore: textBefore + leadingSpace,
    points,
  })
  if (words.length === 0) return false

  // Shift is still off after "Hi.", because the space that starts the sentence is added here.
  const startsSentence =
    leadingSpace !== '' &&
    needsCapital(
      textBefore + leadingSpace,
      session.context.state.field.capitalization
    )
  const candidates = words.map((word) =>
    session.shift.apply(startsSentence ? capitalizeWord(word) : word)
  )
  commitWord(session)
  editor.insertText(leadingSpace + candidates[0])
  if (getLeadingWord(textAfter) !== '') {
    editor.insertText(' ')
    editor.moveCursor(-1)
  }
  session.setState({
    type: 'glided',
    word: candidates[0],
    candidates: [...new Set(candidates)],
  })
  return true
}
