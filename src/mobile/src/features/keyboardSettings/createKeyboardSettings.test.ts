import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { settingsDocumentSchema } from '@orbquill/contracts/keyboardSettings'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import type { VocabularyTerm } from '@/features/formatting/applyVocabulary'
import { createEmitter } from '@/utils/createEmitter'
import { createFakeAccessStore } from '../../../test/createFakeAccessStore'
import { createFakeKeyValueStorage } from '../../../test/createFakeKeyValueStorage'
import { createContainerServices } from '../../../test/handoff/containerServices'
import { createKeyboardSettings } from './createKeyboardSettings'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

async function createFixture() {
  const terms: VocabularyTerm[] = [{ phrase: 'kwan', replacement: 'Quan' }]
  const dependencies = {
    ...createContainerServices(),
    keyValueStorage: createFakeKeyValueStorage(),
    appearanceStore: createStore(() => DEFAULT_APPEARANCE),
    accessStore: createFakeAccessStore({ isEntitled: true }),
    recordChanges: createEmitter(),
    getTerms: async () => terms,
  }
  const settings = await createKeyboardSettings(dependencies)
  await vi.advanceTimersByTimeAsync(0)
  const readSettings = async () =>
    settingsDocumentSchema.parse(await dependencies.readJson('settings'))
  return { ...dependencies, terms, settings, readSettings }
}

it('publishes an option with the time of its change', async () => {
  const { settings, readSettings } = await createFixture()

  settings.setTypingOption('numberRow', true)

  const { typingOptions, typingOptionsUpdatedAt } = await readSettings()
  expect(typingOptions.numberRow).toBe(true)
  expect(typingOptionsUpdatedAt).toEqual({ numberRow: Date.now() })
})

it('publishes the written form of each term after the records change', async () => {
  const { terms, recordChanges, readSettings } = await createFixture()

  terms.push({ phrase: 'Orbquill', replacement: null })
  recordChanges.emit()

  expect((await readSettings()).vocabularyPhrases).toEqual(['Quan', 'Orbquill'])
})

it('withdraws the vocabulary when the subscription lapses', async () => {
  const { accessStore, readSettings } = await createFixture()

  accessStore.setState({ isEntitled: false })

  expect((await readSettings()).vocabularyPhrases).toEqual([])
})

it('withdraws a paid design when the subscription lapses', async () => {
  const { accessStore, appearanceStore, readSettings } = await createFixture()
  appearanceStore.setState({ style: 'venom' })
  expect((await readSettings()).appearance.style).toBe('venom')

  accessStore.setState({ isEntitled: false })

  expect((await readSettings()).appearance.style).toBe('orbs')
})

it('asks the keyboard to reset its learned words', async () => {
  const { settings, readSettings } = await createFixture()

  settings.resetLearnedWords()

  expect((await readSettings()).learnedWordsResetAt).toBe(Date.now())
})
