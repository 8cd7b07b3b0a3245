import { describe, expect, it } from 'vitest'
import { buildGlidePath } from '../../src/keyboard/test/buildGlidePath'
import { isHeldOut, listSentenceWords } from './datasets'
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

describe('isHeldOut', () => {
  const listHeldOutFlags = (overrides) =>
    Array.from({ length: 600 }, (_, index) =>
      isHeldOut(createRecord({ expected: `word${index}`, ...overrides }))
    )

  it('holds out about a third of the words', () => {
    expect(listHeldOutFlags({}).filter(Boolean).length / 600).toBeCloseTo(
      1 / 3,
      1
    )
  })

  it('keeps the words of one participant together', () => {
    expect(new Set(listHeldOutFlags({ participant: 'p1' })).size).toBe(1)
  })
})

it.each(['fr', 'de', 'es'] as const)(
  'removes 70%% of the errors in synthetic %s taps',
  (language) => {
    expect(
      measureErrorReduction(generateTapRecords(language, 150), language)
    ).toBeGreaterThanOrEqual(70)
  }
)
