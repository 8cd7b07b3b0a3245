import { PIVOT_LANGUAGE } from '@orbquill/contracts/languagePacks'
import type {
  LanguagePack,
  LanguagePair,
  TranslationModel,
} from '@orbquill/contracts/languagePacks'

export interface RouteStep {
  packId: string
  model: TranslationModel
}

export function reversePair(pair: LanguagePair): LanguagePair {
  return {
    sourceLanguage: pair.targetLanguage,
    targetLanguage: pair.sourceLanguage,
  }
}

export function isSamePair(left: LanguagePair, right: LanguagePair): boolean {
  return (
    left.sourceLanguage === right.sourceLanguage &&
    left.targetLanguage === right.targetLanguage
  )
}

/** Choosing the other side's language reverses the pair. */
export function changeLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  language: string
): LanguagePair {
  const changedPair = { ...pair, [side]: language }
  return changedPair.sourceLanguage === changedPair.targetLanguage
    ? reversePair(pair)
    : changedPair
}

export function listLanguages(packs: LanguagePack[]): string[] {
  return [PIVOT_LANGUAGE, ...packs.map(({ code }) => code)]
}

export function listMissingLanguages(
  packs: LanguagePack[],
  pair: LanguagePair
): string[] {
  const languages = listLanguages(packs)
  return [pair.sourceLanguage, pair.targetLanguage].filter(
    (language) => !languages.includes(language)
  )
}

/** The models to apply in turn, or null if `packs` lack one of them. */
export function findRoute(
  packs: LanguagePack[],
  pair: LanguagePair
): RouteStep[] | null {
  const steps = packs.flatMap(({ id, models }) =>
    models.map((model) => ({ packId: id, model }))
  )
  const findStep = (stepPair: LanguagePair): RouteStep | undefined =>
    steps.find(({ model }) => isSamePair(model, stepPair))

  const directStep = findStep(pair)
  if (directStep) return [directStep]
  const firstStep = findStep({ ...pair, targetLanguage: PIVOT_LANGUAGE })
  const secondStep = findStep({ ...pair, sourceLanguage: PIVOT_LANGUAGE })
  return firstStep && secondStep ? [firstStep, secondStep] : null
}
