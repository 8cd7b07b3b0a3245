import { expect, it } from 'vitest'
import { formatSpans } from '../../../test/history/formatSpans'
import { highlightMatches, MAX_EXCERPT_LENGTH } from './highlightMatches'
import { parsePhrases } from './searchQuery'

function highlightText(text: string, query: string) {
  return formatSpans(highlightMatches(text, parsePhrases(query)))
}

it.each([
  ['Tea, more tea.', 'tea', '[Tea], more [tea].'],
  ['Près de l’école', 'eco pres', '[Près] de l’[école]'],
  ['An e-mail, a mail', 'e-mail', 'An [e-mail], a mail'],
  ['An e-mail', 'e-mail mail e', 'An [e-mail]'],
  ['明天在北京见', '北京', '明天在[北京]见'],
  ['🎉 Straße frei', 'frei', '🎉 Straße [frei]'],
])('highlights %s for the query %s', (text, query, expectedText) => {
  expect(highlightText(text, query)).toBe(expectedText)
})

it('starts at a word shortly before a late match', () => {
  const text = 'Pick up the bikes at nine and meet everyone at the station.'

  expect(highlightText(text, 'station')).toBe(
    '…meet everyone at the [station].'
  )
})

it('ends the excerpt of a long text', () => {
  expect(
    highlightText(`milk${' and'.repeat(500)}`, 'milk').length
  ).toBeLessThan(MAX_EXCERPT_LENGTH + 10)
})
