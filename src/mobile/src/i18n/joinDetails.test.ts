import { expect, it } from 'vitest'
import { joinDetails } from './joinDetails'

it('attaches each dot to the detail before it', () => {
  expect(joinDetails(['9:32', 'Mail'])).toBe('9:32\u00A0· Mail')
})

it('omits absent details', () => {
  expect(joinDetails([null, '9:32', false, '', undefined])).toBe('9:32')
})
