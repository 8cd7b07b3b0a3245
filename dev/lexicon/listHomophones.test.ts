import { expect, it } from 'vitest'
import { listHomophones } from './listHomophones'

/** Lists the pairs among `spellings`, which all have the same pronunciation. */
function listPairs(
  spellings,
  { probability = 1e-4, standardSpellings = spellings } = {}
) {
  return listHomophones(
    spellings.map((spelling) => ({
      spelling,
      probability,
      isAlsoLowerCase: true,
      isVerified: true,
    })),
    spellings.map((word) => ({ word, phonemes: 'AH' })),
    new Set(standardSpellings)
  )
}

it('pairs two words that sound the same', () => {
  expect(listPairs(['peace', 'piece'])).toEqual([['peace', 'piece']])
})

it.each([
  ['a single letter', ['b', 'be'], {}],
  ['a variant spelling', ['check', 'cheque'], { standardSpellings: ['check'] }],
  ['rare words', ['cygnet', 'signet'], { probability: 1e-7 }],
])('does not pair %s', (_, spellings, overrides) => {
  expect(listPairs(spellings, overrides)).toEqual([])
})
