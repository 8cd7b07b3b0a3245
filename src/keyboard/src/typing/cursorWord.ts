import type { EditorSnapshot } from '../editor/editorSnapshot'
import { getLeadingWord, getTrailingWord } from '../editor/textBoundaries'
import type { TypedCharacter } from '../prediction/types'
import { needsLeadingSpace } from './punctuation'
import type { CursorWord, TypingState } from './types'

export function findCursorWord({
  textBefore,
  textAfter,
}: EditorSnapshot): CursorWord {
  const head = getTrailingWord(textBefore)
  const tail = getLeadingWord(textAfter)
  const text = head + tail
  // A word picked directly after punctuation gets a space in front of it.
  const space = text === '' && needsLeadingSpace(textBefore) ? ' ' : ''
  return {
    textBefore: textBefore.slice(0, textBefore.length - head.length) + space,
    text,
    tailLength: tail.length,
  }
}

/** `text` is the word that a glide just inserted before the cursor. */
export function locateGlidedWord(
  { textBefore }: EditorSnapshot,
  text: string
): CursorWord {
  return { textBefore: textBefore.slice(0, -text.length), text, tailLength: 0 }
}

/** Pairs the end of `word` with the touches that typed it. */
export function attachTouches(
  word: CursorWord,
  state: TypingState
): TypedCharacter[] {
  const typed =
    state.type === 'composing' && word.tailLength === 0 ? state.characters : []
  const offset = word.text.length - typed.length
  return word.text
    .split('')
    .map(
      (character, index) => typed[index - offset] ?? { character, touch: null }
    )
}
