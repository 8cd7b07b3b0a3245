import {
  ALPHABET,
  APOSTROPHE,
  BASE_SYMBOLS,
  BOUNDARY,
  HYPHEN,
  IS_VOWEL,
} from '../lexicon/alphabet'

export const EDIT_COSTS = {
  omittedAccent: 1.5,
  wrongAccent: 4.5,
  wrongVowel: 6.5,
  wrongSimilarConsonant: 6.5,
  wrongLetter: 10,
  omittedApostrophe: 1.5,
  omittedHyphen: 4,
  omittedDouble: 3,
  omittedVowelAfterVowel: 4.5,
  omittedVowel: 5,
  omittedConsonantAfterConsonant: 5.5,
  omittedConsonant: 5.5,
  omittedFirstLetter: 7.5,
  extraDouble: 4.5,
  extraNeighbor: 7,
  extraVowel: 6.5,
  extraLetter: 8,
  extraFirstLetter: 9,
  extraApostrophe: 7,
  swap: 5.5,
  respelling: 6,
  omittedSpace: 5.5,
  letterForSpace: 3,
}

const SIMILAR_CONSONANTS = [
  'csz',
  'ckq',
  'sx',
  'mn',
  'dt',
  'bpv',
  'fv',
  'gj',
  'cst',
]

/** The cost of aiming at `typed` in a word that has `intended` there. */
export function getSubstitutionCost(typed: number, intended: number): number {
  if (typed === intended) return 0
  if (BASE_SYMBOLS[intended] === typed) return EDIT_COSTS.omittedAccent
  if (BASE_SYMBOLS[intended] === BASE_SYMBOLS[typed])
    return EDIT_COSTS.wrongAccent
  if (IS_VOWEL[typed] && IS_VOWEL[intended]) return EDIT_COSTS.wrongVowel
  const typedLetter = ALPHABET[BASE_SYMBOLS[typed]]
  const intendedLetter = ALPHABET[BASE_SYMBOLS[intended]]
  return SIMILAR_CONSONANTS.some(
    (group) => group.includes(typedLetter) && group.includes(intendedLetter)
  )
    ? EDIT_COSTS.wrongSimilarConsonant
    : EDIT_COSTS.wrongLetter
}

/** The cost of leaving out `omitted`, which follows `previous` in the word. */
export function getOmissionCost(previous: number, omitted: number): number {
  if (omitted === APOSTROPHE) return EDIT_COSTS.omittedApostrophe
  if (omitted === HYPHEN) return EDIT_COSTS.omittedHyphen
  if (previous === BOUNDARY) return EDIT_COSTS.omittedFirstLetter
  if (omitted === previous) return EDIT_COSTS.omittedDouble
  if (IS_VOWEL[omitted]) {
    return IS_VOWEL[previous]
      ? EDIT_COSTS.omittedVowelAfterVowel
      : EDIT_COSTS.omittedVowel
  }
  return IS_VOWEL[previous]
    ? EDIT_COSTS.omittedConsonant
    : EDIT_COSTS.omittedConsonantAfterConsonant
}

/** Turns a function of two symbols into a table whose rows are computed on first use. */
function memoizeRows(
  getValue: (row: number, column: number) => number
): (row: number) => number[] {
  const rows: number[][] = []
  return (row) =>
    (rows[row] ??= Array.from(ALPHABET, (_, column) => getValue(row, column)))
}

export const getOmissionCosts = memoizeRows(getOmissionCost)
export const getSubstitutionProbabilities = memoizeRows((typed, intended) =>
  Math.exp(-getSubstitutionCost(typed, intended))
)
