import { capitalizeWord } from '@orbquill/keyboard/prediction/letterCase'
import { readGermanLemmas } from '../sources/germanDictionaries'
import { foldWord } from '../sources/wordFrequencies'
import type { LexiconWord } from '../types'
import { listUnlistedWords } from './unlistedWords'

/** "Haus" is also a form of "hausen", but far more frequent than all of that verb's other forms. */
const NOUN_FREQUENCY_RATIO = 3
/** Shorter parts match by chance. */
const MINIMUM_COMPOUND_PART_LENGTH = 4
const ADVERB_OR_ADJECTIVE =
  /(?:weise|mals?|wärts|falls|maßen|seits|(?:lich|isch|ig|bar|end|iert)(?:e[mnrs]?)?|ieren)$/

/** By `foldWord`. */
type Spellings = Map<string, string>

export function listGermanWords(
  frequencies: Map<string, number>
): LexiconWord[] {
  const nouns = indexSpellings(readGermanLemmas('words'))
  const otherLemmas = [
    ...readGermanLemmas('verbs'),
    ...readGermanLemmas('adjectives'),
  ]
  const others = indexSpellings(otherLemmas)
  const lowerCaseFrequencies = sumUnambiguousForms(
    otherLemmas,
    nouns,
    frequencies
  )

  const words: LexiconWord[] = []
  for (const [word, probability] of frequencies) {
    const isNoun =
      probability > NOUN_FREQUENCY_RATIO * (lowerCaseFrequencies.get(word) ?? 0)
    const spelling =
      (isNoun ? nouns.get(word) : undefined) ??
      others.get(word) ??
      spellCompound(word, nouns, others)
    if (spelling)
      words.push({
        spelling,
        probability,
        isAlsoLowerCase: others.has(word),
        isVerified: true,
      })
  }
  const guessSpelling = (word: string): string =>
    ADVERB_OR_ADJECTIVE.test(word) ? word : capitalizeWord(word)
  return [...words, ...listUnlistedWords(frequencies, words, guessSpelling)]
}

function indexSpellings(lemmas: string[][]): Spellings {
  return new Map(
    lemmas.flat().map((spelling) => [foldWord(spelling), spelling])
  )
}

/** For each form, the total frequency of those forms of its lemmas that cannot be nouns. */
function sumUnambiguousForms(
  lemmas: string[][],
  nouns: Spellings,
  frequencies: Map<string, number>
): Map<string, number> {
  const sums = new Map<string, number>()
  for (const forms of lemmas) {
    const words = forms.map(foldWord)
    const sum = words
      .filter((word) => !nouns.has(word))
      .reduce((total, word) => total + (frequencies.get(word) ?? 0), 0)
    for (const word of words) sums.set(word, Math.max(sums.get(word) ?? 0, sum))
  }
  return sums
}

function spellCompound(
  word: string,
  nouns: Spellings,
  others: Spellings
): string | undefined {
  for (
    let index = MINIMUM_COMPOUND_PART_LENGTH;
    index <= word.length - MINIMUM_COMPOUND_PART_LENGTH;
    index++
  ) {
    const head = word.slice(0, index)
    const linkedHead = head.endsWith('s')
      ? nouns.get(head.slice(0, -1))
      : undefined
    const headSpelling =
      nouns.get(head) ?? others.get(head) ?? (linkedHead && `${linkedHead}s`)
    const tailSpelling = nouns.get(word.slice(index))
    if (headSpelling && tailSpelling)
      return capitalizeWord((headSpelling + tailSpelling).toLowerCase())
  }
  return undefined
}
