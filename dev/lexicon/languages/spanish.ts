import type { LexiconWord } from '../types'
import { listCheckedWords } from './checkedWords'
import { listUnlistedWords } from './unlistedWords'

const PRONOUN = '(?:me|te|se|nos|os|l[aeo]s?)'
/** Verbs with attached pronouns, written with the accent that each form requires. */
const PRONOUN_FORMS = [
  `^(.+[aei]r)${PRONOUN}$`,
  `^(.+[áéí]r)${PRONOUN}{2}$`,
  `^(.+[áé]ndo)${PRONOUN}{1,2}$`,
  `^(.*[áéíóú][^aeiou]+[ae]n?)${PRONOUN}{1,2}$`,
].map((pattern) => new RegExp(pattern))

export function listSpanishWords(
  frequencies: Map<string, number>
): LexiconWord[] {
  const words = listCheckedWords('es', frequencies)
  const spellings = new Set(words.map(({ spelling }) => spelling))
  // The spelling list has pronoun forms for only some verbs.
  for (const [word, probability] of frequencies) {
    const verbs = PRONOUN_FORMS.flatMap(
      (pattern) => pattern.exec(word)?.[1] ?? []
    )
    if (
      !spellings.has(word) &&
      verbs.some((verb) => spellings.has(removeAcuteAccent(verb)))
    ) {
      words.push({
        spelling: word,
        probability,
        isAlsoLowerCase: true,
        isVerified: true,
      })
    }
  }
  return [...words, ...listUnlistedWords(frequencies, words)]
}

function removeAcuteAccent(word: string): string {
  return word.normalize('NFD').replace('\u0301', '').normalize('NFC')
}
