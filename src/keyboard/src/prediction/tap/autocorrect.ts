import {
  applyTypedCase,
  capitalizeWord,
  hasCapital,
} from '../../utils/letterCase'
import { normalizeWord } from '../lexicon/alphabet'
import { findEntries } from '../lexicon/findEntries'
import type { Position } from '../position'
import { isDeliberateSpelling } from './deliberateSpelling'
import type { DecodedWord } from './WordDecoder'

/** "THe" */
const SECOND_CAPITAL = /^[A-ZÀ-Ý]{2}[a-zß-ÿ]/

/**
 * What a separator replaces the typed word with, or null to keep it. `personalSpelling` is the
 * word's spelling among the learned words or in the vocabulary.
 */
export function findCorrection(
  decodedWord: DecodedWord,
  personalSpelling: string | undefined,
  position: Position
): string | null {
  const { text } = decodedWord
  // Without a lexicon, every word would look like a typo of one of the user's own.
  if (
    text === '' ||
    position.lexiconSources.length === 0 ||
    isDeliberateSpelling(text, position)
  )
    return null

  const replacement =
    personalSpelling === undefined ? findLikelierWord(decodedWord) : undefined
  const spelling =
    replacement ?? findCapitalizedSpelling(text, personalSpelling, position)
  if (spelling === undefined)
    return findShiftSlipCorrection(text, personalSpelling, position)
  const correction = applyTypedCase(spelling, text)
  return correction === text ? null : correction
}

function findLikelierWord({
  text,
  wholeWords,
  keepCost,
}: DecodedWord): string | undefined {
  const word = normalizeWord(text)
  return wholeWords.find(
    ({ spelling, cost }) => cost < keepCost && normalizeWord(spelling) !== word
  )?.spelling
}

/** The spelling of a word that is correct only with capitals: "Monday", but not "China". */
function findCapitalizedSpelling(
  typedText: string,
  personalSpelling: string | undefined,
  { lexiconSources }: Position
): string | undefined {
  const entry = findEntries(lexiconSources, normalizeWord(typedText)).find(
    ({ isVerified }) => isVerified
  )
  if (entry && (entry.isAlsoLowerCase || !hasCapital(entry.spelling)))
    return undefined
  const spelling = personalSpelling ?? entry?.spelling
  return spelling !== undefined && hasCapital(spelling) ? spelling : undefined
}

/** Lowers the second letter of a known word for which shift was held too long. */
function findShiftSlipCorrection(
  typedText: string,
  personalSpelling: string | undefined,
  { lexiconSources }: Position
): string | null {
  if (!SECOND_CAPITAL.test(typedText) || personalSpelling !== undefined)
    return null
  const word = normalizeWord(typedText)
  return findEntries(lexiconSources, word).some(({ isVerified }) => isVerified)
    ? capitalizeWord(word)
    : null
}
