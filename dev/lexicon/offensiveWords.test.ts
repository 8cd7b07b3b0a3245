import { expect, it } from 'vitest'
import { readOffensiveWords } from './offensiveWords'

it.each([
  ['a listed word', 'en', 'bastard', true],
  ['an inflection', 'en', 'shitting', true],
  ['a compound', 'en', 'motherfuckers', true],
  ['an elision', 'fr', "t'emmerde", true],
  ['an ordinary word of the published list', 'es', 'martillo', false],
  ['an ordinary word that looks inflected', 'en', 'cumin', false],
  ['a word that only contains a listed one', 'en', 'classic', false],
])('judges %s', (_, language, word, expected) => {
  expect(readOffensiveWords(language).isOffensive(word)).toBe(expected)
})
