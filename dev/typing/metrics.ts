import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import { replayKeyboard } from '../keyboard/replayKeyboard'
import type { WordRecord } from './datasets'

const BAR_SIZE = 3

function getPercentage<Item>(
  items: Item[],
  predicate: (item: Item) => boolean
): number {
  return (100 * items.filter(predicate).length) / items.length
}

/** The percentage of words that are wrong after `separator`, ignoring case. */
export function measureWordErrors(
  records: WordRecord[],
  language: KeyboardLanguage = 'en',
  separator = ' '
): number {
  return getPercentage(
    records,
    ({ context, typed, expected, alternatives, taps, points }) => {
      const { text } = replayKeyboard({
        languages: [language],
        textBefore: context,
        taps,
        glidePoints: points,
        typedText: taps ? separator : typed + separator,
      })
      return ![expected, ...alternatives].some(
        (word) =>
          (context + word + separator).toLowerCase() === text.toLowerCase()
      )
    }
  )
}

export function measureWordAccuracy(records: WordRecord[]): number {
  return 100 - measureWordErrors(records)
}

/** The percentage of word errors that autocorrect removes, net of those that it adds. */
export function measureErrorReduction(
  records: WordRecord[],
  language: KeyboardLanguage
): number {
  return (
    100 *
    (1 -
      measureWordErrors(records, language) /
        measureWordErrors(records, language, ''))
  )
}

function isSuggested(
  { context, expected }: WordRecord,
  letterCount: number
): boolean {
  const typedText = expected.slice(0, letterCount)
  return replayKeyboard({ textBefore: context, typedText })
    .candidates.map((candidate) => candidate.toLowerCase())
    .filter((candidate) => candidate !== typedText.toLowerCase())
    .slice(0, BAR_SIZE)
    .includes(expected.toLowerCase())
}

export function measureNextWordAccuracy(records: WordRecord[]): number {
  return getPercentage(records, (record) => isSuggested(record, 0))
}

/** For a user who picks each word as soon as it is suggested. A pick or a space is one keystroke. */
export function measureKeystrokeSavings(records: WordRecord[]): number {
  let keystrokeCount = 0
  let characterCount = 0
  for (const record of records) {
    let letterCount = 0
    while (
      letterCount < record.expected.length &&
      !isSuggested(record, letterCount)
    )
      letterCount++
    keystrokeCount += letterCount + 1
    characterCount += record.expected.length + 1
  }
  return 100 * (1 - keystrokeCount / characterCount)
}
