import { appearanceSchema } from '@orbquill/contracts/appearance'
import * as z from 'zod/mini'
import { dictationSchema } from '@/features/dictation/dictationSchema'
import { meetingSchema } from '@/features/meetings/meetingSchema'
import { placeSchema } from '@/features/places/placeSchema'
import { termSchema } from '@/features/vocabulary/termSchema'

export const metadataSchema = z.object({
  createdAt: z.iso.datetime(),
  appearance: appearanceSchema,
})

/** Parsing drops every other key, so a backup cannot name a file or leave a recording unfinished. */
const recordsSchema = z.object({
  places: z.array(placeSchema),
  terms: z.array(termSchema),
  wordCounts: z.array(
    z.object({
      localDate: z.iso.date(),
      wordCount: z.int().check(z.nonnegative()),
    })
  ),
  dictations: z.array(
    z.omit(dictationSchema, { status: true, audioPath: true, isSaved: true })
  ),
  meetings: z.array(z.omit(meetingSchema, { status: true, audioPath: true })),
})

export const batchSchema = z.partial(recordsSchema)

export type BackupMetadata = z.infer<typeof metadataSchema>
export type BackupRecords = z.infer<typeof recordsSchema>
export type RecordBatch = z.infer<typeof batchSchema>
export type BackupContents = BackupMetadata & BackupRecords
export type RecordKind = keyof BackupRecords
export type RecordCounts = Record<RecordKind, number>

export const RECORD_KINDS = Object.keys(recordsSchema.shape) as RecordKind[]

export function countRecords(records: BackupRecords): RecordCounts {
  const entries = RECORD_KINDS.map((kind) => [kind, records[kind].length])
  return Object.fromEntries(entries) as RecordCounts
}
