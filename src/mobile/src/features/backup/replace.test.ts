import { expect, it } from 'vitest'
import { INITIAL_PROGRESS } from '@/features/dictation/createDictationController'
import { createHistoryRepository } from '@/features/history/storage/createHistoryRepository'
import { FIRST_PAGE_CURSOR, NO_FILTERS } from '@/features/history/types'
import { cancelInPhase } from '../../../test/backup/cancelInPhase'
import {
  createBackupFixture,
  exportRecords,
} from '../../../test/backup/createBackupFixture'
import { createDictation } from '../../../test/dictation/createDictation'
import { createPlace } from '../../../test/places/createPlace'
import { createTerm } from '../../../test/vocabulary/createTerm'
import { BackupError } from './BackupError'

const REPLACE = { mode: 'replace' } as const
const backupDictation = createDictation({ text: 'Restored words.' })
const bytes = await exportRecords({ dictations: [backupDictation] })

/** Has a record of each kind. Its meeting is unfinished and has audio. */
async function createPopulatedFixture() {
  const phone = await createBackupFixture({
    dictations: [createDictation({ text: 'Local words.' })],
    places: [createPlace()],
    terms: [createTerm()],
    wordCounts: [{ localDate: '2027-01-06', wordCount: 2 }],
  })
  await phone.meetings.storeRecording(new Int16Array(16_000))
  return phone
}

it('leaves only the backup’s records', async () => {
  const phone = await createPopulatedFixture()

  await phone.restoreBytes(bytes, REPLACE)

  expect(await phone.readRecords()).toEqual({
    dictations: [backupDictation],
    meetings: [],
    places: [],
    terms: [],
    wordCounts: [],
  })
})

it('deletes the audio of the replaced records', async () => {
  const phone = await createPopulatedFixture()
  await phone.fileStore.appendBytes('dictations/a.pcm', new Uint8Array(2))

  await phone.restoreBytes(bytes, REPLACE)

  expect(phone.listPaths()).toEqual([])
})

it('discards the job of a replaced meeting', async () => {
  const { database, fileStore } = await createPopulatedFixture()
  const relaunchedPhone = await createBackupFixture({}, { database, fileStore })

  await relaunchedPhone.restoreBytes(bytes, REPLACE)

  expect(
    relaunchedPhone.meetings.processor.store.getState().progressById.size
  ).toBe(0)
})

it('takes the backup’s appearance', async () => {
  const phone = await createPopulatedFixture()
  phone.appearanceStore.setState({ theme: 'dark' })

  await phone.restoreBytes(bytes, REPLACE)

  expect(phone.appearanceStore.getState().theme).toBe('system')
})

it('makes search find the restored text instead of the replaced text', async () => {
  const phone = await createPopulatedFixture()
  const history = createHistoryRepository(phone)
  const searchItems = async (query: string) =>
    (
      await history.getPage({
        query,
        filters: NO_FILTERS,
        cursor: FIRST_PAGE_CURSOR,
      })
    ).items
  expect(await searchItems('local')).toHaveLength(1)

  await phone.restoreBytes(bytes, REPLACE)

  expect(await searchItems('local')).toHaveLength(0)
  expect(await searchItems('restored')).toHaveLength(1)
})

it('keeps the old records and audio when a write fails', async () => {
  const phone = await createPopulatedFixture()
  const expectedRecords = await phone.readRecords()
  await phone.database.execute(
    `CREATE TRIGGER fail AFTER INSERT ON dictations BEGIN SELECT RAISE(ABORT, 'disk full'); END`
  )

  await expect(phone.restoreBytes(bytes, REPLACE)).rejects.toThrow('disk full')

  expect(await phone.readRecords()).toEqual(expectedRecords)
  expect(phone.listPaths()).toEqual([expectedRecords.meetings[0].audioPath])
})

it('changes nothing when it is canceled just before the commit', async () => {
  const phone = await createPopulatedFixture()
  const expectedRecords = await phone.readRecords()
  const reportProgress = cancelInPhase('committing')

  await expect(
    phone.restoreBytes(bytes, { ...REPLACE, reportProgress })
  ).rejects.toThrow(new BackupError('canceled'))

  expect(await phone.readRecords()).toEqual(expectedRecords)
})

it('is refused during a dictation', async () => {
  const phone = await createBackupFixture()
  phone.dictationController.store.setState({
    progressById: new Map([['id', INITIAL_PROGRESS]]),
  })

  await expect(phone.restoreBytes(bytes, REPLACE)).rejects.toThrow(
    new BackupError('recordingInProgress')
  )
})

it('is refused during a meeting', async () => {
  const phone = await createBackupFixture()
  phone.meetings.recorder.store.setState({ meetingId: 'id' })

  await expect(phone.restoreBytes(bytes, REPLACE)).rejects.toThrow(
    new BackupError('recordingInProgress')
  )
})
