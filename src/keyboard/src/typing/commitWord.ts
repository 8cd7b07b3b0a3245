import { locateGlidedWord } from './cursorWord'
import { allowsSuggestions } from './fieldRules'
import { recordWord } from './learnedWords'
import type { AppliedCorrection, TypingSession } from './types'

/** Ends the word before the cursor: applies its pending correction and records the result. */
export function commitWord({
  context,
  getState,
  getSuggestions,
}: TypingSession): AppliedCorrection | null {
  const { editor, labels } = context
  const state = getState()
  if (state.type === 'glided' && allowsSuggestions(context.state.field)) {
    const { textBefore } = locateGlidedWord(editor.getSnapshot(), state.word)
    recordWord(context, { textBefore, word: state.word, source: 'corrected' })
  }
  if (state.type !== 'composing') return null

  const { word, correction } = getSuggestions()
  if (word === null || word.text === '' || word.tailLength > 0) return null
  const { textBefore, text } = word
  if (correction === null) {
    recordWord(context, { textBefore, word: text, source: 'typed' })
    return null
  }
  editor.replaceSuffix(text, correction, '')
  recordWord(context, { textBefore, word: correction, source: 'corrected' })
  if (context.state.environment.isScreenReaderEnabled) {
    context.emitEffect({
      type: 'announce',
      text: labels.correctedTo(correction),
    })
  }
  return {
    typedWord: text,
    characters: state.characters,
    replacement: correction,
  }
}
