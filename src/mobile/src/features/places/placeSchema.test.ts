import { expect, it } from 'vitest'
import { placeInputSchema } from './placeSchema'
import type { PlaceInput } from './placeSchema'

function parseInput(overrides: Partial<PlaceInput>) {
  return placeInputSchema.safeParse({
    name: 'Home',
    radiusM: '150',
    ...overrides,
  })
}

it('trims the name and converts the radius', () => {
  expect(parseInput({ name: ' Home ' }).data).toEqual({
    name: 'Home',
    radiusM: 150,
  })
})

it.each([
  { name: 'A' },
  { name: '🏠'.repeat(40) },
  { radiusM: '50' },
  { radiusM: '2000' },
])('accepts %j', (input) => {
  expect(parseInput(input).success).toBe(true)
})

it.each([
  { name: ' ' },
  { name: 'a'.repeat(41) },
  { radiusM: '' },
  { radiusM: '49' },
  { radiusM: '2001' },
  { radiusM: '75.5' },
  { radiusM: 'far' },
])('rejects %j', (input) => {
  expect(parseInput(input).success).toBe(false)
})
