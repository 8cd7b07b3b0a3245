import { expect, it } from 'vitest'
import { createTestPredictor } from '../../../test/createTestPredictor'

const getCandidates = (text) =>
  createTestPredictor().predictLastWord(text).candidates

it('completes a word', () => {
  expect(getCandidates('See you tom')[0]).toBe('tomorrow')
})

it('completes a prefix that has a typo', () => {
  expect(getCandidates('See you tpmor')[0]).toBe('tomorrow')
})

it.each([
  ['As soon ', 'as'],
  ['As soon as ', 'possible'],
])('predicts the word after "%s"', (text, expected) => {
  expect(getCandidates(text).slice(0, 3)).toContain(expected)
})

it('ignores the previous sentence', () => {
  expect(getCandidates('As soon. ')).toEqual(getCandidates(''))
})

it('gives the candidates the typed capital', () => {
  expect(getCandidates('Tomor')[0]).toBe('Tomorrow')
})

it('offers five different candidates', () => {
  expect(new Set(getCandidates('I th')).size).toBe(5)
})

it.each([
  'What the ',
  'What the fuc',
  'You are fuckin',
  'Holy shi',
  'Oh fuckthis',
])('suggests no offensive word for "%s"', (text) => {
  expect(getCandidates(text).join(' ')).not.toMatch(/fuck|shit/)
})

it('suggests a spelling for a word that has no touches', () => {
  const { predictor } = createTestPredictor()
  const characters = Array.from('neccesary', (character) => ({
    character,
    touch: null,
  }))

  expect(
    predictor.predictWord({ textBefore: 'It is ', characters }).candidates[0]
  ).toBe('necessary')
})
