import type { LanguageRules } from '../languages/types'
import { isTitleCase } from '../letterCase'
import { followsPhrase, getPhraseLength, startsPhrase } from '../phraseMatching'
import { isAdjacentWord, isQuotedRange, type Token } from '../tokens'
import { findCommands, type CommandMatch } from './findCommands'

/** The most words between a determiner and its noun: "a very long waiting period". */
const MAX_MODIFIER_COUNT = 3

interface CommandContext extends CommandMatch {
  tokens: Token[]
  rules: LanguageRules
  isBeforeCommand: boolean
  /** Whether the transcript ends in a spoken mark, which shows that the user dictates them. */
  hasFinalCommand: boolean
}

/** `possible` when the words before could also end a clause: "I know that period". */
type NounPhraseEvidence = 'certain' | 'possible' | 'none'

function isBeforeContinuation({
  tokens,
  endIndex,
  rules,
}: CommandContext): boolean {
  return rules.continuationWords.has(tokens[endIndex].key)
}

/** Looks back for a determiner: "a comma", "a big question mark", "the lockdown period". */
function getNounPhraseEvidence(context: CommandContext): NounPhraseEvidence {
  const { tokens, startIndex, command, rules } = context
  if (followsPhrase(tokens, startIndex, rules.clauseEndings)) return 'possible'

  const minIndex = startIndex - MAX_MODIFIER_COUNT
  for (
    let index = startIndex;
    index >= minIndex && isAdjacentWord(tokens, index);
    index--
  ) {
    const modifiers = tokens.slice(index, startIndex)
    const areAdjectives = modifiers.every(({ text }) => rules.isAdjective(text))
    if (!areAdjectives && !command.modifierPattern) break

    if (followsPhrase(tokens, index, rules.determiners)) {
      const modifierText = modifiers.map(({ key }) => key).join(' ')
      return areAdjectives || command.modifierPattern?.test(modifierText)
        ? 'certain'
        : 'possible'
    }
    const { key } = tokens[index - 1]
    if (rules.demonstratives.has(key) || rules.possessivePattern?.test(key)) {
      if (!rules.subjectPronouns.has(key)) {
        return modifiers.length > 0 && areAdjectives ? 'certain' : 'possible'
      }
      // Inside a sentence, "that comma" is rarely a noun phrase, while "that period" often is.
      return command.isCommonWord ||
        !isAdjacentWord(tokens, index - 1) ||
        isBeforeContinuation(context)
        ? 'possible'
        : 'none'
    }
  }
  return 'none'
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

function isBeforeClause(context: CommandContext): boolean {
  const { tokens, endIndex, rules, isBeforeCommand, hasFinalCommand } = context
  if (isBeforeCommand || !isAdjacentWord(tokens, endIndex)) return true
  if (isTitleCase(tokens[endIndex].text)) return true
  // "is it" opens a question, while "is over" continues the sentence.
  if (isBeforeContinuation(context)) {
    const { key } = tokens[endIndex + 1]
    return rules.subjectPronouns.has(key) && !rules.demonstratives.has(key)
  }
  return (
    hasFinalCommand || startsPhrase(tokens, endIndex, rules.sentenceStarters)
  )
}

/** Doubtful words count as literal: a stray word is easier to notice than a missing one. */
function isLiteralUse(context: CommandContext): boolean {
  const { tokens, startIndex, endIndex, command } = context
  const evidence = getNounPhraseEvidence(context)
  const isAmbiguous =
    evidence === 'possible' ||
    (command.isCommonWord === true && startIndex === 0)
  return (
    isQuotedRange(tokens, startIndex, endIndex) ||
    followsPhrase(tokens, startIndex, command.literalPrefixes) ||
    hasLiteralSuffix(context) ||
    evidence === 'certain' ||
    isPartOfNumber(context) ||
    (isAmbiguous && !isBeforeClause(context))
  )
}

/** Finds the command words that are not meant literally. */
export function findIntendedCommands(
  tokens: Token[],
  rules: LanguageRules
): CommandMatch[] {
  const contexts = findCommands(tokens, rules.commands).map(
    (match, index, matches) => ({
      ...match,
      tokens,
      rules,
      isBeforeCommand: matches[index + 1]?.startIndex === match.endIndex,
      hasFinalCommand: false,
    })
  )
  const lastContext = contexts.at(-1)
  const hasFinalCommand =
    lastContext?.endIndex === tokens.length - 1 && !isLiteralUse(lastContext)
  return contexts.filter(
    (context) => !isLiteralUse({ ...context, hasFinalCommand })
  )
}
