import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createTestPredictor } from '../../test/createTestPredictor'
import { readBundledResource } from '../../test/readBundledResource'
import { computeSampledChecksum, openLexicon } from './lexicon/lexiconFile'

it('predicts the same after any earlier input as from a fresh start', () => {
  const texts = fc.array(fc.stringMatching(/^(I |a )?[aehtn]{0,6}$/), {
    minLength: 2,
  })
  fc.assert(
    fc.property(texts, (inputs) => {
      const { predictLastWord } = createTestPredictor()

      const predictions = inputs.map((text) => predictLastWord(text))

      expect(predictions.at(-1)).toEqual(
        createTestPredictor().predictLastWord(inputs.at(-1))
      )
    }),
    { seed: 1 }
  )
})

it('returns at most five candidates for any text', () => {
  const { predictLastWord } = createTestPredictor({ languages: ['de', 'fr'] })
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(predictLastWord(text).candidates.length).toBeLessThanOrEqual(5)
    }),
    { seed: 1 }
  )
})

it('leaves a 500-letter word as typed', () => {
  expect(createTestPredictor().predictLastWord('ab'.repeat(250))).toEqual({
    correction: null,
    candidates: [],
  })
})

describe('with a damaged lexicon', () => {
  it('corrects nothing, not even to a vocabulary word', () => {
    const { predictor, predictLastWord } = createTestPredictor({
      readResource: () => new Uint8Array(99),
    })
    predictor.setVocabulary(['Theo'])

    expect(predictLastWord('I saw the').correction).toBeNull()
  })

  it('goes on correcting in the other language', () => {
    const { predictLastWord } = createTestPredictor({
      languages: ['fr', 'en'],
      readResource: (name) =>
        name === 'fr.lexicon' ? null : readBundledResource(name),
    })

    expect(predictLastWord('I saw teh').correction).toBe('the')
  })

  it('still answers when the damage passes the checksum', () => {
    const file = readBundledResource('en.lexicon').slice()
    const body = file.subarray(openLexicon(file).descendantCounts.byteOffset)
    for (let index = 500; index < body.length; index += 101) body[index] = index
    new Uint32Array(file.buffer, 0, 2)[1] = computeSampledChecksum(body)
    const { predictLastWord } = createTestPredictor({
      readResource: () => file,
    })

    expect(predictLastWord('I saw th').candidates).not.toEqual([])
  })
})

describe('isCommonWord', () => {
  it.each([
    ['en', 'Call', true],
    ['en', "Don't", true],
    ['en', "I'm", false],
    ['en', 'John', false],
    ['en', 'Zorvath', false],
    ['fr', 'Marie', false],
    ['es', 'Juan', false],
    ['de', 'Später', true],
    ['de', 'Zeit', false],
  ])('in %s, for %s, is %s', (language, word, expected) => {
    expect(
      createTestPredictor({ languages: [language] }).predictor.isCommonWord(
        word
      )
    ).toBe(expected)
  })

  it('is false for a name in the vocabulary', () => {
    const { predictor } = createTestPredictor()
    predictor.setVocabulary(['Will Zorvath'])

    expect(predictor.isCommonWord('Will')).toBe(false)
  })
})
