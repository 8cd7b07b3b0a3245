import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { openLexicon } from '@orbquill/keyboard/prediction/lexicon/lexiconFile'
import {
  COST_STEP,
  NO_WORD,
  getNodeText,
} from '@orbquill/keyboard/prediction/lexicon/trie'
import { removeAccents } from '@orbquill/keyboard/utils/letterCase'
import { createTestKeyboard } from '../../src/keyboard/test/createTestKeyboard'
import type { TouchSample } from '../../src/keyboard/test/createTouchDriver'
import { readBundledResource } from '../../src/keyboard/test/readBundledResource'
import type { WordRecord } from './datasets'

const SEED = 20_240_229
/** In key widths and in rows. A little noisier than the VelociTap typists. */
const DEVIATION_X = 0.33
const DEVIATION_Y = 0.24
/** Taps stay within these rows, so that none opens a panel. */
const LETTER_ROW_COUNT = 3
const TAP_INTERVAL_MS = 200

type Random = () => number

/** Words drawn from the language's lexicon by frequency, tapped with Gaussian noise. */
export function generateTapRecords(
  language: KeyboardLanguage,
  wordCount: number
): WordRecord[] {
  const random = createRandom(SEED)
  const tapWord = createTypist(language, random)
  return drawWords(language, wordCount, random).map((word) => ({
    context: '',
    typed: '',
    expected: word,
    alternatives: [],
    taps: tapWord(word),
  }))
}

/** The Park-Miller generator. Its values are strictly between 0 and 1. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1
  let state = seed
  return () => (state = (state * 48_271) % modulus) / modulus
}

function drawGaussian(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random())
}

function drawWords(
  language: KeyboardLanguage,
  wordCount: number,
  random: Random
): string[] {
  const lexicon = openLexicon(
    readBundledResource(`${language}.lexicon`) ?? new Uint8Array()
  )
  if (!lexicon) throw new Error(`${language}.lexicon is missing or corrupt`)
  let total = 0
  const cumulativeProbabilities = Float64Array.from(
    lexicon.wordCosts,
    (cost) => (total += cost === NO_WORD ? 0 : Math.exp(-cost * COST_STEP))
  )
  return Array.from({ length: wordCount }, () => {
    const threshold = random() * total
    return getNodeText(
      lexicon,
      cumulativeProbabilities.findIndex(
        (probability) => probability > threshold
      )
    )
  })
}

/** The typist never long-presses or changes page, so accents without a key are left to autocorrect. */
function createTypist(
  language: KeyboardLanguage,
  random: Random
): (word: string) => TouchSample[] {
  const keyboard = createTestKeyboard({ languages: [language] })
  const hasKey = (character: string): boolean =>
    keyboard.findElement(`key-${character}`) !== undefined
  // A replay's key units put e, p and d where they are on QWERTY.
  const [e, p, d] = ['key-e', 'key-p', 'key-d'].map(keyboard.locateTarget)
  function locateKey(character: string): [x: number, y: number] {
    const { x, y } = keyboard.locateTarget(`key-${character}`)
    return [2.5 + (7 * (x - e.x)) / (p.x - e.x), 0.5 + (y - e.y) / (d.y - e.y)]
  }

  return (word) =>
    [...word.replaceAll('ß', 'ss').replaceAll('œ', 'oe')]
      .map((character) =>
        hasKey(character) ? character : removeAccents(character)
      )
      .filter(hasKey)
      .map(locateKey)
      .map(([x, y], index) => [
        x + DEVIATION_X * drawGaussian(random),
        Math.min(
          Math.max(y + DEVIATION_Y * drawGaussian(random), 0),
          LETTER_ROW_COUNT
        ),
        index * TAP_INTERVAL_MS,
      ])
}
