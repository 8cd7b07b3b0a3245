import { describe, expect, it, vi } from 'vitest'
import { createEmitter } from '@/utils/createEmitter'
import { createFakeFileStore } from '../../../../test/createFakeFileStore'
import { createTestDatabase } from '../../../../test/createTestDatabase'
import { createMeeting } from '../../../../test/meetings/createMeeting'
import { createMeetingRepository } from './createMeetingRepository'
import { getMeetingAudioPath } from './meetingPaths'

async function createFixture() {
  const database = await createTestDatabase()
  const fileStore = createFakeFileStore()
  const recordChanges = createEmitter()
  const repository = createMeetingRepository({
    database,
    fileStore,
    recordChanges,
  })
  const { id } = createMeeting()
  const audioPath = getMeetingAudioPath(id)
  const meeting = createMeeting({ id, audioPath })
  await repository.insertMeeting(meeting)
  await fileStore.appendBytes(audioPath, new Uint8Array(2))
  return { database, fileStore, recordChanges, repository, meeting, audioPath }
}

describe('createMeetingRepository', () => {
  it('reads a meeting as it was inserted', async () => {
    const { repository, meeting } = await createFixture()

    expect(await repository.getMeeting(meeting.id)).toEqual(meeting)
  })

  it('lists the newest meeting first', async () => {
    const { repository } = await createFixture()
    await repository.insertMeeting(
      createMeeting({ title: 'Later', startedAt: '2027-02-01T09:00:00.000Z' })
    )

    expect(await repository.listMeetings()).toMatchObject([
      { title: 'Later' },
      { title: 'Launch planning' },
    ])
  })

  it('applies both of two simultaneous edits', async () => {
    const { repository, meeting } = await createFixture()
    const appendToSummary = (text: string) =>
      repository.editNotes(meeting.id, ({ summary }) => ({
        summary: summary + text,
      }))

    await Promise.all([appendToSummary(' One.'), appendToSummary(' Two.')])

    expect(await repository.getMeeting(meeting.id)).toMatchObject({
      summary: `${meeting.summary} One. Two.`,
    })
  })

  it('updates the searchable text when a note changes', async () => {
    const { database, repository, meeting } = await createFixture()

    await repository.editNotes(meeting.id, () => ({
      decisions: [{ text: 'Hire a juggler.', startSec: null }],
    }))

    const [row] = await database.execute<{ notes_text: string }>(
      'SELECT notes_text FROM meetings'
    )
    expect(row.notes_text).toContain('Hire a juggler.')
  })

  it('emits a record change after a write', async () => {
    const { recordChanges, repository, meeting } = await createFixture()
    const listener = vi.fn()
    recordChanges.subscribe(listener)

    await repository.setTitle(meeting.id, 'Review')

    expect(listener).toHaveBeenCalledOnce()
  })

  it('keeps the text when the recording is deleted', async () => {
    const { repository, meeting } = await createFixture()

    await repository.deleteAudio(meeting.id)

    expect(await repository.getMeeting(meeting.id)).toMatchObject({
      audioPath: null,
      segments: meeting.segments,
    })
  })

  it.each(['deleteAudio', 'deleteMeeting'] as const)(
    '%s deletes the audio file',
    async (method) => {
      const { fileStore, repository, meeting, audioPath } =
        await createFixture()

      await repository[method](meeting.id)

      expect(await fileStore.getFileSize(audioPath)).toBeNull()
    }
  )
})
