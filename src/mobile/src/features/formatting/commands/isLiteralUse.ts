import type { LanguageRules } from '../languages/types'
import { isTitleCase } from '../letterCase'
import { followsPhrase, getPhraseLength, startsPhrase } from '../phraseMatching'
import {
  isAdjacentWord,
  isQuotedRange,
  isSentenceStart,
  type Token,
} from '../tokens'
import type { CommandMatch } from './findCommands'

/** The most words between a determiner and its noun: "a very long waiting period". */
const MAX_MODIFIER_COUNT = 3

export interface CommandContext extends CommandMatch {
  tokens: Token[]
  rules: LanguageRules
  isBeforeCommand: boolean
}

/** "a comma", "a big question mark", "Apple's new line". */
function endsNounPhrase({
  tokens,
  startIndex,
  rules,
}: CommandContext): boolean {
  for (
    let index = startIndex;
    index >= startIndex - MAX_MODIFIER_COUNT;
    index--
  ) {
    if (!isAdjacentWord(tokens, index)) return false
    if (followsPhrase(tokens, index, rules.determiners)) return true
    if (rules.possessivePattern?.test(tokens[index - 1].key)) return true
    if (
      index < startIndex &&
      followsPhrase(tokens, index, rules.demonstratives)
    ) {
      // After "das", a German word in -en is a verb: "Wir können das machen Punkt".
      return !tokens[index].key.endsWith('en')
    }
    if (!rules.isAdjective(tokens[index - 1].text)) return false
  }
  return false
}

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

function isPartOfNumber({
  tokens,
  startIndex,
  endIndex,
  command,
  rules,
}: CommandContext): boolean {
  const isNumber = ({ key }: Token): boolean =>
    /^\d/.test(key) || rules.numberWords.has(key.split('-')[0])

  if (!isAdjacentWord(tokens, endIndex) || !isNumber(tokens[endIndex]))
    return false
  if (command.isNumberLabel) return !rules.determiners.has(tokens[endIndex].key)
  if (!command.isDecimalSeparator || !isAdjacentWord(tokens, startIndex))
    return false

  const { key } = tokens[startIndex]
  const isInList =
    tokens[startIndex - 2]?.key === key || tokens[endIndex + 1].key === key
  return isNumber(tokens[startIndex - 1]) && !isInList
}

/** True for "the lockdown period", but also for "at the office period". */
function hasNearbyDeterminer({
  tokens,
  startIndex,
  rules,
}: CommandContext): boolean {
  for (
    let index = startIndex - 1;
    index >= startIndex - MAX_MODIFIER_COUNT;
    index--
  ) {
    if (!isAdjacentWord(tokens, index)) return false
    if (
      followsPhrase(tokens, index, rules.determiners) ||
      followsPhrase(tokens, index, rules.demonstratives)
    )
      return true
  }
  return false
}

/** Whether the words before allow both readings, so that the words after must decide. */
function isAmbiguous(context: CommandContext): boolean {
  const { tokens, startIndex, command, rules } = context
  if (followsPhrase(tokens, startIndex, rules.demonstratives)) return true
  if (command.isCommonWord && startIndex === 0) return true
  return (
    command.formsCompounds === true &&
    isAdjacentWord(tokens, startIndex) &&
    (isSentenceStart(tokens, startIndex - 1) || hasNearbyDeterminer(context))
  )
}

function isBeforeClause({
  tokens,
  endIndex,
  rules,
  isBeforeCommand,
}: CommandContext): boolean {
  if (isBeforeCommand || !isAdjacentWord(tokens, endIndex)) return true
  if (isTitleCase(tokens[endIndex].text)) return true
  // "is it" opens a question, while "is over" continues the sentence.
  if (rules.continuationWords.has(tokens[endIndex].key)) {
    return startsPhrase(tokens, endIndex + 1, rules.subjectPronouns)
  }
  return startsPhrase(tokens, endIndex, rules.sentenceStarters)
}

/** Doubtful words count as literal: a stray word is easier to notice than a missing one. */
export function isLiteralUse(context: CommandContext): boolean {
  const { tokens, startIndex, endIndex, command } = context
  return (
    isQuotedRange(tokens, startIndex, endIndex) ||
    followsPhrase(tokens, startIndex, command.literalPrefixes) ||
    hasLiteralSuffix(context) ||
    endsNounPhrase(context) ||
    isPartOfNumber(context) ||
    (isAmbiguous(context) && !isBeforeClause(context))
  )
}
