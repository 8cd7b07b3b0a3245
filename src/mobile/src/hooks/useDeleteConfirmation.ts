import { useTranslation } from 'react-i18next'
import { useServices } from '@/runtime/RuntimeContext'
import type { Confirmation } from '@/services/Dialogs'

/** Returns a function that asks before a deletion that cannot be undone. */
export function useDeleteConfirmation(): (
  question: Pick<Confirmation, 'title' | 'message'>
) => Promise<boolean> {
  const { t } = useTranslation()
  const { dialogs } = useServices()
  return (question) =>
    dialogs.requestConfirmation({
      ...question,
      confirmLabel: t('delete'),
      cancelLabel: t('cancel'),
    })
}
