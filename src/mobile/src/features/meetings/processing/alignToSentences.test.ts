import { expect, it } from 'vitest'
import { alignToSentences } from './alignToSentences'

function createSegments(texts: string[]) {
  return texts.map((text, index) => ({
    text,
    startSec: index * 10,
    endSec: index * 10 + 9,
  }))
}

it.each([
  [
    'keeps whole sentences',
    ['Hello.', 'Welcome. Sit down.'],
    ['Hello.', 'Welcome. Sit down.'],
  ],
  [
    'completes a cut sentence',
    ['We ship on', 'Friday. Thanks.'],
    ['We ship on Friday.', 'Thanks.'],
  ],
  [
    'does not split a number',
    ['It costs', '3.5 euros. Fine.'],
    ['It costs 3.5 euros.', 'Fine.'],
  ],
  [
    'leaves unpunctuated text in short segments',
    ['so then', 'we left'],
    ['so then', 'we left'],
  ],
  [
    'adds no space to Chinese',
    ['我们周五', '发布。谢谢。'],
    ['我们周五发布。', '谢谢。'],
  ],
])('%s', (_name, texts, expectedTexts) => {
  expect(
    alignToSentences(createSegments(texts)).map(({ text }) => text)
  ).toEqual(expectedTexts)
})

it('extends a segment that absorbs the next one', () => {
  expect(alignToSentences(createSegments(['We ship on', 'Friday.']))).toEqual([
    { text: 'We ship on Friday.', startSec: 0, endSec: 19 },
  ])
})
