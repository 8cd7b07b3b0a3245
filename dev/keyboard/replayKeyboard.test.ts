import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { replayKeyboard } from './replayKeyboard'

const reportedCases = readFileSync(
  new URL('keyboardCases.jsonl', import.meta.url),
  'utf8'
)
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))

describe('reported failures', () => {
  it.each(reportedCases)('$kind: $typedText', (input) => {
    expect(replayKeyboard(input).text).toBe(input.expected)
  })
})

describe('replayKeyboard', () => {
  it('maps taps in key units onto the layout', () => {
    const taps = [
      [0.5, 0.5, 0],
      [1, 1.5, 200],
      [8, 2.5, 400],
    ]

    expect(replayKeyboard({ taps }).text).toBe('Qam')
  })

  it('returns the whole field', () => {
    const input = { textBefore: 'A ', textAfter: ' day', typedText: 'good' }

    expect(replayKeyboard(input).text).toBe('A good day')
  })

  it('returns the words in the bar', () => {
    const input = { textBefore: 'At the ', typedText: 'statoin' }
    expect(replayKeyboard(input).suggestions.slice(0, 2)).toEqual([
      'statoin',
      'station',
    ])
  })

  it("returns the decoder's ranking", () => {
    const input = { textBefore: 'At the ', typedText: 'statoin' }
    expect(replayKeyboard(input).candidates[0]).toBe('station')
  })

  it('reaches every page, long press and capital', () => {
    const typedText = 'Zoë: #1 {É} “ß” ¿½?'

    expect(replayKeyboard({ typedText, fieldType: 'password' }).text).toBe(
      typedText
    )
  })

  it('finds an emoji in the panel', () => {
    expect(replayKeyboard({ typedText: 'go 🚲 now' }).text).toBe('Go 🚲 now')
  })

  it('names the invalid field', () => {
    expect(() => replayKeyboard({ languages: ['it'] })).toThrow(
      expect.objectContaining({
        issues: [expect.objectContaining({ path: ['languages', 0] })],
      })
    )
  })

  it('names a character that no key types', () => {
    expect(() => replayKeyboard({ typedText: 'ж' })).toThrow('U+0436')
  })
})
