import { readFileSync } from 'node:fs'
import { expect, it } from 'vitest'
import { replayFormat } from './replayFormat'

const cases = readFileSync(new URL('format.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))

it.each(cases)(
  'formats the $kind case $transcript',
  ({ expected, ...input }) => {
    expect(replayFormat(input)).toEqual({ text: expected })
  }
)

it('keeps the capital of a replacement that is also a common word', () => {
  const terms = [{ phrase: 'noshun', replacement: 'Notion' }]

  const { text } = replayFormat({
    transcript: 'Noshun.',
    textBefore: 'Open ',
    terms,
  })

  expect(text).toBe('Open Notion.')
})

it.each([
  ['fr', 'On va à ', 'Paris.'],
  ['es', 'Llama a ', 'María.'],
])(
  'keeps the capital of a name that is also a word in %s',
  (language, textBefore, transcript) => {
    const { text } = replayFormat({ transcript, textBefore, language })

    expect(text).toBe(textBefore + transcript)
  }
)

it('leaves a password field unchanged', () => {
  const { text } = replayFormat({
    transcript: 'Secret.',
    textBefore: 'abc',
    fieldType: 'password',
  })

  expect(text).toBe('abc')
})

it('keeps the lower case of a term at a sentence start', () => {
  const { text } = replayFormat({
    transcript: 'Npm is slow.',
    terms: [{ phrase: 'npm' }],
  })

  expect(text).toBe('npm is slow.')
})

it('reads a null context as empty', () => {
  const { text } = replayFormat({
    transcript: 'hi',
    textBefore: null,
    textAfter: null,
  })

  expect(text).toBe('Hi')
})

it('returns the text outside the context window unchanged', () => {
  const textBefore = `${' '.repeat(100_000)}I will `

  const { text } = replayFormat({ transcript: 'Call.', textBefore })

  expect(text).toBe(`${textBefore}call.`)
})

it('names the invalid property in its error', () => {
  expect(() => replayFormat({ transcript: 'Hi.', fieldType: 'date' })).toThrow(
    expect.objectContaining({
      issues: [expect.objectContaining({ path: ['fieldType'] })],
    })
  )
})
