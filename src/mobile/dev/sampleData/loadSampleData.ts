import { subHours } from 'date-fns/subHours'
import type { Dictation } from '@/features/dictation/dictationSchema'
import { countWords } from '@/features/formatting/countWords'
import type { Meeting, NoteItem } from '@/features/meetings/meetingSchema'
import type { Place } from '@/features/places/placeSchema'
import type { Database } from '@/services/Database'
import type { Emitter } from '@/utils/createEmitter'
import { insertRecords } from './insertRecords'
import { SAMPLE_DICTATIONS } from './sampleDictations'
import type { SampleDictation } from './sampleDictations'
import { SAMPLE_MEETINGS } from './sampleMeetings'
import type { NoteSection, SampleMeeting } from './sampleMeetings'

const SAMPLE_ID_PREFIX = '00000000-0000-4000-8000-'
const WORDS_PER_SECOND = 2.5

function formatSampleId(index: number): string {
  return SAMPLE_ID_PREFIX + String(index).padStart(12, '0')
}

/** Where the sample meetings were recorded. */
const SAMPLE_PLACE: Place = {
  id: formatSampleId(0),
  name: 'Studio',
  lat: 48.8674,
  lon: 2.3636,
  radiusM: 100,
  updatedAt: new Date().toISOString(),
}

function createSampleDictation(
  { ageHours, text, sourceApp = null, language = 'en' }: SampleDictation,
  index: number
): Dictation {
  const createdAt = subHours(new Date(), ageHours).toISOString()
  const wordCount = countWords(text)
  return {
    id: formatSampleId(index),
    text,
    createdAt,
    updatedAt: createdAt,
    durationSec: wordCount / WORDS_PER_SECOND,
    modelId: 'mini',
    language,
    sourceApp,
    status: 'done',
    audioPath: null,
    placeId: null,
    lat: null,
    lon: null,
    wordCount,
    isSaved: true,
  }
}

function createSampleMeeting(
  { title, ageHours, durationMin, summary, sentences }: SampleMeeting,
  index: number
): Meeting {
  const startedAt = subHours(new Date(), ageHours).toISOString()
  const durationSec = durationMin * 60
  const segmentSec = durationSec / sentences.length
  const segments = sentences.map(([text], segmentIndex) => ({
    text,
    startSec: segmentIndex * segmentSec,
    endSec: (segmentIndex + 1) * segmentSec,
  }))

  function listItems(section: NoteSection): NoteItem[] {
    return segments
      .filter((_, segmentIndex) => sentences[segmentIndex][1] === section)
      .map(({ text, startSec }) => ({ text, startSec }))
  }

  return {
    id: formatSampleId(SAMPLE_DICTATIONS.length + index),
    title,
    startedAt,
    updatedAt: startedAt,
    durationSec,
    consentConfirmed: true,
    language: 'en',
    status: 'ready',
    placeId: SAMPLE_PLACE.id,
    audioPath: null,
    segments,
    summary,
    keyPoints: listItems('keyPoints'),
    decisions: listItems('decisions'),
    actionItems: listItems('actionItems').map((item) => ({
      ...item,
      done: false,
    })),
    openQuestions: listItems('openQuestions'),
    refined: false,
    originalSummary: '',
  }
}

/** Adds five weeks of records that end now. They replace earlier samples and no other record. */
export async function loadSampleData(
  database: Database,
  recordChanges: Emitter<void>
): Promise<void> {
  await database.executeTransaction(
    ['dictations', 'meetings', 'places'].map((table) => ({
      sql: `DELETE FROM ${table} WHERE id LIKE ?`,
      parameters: [`${SAMPLE_ID_PREFIX}%`],
    }))
  )
  await insertRecords(database, {
    places: [SAMPLE_PLACE],
    dictations: SAMPLE_DICTATIONS.map(createSampleDictation),
    meetings: SAMPLE_MEETINGS.map(createSampleMeeting),
  })
  recordChanges.emit()
}
