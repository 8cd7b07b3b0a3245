import { parsePhrases } from './parsePhrases'
import { joinTokens, tokenizeSimpleWords, type Token } from './tokens'

/** Covers a long sentence, and bounds the work per word. */
const MAX_PHRASE_WORD_COUNT = 32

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

/** People say a word up to five times and a short phrase three times; a code repeats digits. */
function getMinLoopCount(phrase: Token[]): number {
  if (phrase.every(({ key }) => /^\d+$/.test(key) || DIGIT_NAMES.has(key)))
    return 17
  if (phrase.length === 1) return 6
  return phrase.length <= 4 ? 4 : 3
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
      keptTokens.push(...tokens.slice(index, index + loop.phraseWordCount))
      // A loop that was cut off lacks the mark that ends its first copy.
      if (loop.endIndex === tokens.length - 1) {
        tokens[loop.endIndex].separator ||= tokens[
          index + loop.phraseWordCount
        ].separator.replace(/[^.!?。]/g, '')
      }
      index = loop.endIndex
    } else {
      keptTokens.push(tokens[index++])
    }
  }
  return joinTokens(keptTokens).replace(CHARACTER_LOOP, '$1$1$1')
}

export function hasRepetitionLoop(text: string): boolean {
  return collapseRepetitionLoops(text) !== text
}
