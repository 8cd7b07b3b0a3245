import { expect, it } from 'vitest'
import { formatElapsedTime } from './formatElapsedTime'

it.each([
  [7.9, '0:07'],
  [760, '12:40'],
  [3723, '1:02:03'],
])('formats %d seconds as %s', (totalSeconds, expected) => {
  expect(formatElapsedTime(totalSeconds)).toBe(expected)
})
