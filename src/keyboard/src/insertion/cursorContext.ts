/** With `unknown`, the dictation keeps the case that the speech engine gave it. */
export type SentencePosition = 'start' | 'middle' | 'unknown'

/** Abbreviations that never end a sentence. */
const LEADING_ABBREVIATION =
  /(^|[\s(])(Mrs?|Ms|Dra?|Prof|St|Mt|M|Mme|Mlle|Sra?|Srta|Hr|Fr|Nr|vs|approx|incl|cf|env|bzw|ca|ggf|evtl|inkl|vgl|aprox|[eE]\.g|[iI]\.e|[zZ]\. ?B|[dD]\. ?h|u\. ?a|p\. ?e[jx])\.$/
/** Abbreviations whose period may also end the sentence. */
const TRAILING_ABBREVIATION =
  /(^|[\s(\d])(etc|usw|Inc|Ltd|Corp|Co|Jr|Sr|Ave|([A-Za-z]\.)+[A-Za-z])\.$/

/** A final mark, and any closing brackets and quotation marks after it. */
const SENTENCE_END = /[.!?。！？؟।]([)\]"'”“’」』]|\s?»)*$/
/** An empty line, or one with only a bullet, heading mark, list number or checkbox. */
const LINE_START = /(^|\n)\s*([-*•>–—]|#+ |\d+\)|- \[.\])?\s*$/
/** A mark that can also close a quotation opens one only at the start of a word. */
const OPENING_QUOTE = /(^|[\s([:—])["'“‘]$|[„「『]$|«\s?$/
const OPENING_BRACKETS = /[([{¿¡（]+$/
const EMOJI =
  /\s*[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}]\uFE0F?$/u

export function endsWithAbbreviation(text: string): boolean {
  return LEADING_ABBREVIATION.test(text) || TRAILING_ABBREVIATION.test(text)
}

export function endsWithOpeningMark(text: string): boolean {
  return OPENING_QUOTE.test(text) || OPENING_BRACKETS.test(text)
}

export function getSentencePosition(
  textBefore: string | null,
  language: string
): SentencePosition {
  if (textBefore === null || OPENING_QUOTE.test(textBefore)) return 'unknown'

  const textBeforeBrackets = textBefore.replace(OPENING_BRACKETS, '')
  if (LINE_START.test(textBeforeBrackets)) return 'start'

  const text = textBeforeBrackets.trimEnd()
  if (LEADING_ABBREVIATION.test(text)) return 'middle'
  if (
    TRAILING_ABBREVIATION.test(text) ||
    /(\.\.|…)$/.test(text) ||
    EMOJI.test(text)
  )
    return 'unknown'
  // German capitalizes a full sentence after a colon.
  if (language === 'de' && text.endsWith(':')) return 'unknown'
  return SENTENCE_END.test(text) ? 'start' : 'middle'
}
