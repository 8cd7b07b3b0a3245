import { expect, it, vi } from 'vitest'
import { createDictation } from '../../../../test/dictation/createDictation'
import { createDictationFixture } from '../../../../test/dictation/createDictationFixture'

it('reads back every field', async () => {
  const { repository } = await createDictationFixture()
  const dictation = createDictation({
    text: `"Robert'); --\n日本語 🎉`,
    sourceApp: 'Notes',
    durationSec: 1.25,
    isSaved: false,
  })

  await repository.storeDictation(dictation)

  expect(await repository.getDictation(dictation.id)).toEqual(dictation)
})

it('recounts the words of an edited text', async () => {
  const { repository } = await createDictationFixture()
  const dictation = createDictation()
  await repository.storeResult(dictation)

  await repository.updateText(dictation.id, 'Buy oat milk and lemons.')

  expect(await repository.getLatestResult()).toMatchObject({ wordCount: 5 })
})

it('shows no earlier result when the latest is deleted', async () => {
  const { repository } = await createDictationFixture()
  const latest = createDictation()
  await repository.storeResult(createDictation())
  await repository.storeResult(latest)

  await repository.deleteDictation(latest.id)

  expect(await repository.getLatestResult()).toBeNull()
})

it('restores a deleted result without counting its words again', async () => {
  const { repository } = await createDictationFixture()
  const dictation = createDictation({ wordCount: 3 })
  await repository.storeResult(dictation)
  await repository.deleteDictation(dictation.id)

  await repository.restoreResult(dictation)

  expect(await repository.getLatestResult()).toEqual(dictation)
  expect(await repository.getWordCount(new Date(dictation.updatedAt))).toBe(3)
})

it('starts a new word count at local midnight', async () => {
  const { repository } = await createDictationFixture()
  const beforeMidnight = new Date(2027, 0, 6, 23, 59)
  const afterMidnight = new Date(2027, 0, 7, 0, 1)

  await repository.storeResult(
    createDictation({ updatedAt: beforeMidnight.toISOString(), wordCount: 3 })
  )
  await repository.storeResult(
    createDictation({ updatedAt: afterMidnight.toISOString(), wordCount: 4 })
  )

  expect(await repository.getWordCount(afterMidnight)).toBe(4)
})

it.each(['listIncompleteDictations', 'getLatestResult'] as const)(
  'runs %s without scanning the history',
  async (methodName) => {
    const { repository, database } = await createDictationFixture()
    const execute = vi.spyOn(database, 'execute')
    await repository[methodName]()
    const [sql] = execute.mock.calls[0]

    const [step] = await database.execute<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${sql}`
    )

    expect(step.detail).toMatch(/^SEARCH|INDEX incomplete_dictations$/)
  }
)
