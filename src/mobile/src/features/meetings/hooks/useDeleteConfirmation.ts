import { useTranslation } from 'react-i18next'
import { useServices } from '@/runtime/RuntimeContext'

export function useDeleteConfirmation(): (
  action: 'deleteAudio' | 'deleteMeeting'
) => Promise<boolean> {
  const { t } = useTranslation(['meetings', 'common'])
  const { dialogs } = useServices()
  return (action) =>
    dialogs.requestConfirmation({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t('common:delete'),
      cancelLabel: t('keep'),
    })
}
