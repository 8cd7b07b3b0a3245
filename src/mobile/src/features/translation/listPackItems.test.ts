import type { LanguagePack } from '@orbquill/contracts/languagePacks'
import { expect, it } from 'vitest'
import {
  createLanguagePack,
  MODEL_FILE,
} from '../../../test/translation/createLanguagePack'
import { listPackItems } from './listPackItems'

function listItemsWithFrenchPack(catalog: LanguagePack[]) {
  return listPackItems(catalog, {
    installedEntries: [createLanguagePack('fr')],
    downloads: [],
  })
}

it('lists an installed pack that the catalog has dropped', () => {
  expect(listItemsWithFrenchPack([])).toMatchObject([{ isInstalled: true }])
})

it('offers an update when a checksum changes', () => {
  const pack = createLanguagePack('fr', {
    ...MODEL_FILE,
    sha256: 'b'.repeat(64),
  })

  expect(listItemsWithFrenchPack([pack])).toMatchObject([{ hasUpdate: true }])
})

it('offers no update when only a URL changes', () => {
  const pack = createLanguagePack('fr', {
    ...MODEL_FILE,
    url: 'https://cdn.invalid/a',
  })

  expect(listItemsWithFrenchPack([pack])).toMatchObject([{ hasUpdate: false }])
})
