import { followsPhrase } from '../phraseMatching'
import { isAdjacentWord, isSentenceStart } from '../tokens'
import type { CommandContext, LiteralEvidence } from './types'

/** The most words between a determiner and its noun: "the 2019 to 2021 reporting period". */
const MAX_MODIFIER_COUNT = 4

/** The mark that the engine wrote after the command's words, or an empty string. */
function getEngineMark({ tokens, endIndex }: CommandContext): string {
  return /[.,?!]/.exec(tokens[endIndex].separator)?.[0] ?? ''
}

/**
 * Whether the engine wrote another mark than the spoken one: "the loan period?". It writes
 * a period after a spoken "?", "!" or ":" too, so those have no conflict.
 */
function hasConflictingMark(context: CommandContext): boolean {
  const { symbol } = context.command
  const mark = getEngineMark(context)
  return mark !== '' && mark !== symbol && !/[?!:]/.test(symbol)
}

/** The evidence that the command ends a compound noun whose determiner is at `index`. */
function getCompoundEvidence(
  context: CommandContext,
  index: number
): LiteralEvidence {
  const { tokens, startIndex, command } = context
  const { compound } = command
  const modifiers = tokens.slice(index + 1, startIndex).map(({ text }) => text)
  if (
    !compound?.isModifierPhrase(modifiers) ||
    followsPhrase(tokens, index, compound.excludedPrefixes)
  )
    return 'none'

  const phrase = [tokens[index].key, ...modifiers].join(' ')
  const isProbable =
    compound.typicalPattern.test(phrase) ||
    followsPhrase(tokens, index, compound.prepositions) ||
    hasConflictingMark(context) ||
    (compound.incompletePattern.test(phrase) && getEngineMark(context) !== '')
  return isProbable ? 'probable' : 'possible'
}

/** The evidence from the demonstrative at `index`, which may also end a clause: "I know that". */
function getDemonstrativeEvidence(
  context: CommandContext,
  index: number
): LiteralEvidence {
  const { tokens, startIndex, endIndex, command, rules } = context
  const isPronoun = rules.subjectPronouns.has(tokens[index].key)
  // After a subject, an adjective completes the clause: "Is that good".
  if (index < startIndex - 1 && !isPronoun) return 'certain'
  if (
    hasConflictingMark(context) ||
    getCompoundEvidence(context, index) === 'probable'
  )
    return 'probable'

  // Inside a sentence, "that comma" is rarely a noun phrase, while "that period" often is.
  const isObject =
    isPronoun &&
    !command.isCommonWord &&
    isAdjacentWord(tokens, index) &&
    !rules.continuationWords.has(tokens[endIndex].key)
  return isObject ? 'none' : 'possible'
}

/** A heading omits the determiner: "Application period", "Wichtiger Punkt". */
function isHeading({ tokens, startIndex, command }: CommandContext): boolean {
  return (
    isAdjacentWord(tokens, startIndex) &&
    isSentenceStart(tokens, startIndex - 1) &&
    command.headingPattern?.test(tokens[startIndex - 1].key) === true
  )
}

/** Looks back for the start of a noun phrase: "a comma", "a big question mark", "the application period". */
export function getNounPhraseEvidence(
  context: CommandContext
): LiteralEvidence {
  const { tokens, startIndex, rules } = context
  if (followsPhrase(tokens, startIndex, rules.clauseEndings)) return 'possible'

  const minIndex = startIndex - 1 - MAX_MODIFIER_COUNT
  // While true, the phrase would have no noun without the command's words: "a very long".
  let hasOnlyAdjectives = true
  for (
    let index = startIndex - 1;
    index >= minIndex && isAdjacentWord(tokens, index + 1);
    index--
  ) {
    const { key, text } = tokens[index]
    const isDeterminer = followsPhrase(tokens, index + 1, rules.determiners)
    if (
      isDeterminer ||
      rules.demonstratives.has(key) ||
      rules.possessivePattern?.test(key)
    ) {
      if (!hasOnlyAdjectives) return getCompoundEvidence(context, index)
      return isDeterminer ? 'certain' : getDemonstrativeEvidence(context, index)
    }
    hasOnlyAdjectives &&= rules.isAdjective(text)
  }
  return isHeading(context) ? 'probable' : 'none'
}
