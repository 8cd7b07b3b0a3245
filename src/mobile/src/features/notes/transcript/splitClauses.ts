import { capitalizeWord } from '@/features/formatting/letterCase'
import {
  joinTokens,
  tokenizeCompoundWords,
  type Token,
} from '@/features/formatting/tokens'
import { isCueWord, matchCues } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'
import type { Cue } from '../languages/types'
import { isClauseOpener } from './falseStarts'

/** About 30 words, or four lines on a phone. */
const RUN_ON_LENGTH = 170
/** A shorter clause rarely makes sense alone. */
const MIN_CLAUSE_LENGTH = 50
const PUNCTUATED_TEXT = /^\P{Ll}|[.,!?…](?: |$)/u
const OPENING_CUES: Cue[] = ['request', 'proposal', 'directive']
const VERB_CUES: Cue[] = ['finiteTaskVerb', 'decision', 'deferral']
/** Reaches the end of "je ne sais pas". */
const MAX_OPENING_WORD_COUNT = 4

function splitRunOnSentence(text: string, language: Language): string[] {
  if (text.length <= RUN_ON_LENGTH) return [text]
  const clauses: string[] = []
  let startIndex = 0
  for (const match of text.matchAll(language.clauseBoundaryPattern)) {
    if (
      Math.min(match.index - startIndex, text.length - match.index) <
      MIN_CLAUSE_LENGTH
    )
      continue
    clauses.push(`${text.slice(startIndex, match.index)}.`)
    startIndex = match.index + match[0].length
  }
  return [...clauses, text.slice(startIndex)]
}

function listSymbols(tokens: Token[], language: Language): string[] {
  return tokens.flatMap(({ key }) => language.normalizeWord(key).split(/[ -]/))
}

/** Whether `tokens` begin with a farewell, a phrase such as "can you", or a subject and a known verb. */
function canOpenSentence(tokens: Token[], language: Language): boolean {
  const symbols = listSymbols(tokens, language)
  const matches = matchCues(symbols, language.cueTrie)
  const phrases = matches.filter(
    ({ startIndex, endIndex }) => startIndex === 0 && endIndex > 1
  )
  if (!isClauseOpener(tokens[0], language)) {
    return (
      isCueWord(symbols[0], 'smallTalk', language.cueTrie) ||
      phrases.some(({ cue }) => OPENING_CUES.includes(cue))
    )
  }
  // Any other subject can be part of a longer sentence: "the parts i ordered".
  return (
    phrases.length > 0 ||
    language.auxiliaries.has(symbols[1]) ||
    matches.some(({ cue }) => VERB_CUES.includes(cue))
  )
}

/** Whether `tokens` are a refusal, or hold a verb and await no further word. */
function canEndSentence(tokens: Token[], language: Language): boolean {
  const { auxiliaries, subordinators, danglingWords, cueTrie } = language
  const symbols = listSymbols(tokens, language)
  if (symbols.length === 1) return isCueWord(symbols[0], 'refusal', cueTrie)
  const lastSymbol = symbols[symbols.length - 1]
  const hasVerb =
    tokens.some((token) => isClauseOpener(token, language)) ||
    symbols.some((symbol) => auxiliaries.has(symbol))
  return (
    hasVerb &&
    ![auxiliaries, subordinators, danglingWords].some((words) =>
      words.has(lastSymbol)
    )
  )
}

/** The number of words such as "okay so" at the end of `tokens`. */
function countTrailingMarkers(tokens: Token[], language: Language): number {
  const lastWordIndex = tokens
    .map(({ key }) => language.leadingMarkerPattern.test(`${key} `))
    .lastIndexOf(false)
  return tokens.length - 1 - lastWordIndex
}

function punctuateSentence(tokens: Token[], language: Language): string {
  const text = joinTokens(tokens).trim()
  const isQuestion = language.questionOpeningPattern.test(
    text.replace(language.leadingMarkerPattern, '')
  )
  return text.replace(/\S+/, capitalizeWord) + (isQuestion ? '?' : '.')
}

function splitUnpunctuatedText(text: string, language: Language): string[] {
  const tokens = tokenizeCompoundWords(text)
  const sentences: Token[][] = []
  let startIndex = 0
  // The main clause of "if it rains we cancel" belongs to its condition.
  let awaitsMainClause = false
  tokens.forEach(({ key }, index) => {
    awaitsMainClause ||= isCueWord(key, 'condition', language.cueTrie)
    const opening = tokens.slice(index, index + MAX_OPENING_WORD_COUNT)
    if (!canOpenSentence(opening, language)) return
    const endIndex =
      index - countTrailingMarkers(tokens.slice(startIndex, index), language)
    const sentence = tokens.slice(startIndex, endIndex)
    if (!canEndSentence(sentence, language)) return
    if (!awaitsMainClause) {
      sentences.push(sentence)
      startIndex = endIndex
    }
    awaitsMainClause = false
  })
  return [...sentences, tokens.slice(startIndex)].map((sentence) =>
    punctuateSentence(sentence, language)
  )
}

/** Splits a run-on sentence, or lower-case text without punctuation, between its main clauses. */
export function splitClauses(
  text: string,
  language: Language | null
): string[] {
  if (!language) return [text]
  const sentences = PUNCTUATED_TEXT.test(text)
    ? [text]
    : splitUnpunctuatedText(text, language)
  return sentences.flatMap((sentence) => splitRunOnSentence(sentence, language))
}
