import { useEffect } from 'react'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { ActiveRecording } from '@/features/meetings/components/ActiveRecording'
import { RecordingSetup } from '@/features/meetings/components/RecordingSetup'
import type { RootScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'

/** Only Start needs the subscription, so a recording can be stopped after a lapse. */
export function MeetingRecorderScreen({
  navigation,
}: RootScreenProps<'MeetingRecorder'>): ReactElement {
  const { meetings } = useRuntime()
  const isActive = useStore(
    meetings.recorder.store,
    ({ meetingId }) => meetingId !== null
  )

  // The notification and the length limit stop a meeting too.
  useEffect(
    () =>
      meetings.subscribeToRecordings((meetingId) =>
        navigation.replace('MeetingDetail', { meetingId })
      ),
    [meetings, navigation]
  )

  return isActive ? <ActiveRecording /> : <RecordingSetup />
}
