import { monthsInYear } from 'date-fns/constants'
import type { Product } from '@/services/Billing'

const MICROS_PER_UNIT = 1_000_000

/** The yearly plan's saving, rounded down so that it is never overstated. Null when it has none. */
export function computeSavingPercent(products: Product[]): number | null {
  const monthly = products.find(({ plan }) => plan === 'monthly')
  const yearly = products.find(({ plan }) => plan === 'yearly')
  if (!monthly || !yearly) return null
  const fullPriceMicros = monthly.priceMicros * monthsInYear
  const percent = Math.floor(
    (100 * (fullPriceMicros - yearly.priceMicros)) / fullPriceMicros
  )
  return percent > 0 ? percent : null
}

export function formatPricePerMonth(
  yearlyProduct: Product,
  languageTag: string
): string {
  const price = yearlyProduct.priceMicros / MICROS_PER_UNIT / monthsInYear
  return new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: yearlyProduct.currencyCode,
  }).format(price)
}
