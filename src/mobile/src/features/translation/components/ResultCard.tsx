import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useColors } from '@/components/colors'
import { GAP, MIN_TOUCH_SIZE } from '@/components/metrics'
import { ProgressBar } from '@/components/ProgressBar'
import { useCopyText } from '@/hooks/useCopyText'
import { useLanguageNames } from '@/i18n/useLanguageNames'
import type { TranslationRun } from '../hooks/useTranslationRun'

/** Several screens of text. Laying out more after every sentence would slow a long translation. */
const PARTIAL_TEXT_LENGTH = 3_000

interface ResultCardProps {
  language: string
  run: Extract<TranslationRun, { status: 'running' | 'done' }>
}

export function ResultCard({ language, run }: ResultCardProps): ReactElement {
  const { t } = useTranslation(['translation', 'common'])
  const colors = useColors()
  const getLanguageName = useLanguageNames()
  const copyText = useCopyText()
  return (
    <Card role="group" aria-label={t('result.label')} style={styles.card}>
      <View aria-live="polite" style={styles.header}>
        <AppText variant="captionStrong" color="textSecondary">
          {run.status === 'done'
            ? getLanguageName(language)
            : t('result.running')}
        </AppText>
        {run.status === 'done' ? (
          <Button
            size="small"
            variant="plain"
            icon="copy"
            label={t('common:copy')}
            onPress={() => copyText(run.text)}
          />
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </View>
      {run.status === 'done' ? (
        <AppText selectable variant="bodyLarge">
          {run.text}
        </AppText>
      ) : (
        <View style={styles.progress}>
          <ProgressBar label={t('result.running')} fraction={run.fraction} />
          {run.partialText !== '' && (
            <AppText variant="bodyLarge" color="textSecondary">
              {run.partialText.slice(0, PARTIAL_TEXT_LENGTH)}…
            </AppText>
          )}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, gap: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    minHeight: MIN_TOUCH_SIZE,
  },
  progress: { gap: GAP },
})
