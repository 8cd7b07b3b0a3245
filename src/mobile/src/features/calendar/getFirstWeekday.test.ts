import { expect, it } from 'vitest'
import { getFirstWeekday } from './getFirstWeekday'

it.each([
  ['en-US', 0],
  ['en-GB', 1],
  ['fr-CA', 0],
  ['zh-Hant-TW', 0],
  ['ar-EG', 6],
  ['dv-MV', 5],
  ['fr', 1],
])('starts the week of %s on weekday %i', (languageTag, expectedWeekday) => {
  expect(getFirstWeekday(languageTag)).toBe(expectedWeekday)
})
