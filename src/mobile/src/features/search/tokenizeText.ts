export interface Token {
  /** Lowercase and without accents. Never empty, and never with a space or a quote. */
  value: string
  /** The range in the original text, in UTF-16 code units. */
  startIndex: number
  endIndex: number
}

// Thai, Lao, Burmese, Khmer, kana and Han have no spaces between words. Each character is a
// token, and a word of any length is a phrase of them.
const UNSPACED_CHARACTER = String.raw`[\u0e01-\u0edf\u1000-\u109f\u1780-\u17d3\u3005-\u3007\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9d\u{20000}-\u{323af}]`
const SYMBOL = String.raw`[#%&*@％\p{Sc}\p{Sm}\p{So}]`
const TOKEN = new RegExp(
  String.raw`(?:(?!${UNSPACED_CHARACTER})[\p{L}\p{N}\p{M}])+|${UNSPACED_CHARACTER}[\p{M}\uff9e\uff9f]*|${SYMBOL}`,
  'gu'
)

const ASCII_WORD = /^[a-z0-9]+$/i

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and the emoji selector.
const OPTIONAL_MARK = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\ufe0f/g

// Decomposition can introduce these: `℅` becomes `c/o`.
const ASCII_SEPARATOR = /[ !"'(),\-./:;?[\\\]^_`{}]/g

/** Letters that Unicode does not decompose, as people type them without their own keyboard. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
}
const UNDECOMPOSED_LETTER = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g'
)

function foldWord(word: string): string {
  // Hermes normalizes through a platform call, which most words can skip.
  if (ASCII_WORD.test(word)) return word.toLowerCase()
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK, '')
    .replace(ASCII_SEPARATOR, '')
    .replace(UNDECOMPOSED_LETTER, (letter) => BASE_LETTERS[letter])
    .normalize('NFC')
}

/** Returns the words and symbols of `text`. The index, queries and highlights all use it. */
export function tokenizeText(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN), (match) => ({
    value: foldWord(match[0]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  })).filter(({ value }) => value !== '')
}

/** Puts a space before each token, so that `includes` on two results matches at word starts only. */
export function normalizeText(text: string): string {
  return tokenizeText(text)
    .map(({ value }) => ` ${value}`)
    .join('')
}
