import { getTrailingToken } from '../editor/textBoundaries'
import { isSecretField } from './fieldRules'
import { recordRevertedCorrection } from './learnedWords'
import type { TypingSession } from './types'

/** The last token of `text` with the whitespace after it. */
function getDeletableWord(text: string): string {
  const trimmedText = text.trimEnd()
  return text.slice(trimmedText.length - getTrailingToken(trimmedText).length)
}

/** One backspace. Directly after a correction or a glide, it undoes that action. */
export function deleteBackward(
  { context, getState, setState }: TypingSession,
  unit: 'grapheme' | 'word'
): void {
  const { editor } = context
  const state = getState()
  const { isKnown, textBefore, selectedText } = editor.getSnapshot()
  // A password field reports bullets, or nothing, in place of its text.
  const canVerifyText =
    isKnown &&
    textBefore !== '' &&
    selectedText === '' &&
    !isSecretField(context.state.field)

  if (!canVerifyText) {
    editor.deleteBackward()
  } else if (state.type === 'separated' && state.correction !== null) {
    const { typedWord, characters, replacement } = state.correction
    editor.replaceSuffix(replacement + state.separator, typedWord, '')
    recordRevertedCorrection(context, typedWord)
    setState({ type: 'composing', characters })
  } else if (state.type === 'glided') {
    editor.replaceSuffix(state.word, '', '')
  } else if (unit === 'word') {
    editor.replaceSuffix(getDeletableWord(textBefore), '', '')
  } else {
    editor.deleteBackward()
    if (state.type === 'composing' && state.characters.length > 1) {
      setState({ type: 'composing', characters: state.characters.slice(0, -1) })
    }
  }
}
