import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { TextEditor } from '@/components/TextEditor'
import type { Dictation } from '@/features/dictation/dictationSchema'
import { useDurationFormatter } from '@/features/meetings/hooks/useDurationFormatter'
import { usePlaceName } from '@/features/places/hooks/usePlaceName'
import { CorrectionOffer } from '@/features/vocabulary/components/CorrectionOffer'
import { useCopyText } from '@/hooks/useCopyText'
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard'
import { joinDetails } from '@/i18n/joinDetails'
import { useDateFormatter } from '@/i18n/useDateFormatter'
import { useDictationEditor } from '../hooks/useDictationEditor'
import { DictationActions } from './DictationActions'

export function DictationDetail({
  dictation,
}: {
  dictation: Dictation
}): ReactElement {
  const { t } = useTranslation(['history', 'common'])
  const copyText = useCopyText()
  const {
    text,
    isEdited,
    isSaving,
    savedEdit,
    setText,
    saveEdit,
    dismissSavedEdit,
  } = useDictationEditor(dictation)
  const isBlank = text.trim() === ''
  useUnsavedChangesGuard(isEdited)

  return (
    <Screen
      header={
        <StackHeader
          actions={<DictationActions dictationId={dictation.id} text={text} />}
        />
      }
      footer={
        isEdited ? (
          <Button
            icon="check"
            label={t('common:save')}
            isDisabled={isBlank}
            isLoading={isSaving}
            onPress={saveEdit}
          />
        ) : (
          <Button
            variant="secondary"
            icon="copy"
            label={t('common:copy')}
            onPress={() => copyText(text)}
          />
        )
      }
    >
      <DictationHeading dictation={dictation} />
      {savedEdit && (
        <CorrectionOffer {...savedEdit} onClose={dismissSavedEdit} />
      )}
      <Card isSelected={isEdited} style={styles.card}>
        <TextEditor
          label={t('detail.text')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
      </Card>
      <AppText
        role={isBlank ? 'alert' : undefined}
        variant="caption"
        color={isBlank ? 'danger' : 'textSecondary'}
      >
        {t(isBlank ? 'detail.blank' : 'detail.hint')}
      </AppText>
    </Screen>
  )
}

function DictationHeading({
  dictation,
}: {
  dictation: Dictation
}): ReactElement {
  const { t } = useTranslation('home')
  const { formatDay, formatTime } = useDateFormatter()
  const formatDuration = useDurationFormatter()
  const placeName = usePlaceName(dictation.placeId)
  const date = new Date(dictation.createdAt)
  const details = [
    formatTime(date),
    t('words', { count: dictation.wordCount }),
    formatDuration(dictation.durationSec),
    dictation.sourceApp,
    placeName,
  ]
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {formatDay(date)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(details)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
  card: { flex: 1, minHeight: 140, padding: 0, overflow: 'hidden' },
  // The field takes the room above the keyboard and scrolls itself, which keeps the cursor in view.
  input: { position: 'absolute', inset: 0, padding: 16 },
})
