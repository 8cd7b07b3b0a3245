import { useTranslation } from 'react-i18next'
import { useServices } from '@/runtime/RuntimeContext'

export function useConfirmAudioDeletion(): () => Promise<boolean> {
  const { t } = useTranslation('dictation')
  const { dialogs } = useServices()
  return () =>
    dialogs.requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    })
}
