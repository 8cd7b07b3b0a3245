import { diffChars } from 'diff'
import { normalizeText } from '@/features/search/tokenizeText'

/** Consonants that a speech engine confuses. Vowels, h, w and y carry too little to compare. */
const CONSONANT_CLASSES = ['bfpv', 'cgjkqsxz', 'dt', 'l', 'mn', 'r']
/** Accepts one different consonant in four. */
const MIN_SOUND_SIMILARITY = 0.75
/** Accepts one different letter in three. */
const MIN_LETTER_SIMILARITY = 0.65

/** Homophones, function words and dates. The right one depends on the sentence, so a term would do harm. */
const CONTEXTUAL_WORDS = new Set(
  `their there theyre your youre its to too two then than were where whose whos affect effect
  accept except lose loose know no now new knew right write hear here weather whether for four
  the this that these those they them she he her his has had was and an our are off of not
  monday tuesday wednesday thursday friday saturday sunday june july september november december
  ces ses cest sest son sont ont est et ou la le les des du une un sa ca ce se mais mes peu peut
  lundi mardi mercredi jeudi vendredi samedi dimanche
  das dass der die den dem seit seid wenn wen el los las que si tu mi hay ahi`.split(
    /\s+/
  )
)

/** Endings that a grammar fix adds, removes or swaps in English, French, German and Spanish. */
const INFLECTION = /(?:ing|ed|ly|ies|aient|ent|ai[st]|e*[smnrz]?|nt|[aoy]s?)$/

function foldLetters(text: string): string {
  return normalizeText(text).replaceAll(' ', '')
}

function getSoundKey(letters: string): string {
  return [...letters]
    .map(
      (letter) =>
        CONSONANT_CLASSES.find((members) => members.includes(letter))?.[0]
    )
    .join('')
    .replace(/(.)\1+/g, '$1')
}

/** The share of characters in the longest common subsequence, from 0 to 1. */
function computeSimilarity(first: string, second: string): number {
  const commonLength = diffChars(first, second)
    .filter(({ added, removed }) => !added && !removed)
    .reduce((length, { value }) => length + value.length, 0)
  return (2 * commonLength) / Math.max(1, first.length + second.length)
}

function isGrammarFix(previousLetters: string, editedLetters: string): boolean {
  return (
    previousLetters !== editedLetters &&
    previousLetters.replace(INFLECTION, '') ===
      editedLetters.replace(INFLECTION, '')
  )
}

/** Whether `edited` writes the same speech as `previous`, rather than saying something else. */
export function isRespelling(previous: string, edited: string): boolean {
  const previousLetters = foldLetters(previous)
  const editedLetters = foldLetters(edited)
  const hasOtherDigits =
    /\d/.test(previous) &&
    previous.replace(/\D/g, '') !== edited.replace(/\D/g, '')
  if (
    hasOtherDigits ||
    !/\p{L}/u.test(edited) ||
    CONTEXTUAL_WORDS.has(editedLetters)
  )
    return false

  const hasSimilarLetters =
    computeSimilarity(previousLetters, editedLetters) >= MIN_LETTER_SIMILARITY
  const previousSound = getSoundKey(previousLetters)
  const editedSound = getSoundKey(editedLetters)
  const isName = edited !== edited.toLowerCase()
  // Ordinary words resemble each other by chance, so they need more evidence than names.
  return isName
    ? hasSimilarLetters ||
        computeSimilarity(previousSound, editedSound) >= MIN_SOUND_SIMILARITY
    : hasSimilarLetters &&
        previousSound === editedSound &&
        !isGrammarFix(previousLetters, editedLetters)
}
