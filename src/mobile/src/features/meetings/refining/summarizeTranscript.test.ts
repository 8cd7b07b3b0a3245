import { expect, it } from 'vitest'
import { ContextExceededError } from '@/services/Refiner'
import { createFakeRefiner } from '../../../../test/meetings/createFakeRefiner'
import { summarizeTranscript } from './summarizeTranscript'
import type { SummaryRequest } from './summarizeTranscript'

const LONG_TEXTS = Array.from(
  { length: 2_000 },
  (_, index) => `We discussed topic number ${index}.`
)

function createRequest(
  overrides: Partial<SummaryRequest> = {}
): SummaryRequest {
  return {
    texts: LONG_TEXTS,
    languageName: 'English',
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  }
}

it('summarizes a short transcript in one call', async () => {
  const refiner = createFakeRefiner()

  await summarizeTranscript(refiner, createRequest({ texts: ['One.', 'Two.'] }))

  expect(refiner.prompts).toEqual(['One.\nTwo.'])
})

it('sends all of a long transcript in chunks', async () => {
  const refiner = createFakeRefiner()

  await summarizeTranscript(refiner, createRequest())

  expect(refiner.prompts.slice(0, -1).join('\n')).toBe(LONG_TEXTS.join('\n'))
})

it('combines the summaries of the chunks', async () => {
  const refiner = createFakeRefiner({
    respond: (prompt) => (prompt.startsWith('Part.') ? 'Whole.' : 'Part.'),
  })

  expect(await summarizeTranscript(refiner, createRequest())).toBe('Whole.')
})

it('shortens the chunks when the context is exceeded', async () => {
  const refiner = createFakeRefiner({ maxPromptLength: 2_000 })

  expect(
    await summarizeTranscript(
      refiner,
      createRequest({ texts: ['会'.repeat(9_000)] })
    )
  ).toBe('A summary.')
})

it('fails when no chunk fits the context', async () => {
  const refiner = createFakeRefiner({ maxPromptLength: 10 })

  await expect(summarizeTranscript(refiner, createRequest())).rejects.toThrow(
    ContextExceededError
  )
})

it('fails on an empty response', async () => {
  const refiner = createFakeRefiner({ respond: () => ' ' })

  await expect(summarizeTranscript(refiner, createRequest())).rejects.toThrow(
    'empty response'
  )
})

it('fails when the responses do not get shorter', async () => {
  const refiner = createFakeRefiner({ respond: (prompt) => prompt })

  await expect(summarizeTranscript(refiner, createRequest())).rejects.toThrow(
    'too long to combine'
  )
})

it('fails once it is aborted', async () => {
  const abortController = new AbortController()
  const request = createRequest({
    signal: abortController.signal,
    onProgress: () => abortController.abort(),
  })

  await expect(
    summarizeTranscript(createFakeRefiner(), request)
  ).rejects.toThrow('aborted')
})
