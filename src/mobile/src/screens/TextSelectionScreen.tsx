import { useEffect, useEffectEvent } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { StackHeader } from '@/components/StackHeader'
import { TranslationView } from '@/features/translation/components/TranslationView'
import { useTranslationForm } from '@/features/translation/hooks/useTranslationForm'

export interface TextSelection {
  text: string
  isEditable: boolean
  /** Null leaves the selection as it is. */
  onFinish(replacement: string | null): void
}

export function TextSelectionScreen({
  text,
  isEditable,
  onFinish,
}: TextSelection): ReactElement {
  const { t } = useTranslation(['translation', 'common'])
  const form = useTranslationForm()
  const receiveText = useEffectEvent(form.receiveText)
  useEffect(() => receiveText(text), [text])

  const closeButton = (
    <IconButton
      icon="x"
      label={t('common:close')}
      onPress={() => onFinish(null)}
    />
  )
  return (
    <TranslationView
      form={form}
      header={<StackHeader title={t('title')} leading={closeButton} />}
      onReplace={isEditable ? onFinish : undefined}
    />
  )
}
