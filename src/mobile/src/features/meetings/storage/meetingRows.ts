import type { ColumnValues } from '@/database/recordStatements'
import type { TranscriptSegment } from '@/features/speech/types'
import type { SqlStatement } from '@/services/Database'
import type { Meeting, MeetingNotes, NoteItem } from '../meetingSchema'

const COMMON_COLUMNS = `id, title, started_at AS startedAt, duration_sec AS durationSec, status,
  place_id AS placeId, audio_path AS audioPath`

/** Selects a `MeetingOverview`, without reading the transcript. */
export const MEETING_OVERVIEW_COLUMNS = `${COMMON_COLUMNS},
  json_array_length(action_items) AS actionItemCount`

/** Selects a `MeetingRow`. */
export const MEETING_COLUMNS = `${COMMON_COLUMNS}, updated_at AS updatedAt,
  consent_confirmed AS consentConfirmed, language, refined, summary, key_points AS keyPoints,
  decisions, action_items AS actionItems, open_questions AS openQuestions, segments,
  original_summary AS originalSummary`

/** Lists are stored as JSON, and booleans as 0 or 1. */
export type MeetingRow = {
  [Key in keyof Meeting]: Meeting[Key] extends unknown[]
    ? string
    : Meeting[Key] extends boolean
      ? number
      : Meeting[Key]
}

export function parseMeetingRow(row: MeetingRow): Meeting {
  return {
    ...row,
    consentConfirmed: row.consentConfirmed === 1,
    refined: row.refined === 1,
    segments: JSON.parse(row.segments) as TranscriptSegment[],
    keyPoints: JSON.parse(row.keyPoints) as NoteItem[],
    decisions: JSON.parse(row.decisions) as NoteItem[],
    actionItems: JSON.parse(row.actionItems) as Meeting['actionItems'],
    openQuestions: JSON.parse(row.openQuestions) as NoteItem[],
  }
}

function joinTexts(items: { text: string }[]): string {
  return items.map(({ text }) => text).join('\n')
}

export function getNotesColumns(notes: MeetingNotes): ColumnValues {
  const { summary, keyPoints, decisions, actionItems, openQuestions } = notes
  return {
    summary,
    key_points: JSON.stringify(keyPoints),
    decisions: JSON.stringify(decisions),
    action_items: JSON.stringify(actionItems),
    open_questions: JSON.stringify(openQuestions),
    refined: Number(notes.refined),
    original_summary: notes.originalSummary,
    notes_text: joinTexts([
      { text: summary },
      ...keyPoints,
      ...decisions,
      ...actionItems,
      ...openQuestions,
    ]),
  }
}

export function getTranscriptColumns(
  segments: TranscriptSegment[]
): ColumnValues {
  return { segments: JSON.stringify(segments), transcript: joinTexts(segments) }
}

export function createMeetingInsertStatement(meeting: Meeting): SqlStatement {
  const columns: ColumnValues = {
    id: meeting.id,
    title: meeting.title,
    started_at: meeting.startedAt,
    updated_at: meeting.updatedAt,
    duration_sec: meeting.durationSec,
    consent_confirmed: Number(meeting.consentConfirmed),
    language: meeting.language,
    status: meeting.status,
    place_id: meeting.placeId,
    audio_path: meeting.audioPath,
    ...getNotesColumns(meeting),
    ...getTranscriptColumns(meeting.segments),
  }
  const names = Object.keys(columns)
  return {
    sql: `INSERT INTO meetings (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
    parameters: Object.values(columns),
  }
}
