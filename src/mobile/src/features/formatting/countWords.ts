import { hasWordCharacter } from './tokens'

// Hermes has no Intl.Segmenter, so scripts without spaces count by typical word length:
// two Han characters, three hiragana, a katakana run, or five Thai or Lao code points.
const UNSPACED_WORD = /\p{Script=Han}{1,2}|[ぁ-ゖ]{1,3}|[ァ-ヺー]+|[ก-໙]{1,5}/gu

export function countWords(text: string): number {
  return text
    .replace(UNSPACED_WORD, ' $& ')
    .split(/[\s—]+/)
    .filter(hasWordCharacter).length
}
