import { expect, it } from 'vitest'
import { resources } from './resources'

function listKeys(messages: object, prefix = ''): string[] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [prefix + key]
      : listKeys(value, `${prefix}${key}.`)
  )
}

it('has the same messages in English and French', () => {
  // French has a plural form for exact millions, which English lacks.
  const expectedKeys = listKeys(resources.en).flatMap((key) =>
    key.endsWith('_other') ? [key, key.replace(/_other$/, '_many')] : [key]
  )

  expect(listKeys(resources.fr).sort()).toEqual(expectedKeys.sort())
})
