import type { SentenceTranslator, Translator } from '@/services/Translator'
import type { Host } from '../host/connectToHost'
import { createRemoteObject } from '../host/createRemoteObject'

export function createPreviewTranslator(host: Host): Translator {
  return {
    loadModel: async (model) =>
      createRemoteObject<SentenceTranslator>(
        host,
        await host.loadTranslationModel(model)
      ),
  }
}
