import { createRecordWriter } from '@/database/createRecordWriter'
import type { RepositoryDependencies } from '@/database/createRecordWriter'
import {
  createDeleteStatement,
  createUpdateStatement,
} from '@/database/recordStatements'
import type { ColumnValues } from '@/database/recordStatements'
import type { TranscriptSegment } from '@/features/speech/types'
import type { AppServices } from '@/services/AppServices'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { Meeting, MeetingNotes, MeetingOverview } from '../meetingSchema'
import { getMeetingAudioPath } from './meetingPaths'
import {
  createMeetingInsertStatement,
  getNotesColumns,
  getTranscriptColumns,
  MEETING_COLUMNS,
  MEETING_OVERVIEW_COLUMNS,
  parseMeetingRow,
} from './meetingRows'
import type { MeetingRow } from './meetingRows'

export type NotesEdit = (notes: MeetingNotes) => Partial<MeetingNotes>
export type TranscriptEdit = (
  segments: TranscriptSegment[]
) => TranscriptSegment[]

export interface MeetingRepository {
  getMeeting(id: string): Promise<Meeting | null>
  /** Newest first. */
  listMeetings(): Promise<MeetingOverview[]>
  insertMeeting(meeting: Meeting): Promise<void>
  /** Sets the duration and the status `processing`. */
  markRecorded(id: string, durationSec: number): Promise<void>
  /** No effect unless the status is `processing`. */
  markFailed(id: string): Promise<void>
  setTitle(id: string, title: string): Promise<void>
  setPlace(id: string, placeId: string): Promise<void>
  /** Edits run in call order, each on the stored result of the one before. */
  editNotes(id: string, edit: NotesEdit): Promise<void>
  editTranscript(id: string, edit: TranscriptEdit): Promise<void>
  /** Deletes the recording. The text stays. */
  deleteAudio(id: string): Promise<void>
  /** Deletes the row and its audio. */
  deleteMeeting(id: string): Promise<void>
}

export function createMeetingRepository(
  dependencies: RepositoryDependencies & Pick<AppServices, 'fileStore'>
): MeetingRepository {
  const { database, fileStore } = dependencies
  const commitStatements = createRecordWriter(dependencies)
  const enqueueEdit = createSerialQueue()

  async function getMeeting(id: string): Promise<Meeting | null> {
    const rows = await database.execute<MeetingRow>(
      `SELECT ${MEETING_COLUMNS} FROM meetings WHERE id = ?`,
      [id]
    )
    return rows.map(parseMeetingRow).at(0) ?? null
  }

  function updateMeeting(id: string, changes: ColumnValues): Promise<void> {
    return commitStatements([createUpdateStatement('meetings', id, changes)])
  }

  function editMeeting(
    id: string,
    getChanges: (meeting: Meeting) => ColumnValues
  ): Promise<void> {
    return enqueueEdit(async () => {
      const meeting = await getMeeting(id)
      if (meeting) await updateMeeting(id, getChanges(meeting))
    })
  }

  return {
    getMeeting,
    listMeetings: () =>
      database.execute<MeetingOverview>(
        `SELECT ${MEETING_OVERVIEW_COLUMNS} FROM meetings ORDER BY started_at DESC`
      ),
    insertMeeting: (meeting) =>
      commitStatements([createMeetingInsertStatement(meeting)]),
    markRecorded: (id, durationSec) =>
      updateMeeting(id, { status: 'processing', duration_sec: durationSec }),
    markFailed: (id) =>
      commitStatements([
        {
          sql: `UPDATE meetings SET status = 'failed' WHERE id = ? AND status = 'processing'`,
          parameters: [id],
        },
      ]),
    setTitle: (id, title) => updateMeeting(id, { title }),
    setPlace: (id, placeId) => updateMeeting(id, { place_id: placeId }),
    editNotes: (id, edit) =>
      editMeeting(id, (meeting) =>
        getNotesColumns({ ...meeting, ...edit(meeting) })
      ),
    editTranscript: (id, edit) =>
      editMeeting(id, ({ segments }) => getTranscriptColumns(edit(segments))),
    async deleteAudio(id) {
      await fileStore.deleteFile(getMeetingAudioPath(id))
      await updateMeeting(id, { audio_path: null })
    },
    async deleteMeeting(id) {
      // The audio goes first: on a full disk, that frees the space that the commit needs.
      await fileStore.deleteFile(getMeetingAudioPath(id))
      await commitStatements([createDeleteStatement('meetings', id)])
    },
  }
}
