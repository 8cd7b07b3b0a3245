import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** Longer than any emoji sequence. A multiple of 4, so that it never splits a run of flags. */
const GRAPHEME_WINDOW_LENGTH = 32
/** Tried first, because JavaScriptCore takes milliseconds to compile the full pattern. */
const ASCII_ALPHANUMERIC_PATTERN = /[0-9A-Za-z]/
const ALPHANUMERIC_PATTERN = /[\p{L}\p{M}\p{N}]/u
/** Marks that belong to an emoji, not to a letter: variation selector 16 and the keycap. */
const EMOJI_MARKS = '\ufe0f\u20e3'

export function isAlphanumeric(character: string): boolean {
  if (character < '\x80') return ASCII_ALPHANUMERIC_PATTERN.test(character)
  return (
    ALPHANUMERIC_PATTERN.test(character) && !EMOJI_MARKS.includes(character)
  )
}

export function isApostrophe(character: string): boolean {
  return character === "'" || character === '’'
}

export function isWordCharacter(character: string): boolean {
  return isAlphanumeric(character) || isApostrophe(character)
}

export function isWhitespace(character: string): boolean {
  return /\s/.test(character)
}

/** The longest suffix of `text` whose code units all satisfy `predicate`. */
export function takeSuffix(
  text: string,
  predicate: (character: string) => boolean
): string {
  let startIndex = text.length
  while (startIndex > 0 && predicate(text[startIndex - 1])) startIndex--
  return text.slice(startIndex)
}

/** An apostrophe that opens the word is a quotation mark and is left out. */
export function getTrailingWord(text: string): string {
  return takeSuffix(text, isWordCharacter).replace(/^['’]+/, '')
}

export function getLeadingWord(text: string): string {
  let endIndex = 0
  while (endIndex < text.length && isWordCharacter(text[endIndex])) endIndex++
  while (isApostrophe(text[endIndex - 1])) endIndex--
  return text.slice(0, endIndex)
}

/** The text after the last whitespace. */
export function getTrailingToken(text: string): string {
  return takeSuffix(text, (character) => !isWhitespace(character))
}

export function getLastGrapheme(text: string): string {
  return [...splitGraphemes(text.slice(-GRAPHEME_WINDOW_LENGTH))].pop() ?? ''
}

export function getFirstGrapheme(text: string): string {
  const [grapheme = ''] = splitGraphemes(text)
  return grapheme
}
