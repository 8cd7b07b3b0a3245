import { describe, expect, it } from 'vitest'
import { createFakeDevice } from '../../../test/createFakeDevice'
import { createSpeechModel } from '../../../test/models/createSpeechModel'
import type { ModelLibraryState } from './createModelLibrary'
import { listModelItems } from './listModelItems'
import type { ModelItem } from './listModelItems'

const MINI = createSpeechModel({
  id: 'mini',
  accuracy: 3,
  ramMb: 200,
  languages: ['en', 'ja', 'no'],
})
const ULTRA = createSpeechModel({ id: 'ultra', accuracy: 4, ramMb: 600 })
const MAX = createSpeechModel({
  id: 'max',
  accuracy: 5,
  ramMb: 900,
  tier: 'premium',
})
const DEVICE = createFakeDevice()

function createState(
  overrides: Partial<ModelLibraryState> = {}
): ModelLibraryState {
  return {
    catalog: [MINI, ULTRA, MAX],
    installedEntries: [],
    downloads: [],
    isEntitled: false,
    activeModel: null,
    keyboardModel: null,
    ...overrides,
  }
}

function getIds(items: ModelItem[]) {
  return items.map(({ model }) => model.id)
}

function getRecommendedId(items: ModelItem[]) {
  return items.find(({ isRecommended }) => isRecommended)?.model.id
}

it('filters by language', () => {
  expect(getIds(listModelItems(createState(), DEVICE, 'ja'))).toEqual(['mini'])
})

it('lists an installed model that the catalog dropped', () => {
  const state = createState({ catalog: [ULTRA], installedEntries: [MINI] })

  expect(getIds(listModelItems(state, DEVICE))).toEqual(['ultra', 'mini'])
})

it('lists a model once when it is both installed and in the catalog', () => {
  const state = createState({ catalog: [MINI], installedEntries: [MINI] })

  expect(getIds(listModelItems(state, DEVICE))).toEqual(['mini'])
})

it('offers an update only when the files differ', () => {
  const state = createState({
    installedEntries: [
      { ...MINI, sha256: 'c'.repeat(64) },
      { ...ULTRA, version: '0' },
    ],
  })

  const items = listModelItems(state, DEVICE)

  expect(getIds(items.filter(({ hasUpdate }) => hasUpdate))).toEqual(['mini'])
})

it("marks a model that needs over half of the phone's memory", () => {
  const items = listModelItems(createState(), {
    ...DEVICE,
    totalMemoryBytes: 1.5e9,
  })

  expect(getIds(items.filter(({ exceedsMemory }) => exceedsMemory))).toEqual([
    'max',
  ])
})

describe('the recommendation', () => {
  it('is the most accurate free model for a free user', () => {
    expect(getRecommendedId(listModelItems(createState(), DEVICE))).toBe(
      'ultra'
    )
  })

  it('can be a premium model for a subscriber', () => {
    const items = listModelItems(createState({ isEntitled: true }), DEVICE)

    expect(getRecommendedId(items)).toBe('max')
  })

  it('is a smaller model on a phone with little memory', () => {
    const items = listModelItems(createState(), {
      ...DEVICE,
      totalMemoryBytes: 2e9,
    })

    expect(getRecommendedId(items)).toBe('mini')
  })

  it.each(['ja-JP', 'nb-NO'])("knows the phone's first language, %s", (tag) => {
    const items = listModelItems(createState(), {
      ...DEVICE,
      languageTags: [tag, 'en-US'],
    })

    expect(getRecommendedId(items)).toBe('mini')
  })

  it('is never a model that is too slow for the keyboard', () => {
    const catalog = [MINI, { ...ULTRA, isFastEnoughForKeyboard: false }]

    expect(
      getRecommendedId(listModelItems(createState({ catalog }), DEVICE))
    ).toBe('mini')
  })
})
