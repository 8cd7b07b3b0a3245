import * as z from 'zod/mini'
import type { StoreApi } from 'zustand/vanilla'
import { DEFAULT_FORMATTING_SETTINGS } from '@/features/formatting/formatTranscript'
import type { SelectedModel } from '@/features/models/types'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import { createPersistedStore } from '@/utils/createPersistedStore'
import { getLanguageCode } from '@/utils/getLanguageCode'

export const AUTO_LANGUAGE = 'auto'

/** A dictation stops at this length and is transcribed. Longer recordings are meetings. */
export const MAX_DICTATION_SEC = 10 * 60

const dictationSettingsSchema = z.object({
  /** An ISO 639 code, or `AUTO_LANGUAGE`. */
  language: z.string(),
  spokenPunctuation: z.boolean(),
  spokenLineBreaks: z.boolean(),
  fillerRemoval: z.boolean(),
})

export type DictationSettings = z.infer<typeof dictationSettingsSchema>

/** The default is the phone's language, because detection doubles the decoding time. */
export function createDictationSettingsStore(
  storage: KeyValueStorage,
  languageTags: string[]
): Promise<StoreApi<DictationSettings>> {
  const language = getLanguageCode(languageTags[0])
  return createPersistedStore({
    storage,
    key: 'dictation',
    schema: dictationSettingsSchema,
    defaultState: { language, ...DEFAULT_FORMATTING_SETTINGS },
  })
}

/** Falls back to detection for a language that `model` does not list. */
export function resolveLanguage(
  language: string,
  model: Pick<SelectedModel, 'languages'>
): string {
  return model.languages.includes(language) ? language : AUTO_LANGUAGE
}
