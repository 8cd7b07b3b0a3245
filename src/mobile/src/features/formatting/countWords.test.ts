import { expect, it } from 'vitest'
import { countWords } from './countWords'

it.each([
  ['', 0],
  ["It's a well-known fact.\nBye", 5],
  ['Ça va ? 🙂', 2],
  ['我们明天开会。', 3],
  ['明日ホテルに行く', 5],
  ['打开iPhone设置', 3],
  ['내일 만나요', 2],
])('counts the words of %j as %i', (text, expected) => {
  expect(countWords(text)).toBe(expected)
})
