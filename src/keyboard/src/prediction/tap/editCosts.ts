import {
  ALPHABET,
  APOSTROPHE,
  BASE_SYMBOLS,
  BOUNDARY,
  HYPHEN,
} from '../lexicon/alphabet'
import { EDIT_COSTS } from './parameters'

const SIMILAR_VOWELS = ['aei', 'ao', 'iy']
const SIMILAR_LETTERS = [
  'aeiouy',
  'csz',
  'cst',
  'ckq',
  'sx',
  'mn',
  'dt',
  'bpv',
  'fv',
  'gj',
]
const WEAK_LETTERS = 'aeiouychnr'
/** The cost of a touch at the center of the key beside the intended one. */
const FULL_MISMATCH_COST = 6

function getBaseLetter(symbol: number): string {
  return ALPHABET[BASE_SYMBOLS[symbol]]
}

function getSubstitutionCost(typed: number, intended: number): number {
  if (typed === intended) return 0
  if (BASE_SYMBOLS[intended] === typed) return EDIT_COSTS.omittedAccent
  if (BASE_SYMBOLS[intended] === BASE_SYMBOLS[typed])
    return EDIT_COSTS.wrongAccent
  const hasBoth = (group: string): boolean =>
    group.includes(getBaseLetter(typed)) &&
    group.includes(getBaseLetter(intended))
  if (SIMILAR_VOWELS.some(hasBoth)) return EDIT_COSTS.similarVowel
  return SIMILAR_LETTERS.some(hasBoth)
    ? EDIT_COSTS.similarLetter
    : EDIT_COSTS.wrongLetter
}

function getOmissionCost(previous: number, omitted: number): number {
  if (omitted === APOSTROPHE) return EDIT_COSTS.omittedApostrophe
  if (omitted === HYPHEN) return EDIT_COSTS.omittedHyphen
  if (previous === BOUNDARY) return EDIT_COSTS.omittedFirstLetter
  if (omitted === previous) return EDIT_COSTS.omittedDouble
  return WEAK_LETTERS.includes(getBaseLetter(omitted))
    ? EDIT_COSTS.omittedWeakLetter
    : EDIT_COSTS.omittedLetter
}

/** Turns a function of two symbols into a table whose rows are computed on first use. */
function memoizeRows(
  getValue: (row: number, column: number) => number
): (row: number) => readonly number[] {
  const rows: number[][] = []
  return (row) =>
    (rows[row] ??= Array.from(ALPHABET, (_, column) => getValue(row, column)))
}

/** By symbol: the cost of leaving it out after the given symbol. */
export const getOmissionCosts = memoizeRows(getOmissionCost)

/** By symbol: the probability that a speller writes the given symbol in its place. */
export const getSubstitutionProbabilities = memoizeRows((typed, intended) =>
  Math.exp(-getSubstitutionCost(typed, intended))
)

/** From 0 for a near miss to 1 for a touch that is clearly on another key. */
export function getMismatchDegree(tapCost: number): number {
  return Math.min(tapCost / FULL_MISMATCH_COST, 1) ** 2
}
