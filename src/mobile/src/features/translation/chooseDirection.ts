import type { LanguagePair } from '@orbquill/contracts/languagePacks'
import { detectAll } from 'tinyld'
import { changeLanguage } from './languagePairs'

/** Enough to identify a language, and bounds the work. */
const SAMPLE_LENGTH = 500
/** On a few words the detector often prefers the wrong language by less than this. */
const MIN_SCORE_RATIO = 1.5

/**
 * Orients `lastPair` for text that comes from elsewhere. The text is taken to be in
 * `expectedLanguage` unless it clearly reads as another language of the pair.
 */
export function chooseDirection(
  text: string,
  lastPair: LanguagePair,
  expectedLanguage = lastPair.sourceLanguage
): LanguagePair {
  const scores = detectAll(text.slice(0, SAMPLE_LENGTH), {
    only: [expectedLanguage, lastPair.sourceLanguage, lastPair.targetLanguage],
  })
  const expectedScore =
    scores.find(({ lang }) => lang === expectedLanguage)?.accuracy ?? 0
  const detectedLanguage = scores.find(
    ({ accuracy }) => accuracy > MIN_SCORE_RATIO * expectedScore
  )?.lang
  return changeLanguage(
    lastPair,
    'sourceLanguage',
    detectedLanguage ?? expectedLanguage
  )
}
