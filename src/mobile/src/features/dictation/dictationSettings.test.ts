import { expect, it } from 'vitest'
import { createFakeKeyValueStorage } from '../../../test/createFakeKeyValueStorage'
import { createDictationSettingsStore } from './dictationSettings'

it.each([
  ['fr-CA', 'fr'],
  ['nb-NO', 'no'],
  ['fil-PH', 'tl'],
])(
  'defaults a phone set to %s to the catalog language %s',
  async (languageTag, expected) => {
    const store = await createDictationSettingsStore(
      createFakeKeyValueStorage(),
      [languageTag]
    )

    expect(store.getState().language).toBe(expected)
  }
)
