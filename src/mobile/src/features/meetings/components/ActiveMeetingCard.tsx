import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatElapsedTime } from '@/utils/formatElapsedTime'

/** Leads back to a meeting that records while its screen is closed. */
export function ActiveMeetingCard(): ReactElement | null {
  const { t } = useTranslation('meetings')
  const navigation = useAppNavigation()
  const { meetingId, isRecording, recordedSec } = useStore(
    useRuntime().meetings.recorder.store
  )
  if (meetingId === null) return null
  return (
    <RowGroup>
      <Row
        icon={isRecording ? 'mic' : 'pause'}
        tone={isRecording ? 'danger' : 'warning'}
        title={t(isRecording ? 'recorder.recording' : 'recorder.paused')}
        subtitle={formatElapsedTime(recordedSec)}
        onPress={() => navigation.navigate('MeetingRecorder')}
      />
    </RowGroup>
  )
}
