import type { Dictation } from '@/features/dictation/dictationSchema'
import { createInsertStatement } from '@/features/dictation/storage/dictationRows'
import type { Meeting } from '@/features/meetings/meetingSchema'
import { createMeetingInsertStatement } from '@/features/meetings/storage/meetingRows'
import type { Database } from '@/services/Database'

export interface Records {
  dictations?: Dictation[]
  meetings?: Meeting[]
}

export function insertRecords(
  database: Database,
  { dictations = [], meetings = [] }: Records
): Promise<void> {
  return database.executeTransaction([
    ...dictations.map(createInsertStatement),
    ...meetings.map(createMeetingInsertStatement),
  ])
}
