import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import {
  getTrailingToken,
  isAlphanumeric,
  isWhitespace,
  takeSuffix,
} from '../editor/textBoundaries'
import type { Field } from '../protocol'

const OPENING_MARKS = `([{"'“‘„«¿¡`
const CLOSING_MARKS = `)]}"'”’»`
/** The characters that end a word and apply its pending correction. */
const SEPARATORS = ' \n.,!?;:…)]}"”»'
/** Abbreviations that rarely end a sentence. `DOTTED_ABBREVIATION` covers forms such as "e.g.". */
const ABBREVIATIONS = new Set([
  'approx.',
  'bzw.',
  'ca.',
  'cf.',
  'ej.',
  'env.',
  'etc.',
  'evtl.',
  'ggf.',
  'inkl.',
  'usw.',
  'vgl.',
  'vs.',
])

const ATTACHED_MARK = /^[.,…)\]}!?;:]$/
/** French keeps a space before `!?;:`. */
const FRENCH_ATTACHED_MARK = /^[.,…)\]}]$/
/** A hyphen, a slash or a French elision, which the next word joins. */
const JOINING_END = /([-/]|(^[cdjlmnst]|qu)['’])$/i
const ADDRESS_SYMBOL = /[@#/\\_=&$+~]/
/** A final period or colon that is no part of an ellipsis: "example.", "http:". */
const ADDRESS_SEPARATOR = /(^|[^.])[.:]$/
const DOTTED_ABBREVIATION = /^([a-z]\.){2,}$/

export function isSeparator(text: string): boolean {
  return text.length === 1 && SEPARATORS.includes(text)
}

/** Whether `mark` replaces the automatic space before it. */
export function attachesToWord(
  mark: string,
  language: KeyboardLanguage
): boolean {
  return (language === 'fr' ? FRENCH_ATTACHED_MARK : ATTACHED_MARK).test(mark)
}

/** Whether a whole word that follows `textBefore` needs a space in front of it. */
export function needsLeadingSpace(textBefore: string): boolean {
  const token = getTrailingToken(textBefore)
  const hasOnlyOpeningMarks = [...token].every((character) =>
    OPENING_MARKS.includes(character)
  )
  return !hasOnlyOpeningMarks && !JOINING_END.test(token)
}

/** Whether `textBefore` ends in a word and one space, which a second space turns into a period. */
export function acceptsPeriod(textBefore: string): boolean {
  const [lastCharacter, space] = textBefore.slice(-2).split('')
  return (
    space === ' ' &&
    (isAlphanumeric(lastCharacter) ||
      `${CLOSING_MARKS}%`.includes(lastCharacter))
  )
}

/** Whether a word after `textBefore` continues an address, a path, a tag or an identifier. */
export function isInsideAddress(textBefore: string): boolean {
  const token = getTrailingToken(textBefore)
  return ADDRESS_SYMBOL.test(token) || ADDRESS_SEPARATOR.test(token)
}

function endsSentence(text: string): boolean {
  const closingMarks = takeSuffix(text, (character) =>
    CLOSING_MARKS.includes(character)
  )
  const token = getTrailingToken(
    text.slice(0, text.length - closingMarks.length)
  ).toLowerCase()
  if (/[!?]$/.test(token)) return true
  const word = token.replace(/^[("“]/, '')
  return (
    word.endsWith('.') &&
    !word.endsWith('..') &&
    !ABBREVIATIONS.has(word) &&
    !DOTTED_ABBREVIATION.test(word)
  )
}

export function needsCapital(
  textBefore: string,
  capitalization: Field['capitalization']
): boolean {
  if (capitalization === 'none') return false
  if (capitalization === 'characters') return true
  const openingMarks = takeSuffix(textBefore, (character) =>
    OPENING_MARKS.includes(character)
  )
  const text = textBefore.slice(0, textBefore.length - openingMarks.length)
  const whitespace = takeSuffix(text, isWhitespace)
  if (whitespace === text || whitespace.includes('\n')) return true
  if (whitespace === '') return false
  return capitalization === 'words' || endsSentence(text.trimEnd())
}
