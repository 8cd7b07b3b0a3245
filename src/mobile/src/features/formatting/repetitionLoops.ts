import { parsePhrases } from './parsePhrases'
import { joinTokens, tokenizeSimpleWords, type Token } from './tokens'

/** Covers a long sentence, and bounds the work per word. */
const MAX_PHRASE_WORD_COUNT = 32
const MAX_SHORT_PHRASE_WORD_COUNT = 4
/** Each is one more than speech repeats its kind. A card number has 16 digits. */
const MIN_LOOP_COUNTS = { digits: 17, word: 6, shortPhrase: 4, longPhrase: 3 }

/** A syllable or symbol repeated within one word. Digits are exempt: "10000000000". */
const CHARACTER_LOOP = /([^\d\s]{1,6}?)\1{9,}/g
const DIGIT_NAMES = parsePhrases(
  'zero, one, two, three, four, five, six, seven, eight, nine',
  'zéro, un, deux, trois, quatre, cinq, sept, huit, neuf',
  'null, eins, zwei, drei, vier, fünf, sechs, sieben, acht, neun',
  'cero, uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve'
)

interface Loop {
  phraseWordCount: number
  /** The index of the first token after the loop. */
  endIndex: number
}

function isDigitSequence(phrase: Token[]): boolean {
  return phrase.every(({ key }) => /^\d+$/.test(key) || DIGIT_NAMES.has(key))
}

function getMinLoopCount(phrase: Token[]): number {
  if (isDigitSequence(phrase)) return MIN_LOOP_COUNTS.digits
  if (phrase.length === 1) return MIN_LOOP_COUNTS.word
  return phrase.length <= MAX_SHORT_PHRASE_WORD_COUNT
    ? MIN_LOOP_COUNTS.shortPhrase
    : MIN_LOOP_COUNTS.longPhrase
}

function findLoop(tokens: Token[], startIndex: number): Loop | null {
  const wordCount = tokens.length - 1
  const maxLength = Math.min(
    MAX_PHRASE_WORD_COUNT,
    (wordCount - startIndex) / 2
  )
  for (let length = 1; length <= maxLength; length++) {
    let endIndex = startIndex + length
    while (tokens[endIndex].key === tokens[endIndex - length].key) endIndex++
    if (endIndex < startIndex + 2 * length) continue

    const repeatCount = Math.floor((endIndex - startIndex) / length)
    const phrase = tokens.slice(startIndex, startIndex + length)
    if (repeatCount < getMinLoopCount(phrase)) continue

    // A partial repeat belongs to the loop only where the token limit cut it off.
    if (endIndex < wordCount) endIndex = startIndex + repeatCount * length
    return { phraseWordCount: length, endIndex }
  }
  return null
}

/** Keeps one copy of each word or phrase that repeats more often than people repeat it. */
export function collapseRepetitionLoops(text: string): string {
  const tokens = tokenizeSimpleWords(text)
  const keptTokens: Token[] = []
  let index = 0
  while (index < tokens.length) {
    const loop = findLoop(tokens, index)
    if (loop) {
      const repeatIndex = index + loop.phraseWordCount
      keptTokens.push(...tokens.slice(index, repeatIndex))
      // A truncated loop lacks the mark that ends its first copy.
      if (loop.endIndex === tokens.length - 1) {
        const finalMark = tokens[repeatIndex].separator.replace(/[^.!?。]/g, '')
        tokens[loop.endIndex].separator ||= finalMark
      }
      index = loop.endIndex
    } else {
      keptTokens.push(tokens[index++])
    }
  }
  return joinTokens(keptTokens).replace(CHARACTER_LOOP, '$1$1$1')
}
