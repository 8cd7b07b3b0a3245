import type { Candidate } from '../candidates'
import { hasCapital, isAllCapitals } from '../letterCase'
import { isInAlphabet, normalizeWord } from '../lexicon/alphabet'
import { findEntries } from '../lexicon/findEntries'
import type { Position } from '../position'
import { getTypedWordCost } from './typedWordCost'

export const CASE_COSTS = {
  nameTypedInLowerCase: 1,
  commonWordCapitalized: 1.5,
  nameAtSentenceStart: 0.5,
  keepName: 3,
  keepCapitals: 5,
  keepAtSentenceStart: 0,
  keepSingleLetter: 1,
}

const INNER_CAPITAL = /\p{Ll}\p{Lu}/u
const REPEATED_LETTER = /(.)\1{2,}/g
const EMPHATIC_REPETITION = /(.)\1{3}|(.)\2{2}$/

/** How badly a candidate's case fits the case in which the word was typed. */
export function getCaseCost(
  spelling: string,
  typedText: string,
  isSentenceStart: boolean
): number {
  const isName = hasCapital(spelling) && !/^I\b/.test(spelling)
  if (typedText === '' || isAllCapitals(typedText)) return 0
  if (!hasCapital(typedText))
    return isName ? CASE_COSTS.nameTypedInLowerCase : 0
  if (isSentenceStart) return isName ? CASE_COSTS.nameAtSentenceStart : 0
  return hasCapital(spelling) ? 0 : CASE_COSTS.commonWordCapitalized
}

/** Whether the text is meant as typed, however close it is to a word. */
export function isDeliberateSpelling(
  typedText: string,
  { context, lexiconSources }: Position
): boolean {
  const word = normalizeWord(typedText)
  const collapsedWord = word.replace(REPEATED_LETTER, '$1')
  return (
    context.isInsideToken ||
    !isInAlphabet(word) ||
    word.endsWith("'") ||
    INNER_CAPITAL.test(typedText) ||
    EMPHATIC_REPETITION.test(word) ||
    (collapsedWord !== word &&
      findEntries(lexiconSources, collapsedWord).some(
        ({ isVerified }) => isVerified
      )) ||
    findEntries(lexiconSources, word).some(({ isOffensive }) => isOffensive)
  )
}

/** The cost that another word must be under to replace `typedText`. */
export function getKeepCost(
  typedText: string,
  { context, lexiconSources }: Position
): number {
  const word = normalizeWord(typedText)
  const cost = Math.min(
    ...lexiconSources.map((source) => getTypedWordCost(source, word))
  )
  if (typedText.length === 1) return cost - CASE_COSTS.keepSingleLetter
  if (isAllCapitals(typedText)) return cost - CASE_COSTS.keepCapitals
  if (!hasCapital(typedText)) return cost
  return (
    cost -
    (context.isSentenceStart
      ? CASE_COSTS.keepAtSentenceStart
      : CASE_COSTS.keepName)
  )
}

/** The likeliest other word, if it is likelier than the typed one. `wholeWords` is best first. */
export function findReplacement(
  typedText: string,
  wholeWords: Candidate[],
  touchCost: number,
  position: Position
): string | undefined {
  if (position.lexiconSources.length === 0) return undefined
  const word = normalizeWord(typedText)
  const best = wholeWords.find(
    ({ spelling }) => normalizeWord(spelling) !== word
  )
  return best && best.cost < touchCost + getKeepCost(typedText, position)
    ? best.spelling
    : undefined
}

/** The spelling of a word that is only correct with capitals: "Monday", but not "China". */
export function findRequiredSpelling(
  typedText: string,
  personalSpelling: string | undefined,
  position: Position
): string | undefined {
  const [entry] = findEntries(position.lexiconSources, normalizeWord(typedText))
  const spelling =
    entry?.isVerified &&
    (personalSpelling === undefined ||
      !hasCapital(entry.spelling) ||
      entry.isAlsoLowerCase)
      ? entry.isAlsoLowerCase
        ? undefined
        : entry.spelling
      : personalSpelling
  return spelling !== undefined && hasCapital(spelling) ? spelling : undefined
}
