import { expect, it } from 'vitest'
import { setTimeZone } from '../../../test/history/setTimeZone'
import { getDotCount, listWeeks } from './monthGrid'

function getDayNumbers(week: Date[]) {
  return week.map((date) => date.getDate())
}

it.each([
  [0, [27, 28, 29, 30, 31, 1, 2]],
  [1, [28, 29, 30, 31, 1, 2, 3]],
] as const)('starts the weeks on weekday %i', (firstWeekday, expectedDays) => {
  const [firstWeek] = listWeeks(new Date(2027, 0, 15), firstWeekday)

  expect(getDayNumbers(firstWeek)).toEqual(expectedDays)
})

it('adds a week for a last day that starts one', () => {
  expect(listWeeks(new Date(2027, 0, 15), 0)).toHaveLength(6)
})

it('lists each day once in a week when the clocks go back', () => {
  setTimeZone('America/New_York')

  const [, secondWeek] = listWeeks(new Date(2027, 10, 1), 0)

  expect(getDayNumbers(secondWeek)).toEqual([7, 8, 9, 10, 11, 12, 13])
})

it('shows up to three dots as a day gets busier', () => {
  expect([0, 1, 2, 3, 5, 6, 90].map(getDotCount)).toEqual([0, 1, 1, 2, 2, 3, 3])
})
