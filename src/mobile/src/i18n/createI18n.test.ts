import { expect, it } from 'vitest'
import { createI18n } from './createI18n'

it('uses the first system language that has a translation', () => {
  expect(createI18n(['de-CH', 'fr-CH', 'en-US']).t('cancel')).toBe('Annuler')
})

it('uses English when no system language has a translation', () => {
  expect(createI18n(['ja-JP']).t('cancel')).toBe('Cancel')
})
