/** About three words: people seldom end on the same three words that they just said. */
const REPEAT_LETTER_COUNT = 12

/** Speech has about 12 letters a second, and slow speech with pauses half of that. */
const MIN_LETTERS_PER_SECOND = 7

/** The padding around the speech and one pause within it. */
const SILENCE_ALLOWANCE_SEC = 2

/** A Chinese, Japanese or Korean character stands for a syllable, or about three letters. */
const SYLLABLE_CHARACTER = /[\u3040-\ud7af]/g
const LETTERS_PER_SYLLABLE = 3

function endsWithRepeat(letters: string): boolean {
  const tailLength = Math.min(
    REPEAT_LETTER_COUNT,
    Math.ceil(letters.length / 2)
  )
  const tailIndex = letters.length - tailLength
  return letters.indexOf(letters.slice(tailIndex)) < tailIndex
}

function isTooShort(letters: string, durationSec: number): boolean {
  const syllableCount = letters.match(SYLLABLE_CHARACTER)?.length ?? 0
  const letterCount =
    letters.length + (LETTERS_PER_SYLLABLE - 1) * syllableCount
  return (
    letterCount < (durationSec - SILENCE_ALLOWANCE_SEC) * MIN_LETTERS_PER_SECOND
  )
}

/** A reduced context fails in two ways: the model starts over at the end of the speech, or stops early. */
export function isSuspectTranscript(
  text: string,
  durationSec: number
): boolean {
  const letters = text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '')
  return endsWithRepeat(letters) || isTooShort(letters, durationSec)
}
