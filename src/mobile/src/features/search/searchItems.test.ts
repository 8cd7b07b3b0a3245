import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createDictation } from '../../../test/dictation/createDictation'
import { createHistoryFixture } from '../../../test/history/createHistoryFixture'
import { formatSpans } from '../../../test/history/formatSpans'
import { createMeeting } from '../../../test/meetings/createMeeting'

async function searchTexts(texts: string[], query: string) {
  const { listTitles } = await createHistoryFixture({
    dictations: texts.map((text) => createDictation({ text })),
  })
  return listTitles(query)
}

describe('matching', () => {
  it.each([
    ['m', 'Buy oat milk'],
    ['MIL', 'Buy oat milk'],
    ['milk buy', 'Buy oat milk'],
    ['ecole', 'À l’École'],
    ['café', 'The cafe'],
    ['café', 'Le cafe\u0301 noir'],
    ['coeur', 'De tout cœur'],
    ['strasse', 'Die Straße'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İSTANBUL'],
    ['ΑΘΗΝΑ', 'Στην Αθήνα'],
    ['елка', 'Ёлка'],
    ["don't", 'Don’t wait'],
    ['北京', '我们明天在北京见'],
    ['猫', '我的猫很可爱'],
    ['東京', '来週、東京で会いましょう'],
    ['駅', '明日は駅で待ちます'],
    ['コーヒー', '朝のコーヒーを買う'],
    ['ｶﾞｽ', 'ガスを止める'],
    ['iphone', '新しいiPhoneを買った'],
    ['서울', '내일 서울에서 만나요'],
    ['กาแฟ', 'ฉันชอบกาแฟมาก'],
    ['किताब', 'मेरी किताब'],
    ['❤', 'Thanks ❤️'],
  ])('finds %s in %s', async (query, text) => {
    expect(await searchTexts([text, 'Unrelated'], query)).toEqual([text])
  })

  it.each([
    ['ilk', 'Buy oat milk'],
    ['milk bread', 'Buy oat milk'],
    ['京北', '我们明天在北京见'],
    ['_dictation', 'Buy oat milk'],
  ])('does not find %s in %s', async (query, text) => {
    expect(await searchTexts([text], query)).toEqual([])
  })
})

describe('operator characters', () => {
  const TEXTS = [
    'tea or coffee',
    'tea',
    'e-mail',
    '50% off',
    '500 copies',
    '2 * 3',
  ]

  it.each([
    ['tea OR coffee', ['tea or coffee']],
    ['tea NOT coffee', []],
    ['tea -coffee', ['tea or coffee']],
    ['"coffee', ['tea or coffee']],
    ['e-mail', ['e-mail']],
    ['50%', ['50% off']],
    ['%', ['50% off']],
    ['*', ['2 * 3']],
    ['tokens:tea', []],
    ['"', []],
  ])('treats %s as text', async (query, expectedTexts) => {
    expect(await searchTexts(TEXTS, query)).toEqual(expectedTexts)
  })

  it('finds any text by that same text', async () => {
    const dictation = createDictation()
    const { dictationRepository, listTitles } = await createHistoryFixture({
      dictations: [dictation],
    })

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
        async (suffix) => {
          await dictationRepository.updateText(dictation.id, `a${suffix}`)

          expect(await listTitles(`a${suffix}`)).toHaveLength(1)
        }
      )
    )
  })
})

describe('meetings', () => {
  const meeting = createMeeting({
    title: 'Launch planning',
    summary: 'Overview',
    keyPoints: [{ text: 'Samples', startSec: null }],
    decisions: [{ text: 'March', startSec: null }],
    actionItems: [{ text: 'Invoice', startSec: null, done: false }],
    openQuestions: [{ text: 'Venue?', startSec: null }],
    segments: [
      { text: 'The launch is close.', startSec: 0, endSec: 2 },
      { text: 'Call the printer.', startSec: 2, endSec: 4 },
    ],
  })

  it.each([
    'planning',
    'overview',
    'samples',
    'march',
    'invoice',
    'venue',
    'printer',
  ])('finds a meeting by %s', async (query) => {
    const { listTitles } = await createHistoryFixture({ meetings: [meeting] })

    expect(await listTitles(query)).toEqual(['Launch planning'])
  })

  it('takes the excerpt from the line with the words that the title lacks', async () => {
    const { getPage } = await createHistoryFixture({ meetings: [meeting] })

    const [{ highlights }] = (await getPage('launch printer')).items

    expect(formatSpans(highlights!.title)).toBe('[Launch] planning')
    expect(formatSpans(highlights!.excerpt)).toBe('Call the [printer].')
  })
})

it('shows the matching line of a dictation', async () => {
  const { getPage } = await createHistoryFixture({
    dictations: [
      createDictation({ text: 'Shopping\r\n\r\nLemons\r\nOat milk' }),
    ],
  })

  const [{ highlights }] = (await getPage('milk')).items

  expect(formatSpans(highlights!.title)).toBe('Oat [milk]')
})
