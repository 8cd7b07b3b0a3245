import type { Appearance } from '@orbquill/contracts/appearance'
import {
  DEFAULT_TYPING_OPTIONS,
  settingsDocumentSchema,
} from '@orbquill/contracts/keyboardSettings'
import type {
  SettingsDocument,
  TypingOptions,
} from '@orbquill/contracts/keyboardSettings'
import * as z from 'zod/mini'
import type { StoreApi } from 'zustand/vanilla'
import { getAvailableAppearance } from '@/features/appearance/getAvailableAppearance'
import type { VocabularyTerm } from '@/features/formatting/applyVocabulary'
import { createDocumentPublisher } from '@/features/handoff/documents'
import type { AccessStore } from '@/features/subscription/types'
import type { AppServices } from '@/services/AppServices'
import { createCoalescedTask } from '@/utils/createCoalescedTask'
import type { Emitter } from '@/utils/createEmitter'
import { createPersistedStore } from '@/utils/createPersistedStore'

const keyboardSettingsSchema = z.pick(settingsDocumentSchema, {
  typingOptions: true,
  typingOptionsUpdatedAt: true,
  learnedWordsResetAt: true,
})
type KeyboardSettingsState = z.infer<typeof keyboardSettingsSchema>

export interface KeyboardSettings {
  store: StoreApi<KeyboardSettingsState>
  setTypingOption<Name extends keyof TypingOptions>(
    name: Name,
    value: TypingOptions[Name]
  ): void
  /** The keyboard deletes them when it next appears with access to the container. */
  resetLearnedWords(): void
}

interface KeyboardSettingsDependencies extends Pick<
  AppServices,
  'keyValueStorage' | 'sharedContainer' | 'errorReporter'
> {
  appearanceStore: StoreApi<Appearance>
  accessStore: AccessStore
  recordChanges: Emitter<void>
  getTerms(): Promise<readonly VocabularyTerm[]>
}

/** Also keeps the `settings` document current for the life of the process. */
export async function createKeyboardSettings(
  dependencies: KeyboardSettingsDependencies
): Promise<KeyboardSettings> {
  const { appearanceStore, accessStore, recordChanges, getTerms } = dependencies
  const store = await createPersistedStore<KeyboardSettingsState>({
    storage: dependencies.keyValueStorage,
    key: 'keyboard',
    schema: keyboardSettingsSchema,
    defaultState: {
      typingOptions: DEFAULT_TYPING_OPTIONS,
      typingOptionsUpdatedAt: {},
      learnedWordsResetAt: null,
    },
  })
  const writeSettings = createDocumentPublisher<SettingsDocument>(
    dependencies,
    'settings'
  )

  async function publishSettings(): Promise<void> {
    const { isEntitled } = accessStore.getState()
    const terms = isEntitled ? await getTerms() : []
    await writeSettings({
      version: 1,
      ...store.getState(),
      appearance: getAvailableAppearance(
        appearanceStore.getState(),
        isEntitled
      ),
      vocabularyPhrases: [
        ...new Set(terms.map((term) => term.replacement || term.phrase)),
      ],
    })
  }

  const schedulePublication = createCoalescedTask(
    publishSettings,
    dependencies.errorReporter
  )
  for (const source of [store, appearanceStore, accessStore, recordChanges]) {
    source.subscribe(schedulePublication)
  }
  schedulePublication()

  return {
    store,
    setTypingOption: (name, value) =>
      store.setState(({ typingOptions, typingOptionsUpdatedAt }) => ({
        typingOptions: { ...typingOptions, [name]: value },
        typingOptionsUpdatedAt: {
          ...typingOptionsUpdatedAt,
          [name]: Date.now(),
        },
      })),
    resetLearnedWords: () =>
      store.setState({ learnedWordsResetAt: Date.now() }),
  }
}
