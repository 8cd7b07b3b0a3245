const EMOJI = String.raw`[#*\d]\uFE0F?\u20E3|[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D|\uFE0F`
const LETTER = String.raw`[\p{L}\p{M}]`
const LIST_MARKER = String.raw`(?:[-–—*•>☐]|#{1,6}|\d{1,3}[.)]|\[[ x]\]|\[[\d:]+\])\s`
const LEADING_DECORATION = new RegExp(`^(?:\\s|${EMOJI}|${LIST_MARKER})*`, 'u')
const DECORATION_RUN = new RegExp(`(?:\\s|${EMOJI})+`, 'gu')

/** Takes balanced parentheses, and leaves closing punctuation to the sentence. */
const URL_TAIL = String.raw`(?:\S*\([^\s)]*\))?(?:\S*[^\s.,;:!?…'"”’»)\]>])?`
const PLACEHOLDER = /X(\d+)/g
const PROTECTED_PATTERNS = [
  String.raw`(?:\b[A-Za-z]+://|\bwww\.)${URL_TAIL}`,
  // An email address or a mention.
  String.raw`[\w.+-]*@[\w-]+(?:\.[\w-]+)*`,
  // A domain or a file name.
  String.raw`\b[\w-]{2,}(?:\.[\w-]+)*\.[a-z][a-z\d]{1,3}(?!\p{L})(?:/${URL_TAIL})?`,
  String.raw`#\p{L}[\p{L}\d_]*`,
  EMOJI,
  // Typed text that would be mistaken for a placeholder.
  String.raw`\b\w*X\d\w*`,
]
export const NUMBER_PATTERN = String.raw`\d+(?:[.,:/-]\d+|\s\d{3}\b)*`

/** Text to translate at even indexes, and spans to copy unchanged at odd ones. */
export type SentenceParts = string[]

/** Separates the spaces, emoji and list markers around a sentence from it. */
export function splitDecoration(
  segment: string
): [prefix: string, sentence: string, suffix: string] {
  const remainder = segment.replace(LEADING_DECORATION, '')
  const prefix = segment.slice(0, segment.length - remainder.length)
  const lastRun = remainder.match(DECORATION_RUN)?.at(-1) ?? ''
  const suffix = remainder.endsWith(lastRun) ? lastRun : ''
  return [prefix, remainder.slice(0, remainder.length - suffix.length), suffix]
}

/** Matches any of `characters`, along with the rest of the word if it is a letter. */
export function createCharacterPatterns(characters: string[]): string[] {
  if (characters.length === 0) return []
  const escapes = characters.map(
    (character) => `\\u{${character.codePointAt(0)!.toString(16)}}`
  )
  const characterClass = `[${escapes.join('')}]`
  return [
    `(?<!${LETTER})${LETTER}*(?=${characterClass})${LETTER}+`,
    characterClass,
  ]
}

/** Adjacent spans are merged, since the models drop placeholders less often when there are few. */
export function splitProtectedSpans(
  sentence: string,
  extraPatterns: string[]
): SentenceParts {
  // A digit left after a span would run into its placeholder's number.
  const span = `(?:${[...PROTECTED_PATTERNS, ...extraPatterns].join('|')})\\d*`
  return sentence.split(new RegExp(`(${span}(?:\\s*${span})*)`, 'u'))
}

export function isProtectedIndex(index: number): boolean {
  return index % 2 === 1
}

export function hasWords(parts: SentenceParts): boolean {
  return parts.some(
    (part, index) => !isProtectedIndex(index) && /\p{L}/u.test(part)
  )
}

/** Replaces each span with a name-like placeholder, which the models copy. */
export function maskSpans(parts: SentenceParts): string {
  return parts
    .map((part, index) => (isProtectedIndex(index) ? `X${index}` : part))
    .join('')
}

/** Null unless `translation` holds every placeholder exactly once. */
export function restoreSpans(
  translation: string,
  parts: SentenceParts
): string | null {
  const listPlaceholders = (text: string): string =>
    String(text.match(PLACEHOLDER)?.sort())
  if (listPlaceholders(translation) !== listPlaceholders(maskSpans(parts)))
    return null
  return translation.replace(PLACEHOLDER, (_, index) => parts[index])
}
