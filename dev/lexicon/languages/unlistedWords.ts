import { normalizeWord } from '@orbquill/keyboard/prediction/lexicon/alphabet'
import { readScowl } from '../sources/scowl'
import type { LexiconWord } from '../types'
import { MAXIMUM_ABBREVIATION_LENGTH, chooseEnglishCase } from './englishCase'
import { createTypoDetector } from './typos'

/** Below this, most unlisted words are foreign or misspelled. */
const MINIMUM_PROBABILITY = 3e-7
/** Shorter halves of a word are frequent words by chance. */
const MINIMUM_HALF_LENGTH = 3

/** The word as it is typed without accents, ligatures, apostrophes and hyphens. */
function simplifyWord(word: string): string {
  return word
    .replaceAll('œ', 'oe')
    .replaceAll('ß', 'ss')
    .normalize('NFD')
    .replace(/[^a-z]/g, '')
}

/** Whether the word is rarer than its two halves would be side by side by chance: "porfavor". */
function isMissedSpace(
  word: string,
  frequencies: Map<string, number>
): boolean {
  const getProbability = (text: string): number => frequencies.get(text) ?? 0
  for (
    let index = MINIMUM_HALF_LENGTH;
    index <= word.length - MINIMUM_HALF_LENGTH;
    index++
  ) {
    if (
      getProbability(word.slice(0, index)) * getProbability(word.slice(index)) >
      getProbability(word)
    )
      return true
  }
  return false
}

/** The frequent names, loanwords and slang that `listedWords` lacks. */
export function listUnlistedWords(
  frequencies: Map<string, number>,
  listedWords: LexiconWord[],
  guessSpelling: (word: string) => string = (word) => word
): LexiconWord[] {
  const listedForms = new Set(
    listedWords
      .map(({ spelling }) => normalizeWord(spelling))
      .flatMap((word) =>
        [word, word.replace(/[äöü]/g, '$&e')].map(simplifyWord)
      )
  )
  const isProbableTypo = createTypoDetector(frequencies)
  const scowl = readScowl()
  return [...frequencies]
    .filter(
      ([word, probability]) =>
        probability >= MINIMUM_PROBABILITY &&
        word.length > 1 &&
        !listedForms.has(simplifyWord(word)) &&
        !isProbableTypo(word) &&
        !isMissedSpace(word, frequencies)
    )
    .map(([word, probability]) => ({
      // Most names have the same capitals in every language.
      spelling:
        word.length > MAXIMUM_ABBREVIATION_LENGTH && scowl.has(word)
          ? chooseEnglishCase(word, 1, scowl).spelling
          : guessSpelling(word),
      probability,
      isAlsoLowerCase: true,
      isVerified: false,
    }))
}
