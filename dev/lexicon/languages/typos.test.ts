import { expect, it } from 'vitest'
import { createTypoDetector } from './typos'

it.each([
  ['swapped letters', 'becuase', 'because', true],
  ['several wrong vowels and doubles', 'tommorow', 'tomorrow', true],
  ['a name with another consonant', 'harden', 'garden', false],
  ['an unlisted plural', 'hotspots', 'hotspot', false],
  ['a short word', 'abu', 'abs', false],
])('judges %s', (_, word, frequentWord, expected) => {
  const isProbableTypo = createTypoDetector(
    new Map([
      [word, 1e-6],
      [frequentWord, 1e-4],
    ])
  )

  expect(isProbableTypo(word)).toBe(expected)
})
