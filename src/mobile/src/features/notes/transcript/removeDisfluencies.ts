import { removeFillers } from '@/features/formatting/removeFillers'
import {
  joinTokens,
  tokenizeCompoundWords,
  type Token,
} from '@/features/formatting/tokens'
import { isCueWord } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'
import { getFalseStartLength, isClauseOpener } from './falseStarts'

const MAX_RESTART_WORD_COUNT = 5
/** "The cook cooks" has no broken-off word. */
const INFLECTION = /^e?[dnrst]?$/
/** A single letter or a consonant cluster, which is no word: "w", "th", "sp". */
const WORD_ONSET = /^([b-w]|[stwc]h|[bcfgt]r|[bcfps]l|s[pt]|mm)$/

/** Hesitation sounds that are no word in any language, and those of Chinese and Japanese. */
const GENERIC_FILLER =
  /(?:えーっ?と|えっと|ええと|えー|あのー|そのー|うーん|[嗯呃]+|(?:あの|まあ|那个|那個)(?=[、，,]))[、，,]? ?|(?<=^| )(?:[Ee]h+m+|[Uu]h+m*|[Hh]m+|[Ээ]-?[эм]+),? /g

function isNumber({ key }: Token, language: Language): boolean {
  return /^\d/.test(key) || isCueWord(key, 'number', language.cueTrie)
}

/** Whether the word at `index` was broken off: "w we", "tha that", "pro- product". */
function isWordFragment(
  tokens: Token[],
  index: number,
  language: Language
): boolean {
  const { text, key } = tokens[index]
  const next = tokens[index + 1]
  if (!next?.key || isNumber(tokens[index], language)) return false
  const isPrefix = next.key !== key && next.key.startsWith(key)
  if (isPrefix && next.separator === '- ') return true

  const isUnit = index > 0 && isNumber(tokens[index - 1], language)
  if (isUnit || next.separator !== ' ' || language.stopWords.has(key))
    return false
  // A capital letter is a name, as in "plan B", unless the sentence restarts after it.
  const isRestart = index === 0 && (isPrefix || isClauseOpener(next, language))
  if (text !== key && !isRestart) return false
  return (
    WORD_ONSET.test(key) ||
    (isPrefix && (key.length <= 2 || language.stopWords.has(next.key)))
  )
}

/** "fle flexible". Fluent speech has such pairs too ("car carpet"), so this needs other signs of hesitation. */
function isLongFragment(
  tokens: Token[],
  index: number,
  language: Language
): boolean {
  const { text, key } = tokens[index]
  const next = tokens[index + 1]
  return (
    next?.separator === ' ' &&
    next.text.startsWith(key) &&
    !INFLECTION.test(next.key.slice(key.length)) &&
    text === key &&
    !isNumber(tokens[index], language) &&
    !language.stopWords.has(key) &&
    !language.cueWords.has(key)
  )
}

/** The number of words at `index` that the speaker repeats immediately: 2 in "we can we can go". */
function getRestartLength(
  tokens: Token[],
  index: number,
  language: Language
): number {
  const { key } = tokens[index]
  for (let length = 1; length <= MAX_RESTART_WORD_COUNT; length++) {
    const repeat = tokens[index + length]
    if (repeat?.key !== key) continue
    const isGrammatical =
      length === 1 &&
      repeat.separator === ' ' &&
      language.repeatableWords.has(key)
    if (isGrammatical || isNumber(repeat, language)) return 0
    const isRepeated = tokens
      .slice(index, index + length)
      .every(
        (token, offset) => token.key === tokens[index + length + offset]?.key
      )
    if (isRepeated) return length
  }
  return 0
}

/** Drops `getDropCount(index)` words at each index, and keeps the punctuation before them. */
function dropWords(
  tokens: Token[],
  getDropCount: (index: number) => number
): Token[] {
  const output: Token[] = []
  for (let index = 0; index < tokens.length; index++) {
    const { separator } = tokens[index]
    let dropCount = getDropCount(index)
    while (dropCount > 0) {
      index += dropCount
      dropCount = getDropCount(index)
    }
    output.push({ separator, text: tokens[index].text, key: tokens[index].key })
  }
  return output
}

/** Removes fillers, discourse markers, broken-off words, stutters and false starts. It only deletes words. */
export function removeDisfluencies(
  text: string,
  language: Language | null
): string {
  if (!language) return text.replace(GENERIC_FILLER, '')

  const unmarkedText = text.replace(language.innerMarkerPattern, '')
  const spokenTokens = tokenizeCompoundWords(unmarkedText)
  const tokens = removeFillers(spokenTokens, language.formattingRules)
  const hasFillers =
    unmarkedText !== text || tokens.length < spokenTokens.length
  const wholeWords = dropWords(tokens, (index) => {
    const isFragment =
      isWordFragment(tokens, index, language) ||
      (hasFillers && isLongFragment(tokens, index, language))
    return isFragment ? 1 : 0
  })
  const singleWords = dropWords(wholeWords, (index) =>
    getRestartLength(wholeWords, index, language)
  )
  return joinTokens(
    dropWords(singleWords, (index) =>
      getFalseStartLength(singleWords, index, language)
    )
  )
}
