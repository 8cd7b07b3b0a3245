import { describe, expect, it } from 'vitest'
import { mergeAdjacentTexts, mergeOverlappingTexts } from './mergeSegmentTexts'

describe('mergeOverlappingTexts', () => {
  it.each([
    [
      'removes a full stop inside a sentence',
      'I went to the.',
      'To the shop.',
      'I went to the| shop.',
    ],
    [
      'keeps a sentence end',
      'We are done.',
      'Are done. Thanks.',
      'We are done.| Thanks.',
    ],
    [
      'adds a missing mark',
      'Are you free',
      'you free? Call me.',
      'Are you free?| Call me.',
    ],
    [
      'drops a misheard first word',
      'See you on Friday.',
      'Who on Friday at noon.',
      'See you on Friday| at noon.',
    ],
    [
      'repairs a word that the cut split',
      'We met in Amster.',
      'Met in Amsterdam today.',
      'We met in Amsterdam| today.',
    ],
    [
      'keeps a sentence that is spoken twice',
      'Call me later.',
      'Call me later. Call me later.',
      'Call me later.| Call me later.',
    ],
    [
      'keeps a contraction whole',
      'I know it.',
      "I know it's late.",
      "I know it's| late.",
    ],
    [
      'keeps a French mark with its sentence',
      'Tu viens.',
      'Tu viens ? Oui.',
      'Tu viens ?| Oui.',
    ],
    [
      'adds no space between ideographs',
      '我们明天去。',
      '明天去北京。',
      '我们明天去|北京。',
    ],
    [
      'finds nothing new in a noise',
      'See you soon.',
      'You soon.',
      'See you soon.|',
    ],
  ])('%s', (_, previousText, nextText, expectedText) => {
    const merged = mergeOverlappingTexts(previousText, nextText)

    expect(`${merged?.previousText}|${merged?.nextText}`).toBe(expectedText)
  })

  it.each(['', 'Feed the cat.'])(
    'returns null for "%s", which shares no two words',
    (nextText) => {
      expect(mergeOverlappingTexts('Walk the dog.', nextText)).toBeNull()
    }
  )
})

describe('mergeAdjacentTexts', () => {
  it.each([
    [
      'removes a full stop before a lower-case word',
      'I think.',
      'we can.',
      'I think',
    ],
    ['removes a trailing ellipsis', 'We land in...', 'Paris.', 'We land in'],
    ['keeps a full stop before a capital', 'Done.', 'Thanks.', 'Done.'],
  ])('%s', (_, previousText, nextText, expectedText) => {
    expect(mergeAdjacentTexts(previousText, nextText).previousText).toBe(
      expectedText
    )
  })
})
