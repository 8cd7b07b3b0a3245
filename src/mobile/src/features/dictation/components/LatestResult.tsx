import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Card } from '@/components/Card'
import { CheckLabel } from '@/components/CheckLabel'
import { ErrorState } from '@/components/ErrorState'
import { IconButton } from '@/components/IconButton'
import { TextEditor } from '@/components/TextEditor'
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
        <TextEditor
          label={t('result.title')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            icon="copy"
            label={t('common:copy')}
            isDisabled={isBlank}
            onPress={() => copyText(text)}
          />
          {isSaved ? (
            <CheckLabel label={t('result.saved')} tone="success" />
          ) : (
            <Button
              variant="secondary"
              size="small"
              icon="bookmark"
              label={t('result.save')}
              isDisabled={isBlank}
              onPress={submitResult}
            />
          )}
        </ButtonRow>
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
  input: { minHeight: 76, maxHeight: 250, marginBottom: 6, padding: 0 },
})
