import { diffChars } from 'diff'
import { normalizeText } from '@/features/search/tokenizeText'
import { hasOwnCapital, joinWords } from './findSubstitutions'
import type { Substitution } from './findSubstitutions'

/** Consonants that a speech engine confuses. Vowels, h, w and y carry too little to compare. */
const CONSONANT_CLASSES = ['bfpv', 'cgjkqsxz', 'dt', 'l', 'mn', 'r']
/** Accepts one different letter or consonant in three. */
const MIN_SIMILARITY = 0.65
/** An ordinary word that becomes a name is seldom a rewrite: "win" to "Nguyen". */
const MIN_MISSED_NAME_SIMILARITY = 0.5
/** Outweighs a letter that a neighboring word shares by chance. */
const SOUND_DIFFERENCE_COST = 3

/** Homophones, function words and dates. The right one depends on the sentence, so a term would do harm. */
const CONTEXTUAL_WORDS = new Set(
  `their there theyre your youre its to too two then than were where whose whos affect effect
  accept except lose loose know no now new knew right write hear here weather whether for four
  the this that these those they them she is he her him his has had was and an our are off of not
  monday tuesday wednesday thursday friday saturday sunday june july september november december
  ces ses cest sest son sont ont est et ou la le les des du une un sa ca ce se mais mes peu peut
  lundi mardi mercredi jeudi vendredi samedi dimanche
  das dass der die den dem seit seid wenn wen el los las que si tu mi hay ahi`.split(
    /\s+/
  )
)

/** Endings that a grammar fix adds, removes or swaps in English, French, German and Spanish. */
const INFLECTION = /(?:ings?|ed|ly|ies|aient|ent|ai[st]|e*[smnrz]?|nt|[aoy]s?)$/

const CONTRACTION = /['’](?:m|re|ve|ll|d|t)$/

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

/** Counts the characters of both strings that are outside their longest common subsequence. */
function countDifferences(first: string, second: string): number {
  return diffChars(first, second)
    .filter(({ added, removed }) => added || removed)
    .reduce((count, { value }) => count + value.length, 0)
}

function computeSimilarity(first: string, second: string): number {
  const totalLength = first.length + second.length
  return totalLength === 0
    ? 0
    : 1 - countDifferences(first, second) / totalLength
}

/** Whether the change is right only in its own sentence. */
function isContextualChange(previous: string, edited: string): boolean {
  const isEqualAfterReplacing = (pattern: RegExp, filler = ''): boolean =>
    previous.replace(pattern, filler) === edited.replace(pattern, filler)
  return (
    isEqualAfterReplacing(/\p{P}/gu) ||
    isEqualAfterReplacing(/\p{P}/gu, ' ') ||
    (/\d/.test(previous) && !isEqualAfterReplacing(/\D/g)) ||
    !/\p{L}./u.test(edited) ||
    CONTRACTION.test(edited) ||
    [previous, edited].some((text) => CONTEXTUAL_WORDS.has(foldLetters(text)))
  )
}

/** Ordinary words resemble each other by chance, so they need more evidence than names. */
function isSameSpeech(
  previous: string,
  edited: string,
  substitution: Substitution
): boolean {
  const { previousWords, editedWords } = substitution
  const soundSimilarity = computeSimilarity(
    getSoundKey(previous),
    getSoundKey(edited)
  )
  const hasSimilarSound = soundSimilarity >= MIN_SIMILARITY
  const hasSimilarLetters =
    computeSimilarity(previous, edited) >= MIN_SIMILARITY
  if (editedWords.some(hasOwnCapital)) {
    const isMissedName =
      previousWords.every(({ text }) => text === text.toLowerCase()) &&
      soundSimilarity >= MIN_MISSED_NAME_SIMILARITY
    return hasSimilarSound || hasSimilarLetters || isMissedName
  }
  if (editedWords.length < previousWords.length)
    return hasSimilarSound && hasSimilarLetters

  const isGrammarFix =
    previous !== edited &&
    previous.replace(INFLECTION, '') === edited.replace(INFLECTION, '')
  const isPossibleName = editedWords[0].isSentenceStart
  return (
    !isGrammarFix &&
    soundSimilarity === 1 &&
    (hasSimilarLetters || isPossibleName)
  )
}

/**
 * Null when the edit says something else than the previous words did. Otherwise the score
 * rises with each letter that both sides share, and falls with each other letter or sound.
 */
export function scoreRespelling(substitution: Substitution): number | null {
  const previousText = joinWords(substitution.previousWords)
  const editedText = joinWords(substitution.editedWords)
  if (isContextualChange(previousText, editedText)) return null

  const previous = foldLetters(previousText)
  const edited = foldLetters(editedText)
  if (!isSameSpeech(previous, edited, substitution)) return null
  const differenceCount = countDifferences(previous, edited)
  const sharedCount = previous.length + edited.length - differenceCount
  const soundDifferenceCount = countDifferences(
    getSoundKey(previous),
    getSoundKey(edited)
  )
  return (
    sharedCount - differenceCount - SOUND_DIFFERENCE_COST * soundDifferenceCount
  )
}
