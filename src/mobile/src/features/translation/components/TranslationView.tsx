import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import type { TranslationForm } from '../hooks/useTranslationForm'
import { DownloadPrompt } from './DownloadPrompt'
import { LanguageBar } from './LanguageBar'
import { ResultCard } from './ResultCard'
import { SourceField } from './SourceField'

interface TranslationViewProps {
  form: TranslationForm
  header: ReactNode
  onDictate?(): void
  /** Adds Replace, for a selection in another app's editable field. */
  onReplace?(translation: string): void
}

export function TranslationView({
  form,
  header,
  onDictate,
  onReplace,
}: TranslationViewProps): ReactElement {
  const { t } = useTranslation(['translation', 'common'])
  const { run } = form
  const isWaitingForPack = form.isSubmitted && !form.hasPacks

  function renderMainAction(): ReactNode {
    if (run.status === 'running') {
      return (
        <Button
          variant="secondary"
          label={t('common:cancel')}
          onPress={form.cancelRun}
        />
      )
    }
    if (run.status === 'done') {
      return (
        onReplace && (
          <Button
            icon="replace"
            label={t('replace')}
            onPress={() => onReplace(run.text)}
          />
        )
      )
    }
    return (
      <Button
        icon="languages"
        label={t('translate')}
        isDisabled={!form.canSubmit || isWaitingForPack}
        onPress={form.submitText}
      />
    )
  }

  return (
    <Screen header={header} footer={renderMainAction()}>
      <LanguageBar form={form} />
      {!form.hasPacks && <DownloadPrompt form={form} />}
      <SourceField form={form} onDictate={onDictate} />
      {form.hasPacks && form.text === '' && (
        <RowGroup>
          <Row
            icon="shield-check"
            title={t('empty.title')}
            subtitle={t('empty.message')}
          />
        </RowGroup>
      )}
      {run.status === 'failed' && (
        <Banner
          icon="triangle-alert"
          tone="danger"
          message={t('result.failed')}
        />
      )}
      {(run.status === 'running' || run.status === 'done') && (
        <ResultCard language={form.pair.targetLanguage} run={run} />
      )}
    </Screen>
  )
}
