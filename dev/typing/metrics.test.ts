import { describe, expect, it } from 'vitest'
import { buildGlidePath } from '../../src/keyboard/test/buildGlidePath'
import { listSentenceWords } from './datasets'
import {
  measureErrorReduction,
  measureKeystrokeSavings,
  measureNextWordAccuracy,
  measureWordErrors,
} from './metrics'
import { generateTapRecords } from './syntheticTaps'

const createRecord = (overrides) => ({
  context: 'Thank ',
  typed: 'you',
  expected: 'you',
  alternatives: [],
  ...overrides,
})

describe('measureWordErrors', () => {
  it('counts the words that differ from the expected one', () => {
    expect(
      measureWordErrors([createRecord({}), createRecord({ expected: 'them' })])
    ).toBe(50)
  })

  it('accepts an alternative, in any case', () => {
    expect(
      measureWordErrors([
        createRecord({ expected: 'them', alternatives: ['YOU'] }),
      ])
    ).toBe(0)
  })

  it('replays a glide', () => {
    expect(
      measureWordErrors([
        createRecord({ typed: '', points: buildGlidePath('you') }),
      ])
    ).toBe(0)
  })
})

it('counts a next word that is among the first three candidates', () => {
  expect(
    measureNextWordAccuracy([
      createRecord({}),
      createRecord({ expected: 'zebra' }),
    ])
  ).toBe(50)
})

it('saves every keystroke but the pick for a predicted word', () => {
  expect(measureKeystrokeSavings([createRecord({})])).toBe(75)
})

it('gives each word of a sentence the text before it', () => {
  expect(listSentenceWords(["No, don't."])).toMatchObject([
    { context: '', typed: 'No' },
    { context: 'No, ', typed: "don't" },
  ])
})

it.each(['fr', 'de', 'es'] as const)(
  'removes 70%% of the errors in synthetic %s taps',
  (language) => {
    expect(
      measureErrorReduction(generateTapRecords(language, 150), language)
    ).toBeGreaterThanOrEqual(70)
  }
)
