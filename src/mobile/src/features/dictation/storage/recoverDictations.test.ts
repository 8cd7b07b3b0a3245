import { expect, it } from 'vitest'
import { createDictation } from '../../../../test/dictation/createDictation'
import { createDictationFixture } from '../../../../test/dictation/createDictationFixture'
import type { Dictation } from '../dictationSchema'
import { getDictationAudioPath } from './dictationPaths'
import { recoverDictations } from './recoverDictations'

async function recoverDictation(status: Dictation['status'], audioSec: number) {
  const { repository, fileStore } = await createDictationFixture()
  const dictation = createDictation({ status, durationSec: 0 })
  await repository.storeDictation(dictation)
  await fileStore.appendBytes(
    getDictationAudioPath(dictation.id),
    new Uint8Array(audioSec * 32_000)
  )

  await recoverDictations(repository, fileStore)

  return {
    dictation: await repository.getDictation(dictation.id),
    fileCount: fileStore.listPaths().length,
  }
}

it('marks a killed recording unfinished, with the length of its audio', async () => {
  expect(await recoverDictation('recording', 1.5)).toMatchObject({
    dictation: { status: 'unfinished', durationSec: 1.5 },
    fileCount: 1,
  })
})

it('deletes a killed recording that has no audio', async () => {
  expect(await recoverDictation('recording', 0)).toEqual({
    dictation: null,
    fileCount: 0,
  })
})

it('deletes audio whose text was already stored', async () => {
  expect(await recoverDictation('done', 1)).toMatchObject({
    dictation: { status: 'done' },
    fileCount: 0,
  })
})

it('keeps a failed dictation for Retry', async () => {
  expect(await recoverDictation('failed', 1)).toMatchObject({
    dictation: { status: 'failed' },
    fileCount: 1,
  })
})
