import { removeHallucinatedEndings } from './hallucinatedEndings'
import { collapseRepetitionLoops } from './repetitionLoops'
import { removeSoundTags } from './soundTags'
import { hasWordCharacter } from './tokens'

/** Keeps the sign of "-5" and the period of ".5" and ".NET". */
const LEADING_PUNCTUATION =
  /^(?:[\s,;:!?…、。，–—]|\.{2,}|\.(?!\d|[A-Z]{2}|[a-z])|-(?!\d))+/

/**
 * Removes what a speech engine writes but nobody said: sound tags, subtitle credits,
 * repetition loops and leading punctuation. Returns an empty string when no word is left.
 */
export function cleanTranscript(transcript: string): string {
  const spacedText = transcript.replace(/\r/g, '').replace(/[ \t]{2,}|\t/g, ' ')
  const spokenText = collapseRepetitionLoops(removeSoundTags(spacedText))
    .replace(LEADING_PUNCTUATION, '')
    .trim()
  const text = removeHallucinatedEndings(spokenText).trim()
  return hasWordCharacter(text) ? text : ''
}
