import { expect, it } from 'vitest'
import { chooseDirection } from './chooseDirection'

const LAST_PAIR = { sourceLanguage: 'en', targetLanguage: 'fr' }

it.each([
  [
    'keeps the pair for source-language text',
    'See you tomorrow',
    'fr',
    'en-fr',
  ],
  ['reverses it for target-language text', 'Merci beaucoup', 'en', 'fr-en'],
  ['follows the keyboard for ambiguous text', 'OK', 'fr', 'fr-en'],
  ['ignores a weak detection', 'Call me later', 'en', 'en-fr'],
  [
    "starts from a third keyboard's language",
    'Ich komme später',
    'de',
    'de-fr',
  ],
])('%s', (_behavior, text, keyboardLanguage, expectedPair) => {
  const pair = chooseDirection(text, LAST_PAIR, keyboardLanguage)

  expect(`${pair.sourceLanguage}-${pair.targetLanguage}`).toBe(expectedPair)
})
