import { describe, expect, it, vi } from 'vitest'
import { createFakeTranslator } from '../../../test/translation/createFakeTranslator'
import { createLanguagePack } from '../../../test/translation/createLanguagePack'
import { createTranslationFixture } from '../../../test/translation/createTranslationFixture'
import { MAX_SELECTION_LENGTH } from './createTranslation'
import {
  MAX_TEXT_LENGTH,
  TranslationCanceledError,
} from './translateAlongRoute'

const ENGLISH_TO_FRENCH = { sourceLanguage: 'en', targetLanguage: 'fr' }
const GERMAN_TO_FRENCH = { sourceLanguage: 'de', targetLanguage: 'fr' }

function createFailingTranslator() {
  return createFakeTranslator(() => {
    throw new Error('inference failed')
  })
}

describe('translateText', () => {
  it('goes through English between two other languages', async () => {
    const { translateText } = await createTranslationFixture({
      installedLanguages: ['de', 'fr'],
    })

    expect(await translateText('Hallo', GERMAN_TO_FRENCH)).toEqual({
      status: 'done',
      text: 'Hallo (en) (fr)',
    })
  })

  it('needs the packs of both languages', async () => {
    const { translateText } = await createTranslationFixture()

    expect(await translateText('Hallo', GERMAN_TO_FRENCH)).toMatchObject({
      errorCode: 'missingPacks',
    })
  })

  it('refuses a text over the limit', async () => {
    const { translateText } = await createTranslationFixture()
    const text = 'a'.repeat(MAX_TEXT_LENGTH + 1)

    expect(await translateText(text, ENGLISH_TO_FRENCH)).toMatchObject({
      errorCode: 'tooLong',
    })
  })

  it('reports progress across both models, without the English in between', async () => {
    const { translateText } = await createTranslationFixture({
      installedLanguages: ['de', 'fr'],
    })
    const onProgress = vi.fn()

    await translateText('Ja\nNein', GERMAN_TO_FRENCH, { onProgress })

    expect(onProgress.mock.calls.flat()).toEqual([
      { fraction: 0.25, partialText: '' },
      { fraction: 0.5, partialText: '' },
      { fraction: 0.75, partialText: 'Ja (en) (fr)\n' },
      { fraction: 1, partialText: 'Ja (en) (fr)\nNein (en) (fr)' },
    ])
  })

  it('stops at the next sentence when canceled', async () => {
    const { translateText, translator } = await createTranslationFixture()
    const controller = new AbortController()

    const result = translateText('One. Two. Three.', ENGLISH_TO_FRENCH, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })

    await expect(result).rejects.toThrow(TranslationCanceledError)
    expect(translator.sentences).toEqual(['One.'])
  })

  it('reports an engine failure on intact files', async () => {
    const { translateText, errorReporter } = await createTranslationFixture({
      translator: createFailingTranslator(),
    })

    const result = await translateText('Hello', ENGLISH_TO_FRENCH)

    expect(result).toMatchObject({ errorCode: 'failed' })
    expect(errorReporter.reportError).toHaveBeenCalledOnce()
  })

  it('removes a damaged pack after an engine failure', async () => {
    const { translateText, fileStore, packLibrary } =
      await createTranslationFixture({ translator: createFailingTranslator() })
    await fileStore.appendBytes(fileStore.listPaths()[0], Uint8Array.of(1))

    await translateText('Hello', ENGLISH_TO_FRENCH)

    expect(packLibrary.store.getState().installedEntries).toEqual([])
  })
})

describe('translateSelection', () => {
  it('translates text in the target language back', async () => {
    const { translateSelection } = await createTranslationFixture()

    expect(await translateSelection('Je suis en retard', 'en')).toMatchObject({
      text: 'Je suis en retard (en)',
    })
  })

  it('refuses a free user', async () => {
    const { translateSelection } = await createTranslationFixture({
      isEntitled: false,
    })

    expect(await translateSelection('Hello', 'en')).toMatchObject({
      errorCode: 'notEntitled',
    })
  })

  it('refuses a selection too long to finish in the background', async () => {
    const { translateSelection } = await createTranslationFixture()
    const text = 'a'.repeat(MAX_SELECTION_LENGTH + 1)

    expect(await translateSelection(text, 'en')).toMatchObject({
      errorCode: 'tooLong',
    })
  })
})

describe('the language pair', () => {
  it('takes the language of the first pack', async () => {
    const { pairStore } = await createTranslationFixture({
      installedLanguages: ['es', 'de'],
    })

    expect(pairStore.getState().targetLanguage).toBe('es')
  })

  it('leaves a language whose pack is deleted', async () => {
    const { pairStore, packLibrary } = await createTranslationFixture({
      installedLanguages: ['fr', 'de'],
    })

    await packLibrary.uninstallEntry('en-fr')

    expect(pairStore.getState().targetLanguage).toBe('de')
  })
})

describe('the pack list', () => {
  it('is cached for the next launch', async () => {
    const { server, packLibrary, launchTranslation } =
      await createTranslationFixture()
    const packs = [createLanguagePack()]
    server.setBody('/language-packs', JSON.stringify({ packs }))
    await packLibrary.refreshCatalog()

    const relaunched = await launchTranslation()

    expect(relaunched.packLibrary.catalogStore.getState()).toEqual({ packs })
  })

  it('refuses a pack whose id would leave its directory', async () => {
    const { server, packLibrary } = await createTranslationFixture()
    const packs = [{ ...createLanguagePack(), id: '../models' }]
    server.setBody('/language-packs', JSON.stringify({ packs }))

    await expect(packLibrary.refreshCatalog()).rejects.toThrow('invalid_format')
  })
})
