import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useColors } from '@/components/colors'
import { ErrorState } from '@/components/ErrorState'
import { IconButton } from '@/components/IconButton'
import { MAX_TEXT_SCALE } from '@/components/metrics'
import { useCopyText } from '@/hooks/useCopyText'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRequireEntitlement } from '@/features/subscription/hooks/useRequireEntitlement'
import { CorrectionOffer } from '@/features/vocabulary/components/CorrectionOffer'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { Dictation } from '../dictationSchema'
import { useResultEditor } from '../hooks/useResultEditor'

export function LatestResult(): ReactElement | null {
  const { dictationRepository } = useRuntime()
  const {
    data: dictation,
    isError,
    refetch,
  } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'latestResult'],
    queryFn: dictationRepository.getLatestResult,
  })
  if (isError) return <ErrorState onRetry={refetch} />
  return dictation ? (
    <ResultCard key={dictation.id} dictation={dictation} />
  ) : null
}

function ResultCard({ dictation }: { dictation: Dictation }): ReactElement {
  const { t } = useTranslation(['home', 'common'])
  const colors = useColors()
  const navigation = useAppNavigation()
  const requireEntitlement = useRequireEntitlement()
  const copyText = useCopyText()
  const { text, isBlank, isSaved, setText, saveResult, deleteResult } =
    useResultEditor(dictation)
  const [submittedEdit, setSubmittedEdit] = useState<{
    previousText: string
    editedText: string
  }>()

  function submitResult(): void {
    setSubmittedEdit({ previousText: dictation.text, editedText: text })
    saveResult()
  }

  function translateResult(): void {
    requireEntitlement('translation', () =>
      navigation.navigate('Tabs', { screen: 'Translate', params: { text } })
    )
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="captionStrong"
            color="textSecondary"
            style={styles.title}
          >
            {t('result.title')}
          </AppText>
          <IconButton
            icon="languages"
            label={t('result.translate')}
            isDisabled={isBlank}
            onPress={translateResult}
          />
          <IconButton
            icon="trash-2"
            label={t('common:delete')}
            color="textSecondary"
            onPress={deleteResult}
          />
        </View>
        <TextInput
          multiline
          aria-label={t('result.title')}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          value={text}
          onChangeText={setText}
          style={[styles.input, { color: colors.textPrimary }]}
        />
        <View style={styles.actions}>
          <Button
            variant="secondary"
            size="small"
            icon="copy"
            label={t('common:copy')}
            isDisabled={isBlank}
            onPress={() => copyText(text)}
            style={styles.action}
          />
          <Button
            variant="secondary"
            size="small"
            icon={isSaved ? 'check' : 'bookmark'}
            label={isSaved ? t('result.saved') : t('common:save')}
            isDisabled={isSaved || isBlank}
            onPress={submitResult}
            style={styles.action}
          />
        </View>
      </Card>
      {isSaved && submittedEdit?.editedText === text && (
        <CorrectionOffer
          {...submittedEdit}
          onClose={() => setSubmittedEdit(undefined)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: 10 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  title: { flex: 1 },
  // A long result scrolls inside the field, so that Copy stays within reach.
  input: {
    minHeight: 76,
    maxHeight: 250,
    padding: 0,
    fontSize: 17,
    lineHeight: 25,
    textAlignVertical: 'top',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginTop: 6,
  },
  action: { flexGrow: 1 },
})
