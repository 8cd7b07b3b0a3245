import { useState } from 'react'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SCREEN_PADDING } from '@/components/metrics'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { useJobProgress } from '../hooks/useJobProgress'
import { useRefinement } from '../hooks/useRefinement'
import type { Meeting } from '../meetingSchema'
import type { Section } from '../sections'
import { MeetingHeading } from './MeetingHeading'
import { MeetingMenu } from './MeetingMenu'
import { ProcessingControls, ProcessingStatus } from './ProcessingStatus'
import { RefineControls } from './RefineControls'
import { SectionTabs } from './SectionTabs'
import { SectionView } from './SectionView'
import { ShareActions } from './ShareActions'

export function MeetingDetail({ meeting }: { meeting: Meeting }): ReactElement {
  const [section, setSection] = useState<Section>('summary')
  const [linkedSec, setLinkedSec] = useState<number | null>(null)
  const refinement = useRefinement(meeting, () => setSection('summary'))
  const progress = useJobProgress(meeting.id)
  const isReady = meeting.status === 'ready' && !progress

  function openSection(
    nextSection: Section,
    startSec: number | null = null
  ): void {
    setSection(nextSection)
    setLinkedSec(startSec)
  }

  const actions = (
    <>
      {isReady && <ShareActions meeting={meeting} section={section} />}
      <MeetingMenu meeting={meeting} />
    </>
  )
  return (
    <Screen
      isScrollable={false}
      header={<StackHeader actions={actions} />}
      footer={
        progress && <ProcessingControls meeting={meeting} progress={progress} />
      }
    >
      <View style={styles.heading}>
        <MeetingHeading meeting={meeting} />
        {isReady && (
          <SectionTabs selectedSection={section} onSelect={openSection} />
        )}
      </View>
      {progress && <ProcessingStatus meeting={meeting} progress={progress} />}
      {isReady && (
        <SectionView
          key={section}
          meeting={meeting}
          section={section}
          linkedSec={linkedSec}
          footer={refinement.isAvailable && <RefineControls {...refinement} />}
          onOpenTranscript={(startSec) => openSection('transcript', startSec)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: 8,
  },
})
