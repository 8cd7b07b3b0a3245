import { MINIMUM_COMPOUND_PART_LENGTH } from '@orbquill/keyboard/prediction/languageRules'
import {
  capitalizeWord,
  removeAccents,
} from '@orbquill/keyboard/utils/letterCase'
import { sumValues } from '../../benchmark/statistics'
import { readGermanLemmas } from '../sources/germanDictionaries'
import { foldWord } from '../sources/wordFrequencies'
import type { LexiconWord } from '../types'
import { MAXIMUM_ABBREVIATION_LENGTH } from './englishCase'
import { listUnlistedWords } from './unlistedWords'

/** A noun this much more frequent than the verb with the same form always gets its capital. */
const CERTAIN_NOUN_RATIO = 20
const LOWER_CASE_ENDING =
  /(?:weise|mals?|wärts|falls|seits|(?:lich|isch|ig|bar|end|iert)(?:e[mnrs]?)?|ieren)$/
const COMPARISON_ENDING = /(?:er|e?st|(?<=ss)t)(?:e[mnrs]?)?$/

/**
 * "ß" follows a long vowel. wordfreq writes "ss" everywhere, and the dictionaries also hold the
 * spellings from before the 1996 reform ("muß"), so the stems decide.
 */
const LONG_VOWEL_STEM =
  'gr[oöuü]|str[aä]|f[uü]|sü|sp[aä]|mä|ma(?!(?:ß|ss)[eia])|st[oö]|bl[oö]|bu(?!(?:ß|ss)e)|bü|s[aäo]|fra|gefä|verga|kl[oö]'
const OBSOLETE_SHARP_S = new RegExp(
  `(?<!${LONG_VOWEL_STEM}|[aeä]u|ei|ie)ß`,
  'gi'
)
const FOLDED_SHARP_S = new RegExp(
  `(?<=${LONG_VOWEL_STEM}|[hw]ei|lie|preu|äu)ss(?![acop])`,
  'g'
)

/** Spellings by `foldWord`. */
type Dictionary = Record<'nouns' | 'verbs' | 'adjectives', Map<string, string>>

export function listGermanWords(
  frequencies: Map<string, number>
): LexiconWord[] {
  const verbLemmas = readGermanLemmas('verbs')
  const dictionary = {
    nouns: indexSpellings(readGermanLemmas('words')),
    verbs: indexSpellings(verbLemmas),
    adjectives: indexSpellings(readGermanLemmas('adjectives')),
  }
  const verbFrequencies = sumUnambiguousForms(
    verbLemmas,
    dictionary,
    frequencies
  )
  const infinitives = new Set(verbLemmas.map(([lemma]) => foldWord(lemma)))

  const words: LexiconWord[] = []
  for (const [word, probability] of frequencies) {
    const lowerCase = spellLowerCaseWord(word, dictionary)
    // "Schule" is also a form of "schulen", but more frequent than that verb's other forms together.
    const verbFrequency =
      verbFrequencies.get(word) ?? verbFrequencies.get(`${word}e`) ?? 0
    // Any adjective or infinitive can be a noun, but seldom is.
    const isNoun =
      probability > verbFrequency &&
      !dictionary.adjectives.has(word) &&
      !infinitives.has(word)
    const noun = isNoun ? dictionary.nouns.get(word) : undefined
    const spelling = noun ?? lowerCase ?? spellDerivedNoun(word, dictionary)
    const isCertainNoun =
      noun !== undefined &&
      !isComparison(word, dictionary) &&
      probability > CERTAIN_NOUN_RATIO * verbFrequency
    if (spelling)
      words.push({
        spelling,
        probability,
        isAlsoLowerCase: !isCertainNoun,
        isVerified: true,
      })
  }
  return [...words, ...listUnlistedWords(frequencies, words, guessSpelling)]
}

function guessSpelling(word: string): string {
  const spelling = word.replace(FOLDED_SHARP_S, 'ß')
  return word.length <= MAXIMUM_ABBREVIATION_LENGTH ||
    LOWER_CASE_ENDING.test(word)
    ? spelling
    : capitalizeWord(spelling)
}

function indexSpellings(lemmas: string[][]): Map<string, string> {
  const spellings = lemmas
    .flat()
    .map((spelling) => spelling.replace(OBSOLETE_SHARP_S, 'ss'))
  // Sorted, a spelling with "ß" comes after its Swiss variant with "ss", and replaces it.
  return new Map(
    spellings.sort().map((spelling) => [foldWord(spelling), spelling])
  )
}

/** For each verb form, the total frequency of the forms of its verb that cannot be nouns. */
function sumUnambiguousForms(
  verbLemmas: string[][],
  { nouns }: Dictionary,
  frequencies: Map<string, number>
): Map<string, number> {
  const sums = new Map<string, number>()
  for (const forms of verbLemmas) {
    const words = forms.map(foldWord)
    const sum = sumValues(
      words
        .filter((word) => !nouns.has(word))
        .map((word) => frequencies.get(word) ?? 0)
    )
    for (const word of words) sums.set(word, Math.max(sums.get(word) ?? 0, sum))
  }
  return sums
}

function isComparison(word: string, { adjectives }: Dictionary): boolean {
  const stem = word.replace(COMPARISON_ENDING, '')
  return (
    stem !== word &&
    (adjectives.has(stem) || adjectives.has(removeAccents(stem)))
  )
}

/** The dictionaries lack comparisons ("größer") and shortened verb forms ("komm"). */
function spellLowerCaseWord(
  word: string,
  dictionary: Dictionary
): string | undefined {
  const listed = dictionary.verbs.get(word) ?? dictionary.adjectives.get(word)
  if (listed) return listed
  return isComparison(word, dictionary)
    ? word.replace(FOLDED_SHARP_S, 'ß')
    : dictionary.verbs.get(`${word}e`)?.slice(0, -1)
}

/** A genitive, or a compound that ends in a noun. */
function spellDerivedNoun(
  word: string,
  dictionary: Dictionary
): string | undefined {
  if (LOWER_CASE_ENDING.test(word)) return undefined
  for (
    let index = MINIMUM_COMPOUND_PART_LENGTH;
    index <= word.length - MINIMUM_COMPOUND_PART_LENGTH;
    index++
  ) {
    const [head, tail] = [word.slice(0, index), word.slice(index)]
    const tailSpelling = dictionary.nouns.get(tail)
    const isTailAmbiguous =
      dictionary.adjectives.has(tail) ||
      (dictionary.verbs.has(tail) && /(?:n|t)$/.test(tail))
    if (!tailSpelling || (isTailAmbiguous && !spellNoun(head, dictionary)))
      continue
    const headSpelling =
      spellNoun(head, dictionary) ?? spellLowerCaseWord(head, dictionary)
    if (headSpelling)
      return capitalizeWord((headSpelling + tailSpelling).toLowerCase())
  }
  return spellNoun(word, dictionary)
}

function spellNoun(word: string, { nouns }: Dictionary): string | undefined {
  for (const ending of ['', 's', 'es']) {
    const noun =
      word.endsWith(ending) &&
      nouns.get(word.slice(0, word.length - ending.length))
    if (noun) return noun + ending
  }
  return undefined
}
