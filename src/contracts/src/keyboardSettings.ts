import * as z from 'zod/mini'
import { appearanceSchema } from './appearance'

export const KEYBOARD_LANGUAGES = ['en', 'fr', 'de', 'es'] as const
export type KeyboardLanguage = (typeof KEYBOARD_LANGUAGES)[number]

export const typingOptionsSchema = z.object({
  /** Empty to follow the system languages. */
  languages: z.array(z.enum(KEYBOARD_LANGUAGES)),
  autocorrect: z.boolean(),
  glideTyping: z.boolean(),
  numberRow: z.boolean(),
  haptics: z.boolean(),
  sound: z.boolean(),
})
export type TypingOptions = z.infer<typeof typingOptionsSchema>

export const DEFAULT_TYPING_OPTIONS: TypingOptions = {
  languages: [],
  autocorrect: true,
  glideTyping: true,
  numberRow: false,
  haptics: true,
  sound: false,
}

/** The `settings` document. The app writes it and the keyboard reads it. */
export const settingsDocumentSchema = z.object({
  version: z.literal(1),
  appearance: appearanceSchema,
  typingOptions: typingOptionsSchema,
  /**
   * When the user last set each option in the app, in Unix milliseconds. Options can
   * also be set on the keyboard; for each option the later change applies.
   */
  typingOptionsUpdatedAt: z.partialRecord(
    z.keyof(typingOptionsSchema),
    z.number()
  ),
  vocabularyPhrases: z.array(z.string()),
  learnedWordsResetAt: z.nullable(z.number()),
})
export type SettingsDocument = z.infer<typeof settingsDocumentSchema>
