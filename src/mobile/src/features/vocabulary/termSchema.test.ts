import { expect, it } from 'vitest'
import { MAX_TERM_LENGTH, termInputSchema } from './termSchema'

it('collapses the spaces and line breaks of pasted text', () => {
  expect(
    termInputSchema.parse({ phrase: ' new \r\n york ', replacement: 'NYC\n' })
  ).toEqual({ phrase: 'new york', replacement: 'NYC' })
})

it.each([' ', 'Quan'])(
  'stores no replacement for %j after the phrase "Quan"',
  (replacement) => {
    expect(
      termInputSchema.parse({ phrase: 'Quan', replacement }).replacement
    ).toBeNull()
  }
)

it.each([
  ['an empty phrase', { phrase: ' ', replacement: 'Quan' }],
  ['a phrase without a word', { phrase: '?!', replacement: '' }],
  [
    'a long phrase',
    { phrase: 'a'.repeat(MAX_TERM_LENGTH + 1), replacement: '' },
  ],
  [
    'a long replacement',
    { phrase: 'a', replacement: 'a'.repeat(MAX_TERM_LENGTH + 1) },
  ],
])('rejects %s', (_, input) => {
  expect(termInputSchema.safeParse(input).success).toBe(false)
})
