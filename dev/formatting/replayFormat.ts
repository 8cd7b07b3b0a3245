import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import { createSnapshot } from '@orbquill/keyboard/editor/editorSnapshot'
import { isQueryField } from '@orbquill/keyboard/insertion/fitDictation'
import { createPredictor } from '@orbquill/keyboard/prediction/createPredictor'
import { planInsertion } from '@orbquill/keyboard/voice/planInsertion'
import * as z from 'zod'
import {
  DEFAULT_FORMATTING_SETTINGS,
  formatTranscript,
} from '@/features/formatting/formatTranscript'
import { readBundledResource } from '../../src/keyboard/test/readBundledResource'

const inputSchema = z.object({
  transcript: z.string(),
  textBefore: z.string().nullish(),
  textAfter: z.string().nullish(),
  fieldType: z
    .enum(['text', 'email', 'url', 'search', 'number', 'phone', 'password'])
    .default('text'),
  language: z.string().default('en'),
  terms: z
    .array(
      z.object({
        phrase: z.string(),
        replacement: z.string().nullable().default(null),
      })
    )
    .default([]),
})

/** Returns the whole field after a transcript is formatted and inserted at the cursor. */
export function replayFormat(input: unknown): { text: string } {
  const result = inputSchema.safeParse(input)
  if (!result.success) {
    throw new Error(`invalid format input: ${z.prettifyError(result.error)}`)
  }
  const { transcript, terms, fieldType } = result.data
  const textBefore = result.data.textBefore ?? ''
  const textAfter = result.data.textAfter ?? ''
  // A speech engine reports a language without its region.
  const [language] = result.data.language.toLowerCase().split(/[-_]/)

  const vocabularyPhrases = terms.map((term) => term.replacement || term.phrase)
  const predictor = createPredictor({
    readResource: readBundledResource,
    learnedWordsSnapshot: null,
  })
  const keyboardLanguage = KEYBOARD_LANGUAGES.find((code) => code === language)
  predictor.setLanguages([keyboardLanguage ?? 'en'])
  predictor.setVocabulary(vocabularyPhrases)

  const formattedText = formatTranscript(transcript, {
    ...DEFAULT_FORMATTING_SETTINGS,
    language,
    terms,
    isQuery: isQueryField(fieldType),
  })
  const snapshot = createSnapshot({ textBefore, textAfter, selectedText: '' })
  const { replacedSuffix, text } = planInsertion(formattedText, {
    textBefore: snapshot.textBefore,
    textAfter: snapshot.textAfter,
    fieldType,
    language,
    vocabularyPhrases,
    isCommonWord: (word) => predictor.isCommonWord(word),
  })
  const keptLength = textBefore.length - replacedSuffix.length
  return { text: textBefore.slice(0, keptLength) + text + textAfter }
}
