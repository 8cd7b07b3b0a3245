import { expect, it } from 'vitest'
import { newPasswordSchema } from './passwordSchema'

function listInvalidFields(password: string, confirmation = password) {
  const { error } = newPasswordSchema.safeParse({ password, confirmation })
  return error?.issues.flatMap(({ path }) => path) ?? []
}

it('accepts eight characters', () => {
  expect(listInvalidFields('12345678')).toEqual([])
})

it('refuses seven characters', () => {
  expect(listInvalidFields('1234567')).toEqual(['password'])
})

it('counts an emoji as one character', () => {
  expect(listInvalidFields('🙂🙂🙂🙂')).toEqual(['password'])
})

it('reports a mismatch on the confirmation', () => {
  expect(listInvalidFields('12345678', '12345678 ')).toEqual(['confirmation'])
})

it('matches accents that are composed differently', () => {
  expect(listInvalidFields('caf\u00e9 noir', 'cafe\u0301 noir')).toEqual([])
})
