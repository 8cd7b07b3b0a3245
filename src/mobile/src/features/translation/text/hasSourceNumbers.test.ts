import { expect, it } from 'vitest'
import { hasSourceNumbers } from './hasSourceNumbers'

it.each([
  ['$1,234.56', '1 234,56 $'],
  ['10 000', '10000'],
  ['at 5:30 pm', 'à 17 h 30'],
  ['at 9:00', 'à 9 heures'],
])('accepts %j written as %j', (source, translation) => {
  expect(hasSourceNumbers(source, translation)).toBe(true)
})

it.each([
  ['1,000', '1 000 000'],
  ['5 apples', '17 pommes'],
  ['code 0042', 'code 42'],
  ['room 12', 'la salle'],
])('refuses %j written as %j', (source, translation) => {
  expect(hasSourceNumbers(source, translation)).toBe(false)
})
