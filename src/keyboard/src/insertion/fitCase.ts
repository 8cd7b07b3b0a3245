import { capitalizeWord, hasCapital } from '../prediction/letterCase'
import { getSentencePosition } from './cursorContext'
import type { DictationContext } from './types'

/** Captures opening marks, and the first word with its hyphens and apostrophes. */
const FIRST_WORD = /^([¿¡("“„«\s]*)([\p{L}\p{M}][\p{L}\p{M}\d'’-]*)/u

const TITLE =
  /\b(Mrs?|Ms|Dra?|Prof|St|Mt|M|Mme|Mlle|Sra?|Srta|Herrn?|Frau)\.? ?$/
/** Ordinary words that belong to a name when a capitalized word follows: "New York". */
const NAME_PREFIX =
  /^(New|North|South|East|West|Lake|Mount|Fort|Port|Saint|United|Great|Central|Golden|White|Black|Middle|Los|Las|San|Santa|Nueva|Buenos|Estados|Aunt|Uncle|Doctor|Professor|President|King|Queen)$/
/** Ordinary English words that are also given names, months or brands. */
const AMBIGUOUS_NAME =
  /^(Will|Mark|Bill|Rose|Grace|Hope|Pat|Sue|Rob|Jack|Frank|Nick|Drew|Chase|Grant|Dawn|Joy|Ray|May|March|Apple|Amazon|Zoom|Slack|Turkey|China)$/
const WORD_BEFORE_NAME =
  /\b(ask|asked|tell|told|call|called|met|meet|saw|email|text|with|for|from|in|on|at|by|of|until|since|about|next|last|hi|hey|dear) ?$/i
const WORD_AFTER_NAME =
  /^([.,?!]|$|['’]s| ([A-Z][a-z]|\d|(and|is|was|has|will|can|said|says)\b))/
/** The formal "Sie" cannot be told from "sie", but these forms are mostly formal. */
const GERMAN_FORMAL_PRONOUN = /^(Ihnen|Ihre[mnrs]?)$/

function startsWithPhrase(text: string, phrase: string): boolean {
  return (
    phrase !== '' &&
    text.startsWith(phrase) &&
    !/^[\wÀ-ÿ]/.test(text.slice(phrase.length, phrase.length + 1))
  )
}

/** A lexicon may list only the first part of "J'arrive" or "Peux-tu". */
function isCommonCompound(
  word: string,
  { isCommonWord, language }: DictationContext
): boolean {
  const [firstPart] = word.split(/['’-]/)
  if (language === 'fr' && /^([CDJLMNST]|Qu)['’]/.test(word)) return true
  if (hasCapital(word.slice(1))) return false
  return (
    isCommonWord(word.replace(/’/g, "'")) ||
    (firstPart.length > 1 && firstPart !== word && isCommonWord(firstPart))
  )
}

/** Whether the first word of `text`, which is `word`, keeps its capital inside a sentence. */
function isAlwaysCapitalized(
  word: string,
  text: string,
  context: DictationContext
): boolean {
  const textBefore = context.textBefore ?? ''
  const remainingText = text.slice(word.length)
  return (
    /^I($|['’])/.test(word) ||
    TITLE.test(word) ||
    TITLE.test(textBefore) ||
    GERMAN_FORMAL_PRONOUN.test(word) ||
    (NAME_PREFIX.test(word) && /^ [A-ZÁÉ][a-zà-ÿ]/.test(remainingText)) ||
    (AMBIGUOUS_NAME.test(word.replace(/['’]s$/, '')) &&
      (WORD_BEFORE_NAME.test(textBefore) ||
        WORD_AFTER_NAME.test(text.replace(/^\w+/, '')))) ||
    !isCommonCompound(word, context)
  )
}

/** Whether `text` starts with a capital that only a sentence start explains. */
export function hasSentenceCapital(
  text: string,
  context: DictationContext
): boolean {
  const [, marks, word] = FIRST_WORD.exec(text) ?? []
  if (!word || !hasCapital(word[0])) return false
  return !isAlwaysCapitalized(word, text.slice(marks.length), context)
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
    hasCapital(word) ||
    /^\S*(@|\.\w\w|:\/)/.test(body) ||
    (isVocabulary && !context.isCommonWord(word))
  const needsCapital =
    position === 'start' && context.fieldType === 'text' && !hasFixedCase
  return needsCapital ? marks + capitalizeWord(body) : text
}
