import { isInAlphabet } from '../lexicon/alphabet'
import { findEntries } from '../lexicon/findEntries'
import type { Position } from '../position'

const INNER_CAPITAL = /[a-zà-ÿ][A-ZÀ-Ý]/
const ABBREVIATION_PLURAL = /^[A-ZÀ-Ý]{2,}s$/
/** Three of a letter, or a final "hh" or "yy", which no misspelling has. */
const LETTER_RUN = /(.)\1{2,}|([hy])\2$/g
/** A slip adds one letter to a double ("prettty"), so a longer run is always emphasis. */
const LONG_LETTER_RUN = /(.)\1{3}/

/** A part of a hyphenated word need not be a word: "sci-fi". */
const MAXIMUM_FRAGMENT_LENGTH = 3

/** Whether the text is meant as typed, however close it is to another word. */
export function isDeliberateSpelling(
  typedText: string,
  position: Position
): boolean {
  const word = typedText.toLowerCase()
  const entries = findEntries(position.lexiconSources, word)
  const isPlausiblePart =
    entries.length > 0 || word.length <= MAXIMUM_FRAGMENT_LENGTH
  return (
    (position.context.isAfterHyphen && isPlausiblePart) ||
    position.context.isInsideToken ||
    !isInAlphabet(word) ||
    word.endsWith("'") ||
    INNER_CAPITAL.test(typedText) ||
    ABBREVIATION_PLURAL.test(typedText) ||
    isElongatedWord(word, position) ||
    entries.some(({ isOffensive }) => isOffensive)
  )
}

/** "sooo", "heyy" */
function isElongatedWord(word: string, { lexiconSources }: Position): boolean {
  const plainWord = word.replace(LETTER_RUN, '$1$2')
  if (plainWord === word) return false
  return (
    LONG_LETTER_RUN.test(word) ||
    findEntries(lexiconSources, plainWord).some(({ isVerified }) => isVerified)
  )
}
