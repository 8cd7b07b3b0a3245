import { isInAlphabet } from '../lexicon/alphabet'
import { findEntries } from '../lexicon/findEntries'
import type { Position } from '../position'

const INNER_CAPITAL = /\p{Ll}\p{Lu}/u
const LETTER_RUN = /(.)\1{2,}/g
/** A slip adds one letter to a double ("prettty"), so a longer run is always emphasis. */
const LONG_LETTER_RUN = /(.)\1{3}/

/** Whether the text is meant as typed, however close it is to another word. */
export function isDeliberateSpelling(
  typedText: string,
  position: Position
): boolean {
  const word = typedText.toLowerCase()
  return (
    position.context.isInsideToken ||
    !isInAlphabet(word) ||
    word.endsWith("'") ||
    INNER_CAPITAL.test(typedText) ||
    isElongatedWord(word, position) ||
    findEntries(position.lexiconSources, word).some(
      ({ isOffensive }) => isOffensive
    )
  )
}

/** "sooo", "yesss" */
function isElongatedWord(word: string, { lexiconSources }: Position): boolean {
  const plainWord = word.replace(LETTER_RUN, '$1')
  if (plainWord === word) return false
  return (
    LONG_LETTER_RUN.test(word) ||
    findEntries(lexiconSources, plainWord).some(({ isVerified }) => isVerified)
  )
}
