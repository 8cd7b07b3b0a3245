import { createTranslation } from '@/features/translation/createTranslation'
import { createFakeAccessStore } from '../createFakeAccessStore'
import { createFakeLifecycle } from '../createFakeLifecycle'
import { createInstallerServices } from '../models/createInstallerServices'
import { startFileServer } from '../models/startFileServer'
import { createFakeTranslator } from './createFakeTranslator'
import { createLanguagePack } from './createLanguagePack'

/** By default each model appends its target language to a sentence. */
export async function createTranslationFixture({
  installedLanguages = ['fr'],
  isEntitled = true,
  translator = createFakeTranslator(
    (sentence, { targetLanguage }) => `${sentence} (${targetLanguage})`
  ),
} = {}) {
  const server = await startFileServer()
  const services = {
    ...createInstallerServices(server.url),
    lifecycle: createFakeLifecycle(),
    translator,
  }
  const accessStore = createFakeAccessStore({ isEntitled })
  const launchTranslation = () => createTranslation({ services, accessStore })
  const translation = await launchTranslation()
  for (const code of installedLanguages) {
    await translation.packLibrary.installEntry(
      createLanguagePack(code, server.addFile())
    )
  }
  return { ...services, ...translation, server, launchTranslation }
}
