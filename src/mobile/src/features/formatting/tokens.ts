export interface Token {
  /** The spaces, punctuation and symbols between the previous word and this one. */
  separator: string
  /** Empty in the last token, which only carries the separator after the last word. */
  text: string
  /** `text` as `foldText` returns it. */
  key: string
  /** Whether this word and the previous one belong to one vocabulary phrase. */
  continuesTerm?: boolean
}

/** Keeps "don't", "rond-point", "example.com" and "p.m." whole. */
const COMPOUND_WORD =
  /(?:[A-Za-z]\.){2,}|etc\.|(?:[\p{L}\p{N}\p{M}]|['’.@/_-](?<=[\wÀ-ÿ].)(?=[\wÀ-ÿ]))+/gu

/**
 * A katakana run; one character of a script without spaces (Han, hiragana, Thai, Lao);
 * a Korean word without its particle; or a run of other letters and digits.
 */
const SIMPLE_WORD =
  /(?:[ァ-ヺー]\p{M}?)+|[\p{Script=Han}ぁ-ゖก-ໆ]\p{M}*|[가-힣]+?(?=(?:에게|에서|한테|[은는이가을를의에와과도님씨])?(?![가-힣]))|(?:[A-Za-z0-9_]|(?![\p{Script=Han}ぁ-ーก-ໆ가-힣])[\p{L}\p{N}\p{M}])+/gu

const NON_ASCII = /[^ -~]/

/** Removes differences of case, Unicode normalization and apostrophe style. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase()
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText
  // Turkish İ lower-cases to "i" with a combining dot.
  return lowerCaseText
    .normalize('NFC')
    .replace(/[’‘ʼ`´]/g, "'")
    .replace(/i\u0307/g, 'i')
}

function tokenizeText(text: string, wordPattern: RegExp): Token[] {
  const tokens: Token[] = []
  let offset = 0
  for (const match of text.matchAll(wordPattern)) {
    const separator = text.slice(offset, match.index)
    tokens.push({ separator, text: match[0], key: foldText(match[0]) })
    offset = match.index + match[0].length
  }
  tokens.push({ separator: text.slice(offset), text: '', key: '' })
  return tokens
}

export function tokenizeCompoundWords(text: string): Token[] {
  return tokenizeText(text, COMPOUND_WORD)
}

export function tokenizeSimpleWords(text: string): Token[] {
  return tokenizeText(text, SIMPLE_WORD)
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.separator + token.text).join('')
}

/** The offset of each token's `text` in the text that `joinTokens` returns. */
export function listWordOffsets(tokens: Token[]): number[] {
  const offsets: number[] = []
  let offset = 0
  for (const { separator, text } of tokens) {
    offsets.push(offset + separator.length)
    offset += separator.length + text.length
  }
  return offsets
}

/** Whether the word at `index` follows another word with only a space between them. */
export function isAdjacentWord(tokens: Token[], index: number): boolean {
  return (
    index > 0 && index < tokens.length - 1 && tokens[index].separator === ' '
  )
}

/** Whether quotation marks enclose exactly the words from `startIndex` up to `endIndex`. */
export function isQuotedRange(
  tokens: Token[],
  startIndex: number,
  endIndex: number
): boolean {
  return (
    /(["'“„‘]|« ?)$/.test(tokens[startIndex].separator) &&
    /^[.,]?(["'”“’]| ?»)/.test(tokens[endIndex].separator)
  )
}

/** Whether a longer vocabulary phrase contains the words from `startIndex` up to `endIndex`. */
export function isInsideTerm(
  tokens: Token[],
  startIndex: number,
  endIndex: number
): boolean {
  const extendsBeyondRange = Boolean(
    tokens[startIndex].continuesTerm || tokens[endIndex].continuesTerm
  )
  return (
    extendsBeyondRange &&
    tokens
      .slice(startIndex + 1, endIndex)
      .every(({ continuesTerm }) => continuesTerm)
  )
}

export function hasWordCharacter(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text)
}

export function isSentenceStart(tokens: Token[], index: number): boolean {
  return index === 0 || /[.!?…\n]/.test(tokens[index].separator)
}
