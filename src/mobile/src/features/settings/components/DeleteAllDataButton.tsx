import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { deleteAllData } from '../deleteAllData'

export function DeleteAllDataButton(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const runtime = useRuntime()
  const navigation = useAppNavigation()
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteAllData(runtime),
    onSuccess() {
      // The other tabs and the query cache still hold text, which they would show again.
      navigation.replace('Tabs', { screen: 'Settings' })
      runtime.queryClient.clear()
      runtime.toasts.showToast({ message: t('deleteAll.done') })
    },
  })

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await runtime.services.dialogs.requestConfirmation({
      title: t('deleteAll.title'),
      message: t('deleteAll.message'),
      confirmLabel: t('deleteAll.confirm'),
      cancelLabel: t('common:cancel'),
    })
    if (isConfirmed) mutate()
  }

  return (
    <Button
      variant="danger"
      label={t('deleteAll.action')}
      isLoading={isPending}
      onPress={requestDeletion}
    />
  )
}
