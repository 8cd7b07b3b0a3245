import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { extractNotes } from './extractNotes'
import { createSegments } from './test/extractTestNotes'

const STAND_UP = createSegments(
  'Good morning everyone. Um, the new payment page passed all of the tests.',
  'Customers say that the search screen is too slow on older phones.',
  'So we decided to move the release to Tuesday. Sarah will compress the images by Friday.',
  "Who approves the budget? I don't know."
)

const EMPTY_NOTES = {
  summary: '',
  keyPoints: [],
  decisions: [],
  actionItems: [],
  openQuestions: [],
}

function listWords(text: string) {
  return text.toLowerCase().match(/[\p{L}']+/gu) ?? []
}

describe('extractNotes', () => {
  it('puts each sentence in its section, with the start of its segment', async () => {
    expect(await extractNotes({ sentences: STAND_UP, language: 'en' })).toEqual(
      {
        summary: 'The new payment page passed all of the tests.',
        keyPoints: [
          {
            text: 'Customers say that the search screen is too slow on older phones.',
            startSec: 10,
          },
        ],
        decisions: [
          { text: 'We decided to move the release to Tuesday.', startSec: 20 },
        ],
        actionItems: [
          { text: 'Sarah will compress the images by Friday.', startSec: 20 },
        ],
        openQuestions: [{ text: 'Who approves the budget?', startSec: 30 }],
      }
    )
  })

  it.each(['', ' ... ', 'Um. Okay. Thank you. Bye.'])(
    'returns empty sections for %j',
    async (text) => {
      expect(
        await extractNotes({ sentences: createSegments(text), language: 'en' })
      ).toEqual(EMPTY_NOTES)
    }
  )

  it.each(['auto', 'en-GB'])(
    'applies the English rules for the language %s',
    async (language) => {
      const { decisions } = await extractNotes({
        sentences: STAND_UP,
        language,
      })

      expect(decisions).toHaveLength(1)
    }
  )

  it('summarizes a transcript whose only sentence is an action', async () => {
    const sentences = createSegments('Sarah will send the report.')

    expect((await extractNotes({ sentences, language: 'en' })).summary).toBe(
      'Sarah will send the report.'
    )
  })

  it.each([
    [
      'zh',
      '大家好。嗯，今天我们讨论新产品的发布计划。客户反映搜索页面速度太慢。',
      '今天我们讨论新产品的发布计划。',
      '客户反映搜索页面速度太慢。',
    ],
    [
      'ja',
      'えーと、今日は新製品の発売計画について話します。古い端末では検索画面が遅いです。',
      '今日は新製品の発売計画について話します。',
      '古い端末では検索画面が遅いです。',
    ],
    [
      'it',
      'Ciao. Oggi parliamo del lancio del prodotto. La ricerca è troppo lenta sui telefoni.',
      'Oggi parliamo del lancio del prodotto.',
      'La ricerca è troppo lenta sui telefoni.',
    ],
  ])(
    'makes only a summary and key points in %s',
    async (language, text, summary, keyPoint) => {
      expect(
        await extractNotes({ sentences: createSegments(text), language })
      ).toEqual({
        ...EMPTY_NOTES,
        summary,
        keyPoints: [{ text: keyPoint, startSec: 0 }],
      })
    }
  )

  it('keeps the explicit items at the start of a long meeting', async () => {
    const discussion = createSegments('The pump is broken. '.repeat(300))

    const notes = await extractNotes({
      sentences: [...STAND_UP, ...discussion],
      language: 'en',
    })

    expect(notes).toMatchObject({
      decisions: [{ text: 'We decided to move the release to Tuesday.' }],
      actionItems: [{ text: 'Sarah will compress the images by Friday.' }],
    })
  })

  it('states a repeated point once', async () => {
    const sentences = createSegments(
      ...Array(30).fill('The search screen is too slow on older phones.')
    )

    expect(await extractNotes({ sentences, language: 'en' })).toEqual({
      ...EMPTY_NOTES,
      summary: sentences[0].text,
    })
  })

  it('lets a timer run while it works on one long segment', async () => {
    const events: string[] = []
    setTimeout(() => events.push('timer'), 0)

    await extractNotes({
      sentences: createSegments('The pump is broken. '.repeat(300)),
      language: 'en',
    })
    events.push('notes')

    expect(events).toEqual(['timer', 'notes'])
  })

  it('writes only words that were spoken', async () => {
    const spokenWord = fc.constantFrom(
      ...STAND_UP.flatMap(({ text }) => text.split(' '))
    )
    const language = fc.constantFrom('en', 'fr', 'de', 'es', 'it')

    const property = fc.asyncProperty(
      fc.array(spokenWord, { size: 'medium' }),
      language,
      async (words, language) => {
        const spokenText = words.join(' ')
        const { summary, ...sections } = await extractNotes({
          sentences: createSegments(spokenText),
          language,
        })
        const itemTexts = Object.values(sections)
          .flat()
          .map(({ text }) => text)

        expect(listWords(spokenText)).toEqual(
          expect.arrayContaining([summary, ...itemTexts].flatMap(listWords))
        )
      }
    )

    await fc.assert(property, { seed: 20270107 })
  })
})
