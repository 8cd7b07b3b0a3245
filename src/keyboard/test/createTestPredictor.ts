import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { createPredictor } from '../src/prediction/createPredictor'
import type {
  KeyPoint,
  PredictorOptions,
  TypedCharacter,
} from '../src/prediction/types'
import { buildGlidePath } from './buildGlidePath'
import { readBundledResource } from './readBundledResource'

const KEY_CENTERS: Record<string, KeyPoint> = Object.fromEntries(
  Array.from('abcdefghijklmnopqrstuvwxyz', (letter) => {
    const [[x, y]] = buildGlidePath(letter)
    return [letter, { x, y }]
  })
)

/** `text` typed on QWERTY, at key centers unless `touches` has a point for the index. */
export function typeCharacters(
  text: string,
  touches: Record<number, KeyPoint> = {}
): TypedCharacter[] {
  return Array.from(text, (character, index) => {
    const point = touches[index] ?? KEY_CENTERS[character.toLowerCase()]
    return {
      character,
      touch: point ? { ...point, timeMs: index * 200 } : null,
    }
  })
}

/** A predictor on the bundled lexicons, in a field that allows learning. */
export function createTestPredictor({
  languages = ['en'],
  ...options
}: Partial<PredictorOptions> & { languages?: KeyboardLanguage[] } = {}) {
  const predictor = createPredictor({
    readResource: readBundledResource,
    learnedWordsSnapshot: null,
    ...options,
  })
  predictor.setLanguages(languages)
  predictor.setGeometry({
    keyCenters: KEY_CENTERS,
    spaceBar: { left: 2.5, right: 7.5, y: 3.5 },
  })
  predictor.startField({ allowsLearning: true })

  /** The prediction for the last word of `text`, which is empty after a space. */
  function predictLastWord(text: string, touches?: Record<number, KeyPoint>) {
    const wordStart = text.lastIndexOf(' ') + 1
    return predictor.predictWord({
      textBefore: text.slice(0, wordStart),
      characters: typeCharacters(text.slice(wordStart), touches),
    })
  }

  /** Records each word of `text` as typed and kept. */
  function recordText(text: string, repetitionCount = 1) {
    for (let repetition = 0; repetition < repetitionCount; repetition++) {
      for (const match of text.matchAll(/\S+/g)) {
        predictor.recordWord({
          textBefore: text.slice(0, match.index),
          word: match[0],
          source: 'typed',
        })
      }
    }
  }

  return { predictor, predictLastWord, recordText }
}
