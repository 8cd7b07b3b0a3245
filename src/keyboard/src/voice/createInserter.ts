import type {
  DictationResult,
  TranslationResult,
} from '@orbquill/contracts/handoff'
import { countGraphemes } from 'unicode-segmenter/grapheme'
import type { EngineContext } from '../engine/types'
import { planInsertion } from './planInsertion'
import type { Insertion } from './planInsertion'

export interface Inserter {
  insertResult(result: DictationResult | TranslationResult): void
  /** True until the text or the cursor changes. */
  canUndo(): boolean
  undoInsertion(): void
}

export function createInserter({
  state,
  startEvent,
  editor,
  predictor,
  emitEffect,
}: EngineContext): Inserter {
  let lastInsertion: {
    text: string
    replacedText: string
    revision: number
  } | null = null

  function planDictation({
    pendingText,
    language,
  }: DictationResult): Insertion {
    const { isKnown, textBefore, textAfter } = editor.getSnapshot()
    return planInsertion(pendingText, {
      textBefore: isKnown ? textBefore : null,
      textAfter: isKnown ? textAfter : null,
      fieldType: state.field.type,
      language,
      isCommonWord: (word) => predictor.isCommonWord(word),
      vocabularyPhrases: state.vocabularyPhrases,
    })
  }

  /** Returns the replaced text, or null when it was a selection that could not be read. */
  function applyInsertion({ replacedSuffix, text }: Insertion): string | null {
    const { selectedText } = editor.getSnapshot()
    if (replacedSuffix === '' || selectedText !== '') {
      editor.insertText(text)
      return selectedText
    }
    editor.replaceSuffix(replacedSuffix, text, text)
    return replacedSuffix
  }

  function canUndo(): boolean {
    return (
      lastInsertion?.revision === editor.getRevision() &&
      editor.getSnapshot().isKnown
    )
  }

  return {
    canUndo,
    insertResult(result) {
      const insertion =
        result.status === 'transcribed'
          ? planDictation(result)
          : { replacedSuffix: '', text: result.pendingText }
      // Inserting an empty string would delete a selection.
      if (insertion.text === '') return
      const replacedText = applyInsertion(insertion)
      if (replacedText === null) return
      lastInsertion = {
        text: insertion.text,
        replacedText,
        revision: editor.getRevision(),
      }
      // If the field shortened or rewrote the text, its report changes the revision.
      emitEffect({ type: 'readEditor' })
    },
    undoInsertion() {
      if (lastInsertion === null || !canUndo()) return
      const { text, replacedText } = lastInsertion
      const canHostVerify =
        startEvent.platform === 'android' ||
        editor.getSnapshot().textBefore.length >= text.length
      if (canHostVerify) return editor.replaceSuffix(text, replacedText, '')
      // iOS shows only the end of a long text. That end was verified after the insertion.
      for (let count = countGraphemes(text); count > 0; count--)
        editor.deleteBackward()
      if (replacedText !== '') editor.insertText(replacedText)
    },
  }
}
