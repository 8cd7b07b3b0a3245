import { expect, it } from 'vitest'
import { createTerm } from '../../../test/vocabulary/createTerm'
import { filterTerms } from './filterTerms'

const terms = [
  createTerm({ phrase: 'kwan', replacement: 'Quan' }),
  createTerm({ phrase: 'Siobhán Okonkwo', replacement: null }),
  createTerm({ phrase: '山田太郎', replacement: null }),
]

it.each([
  ['QU', ['kwan']],
  ['siobhan', ['Siobhán Okonkwo']],
  ['oko sio', ['Siobhán Okonkwo']],
  ['太郎', ['山田太郎']],
  ['.*', []],
])('finds for %j the phrases %j', (query, expectedPhrases) => {
  expect(filterTerms(terms, query).map(({ phrase }) => phrase)).toEqual(
    expectedPhrases
  )
})

it('keeps every term for a blank query', () => {
  expect(filterTerms(terms, ' ')).toEqual(terms)
})
