import fc from 'fast-check'
import { expect, it } from 'vitest'
import { MAX_SEGMENT_LENGTH, splitSegments } from './splitSegments'

it.each([
  ['en', 'It rains. |Really? |yes! |ok'],
  ['en', 'Title\r\n\r\n|Body\n'],
  ['en', 'Great job 🎉 |see you'],
  ['en', 'Dr. Lee met J. K. Smith in the U.S. on Jan. 5. |It cost 3.50.'],
  ['en', '"Stop!" she said. |"Now." |He did... slowly.'],
  ['fr', '« Viens ! » |Il part.'],
  ['de', 'Wir kommen am 3. Mai. |Bis dann.'],
])('splits %s text at the bars of %j', (language, markedText) => {
  const text = markedText.replaceAll('|', '')

  expect(splitSegments(text, language)).toEqual(markedText.split('|'))
})

it('bounds the segments of unpunctuated text', () => {
  const lengths = splitSegments('word '.repeat(1_000), 'en').map(
    ({ length }) => length
  )

  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_SEGMENT_LENGTH)
})

it('loses no character', () => {
  const unit = fc.constantFrom(
    'Word',
    'a'.repeat(150),
    ' ',
    '.',
    ',',
    '"',
    '\n',
    '🎉'
  )

  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      expect(splitSegments(text, 'en').join('')).toBe(text)
    })
  )
})
