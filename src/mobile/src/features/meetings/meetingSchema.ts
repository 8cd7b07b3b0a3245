import * as z from 'zod/mini'

const secondsSchema = z.number().check(z.nonnegative())

const segmentSchema = z.object({
  text: z.string(),
  startSec: secondsSchema,
  endSec: secondsSchema,
})

const noteItemSchema = z.object({
  text: z.string(),
  /** When it was said. Null for an item that the user typed. */
  startSec: z.nullable(secondsSchema),
})

const notesSchema = z.object({
  summary: z.string(),
  keyPoints: z.array(noteItemSchema),
  decisions: z.array(noteItemSchema),
  actionItems: z.array(z.extend(noteItemSchema, { done: z.boolean() })),
  openQuestions: z.array(noteItemSchema),
  /** Whether the system's language model wrote the summary. */
  refined: z.boolean(),
  /** The summary that Undo restores. Empty unless `refined`. */
  originalSummary: z.string(),
})

export const meetingSchema = z.extend(notesSchema, {
  id: z.uuid(),
  title: z.string(),
  startedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Without the pauses. */
  durationSec: secondsSchema,
  consentConfirmed: z.boolean(),
  /** An ISO 639 code, or `auto` while it is unknown. */
  language: z.string(),
  /** The transcript. Like the notes, it is empty until the status is `ready`. */
  segments: z.array(segmentSchema),
  /** A `ready` meeting stays `ready` while it is transcribed again. */
  status: z.enum(['recording', 'processing', 'ready', 'failed']),
  placeId: z.nullable(z.uuid()),
  /** Null after the recording is deleted, and after a restore from a backup. */
  audioPath: z.nullable(z.string()),
})

export type Meeting = z.infer<typeof meetingSchema>
export type MeetingNotes = z.infer<typeof notesSchema>
export type NoteItem = z.infer<typeof noteItemSchema>

/** What a list shows. */
export interface MeetingOverview extends Pick<
  Meeting,
  | 'id'
  | 'title'
  | 'startedAt'
  | 'durationSec'
  | 'status'
  | 'placeId'
  | 'audioPath'
> {
  actionItemCount: number
}

export const EMPTY_NOTES: MeetingNotes = {
  summary: '',
  keyPoints: [],
  decisions: [],
  actionItems: [],
  openQuestions: [],
  refined: false,
  originalSummary: '',
}
