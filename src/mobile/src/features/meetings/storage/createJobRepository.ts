import { createRecordWriter } from '@/database/createRecordWriter'
import type { RepositoryDependencies } from '@/database/createRecordWriter'
import { createUpdateStatement } from '@/database/recordStatements'
import type { TranscriptSegment } from '@/features/speech/types'
import type { SqlStatement } from '@/services/Database'
import type { MeetingNotes } from '../meetingSchema'
import { getNotesColumns, getTranscriptColumns } from './meetingRows'

export interface JobOptions {
  /** Null follows the active model. */
  modelId: string | null
  language: string
  /** False replaces only the transcript. */
  shouldReplaceNotes: boolean
}

/** An unfinished transcription of a meeting. */
export interface Job extends JobOptions {
  meetingId: string
  decodedSampleCount: number
}

export interface Checkpoint {
  language: string
  decodedSampleCount: number
  /** The index of the first of `segments` among all of the job's segments. */
  startIndex: number
  segments: TranscriptSegment[]
}

export interface JobResult {
  language: string
  segments: TranscriptSegment[]
  /** Null keeps the stored notes. */
  notes: MeetingNotes | null
}

export interface JobRepository {
  listJobs(): Promise<Job[]>
  getSegments(meetingId: string): Promise<TranscriptSegment[]>
  /** Replaces the meeting's job, if it has one. */
  createJob(meetingId: string, options: JobOptions): Promise<Job>
  saveCheckpoint(meetingId: string, checkpoint: Checkpoint): Promise<void>
  /** Atomically stores the result in the meeting, marks it `ready` and deletes the job. */
  completeJob(meetingId: string, result: JobResult): Promise<void>
  deleteJob(meetingId: string): Promise<void>
}

type JobRow = Omit<Job, 'shouldReplaceNotes'> & { shouldReplaceNotes: number }

function createJobDeleteStatement(meetingId: string): SqlStatement {
  return {
    sql: 'DELETE FROM meeting_jobs WHERE meeting_id = ?',
    parameters: [meetingId],
  }
}

export function createJobRepository(
  dependencies: RepositoryDependencies
): JobRepository {
  const { database } = dependencies
  // Only `completeJob` changes a record, so the other writes emit nothing.
  const commitStatements = createRecordWriter(dependencies)
  return {
    async listJobs() {
      const rows = await database.execute<JobRow>(
        `SELECT meeting_id AS meetingId, model_id AS modelId, language,
          should_replace_notes AS shouldReplaceNotes, decoded_sample_count AS decodedSampleCount
        FROM meeting_jobs`
      )
      return rows.map((row) => ({
        ...row,
        shouldReplaceNotes: row.shouldReplaceNotes === 1,
      }))
    },
    getSegments: (meetingId) =>
      database.execute<TranscriptSegment>(
        `SELECT text, start_sec AS startSec, end_sec AS endSec FROM meeting_job_segments
        WHERE meeting_id = ? ORDER BY segment_index`,
        [meetingId]
      ),
    async createJob(meetingId, options) {
      const { modelId, language, shouldReplaceNotes } = options
      await database.executeTransaction([
        createJobDeleteStatement(meetingId),
        {
          sql: 'INSERT INTO meeting_jobs VALUES (?, ?, ?, ?, 0)',
          parameters: [
            meetingId,
            modelId,
            language,
            Number(shouldReplaceNotes),
          ],
        },
      ])
      return { ...options, meetingId, decodedSampleCount: 0 }
    },
    saveCheckpoint: (
      meetingId,
      { language, decodedSampleCount, startIndex, segments }
    ) =>
      database.executeTransaction([
        {
          sql: 'UPDATE meeting_jobs SET language = ?, decoded_sample_count = ? WHERE meeting_id = ?',
          parameters: [language, decodedSampleCount, meetingId],
        },
        ...segments.map(({ text, startSec, endSec }, offset) => ({
          sql: 'INSERT OR REPLACE INTO meeting_job_segments VALUES (?, ?, ?, ?, ?)',
          parameters: [meetingId, startIndex + offset, text, startSec, endSec],
        })),
      ]),
    completeJob: (meetingId, { language, segments, notes }) =>
      commitStatements([
        createUpdateStatement('meetings', meetingId, {
          status: 'ready',
          language,
          ...getTranscriptColumns(segments),
          ...(notes && getNotesColumns(notes)),
        }),
        createJobDeleteStatement(meetingId),
      ]),
    deleteJob: (meetingId) =>
      database.executeTransaction([createJobDeleteStatement(meetingId)]),
  }
}
