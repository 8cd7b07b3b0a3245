import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useMeetingSubtitle } from '../hooks/useMeetingSubtitle'
import type { Meeting } from '../meetingSchema'
import { TextEditorSheet } from './TextEditorSheet'

export function MeetingHeading({
  meeting,
}: {
  meeting: Meeting
}): ReactElement {
  const { t } = useTranslation('meetings')
  const { repository } = useRuntime().meetings
  const subtitle = useMeetingSubtitle(meeting)
  const [isEditing, setIsEditing] = useState(false)
  return (
    <>
      <AppPressable
        accessibilityHint={t('edit.title')}
        onPress={() => setIsEditing(true)}
        style={styles.heading}
      >
        <View style={styles.titleLine}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {meeting.title}
          </AppText>
          <Icon name="pencil" color="textSecondary" size={16} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </AppPressable>
      {isEditing && (
        <TextEditorSheet
          title={t('edit.title')}
          initialText={meeting.title}
          isSingleLine
          onSave={(title) => repository.setTitle(meeting.id, title)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1 },
})
