import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { expect, it } from 'vitest'
import { getAvailableAppearance } from './getAvailableAppearance'

it.each([
  { style: 'venom', isEntitled: true, expected: 'venom' },
  { style: 'venom', isEntitled: false, expected: 'orbs' },
  { style: 'bars', isEntitled: false, expected: 'bars' },
] as const)(
  'shows $style as $expected when isEntitled is $isEntitled',
  ({ style, isEntitled, expected }) => {
    expect(
      getAvailableAppearance({ ...DEFAULT_APPEARANCE, style }, isEntitled).style
    ).toBe(expected)
  }
)
