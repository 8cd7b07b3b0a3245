import { isAlphanumeric, isWordCharacter } from '../editor/textBoundaries'
import { MAXIMUM_WORD_LENGTH } from '../prediction/lexicon/alphabet'
import type { TypedCharacter } from '../prediction/types'
import { commitWord } from './commitWord'
import { acceptsPeriod, attachesToWord, isSeparator } from './punctuation'
import type { TypingSession } from './types'

/** Two spaces further apart than this are meant as two spaces. */
const DOUBLE_SPACE_TIMEOUT_MS = 1100

function isDoubleSpace({ context, getState }: TypingSession): boolean {
  const state = getState()
  const { field, timeMs } = context.state
  const { isKnown, textBefore } = context.editor.getSnapshot()
  return (
    state.type === 'separated' &&
    timeMs - state.timeMs <= DOUBLE_SPACE_TIMEOUT_MS &&
    field.type === 'text' &&
    field.allowsCorrection &&
    isKnown &&
    acceptsPeriod(textBefore)
  )
}

function typeSeparator(session: TypingSession, separator: string): void {
  const { editor, preferences, state } = session.context
  const isAutoSpaced = session.getState().type === 'autoSpaced'
  if (
    isAutoSpaced &&
    attachesToWord(separator, preferences.getLayoutLanguage())
  ) {
    editor.replaceSuffix(' ', `${separator} `, separator)
    session.setState({ type: 'autoSpaced' })
  } else if (separator === ' ' && isDoubleSpace(session)) {
    editor.replaceSuffix(' ', '. ', ' ')
  } else {
    const correction = commitWord(session)
    // A space typed after an automatic space only confirms it.
    if (!isAutoSpaced || separator !== ' ') editor.insertText(separator)
    session.setState({
      type: 'separated',
      separator,
      timeMs: state.timeMs,
      correction,
    })
  }
}

/** Text directly after "exmpl." or "htp:" shows that the corrected word began an address. */
function restoreAddressStart({ context, getState }: TypingSession): void {
  const state = getState()
  if (state.type !== 'separated' || state.correction === null) return
  const { separator, correction } = state
  if (separator === '.' || separator === ':') {
    context.editor.replaceSuffix(
      correction.replacement + separator,
      correction.typedWord + separator,
      ''
    )
  }
}

function typeWordCharacter(
  session: TypingSession,
  typed: TypedCharacter
): void {
  const state = session.getState()
  if (state.type === 'glided' && isAlphanumeric(typed.character))
    typeSeparator(session, ' ')
  session.context.editor.insertText(typed.character)
  const earlierCharacters =
    state.type === 'composing'
      ? state.characters.slice(-MAXIMUM_WORD_LENGTH)
      : []
  session.setState({
    type: 'composing',
    characters: [...earlierCharacters, typed],
  })
}

export function typeText(
  session: TypingSession,
  text: string,
  touch: TypedCharacter['touch']
): void {
  if (isSeparator(text)) return typeSeparator(session, text)
  if (isAlphanumeric(text) || text === '/') restoreAddressStart(session)
  if (text.length === 1 && isWordCharacter(text)) {
    typeWordCharacter(session, { character: text, touch })
  } else {
    session.context.editor.insertText(text)
  }
}

export function pressReturn(session: TypingSession): void {
  const { editor, state } = session.context
  const correction = commitWord(session)
  const insertsLineBreak = state.field.returnAction === 'newline'
  editor.performReturn(insertsLineBreak)
  if (insertsLineBreak) {
    session.setState({
      type: 'separated',
      separator: '\n',
      timeMs: state.timeMs,
      correction,
    })
  }
}
