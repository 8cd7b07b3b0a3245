import { hasCapital, isAllCapitals } from '../../utils/letterCase'
import { CASE_COSTS } from './parameters'

const FIRST_PERSON_PRONOUN = /^I(?:$|[' ])/

function isName(spelling: string): boolean {
  return hasCapital(spelling) && !FIRST_PERSON_PRONOUN.test(spelling)
}

/** How badly the case of `spelling` fits the case in which the word was typed. */
export function getCaseCost(
  spelling: string,
  typedText: string,
  isSentenceStart: boolean
): number {
  if (!hasCapital(typedText) || isAllCapitals(typedText)) return 0
  if (isSentenceStart)
    return isName(spelling) ? CASE_COSTS.nameAtSentenceStart : 0
  return hasCapital(spelling) ? 0 : CASE_COSTS.capitalizedCommonWord
}

export function getCompletionCaseCost(
  spelling: string,
  typedText: string,
  isSentenceStart: boolean
): number {
  const isTypedInLowerCase = typedText !== '' && !hasCapital(typedText)
  return isTypedInLowerCase && isName(spelling)
    ? CASE_COSTS.nameCompletion
    : getCaseCost(spelling, typedText, isSentenceStart)
}
