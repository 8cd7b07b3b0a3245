import {
  appearanceSchema,
  DEFAULT_APPEARANCE,
} from '@orbquill/contracts/appearance'
import {
  DEFAULT_TYPING_OPTIONS,
  KEYBOARD_LANGUAGES,
  settingsDocumentSchema,
  typingOptionsSchema,
} from '@orbquill/contracts/keyboardSettings'
import type {
  KeyboardLanguage,
  TypingOptions,
} from '@orbquill/contracts/keyboardSettings'
import * as z from 'zod/mini'
import type { Effect } from '../protocol'
import { parseJson } from '../utils/parseJson'

const STORAGE_KEY = 'preferences'

/** Holds a copy of the app's settings, so that the first frame needs no container read. */
const preferencesSchema = z.object({
  appearance: appearanceSchema,
  typingOptions: typingOptionsSchema,
  /** The changes made on the keyboard that the app has not overridden. */
  typingOptionsUpdatedAt: settingsDocumentSchema.shape.typingOptionsUpdatedAt,
  /** The app's `typingOptionsUpdatedAt` when it was last read. */
  appOptionsUpdatedAt: settingsDocumentSchema.shape.typingOptionsUpdatedAt,
  layoutLanguage: z.enum(KEYBOARD_LANGUAGES),
  /** The first system language at the last start. */
  systemLanguage: z.enum(KEYBOARD_LANGUAGES),
  oneHandedSide: z.nullable(z.enum(['left', 'right'])),
  /** The app's reset that was applied last. */
  learnedWordsResetAt: z.number(),
})
export type Preferences = z.infer<typeof preferencesSchema>
export type OneHandedSide = NonNullable<Preferences['oneHandedSide']>

const DEFAULT_PREFERENCES: Preferences = {
  appearance: DEFAULT_APPEARANCE,
  typingOptions: DEFAULT_TYPING_OPTIONS,
  typingOptionsUpdatedAt: {},
  appOptionsUpdatedAt: {},
  layoutLanguage: 'en',
  systemLanguage: 'en',
  oneHandedSide: null,
  learnedWordsResetAt: 0,
}

export interface PreferenceStore {
  /** Returns the same object until a value changes. */
  get(): Preferences
  update(changes: Partial<Preferences>): void
  setTypingOption<Name extends keyof TypingOptions>(
    name: Name,
    value: TypingOptions[Name],
    timeMs: number
  ): void
  /** Never empty. */
  getEnabledLanguages(): KeyboardLanguage[]
  getLayoutLanguage(): KeyboardLanguage
}

export function createPreferenceStore(options: {
  storage: Record<string, string>
  systemLanguages: KeyboardLanguage[]
  emitEffect(effect: Effect): void
}): PreferenceStore {
  let preferences =
    parseJson(preferencesSchema, options.storage[STORAGE_KEY]) ??
    DEFAULT_PREFERENCES

  function update(changes: Partial<Preferences>): void {
    const updatedPreferences = { ...preferences, ...changes }
    const content = JSON.stringify(updatedPreferences)
    if (content === JSON.stringify(preferences)) return
    preferences = updatedPreferences
    options.emitEffect({ type: 'persist', key: STORAGE_KEY, content })
  }

  function getEnabledLanguages(): KeyboardLanguage[] {
    const { languages } = preferences.typingOptions
    return languages.length > 0 ? languages : options.systemLanguages
  }

  // Picking a language in Android's keyboard switcher arrives as a new system language.
  const [systemLanguage] = options.systemLanguages
  if (systemLanguage !== preferences.systemLanguage) {
    update({ systemLanguage, layoutLanguage: systemLanguage })
  }

  return {
    get: () => preferences,
    update,
    getEnabledLanguages,
    setTypingOption(name, value, timeMs) {
      update({
        typingOptions: { ...preferences.typingOptions, [name]: value },
        typingOptionsUpdatedAt: {
          ...preferences.typingOptionsUpdatedAt,
          [name]: timeMs,
        },
      })
    },
    getLayoutLanguage() {
      const languages = getEnabledLanguages()
      return (
        languages.find((language) => language === preferences.layoutLanguage) ??
        languages[0]
      )
    },
  }
}
