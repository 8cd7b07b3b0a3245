import { expect, it } from 'vitest'
import { buildGlidePath } from '../../../test/buildGlidePath'
import { createTestPredictor } from '../../../test/createTestPredictor'

const buildPoints = (letters) =>
  buildGlidePath(letters).map(([x, y, timeMs]) => ({ x, y, timeMs }))

function decodePoints(textBefore, points, languages = ['en']) {
  return createTestPredictor({ languages }).predictor.decodeGlide({
    textBefore,
    points,
  })
}

it.each([
  ['a long word', 'More ', 'information', 'information'],
  ['a doubled letter', 'Play ', 'fotbal', 'football'],
  ['an apostrophe', 'I ', 'dont', "don't"],
  ['a name', 'See you on ', 'monday', 'Monday'],
])('decodes %s', (_, textBefore, letters, expected) => {
  expect(decodePoints(textBefore, buildPoints(letters))[0]).toBe(expected)
})

it.each([
  ['I want ', 'to'],
  ['It is far ', 'too'],
])('tells words with one path apart after "%s"', (textBefore, expected) => {
  expect(decodePoints(textBefore, buildPoints('to'))[0]).toBe(expected)
})

it('decodes a path that misses every key', () => {
  const points = buildPoints('keyboard').map((point) => ({
    ...point,
    x: point.x + 0.6,
  }))

  expect(decodePoints('A new ', points)[0]).toBe('keyboard')
})

it('decodes a path whose points have no timing', () => {
  const points = buildPoints('keyboard').map((point) => ({
    ...point,
    timeMs: 0,
  }))

  expect(decodePoints('A new ', points)[0]).toBe('keyboard')
})

it('offers alternatives for a clean path', () => {
  expect(
    decodePoints('Guess ', buildPoints('what')).length
  ).toBeGreaterThanOrEqual(4)
})

it('adds the accents of a word in the second language', () => {
  expect(decodePoints('Yo ', buildPoints('tambien'), ['en', 'es'])[0]).toBe(
    'también'
  )
})

it('decodes a vocabulary word', () => {
  const { predictor } = createTestPredictor()
  predictor.setVocabulary(['Zorvath'])

  expect(
    predictor.decodeGlide({
      textBefore: 'Ask ',
      points: buildPoints('zorvath'),
    })[0]
  ).toBe('Zorvath')
})

it('never returns an offensive word', () => {
  expect(decodePoints('What the ', buildPoints('fuck'))).not.toContain('fuck')
})

it.each([[[]], [buildPoints('a')], [buildPoints('aa')]])(
  'returns nothing for a path of no length',
  (points) => {
    expect(decodePoints('', points)).toEqual([])
  }
)
