import {
  tokenizeCompoundWords,
  tokenizeSimpleWords,
  type Token,
} from '@/features/formatting/tokens'
import { isCueWord } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'
import type { Word } from './types'

/** Truncation conflates most inflections in any language that inflects with suffixes. */
const STEM_LENGTH = 6
/** Without a stop word list, length is the best sign of a content word. */
const MIN_CONTENT_WORD_LENGTH = 5
const UNSPACED_CHARACTER = /^[\p{Script=Han}ก-ໆ]/u
/** Katakana, Hangul, Hebrew and Arabic write a content word in fewer characters. */
const COMPACT_CONTENT_WORD = /^(?:[ァ-ヺー가-힣]{2}|[א-ي]{4})/
const CLAUSE_MARK = /[,;:–—¿]/
/** Matches only after a stem of three letters or more. */
const INFLECTION_SUFFIX = /(?<=...)(?:ing|e[dns]?|s)$/

function getStem(key: string): string {
  return key.replace(INFLECTION_SUFFIX, '').slice(0, STEM_LENGTH)
}

function getGenericTerm({ key }: Token, next: Token): string | null {
  // Without a segmenter, character pairs approximate the words of a script without spaces.
  if (UNSPACED_CHARACTER.test(key)) {
    return next.separator === '' && UNSPACED_CHARACTER.test(next.key)
      ? key + next.key
      : null
  }
  const isContentWord =
    key.length >= MIN_CONTENT_WORD_LENGTH || COMPACT_CONTENT_WORD.test(key)
  return isContentWord ? key.slice(0, MIN_CONTENT_WORD_LENGTH) : null
}

function parseGenericWords(text: string): Word[] {
  const tokens = tokenizeSimpleWords(text)
  return tokens.slice(0, -1).map((token, index) => ({
    symbol: token.key,
    term: getGenericTerm(token, tokens[index + 1]),
    startsClause: index === 0,
  }))
}

function getSymbol(
  key: string,
  token: Token,
  previous: Word | undefined,
  language: Language
): string {
  if (/^\d/.test(key)) return '@number'
  const isName =
    token.text[0] !== token.key[0] &&
    !language.genericNouns.has(key) &&
    !isCueWord(previous?.symbol ?? '', 'determiner', language.cueTrie) &&
    !language.cueWords.has(key)
  return isName ? '@name' : key
}

export function parseWords(text: string, language: Language | null): Word[] {
  if (!language) return parseGenericWords(text)

  const words: Word[] = []
  for (const token of tokenizeCompoundWords(text).slice(0, -1)) {
    let startsClause = words.length === 0 || CLAUSE_MARK.test(token.separator)
    for (const key of language.normalizeWord(token.key).split(/[ -]/)) {
      const isStopWord = language.stopWords.has(key)
      words.push({
        symbol: isStopWord
          ? key
          : getSymbol(key, token, words.at(-1), language),
        term: isStopWord ? null : getStem(key),
        startsClause,
      })
      startsClause = false
    }
  }
  return words
}
