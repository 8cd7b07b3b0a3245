import type { LanguageRules } from '../languages/types'
import { isTitleCase } from '../letterCase'
import { followsPhrase, getPhraseLength } from '../phraseMatching'
import {
  isAdjacentWord,
  isInsideTerm,
  isQuotedRange,
  type Token,
} from '../tokens'
import { getNounPhraseEvidence } from './nounPhrases'
import type { CommandContext, CommandMatch, LiteralEvidence } from './types'

const PERSONAL_TITLE = /^(mrs?|ms|dr)$/

/** "period of", but not "period of course" or "period Of". */
function hasLiteralSuffix({
  tokens,
  endIndex,
  command,
  rules,
}: CommandContext): boolean {
  if (!isAdjacentWord(tokens, endIndex)) return false
  const startsSentence =
    isTitleCase(tokens[endIndex].text) &&
    !isTitleCase(tokens[endIndex - 1].text)
  const suffixLength = getPhraseLength(
    tokens,
    endIndex,
    command.literalSuffixes
  )
  const starterLength = getPhraseLength(
    tokens,
    endIndex,
    rules.sentenceStarters
  )
  return !startsSentence && suffixLength > 0 && suffixLength >= starterLength
}

function isNumber({ key }: Token, rules: LanguageRules): boolean {
  return /^\d/.test(key) || rules.numberWords.has(key.split('-')[0])
}

function isPartOfNumber({
  tokens,
  startIndex,
  endIndex,
  command,
  rules,
}: CommandContext): boolean {
  if (!isAdjacentWord(tokens, endIndex) || !isNumber(tokens[endIndex], rules))
    return false
  if (command.isNumberLabel) return !rules.determiners.has(tokens[endIndex].key)
  if (!command.isDecimalSeparator || !isAdjacentWord(tokens, startIndex))
    return false

  const { key } = tokens[startIndex]
  const isInList =
    tokens[startIndex - 2]?.key === key || tokens[endIndex + 1].key === key
  return isNumber(tokens[startIndex - 1], rules) && !isInList
}

/** "Maria Colon", "Mr. Colon". */
function isSurname({ tokens, startIndex, command }: CommandContext): boolean {
  if (!command.isSurname || startIndex === 0) return false
  const previousToken = tokens[startIndex - 1]
  const followsName =
    isAdjacentWord(tokens, startIndex) && isTitleCase(previousToken.text)
  return (
    isTitleCase(tokens[startIndex].text) &&
    (followsName || PERSONAL_TITLE.test(previousToken.key))
  )
}

function isClauseMark({ command }: CommandMatch): boolean {
  return command.kind === 'sentenceEnd' || command.kind === 'clauseEnd'
}

/** No mark follows a period, so "lunch period question mark" has a noun. */
function isPeriodBeforeMark({
  tokens,
  startIndex,
  endIndex,
  command,
  nextMatch,
}: CommandContext): boolean {
  return (
    command.symbol === '.' &&
    isAdjacentWord(tokens, startIndex) &&
    nextMatch?.startIndex === endIndex &&
    isClauseMark(nextMatch)
  )
}

/** Whether a conjunction joins the names of two different marks: "colon or semicolon". */
function isCoordinated(context: CommandContext): boolean {
  const { tokens, rules, previousMatch, nextMatch } = context
  const areJoined = (first?: CommandMatch, second?: CommandMatch): boolean =>
    first !== undefined &&
    second?.startIndex === first.endIndex + 1 &&
    first.command !== second.command &&
    isClauseMark(second) &&
    followsPhrase(tokens, second.startIndex, rules.conjunctions)
  return areJoined(previousMatch, context) || areJoined(context, nextMatch)
}

function lacksRequiredPause({
  tokens,
  startIndex,
  endIndex,
  command,
}: CommandContext): boolean {
  return (
    command.requiresPause === true &&
    (isAdjacentWord(tokens, startIndex) || isAdjacentWord(tokens, endIndex))
  )
}

/** Whether the mark would leave a fragment: "Sort by.", ", is the default", "Marcaron:". */
function leavesFragment(context: CommandContext): boolean {
  const { tokens, startIndex, endIndex, command, rules } = context
  // A question may end in a preposition, and a quotation may follow any word.
  const lacksObject =
    command.kind !== 'opening' &&
    !command.symbol.endsWith('?') &&
    followsPhrase(tokens, startIndex, rules.wordsBeforeObject) &&
    !followsPhrase(tokens, startIndex, rules.clauseEndings)
  const lacksSubject =
    startIndex === 0 &&
    isAdjacentWord(tokens, endIndex) &&
    rules.copulas.has(tokens[endIndex].key) &&
    !tokens[tokens.length - 1].separator.includes('?')
  const isFinalQuantity =
    isNumber(tokens[startIndex], rules) &&
    isAdjacentWord(tokens, startIndex) &&
    endIndex === tokens.length - 1
  return lacksObject || lacksSubject || isFinalQuantity
}

/** An engine that punctuates the transcript also marks its sentence ends: "He loves period architecture." */
function isPossibleCommonWord({
  tokens,
  startIndex,
  command,
}: CommandContext): boolean {
  const hasEnginePunctuation = /[.?!]/.test(tokens[tokens.length - 1].separator)
  return (
    command.isCommonWord === true &&
    (startIndex === 0 ||
      (command.kind === 'sentenceEnd' && hasEnginePunctuation))
  )
}

export function getLiteralEvidence(context: CommandContext): LiteralEvidence {
  const { tokens, startIndex, endIndex, command } = context
  const evidence = getNounPhraseEvidence(context)
  if (
    evidence === 'certain' ||
    isInsideTerm(tokens, startIndex, endIndex) ||
    isQuotedRange(tokens, startIndex, endIndex) ||
    followsPhrase(tokens, startIndex, command.literalPrefixes) ||
    hasLiteralSuffix(context) ||
    isPartOfNumber(context) ||
    isPeriodBeforeMark(context) ||
    isCoordinated(context) ||
    lacksRequiredPause(context)
  )
    return 'certain'
  if (leavesFragment(context) || isSurname(context)) return 'probable'

  return evidence === 'none' && isPossibleCommonWord(context)
    ? 'weak'
    : evidence
}
