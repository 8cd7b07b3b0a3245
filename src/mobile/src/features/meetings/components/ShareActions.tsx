import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useColors } from '@/components/colors'
import { IconButton } from '@/components/IconButton'
import { MIN_TOUCH_SIZE } from '@/components/metrics'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useServices } from '@/runtime/RuntimeContext'
import { useMeetingSubtitle } from '../hooks/useMeetingSubtitle'
import type { Meeting } from '../meetingSchema'
import { getSectionItems } from '../sections'
import type { Section } from '../sections'
import { createMeetingDocument } from '../sharing/meetingDocument'
import { shareMeetingPdf, shareMeetingText } from '../sharing/shareMeeting'

interface ShareActionsProps {
  meeting: Meeting
  /** The section that Translate sends. */
  section: Section
}

export function ShareActions({
  meeting,
  section,
}: ShareActionsProps): ReactElement {
  const { t } = useTranslation('meetings')
  const services = useServices()
  const navigation = useAppNavigation()
  const colors = useColors()
  const document = createMeetingDocument(
    meeting,
    useMeetingSubtitle(meeting),
    t
  )
  const items = getSectionItems(meeting, section)
  const pdfExport = useMutation({
    mutationFn: () => shareMeetingPdf(services, document),
  })
  const textShare = useMutation({
    mutationFn: () => shareMeetingText(services, document),
  })

  function translateSection(): void {
    const text = items.map((item) => item.text).join('\n')
    navigation.popTo('Tabs', { screen: 'Translate', params: { text } })
  }

  return (
    <>
      <IconButton
        icon="languages"
        label={t('actions.translate')}
        isDisabled={items.length === 0}
        onPress={translateSection}
      />
      {pdfExport.isPending ? (
        <ActivityIndicator
          aria-label={t('actions.exportPdf')}
          color={colors.primary}
          style={styles.indicator}
        />
      ) : (
        <IconButton
          icon="file-down"
          label={t('actions.exportPdf')}
          onPress={pdfExport.mutate}
        />
      )}
      <IconButton
        icon="share"
        label={t('share', { ns: 'common' })}
        isDisabled={textShare.isPending}
        onPress={textShare.mutate}
      />
    </>
  )
}

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE },
})
