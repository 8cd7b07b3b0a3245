import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createFakeTranslator } from '../../../../test/translation/createFakeTranslator'
import { createLocalModel } from '../../../../test/translation/createLanguagePack'
import { translateSegment } from './translateSegment'

async function translateText(
  segment: string,
  translateSentence?: (sentence: string) => string | null
) {
  const translator = createFakeTranslator(translateSentence)
  return translateSegment(
    await translator.loadModel(createLocalModel()),
    segment
  )
}

it.each([
  'https://example.com/a_(b)?c=$1',
  'www.example.com',
  'example.org/path',
  'ana.lee+x@example.org',
  '@sam',
  '#général',
  'notes.pdf',
  '👨‍👩‍👧‍👦',
  'привет мир',
])('copies %s unchanged', async (span) => {
  expect(await translateText(`see (${span}), then go.`)).toBe(
    `SEE (${span}), THEN GO.`
  )
})

it('keeps the indentation, list marker, emoji and line break around a sentence', async () => {
  expect(await translateText('  - thanks 🇫🇷\r\n', () => 'merci')).toBe(
    '  - merci 🇫🇷\r\n'
  )
})

it('does not give the model a segment without words', async () => {
  const segment = '42 https://example.com'

  expect(await translateText(segment, () => 'invented')).toBe(segment)
})

it('tells a typed X1 from a placeholder', async () => {
  expect(await translateText('ask @sam for the X1')).toBe('ASK @sam FOR THE X1')
})

it('translates a word with a combining accent', async () => {
  expect(await translateText('cafe\u0301')).toBe('CAFÉ')
})

it('adds no period to a fragment', async () => {
  expect(await translateText('dear all,', () => 'Chers tous.')).toBe(
    'Chers tous,'
  )
})

it('returns any text unchanged through a model that copies its input', async () => {
  const unit = fc.constantFrom(
    'word',
    'X',
    '1',
    ' ',
    '.',
    ',',
    '🎉',
    '中',
    '@a',
    'www.a.b'
  )

  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      expect(await translateText(text, (sentence) => sentence)).toBe(text)
    })
  )
})

describe('recovers when the model', () => {
  it('changes a number', async () => {
    const changeNumber = (sentence: string) =>
      sentence.toUpperCase().replace('4,817', '4,718')

    expect(await translateText('pay 4,817 now', changeNumber)).toBe(
      'PAY 4,817 NOW'
    )
  })

  it('drops a placeholder', async () => {
    const dropPlaceholder = (sentence: string) =>
      sentence.toUpperCase().replace('X1', '')

    expect(await translateText('ask @sam today', dropPlaceholder)).toBe(
      'ASK @sam TODAY'
    )
  })

  it('drops a clause', async () => {
    const text = 'if it rains, we will hold the whole party in the old barn'
    const dropClause = (sentence: string) =>
      sentence.toUpperCase().split(',')[0]

    expect(await translateText(text, dropClause)).toBe(text.toUpperCase())
  })

  it('never finishes one word', async () => {
    const loopOnWord = (sentence: string) =>
      sentence.includes('zzz') ? null : sentence.toUpperCase()

    expect(await translateText('good night zzz', loopOnWord)).toBe(
      'GOOD NIGHT zzz'
    )
  })
})
