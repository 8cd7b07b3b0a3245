import { languagePairSchema } from '@orbquill/contracts/languagePacks'
import type { LanguagePair } from '@orbquill/contracts/languagePacks'
import * as z from 'zod'
import { findRoute } from '@/features/translation/languagePairs'
import {
  MAX_TEXT_LENGTH,
  translateAlongRoute,
} from '@/features/translation/translateAlongRoute'
import type { ModelRunner } from '@/features/translation/translateAlongRoute'
import type { SentenceTranslator } from '@/services/Translator'
import { nodeTranslator } from './nodeTranslator'
import { listAvailablePacks, prepareModel } from './prepareModel'

const inputSchema = z.object({
  ...languagePairSchema.shape,
  sourceLanguage: z._default(languagePairSchema.shape.sourceLanguage, 'en'),
  text: z.string().max(MAX_TEXT_LENGTH),
})

const translatorsByPair = new Map<string, SentenceTranslator>()

export function formatPair(pair: LanguagePair): string {
  return `${pair.sourceLanguage}-${pair.targetLanguage}`
}

/** Keeps each model loaded for the following input lines. */
const runWithModel: ModelRunner = async (model, task) => {
  const translator =
    translatorsByPair.get(formatPair(model)) ??
    (await nodeTranslator.loadModel(model))
  translatorsByPair.set(formatPair(model), translator)
  return task(translator)
}

export async function replayTranslate(
  input: unknown
): Promise<{ text: string }> {
  const { text, ...pair } = inputSchema.parse(input)
  if (pair.sourceLanguage === pair.targetLanguage) return { text }

  const packs = await listAvailablePacks()
  const route = findRoute(packs, pair)
  if (!route) {
    const pairs = packs.flatMap(({ models }) => models.map(formatPair))
    throw new Error(
      `no model translates ${formatPair(pair)}; the available weights translate ${pairs.join(', ')}`
    )
  }
  const models = await Promise.all(
    route.map(({ model }) => prepareModel(model))
  )
  return { text: await translateAlongRoute(runWithModel, models, text) }
}
