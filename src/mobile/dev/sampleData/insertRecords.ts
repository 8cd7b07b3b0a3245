import type { Dictation } from '@/features/dictation/dictationSchema'
import { createDictationInsertStatement } from '@/features/dictation/storage/dictationRows'
import type { Meeting } from '@/features/meetings/meetingSchema'
import { createMeetingInsertStatement } from '@/features/meetings/storage/meetingRows'
import type { Place } from '@/features/places/placeSchema'
import { createPlaceInsertStatement } from '@/features/places/storage/placeRows'
import type { Database } from '@/services/Database'

export interface Records {
  places?: Place[]
  dictations?: Dictation[]
  meetings?: Meeting[]
}

export function insertRecords(
  database: Database,
  { places = [], dictations = [], meetings = [] }: Records
): Promise<void> {
  return database.executeTransaction([
    ...places.map(createPlaceInsertStatement),
    ...dictations.map(createDictationInsertStatement),
    ...meetings.map(createMeetingInsertStatement),
  ])
}
