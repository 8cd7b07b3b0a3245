import { endsWithAbbreviation } from '@orbquill/keyboard/insertion/cursorContext'
import type { SentenceTranslator } from '@/services/Translator'
import { hasSourceNumbers } from './hasSourceNumbers'
import {
  createCharacterPatterns,
  hasWords,
  isProtectedIndex,
  maskSpans,
  NUMBER_PATTERN,
  restoreSpans,
  splitDecoration,
  splitProtectedSpans,
} from './protectedSpans'
import type { SentenceParts } from './protectedSpans'
import {
  MAX_SEGMENT_LENGTH,
  splitBetweenClauses,
  splitBetweenWords,
} from './splitSegments'

/** A translation under half as long as a full sentence has lost a clause. */
const MIN_LENGTH_RATIO = 0.5
/** Shorter phrases can have a lower ratio: "Je vous remercie beaucoup" is "Thanks". */
const FULL_SENTENCE_LENGTH = 50

/** The models were trained on straight quotes. */
function normalizeQuotes(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”„]/g, '"')
}

/** The models close a fragment with a period, in place of its comma if it has one. */
function matchEnding(source: string, translation: string): string {
  const ending = /([,;:])$|[\p{L}\d]$/u.exec(source)
  if (!ending || endsWithAbbreviation(translation)) return translation
  const openTranslation = translation.replace(/\.$/, '')
  return /[,;:]$/.test(openTranslation)
    ? openTranslation
    : openTranslation + (ending[1] ?? '')
}

/** Null when the model does not finish, or loses a clause or a span. */
async function attemptTranslation(
  translator: SentenceTranslator,
  parts: SentenceParts
): Promise<string | null> {
  if (!hasWords(parts)) return parts.join('')
  const source = normalizeQuotes(maskSpans(parts))
  const translation = await translator.translateSentence(source)
  if (!translation) return null
  const isTruncated =
    source.length >= FULL_SENTENCE_LENGTH &&
    translation.length < MIN_LENGTH_RATIO * source.length
  return isTruncated
    ? null
    : restoreSpans(matchEnding(source, translation), parts)
}

async function translatePieces(
  translator: SentenceTranslator,
  pieces: string[],
  isProtected: (index: number) => boolean = () => false
): Promise<string> {
  let translation = ''
  for (const [index, piece] of pieces.entries()) {
    translation += isProtected(index)
      ? piece
      : await translateSegment(translator, piece)
  }
  return translation
}

/** Splits at a clause, else at the protected spans, else between words. A single word is returned as is. */
async function splitAndTranslate(
  translator: SentenceTranslator,
  parts: SentenceParts
): Promise<string> {
  const sentence = parts.join('')
  const clauses = splitBetweenClauses(sentence)
  if (clauses) return translatePieces(translator, clauses)
  if (parts.length > 1)
    return translatePieces(translator, parts, isProtectedIndex)
  const halves = splitBetweenWords(sentence)
  return halves ? translatePieces(translator, halves) : sentence
}

async function translateSentence(
  translator: SentenceTranslator,
  sentence: string
): Promise<string> {
  const unknownCharacters = await translator.findUnknownCharacters(
    normalizeQuotes(sentence)
  )
  const patterns = createCharacterPatterns(unknownCharacters)
  // Numbers stay visible at first, because plurals and dates depend on them.
  const parts = splitProtectedSpans(sentence, patterns)
  const translation = await attemptTranslation(translator, parts)
  if (translation && hasSourceNumbers(sentence, translation)) return translation

  const strictParts = splitProtectedSpans(sentence, [
    ...patterns,
    NUMBER_PATTERN,
  ])
  // Masking the numbers helps only when they were the sole fault.
  const strictTranslation =
    translation && (await attemptTranslation(translator, strictParts))
  return strictTranslation ?? splitAndTranslate(translator, strictParts)
}

/** Translates one segment, keeping its spacing, emoji, links, numbers and unknown characters. */
export async function translateSegment(
  translator: SentenceTranslator,
  segment: string
): Promise<string> {
  const [prefix, sentence, suffix] = splitDecoration(segment)
  if (sentence === '' || sentence.length > MAX_SEGMENT_LENGTH) return segment
  const translation = await translateSentence(
    translator,
    sentence.normalize('NFC')
  )
  return prefix + translation + suffix
}
