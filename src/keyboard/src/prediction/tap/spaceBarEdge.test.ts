import { expect, it } from 'vitest'
import {
  createTestPredictor,
  typeCharacters,
} from '../../../test/createTestPredictor'

function isSpaceAfter(word, y, options) {
  const characters = typeCharacters(`${word}n`, { [word.length]: { x: 7, y } })
  return createTestPredictor(options).predictor.isSpaceIntended({
    textBefore: 'I ',
    characters,
  })
}

it('reads a touch on the edge as a space after a complete word', () => {
  expect(isSpaceAfter('think', 3.05)).toBe(true)
})

it('reads a touch on the edge as the letter that continues the word', () => {
  expect(isSpaceAfter('thi', 3.05)).toBe(false)
})

it('reads a touch well inside the letter as that letter', () => {
  expect(isSpaceAfter('think', 2.7)).toBe(false)
})

it.each([
  [2.95, false],
  [3.05, true],
])('decides y = %d by the edge alone without a lexicon', (y, expected) => {
  expect(isSpaceAfter('think', y, { readResource: () => null })).toBe(expected)
})
