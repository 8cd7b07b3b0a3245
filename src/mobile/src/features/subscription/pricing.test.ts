import { expect, it } from 'vitest'
import { createProduct } from '../../../test/subscription/createFakeBilling'
import { computeSavingPercent, formatPricePerMonth } from './pricing'

it.each([
  { priceMicros: 30_000_000, expected: 50 },
  { priceMicros: 30_010_000, expected: 49 },
  { priceMicros: 60_000_000, expected: null },
])(
  'computes a saving of $expected for a year at $priceMicros micros',
  ({ priceMicros, expected }) => {
    const products = [
      createProduct({ priceMicros: 5_000_000 }),
      createProduct({ plan: 'yearly', priceMicros }),
    ]

    expect(computeSavingPercent(products)).toBe(expected)
  }
)

it('shows no saving when the store offers one plan', () => {
  expect(computeSavingPercent([createProduct({ plan: 'yearly' })])).toBeNull()
})

it('formats the monthly share in the store’s currency', () => {
  const product = createProduct({
    plan: 'yearly',
    priceMicros: 5_000_000_000,
    currencyCode: 'JPY',
  })

  expect(formatPricePerMonth(product, 'en-US')).toBe('¥417')
})
