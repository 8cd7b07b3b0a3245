import { expect, it, vi } from 'vitest'
import {
  createBackupFixture,
  exportRecords,
} from '../../../test/backup/createBackupFixture'
import type { StoredRecords } from '../../../test/backup/storedRecords'
import { createDictation } from '../../../test/dictation/createDictation'
import { createMeeting } from '../../../test/meetings/createMeeting'
import { createPlace } from '../../../test/places/createPlace'
import { createTerm } from '../../../test/vocabulary/createTerm'

const ID = '6f1c2a9e-3b4d-4c5e-8f70-1a2b3c4d5e6f'
const OLDER = { id: ID, updatedAt: '2027-01-01T00:00:00.000Z' }
const NEWER = { id: ID, updatedAt: '2027-01-02T00:00:00.000Z' }

function createRecords(version: typeof OLDER, text: string) {
  return {
    dictations: [createDictation({ ...version, text, placeId: ID })],
    meetings: [createMeeting({ ...version, summary: text })],
    places: [createPlace({ ...version, name: text })],
    terms: [createTerm({ ...version, phrase: text })],
  }
}

async function mergeRecords(
  localRecords: Partial<StoredRecords>,
  backupRecords: Partial<StoredRecords>
) {
  const phone = await createBackupFixture(localRecords)
  await phone.restoreBytes(await exportRecords(backupRecords))
  return phone.readRecords()
}

it('keeps the records that only one side has', async () => {
  const { dictations } = await mergeRecords(
    { dictations: [createDictation()] },
    { dictations: [createDictation()] }
  )

  expect(dictations).toHaveLength(2)
})

it('takes the backup’s records when they are newer', async () => {
  const expected = createRecords(NEWER, 'backup')

  expect(
    await mergeRecords(createRecords(OLDER, 'local'), expected)
  ).toMatchObject(expected)
})

it('keeps the phone’s records when they are newer', async () => {
  const expected = createRecords(NEWER, 'local')

  expect(
    await mergeRecords(expected, createRecords(OLDER, 'backup'))
  ).toMatchObject(expected)
})

it('keeps the phone’s records in a tie', async () => {
  const expected = createRecords(OLDER, 'local')

  expect(
    await mergeRecords(expected, createRecords(OLDER, 'backup'))
  ).toMatchObject(expected)
})

it('keeps the audio of a meeting that the backup updates', async () => {
  const audioPath = 'meetings/a.pcm'

  const { meetings } = await mergeRecords(
    { meetings: [createMeeting({ ...OLDER, audioPath })] },
    { meetings: [createMeeting(NEWER)] }
  )

  expect(meetings).toMatchObject([{ ...NEWER, audioPath }])
})

it('keeps an unfinished dictation resumable', async () => {
  const fields = {
    status: 'unfinished',
    audioPath: 'dictations/a.pcm',
  } as const

  const { dictations } = await mergeRecords(
    { dictations: [createDictation({ ...OLDER, ...fields })] },
    { dictations: [createDictation(NEWER)] }
  )

  expect(dictations).toMatchObject([fields])
})

it('keeps the larger word count of each day', async () => {
  const createCounts = (...counts: number[]) => ({
    wordCounts: counts.map((wordCount, index) => ({
      localDate: `2027-01-0${index + 1}`,
      wordCount,
    })),
  })

  expect(
    await mergeRecords(createCounts(10, 90), createCounts(50, 20))
  ).toMatchObject(createCounts(50, 90))
})

it('keeps an appearance that was chosen on the phone', async () => {
  const phone = await createBackupFixture()
  phone.appearanceStore.setState({ theme: 'dark' })

  await phone.restoreBytes(await exportRecords())

  expect(phone.appearanceStore.getState().theme).toBe('dark')
})

it('announces the change to the screens', async () => {
  const phone = await createBackupFixture()
  const listener = vi.fn()
  phone.recordChanges.subscribe(listener)

  await phone.restoreBytes(await exportRecords())

  expect(listener).toHaveBeenCalledOnce()
})
