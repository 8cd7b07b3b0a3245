import { KEYBOARD_LANGUAGES } from '@orbquill/contracts/keyboardSettings'
import { createSnapshot } from '@orbquill/keyboard/editor/editorSnapshot'
import { createPredictor } from '@orbquill/keyboard/prediction/createPredictor'
import type { Predictor } from '@orbquill/keyboard/prediction/types'
import { isQueryField } from '@orbquill/keyboard/typing/fieldRules'
import { planInsertion } from '@orbquill/keyboard/voice/planInsertion'
import * as z from 'zod'
import {
  DEFAULT_FORMATTING_SETTINGS,
  formatTranscript,
} from '@/features/formatting/formatTranscript'
import { getPrimaryLanguage } from '@/features/formatting/languages/getLanguageRules'
import { readBundledResource } from '../../src/keyboard/test/readBundledResource'
import { replayFieldSchema } from '../keyboard/replayFieldSchema'

const inputSchema = replayFieldSchema.extend({
  transcript: z.string(),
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

function loadPredictor(
  language: string,
  vocabularyPhrases: string[]
): Predictor {
  const predictor = createPredictor({
    readResource: readBundledResource,
    learnedWordsSnapshot: null,
  })
  const keyboardLanguage = KEYBOARD_LANGUAGES.find((code) => code === language)
  predictor.setLanguages([keyboardLanguage ?? 'en'])
  predictor.setVocabulary(vocabularyPhrases)
  return predictor
}

/** Returns the whole field after a transcript is formatted and inserted at the cursor. */
export function replayFormat(input: unknown): { text: string } {
  const {
    transcript,
    terms,
    fieldType,
    textBefore,
    textAfter,
    language: languageTag,
  } = inputSchema.parse(input)
  // A speech engine reports a language without its region.
  const language = getPrimaryLanguage(languageTag)
  const vocabularyPhrases = terms.map((term) => term.replacement || term.phrase)
  const predictor = loadPredictor(language, vocabularyPhrases)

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
