import { capitalizeWord, hasCapital } from '../utils/letterCase'
import { getSentencePosition } from './cursorContext'
import { startsWithName } from './startsWithName'
import type { DictationContext } from './types'

/** Captures opening marks, and the first word with its hyphens and apostrophes. */
const FIRST_WORD = /^([¿¡("“„«\s]*)([\p{L}\p{M}][\p{L}\p{M}\d'’-]*)/u

/** English "I", and the German forms that are nearly always the formal address. */
const CAPITALIZED_PRONOUN = /^(I|I['’].*|Ihnen|Ihre[mnrs]?)$/
/** "plan B". A single vowel is a word in one of the languages. */
const LETTER_NAME = /^(?![AEOUY])[A-Z]$/
const FRENCH_ELISION = /^([CDJLMNST]|Qu)['’]/
/** A first word that is an email address, a host name or a URL. */
const ADDRESS_START = /^\S*(@|\.\w\w|:\/)/

function startsWithPhrase(text: string, phrase: string): boolean {
  return (
    phrase !== '' &&
    text.startsWith(phrase) &&
    !/^[\wÀ-ÿ]/.test(text.slice(phrase.length, phrase.length + 1))
  )
}

/** A lexicon may lack a compound as written: "J'arrive", "Peux-tu", "E-mail". */
function isCommonCompound(
  word: string,
  { isCommonWord, language }: DictationContext
): boolean {
  const [firstPart] = word.split(/['’-]/)
  if (language === 'fr' && FRENCH_ELISION.test(word)) return true
  if (hasCapital(word.slice(1))) return false
  return (
    isCommonWord(word.replace(/’/g, "'")) ||
    (firstPart !== word &&
      isCommonWord(firstPart.length > 1 ? firstPart : word.replace('-', '')))
  )
}

/** Whether `text` starts with a capital that only a sentence start explains. */
export function hasSentenceCapital(
  text: string,
  context: DictationContext
): boolean {
  const [, marks, word] = FIRST_WORD.exec(text) ?? []
  if (!word || !hasCapital(word[0])) return false
  return (
    !CAPITALIZED_PRONOUN.test(word) &&
    !LETTER_NAME.test(word) &&
    !startsWithName(text.slice(marks.length), context) &&
    isCommonCompound(word, context)
  )
}

/** Fits the case of the first letter to the cursor's position in the sentence. */
export function fitCase(text: string, context: DictationContext): string {
  const [, marks, word] = FIRST_WORD.exec(text) ?? []
  if (!word || marks.includes('\n')) return text

  const body = text.slice(marks.length)
  const position = getSentencePosition(context.textBefore, context.language)
  const isVocabulary = context.vocabularyPhrases?.some((phrase) =>
    startsWithPhrase(body, phrase)
  )

  if (position === 'middle') {
    const isQuotation = /["“„«]/.test(marks)
    const needsLowerCase =
      !isVocabulary && !isQuotation && hasSentenceCapital(body, context)
    return needsLowerCase ? marks + body[0].toLowerCase() + body.slice(1) : text
  }

  const hasFixedCase =
    hasCapital(word) || ADDRESS_START.test(body) || isVocabulary
  const needsCapital =
    position === 'start' && context.fieldType === 'text' && !hasFixedCase
  return needsCapital ? marks + capitalizeWord(body) : text
}
