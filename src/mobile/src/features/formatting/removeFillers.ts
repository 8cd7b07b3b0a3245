import type { LanguageRules } from './languages/types'
import { capitalizeWord, isTitleCase } from './letterCase'
import { startsPhrase } from './phraseMatching'
import { splitSeparator } from './separators'
import {
  isAdjacentWord,
  isInsideTerm,
  isQuotedRange,
  isSentenceStart,
  type Token,
} from './tokens'

/** What an engine writes for the hesitation around a filler. */
const PAUSE_MARKS = /,|\.{2,}|…| ?[-–—]+/g

function isFiller(
  tokens: Token[],
  index: number,
  rules: LanguageRules
): boolean {
  const { text, key, separator } = tokens[index]
  if (!rules.fillerPattern.test(key)) return false

  const nextToken = tokens[index + 1]
  const isName =
    text !== text.toLowerCase() &&
    (!isTitleCase(text) || isAdjacentWord(tokens, index))
  // "uh oh", "uh huh", and the Spanish tag question "¿eh?".
  const isExpression =
    (isAdjacentWord(tokens, index + 1) && /^(oh|huh)$/.test(nextToken.key)) ||
    (/[¿¡]$/.test(separator) && /^[?!]/.test(nextToken.separator))
  const isUnit =
    /^[uh]m$/.test(key) &&
    isAdjacentWord(tokens, index) &&
    /^\d/.test(tokens[index - 1].key)
  return (
    !isName &&
    !isExpression &&
    !isUnit &&
    !isInsideTerm(tokens, index, index + 1) &&
    !isQuotedRange(tokens, index, index + 1)
  )
}

/** Whether the clause that ends at `index` is an interjection or a greeting: "Well", "Hi John". */
function endsInterjection(
  tokens: Token[],
  index: number,
  rules: LanguageRules
): boolean {
  const isName =
    isAdjacentWord(tokens, index) && isTitleCase(tokens[index].text)
  const startIndex = isName ? index - 1 : index
  return (
    !isAdjacentWord(tokens, startIndex) &&
    rules.interjections.has(tokens[startIndex].key)
  )
}

/** Whether the comma before the fillers from `startIndex` up to `endIndex` belongs to the sentence. */
function needsComma(
  tokens: Token[],
  startIndex: number,
  endIndex: number,
  rules: LanguageRules
): boolean {
  const previousIndex = startIndex - 1
  if (!tokens[startIndex].separator.includes(',')) return false
  if (rules.linkingWords.has(tokens[previousIndex].key)) return false

  const followsListItem =
    tokens[previousIndex].separator === ', ' &&
    !isFiller(tokens, previousIndex - 1, rules)
  const precedesListItem =
    tokens[endIndex + 1].separator === ', ' &&
    !isFiller(tokens, endIndex + 1, rules) &&
    !startsPhrase(tokens, endIndex + 1, rules.clauseStarters)
  return (
    followsListItem ||
    precedesListItem ||
    endsInterjection(tokens, previousIndex, rules) ||
    startsPhrase(tokens, endIndex, rules.clauseStarters)
  )
}

/** The token at `endIndex`, as it reads without the fillers from `startIndex` up to it. */
function mergeAcrossFillers(
  tokens: Token[],
  startIndex: number,
  endIndex: number,
  rules: LanguageRules
): Token {
  const filler = tokens[startIndex]
  const token = tokens[endIndex]
  const before = splitSeparator(filler.separator)
  const after = splitSeparator(token.separator)
  const isLastToken = endIndex === tokens.length - 1

  const followsEllipsis =
    /\.\.|…/.test(filler.separator) && !isTitleCase(filler.text)
  if (
    (isSentenceStart(tokens, startIndex) && !followsEllipsis) ||
    before.leading
  ) {
    const separator = isLastToken
      ? before.trailing
      : filler.separator + after.leading
    const text = isTitleCase(filler.text)
      ? capitalizeWord(token.text)
      : token.text
    return { ...token, separator, text }
  }

  const marksAfter = after.trailing.replace(PAUSE_MARKS, '')
  const marks = before.trailing.replace(PAUSE_MARKS, '') + marksAfter
  if (isLastToken) return { ...token, separator: marks }
  const comma =
    !marksAfter && needsComma(tokens, startIndex, endIndex, rules) ? ',' : ''
  return { ...token, separator: `${marks}${comma} ${after.leading}` }
}

/** Removes hesitation sounds, with the punctuation that the engine wrote for them. */
export function removeFillers(tokens: Token[], rules: LanguageRules): Token[] {
  const output: Token[] = []
  for (let index = 0; index < tokens.length; index++) {
    const startIndex = index
    while (isFiller(tokens, index, rules)) index++
    output.push(
      index === startIndex
        ? tokens[index]
        : mergeAcrossFillers(tokens, startIndex, index, rules)
    )
  }
  return output
}
