import type { i18n as I18n } from 'i18next'
import { createId } from '@/utils/createId'
import { EMPTY_NOTES } from '../meetingSchema'
import type { Meeting } from '../meetingSchema'
import { getMeetingAudioPath } from '../storage/meetingPaths'

export type RecordingRequest = Pick<Meeting, 'language' | 'consentConfirmed'>

export function createEmptyMeeting(
  request: RecordingRequest,
  i18n: I18n
): Meeting {
  const id = createId()
  const now = new Date()
  const weekday = now.toLocaleDateString(i18n.language, { weekday: 'long' })
  return {
    ...EMPTY_NOTES,
    ...request,
    id,
    title: i18n.t('meetings:defaultTitle', { weekday }),
    startedAt: now.toISOString(),
    updatedAt: now.toISOString(),
    durationSec: 0,
    segments: [],
    status: 'recording',
    placeId: null,
    audioPath: getMeetingAudioPath(id),
  }
}
