import { fitCase } from './fitCase'
import {
  fitFinalPunctuation,
  removeDuplicateMark,
  removeFinalPeriod,
} from './fitPunctuation'
import { fitSpacing } from './fitSpacing'
import { formatEmailAddress, formatUrl } from './formatAddress'
import { formatNumber, formatPhoneNumber } from './formatNumber'
import type { DictationContext } from './types'

/** Captures the last line, and the one space that may follow it. */
const LAST_LINE = /([^\n]*\S)( ?)$/
const PERIOD_REPLACING_MARK = /^ ?[,;:!?](\s|$)/
const ATTACHED_MARK = /^[,.);:!?](\s|$)/
/** French keeps a space before `;:!?`. */
const FRENCH_ATTACHED_MARK = /^[,.)](\s|$)/

function fitProse(text: string, context: DictationContext): string {
  const casedText = fitCase(
    removeDuplicateMark(text, context.textBefore ?? ''),
    context
  )
  return fitSpacing(fitFinalPunctuation(casedText, context), context)
}

function fitQuery(text: string, context: DictationContext): string {
  return fitProse(removeFinalPeriod(text.replace(/\s+/g, ' ').trim()), context)
}

/** Returns the string to insert at the cursor for the formatted dictation `text`. */
export function fitDictation({
  text: paddedText,
  ...context
}: DictationContext & { text: string }): string {
  const text = paddedText.replace(/^ +| +$/g, '')
  switch (context.fieldType) {
    case 'text':
      return fitProse(text, context)
    case 'search':
      return fitQuery(text, context)
    case 'email':
      return formatEmailAddress(text, context.language)
    case 'url':
      return formatUrl(text, context) ?? fitQuery(text, context)
    case 'number':
      return formatNumber(text, context.language) ?? fitQuery(text, context)
    case 'phone':
      return (
        formatPhoneNumber(text, context.language) ?? fitQuery(text, context)
      )
    case 'password':
    case 'pin':
      return ''
  }
}

/**
 * The end of `textBefore` that a dictated mark at the start of `insertedText` replaces: the
 * period that ended the previous dictation, or the space after a picked suggestion.
 */
export function getReplacedSuffix(
  textBefore: string | null,
  insertedText: string,
  language: string
): string {
  const [, sentence, spaces] = LAST_LINE.exec(textBefore ?? '') ?? []
  if (!sentence) return ''

  const endsInPeriod = `${removeFinalPeriod(sentence)}.` === sentence
  if (endsInPeriod && PERIOD_REPLACING_MARK.test(insertedText))
    return `.${spaces}`
  const attachedMark = language === 'fr' ? FRENCH_ATTACHED_MARK : ATTACHED_MARK
  return attachedMark.test(insertedText) ? spaces : ''
}
