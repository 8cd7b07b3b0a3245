import type { LanguageRules } from '../languages/types'
import { isTitleCase } from '../letterCase'
import { startsPhrase } from '../phraseMatching'
import { isAdjacentWord, type Token } from '../tokens'
import { findCommands } from './findCommands'
import { getLiteralEvidence } from './literalEvidence'
import type { CommandContext, CommandMatch, LiteralEvidence } from './types'

function isBeforeClause(
  { tokens, endIndex, rules, nextMatch }: CommandContext,
  hasSpokenPunctuation: boolean
): boolean {
  if (nextMatch?.startIndex === endIndex || !isAdjacentWord(tokens, endIndex))
    return true

  const { text, key } = tokens[endIndex]
  if (isTitleCase(text)) return true
  // "is it" opens a question, while "is over" continues the sentence.
  if (rules.continuationWords.has(key)) {
    const subject = tokens[endIndex + 1].key
    return (
      rules.subjectPronouns.has(subject) && !rules.demonstratives.has(subject)
    )
  }
  return (
    hasSpokenPunctuation ||
    startsPhrase(tokens, endIndex, rules.sentenceStarters)
  )
}

/** Doubtful words count as literal: a stray word is easier to notice than a missing one. */
function isIntended(
  context: CommandContext,
  evidence: LiteralEvidence,
  hasSpokenPunctuation: boolean
): boolean {
  switch (evidence) {
    case 'none':
      return true
    case 'weak':
      return hasSpokenPunctuation || isBeforeClause(context, false)
    case 'possible':
      return isBeforeClause(context, hasSpokenPunctuation)
    case 'probable':
      return hasSpokenPunctuation && isBeforeClause(context, false)
    case 'certain':
      return false
  }
}

/** A search query has no punctuation but a final question mark: "missed period causes". */
function isQueryCommand({
  tokens,
  startIndex,
  endIndex,
  command,
}: CommandContext): boolean {
  return command.symbol.endsWith('?')
    ? startIndex > 0 && endIndex === tokens.length - 1
    : ['opening', 'closing'].includes(command.kind)
}

/** Removes a "quote" or an "unquote" that encloses no words with its counterpart. */
function removeUnpairedCommands(matches: CommandMatch[]): CommandMatch[] {
  const isPair = (opening?: CommandMatch, closing?: CommandMatch): boolean =>
    opening?.command.kind === 'opening' &&
    closing?.command.kind === 'closing' &&
    opening.endIndex < closing.startIndex

  const quotes = matches.filter(({ command }) => command.symbol === '"')
  const unpairedQuotes = new Set(
    quotes.filter(
      (quote, index) =>
        quote.command.requiresPair &&
        !isPair(quotes[index - 1], quote) &&
        !isPair(quote, quotes[index + 1])
    )
  )
  return matches.filter((match) => !unpairedQuotes.has(match))
}

/** Finds the command words that are not meant literally. */
export function findIntendedCommands(
  tokens: Token[],
  rules: LanguageRules,
  isQuery: boolean
): CommandMatch[] {
  const contexts = findCommands(tokens, rules.commands)
    .map((match, index, matches) => ({
      ...match,
      tokens,
      rules,
      previousMatch: matches[index - 1],
      nextMatch: matches[index + 1],
    }))
    .filter((context) => !isQuery || isQueryCommand(context))
  const evidence = contexts.map(getLiteralEvidence)
  const selectCommands = (hasSpokenPunctuation: boolean): CommandMatch[] =>
    removeUnpairedCommands(
      contexts.filter((context, index) =>
        isIntended(context, evidence[index], hasSpokenPunctuation)
      )
    )

  // One unambiguous mark shows that the user dictates punctuation.
  const clearCommands = selectCommands(false)
  return clearCommands.some(({ command }) => command.kind !== 'lineBreak')
    ? selectCommands(true)
    : clearCommands
}
