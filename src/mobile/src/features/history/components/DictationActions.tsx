import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'

interface DictationActionsProps {
  dictationId: string
  text: string
}

export function DictationActions({
  dictationId,
  text,
}: DictationActionsProps): ReactElement {
  const { t } = useTranslation(['history', 'common'])
  const { dictationRepository, services, toasts } = useRuntime()
  const navigation = useAppNavigation()
  const confirmDeletion = useDeleteConfirmation()
  const isBlank = text.trim() === ''
  const sharing = useMutation({
    mutationFn: () => services.shareSheet.shareText(text),
  })
  const deletion = useMutation({
    mutationFn: () => dictationRepository.deleteDictation(dictationId),
    onSuccess: () => toasts.showToast({ message: t('deleted.dictation') }),
  })

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteMessage'),
    })
    if (isConfirmed) deletion.mutate()
  }

  return (
    <>
      <IconButton
        icon="languages"
        label={t('detail.translate')}
        isDisabled={isBlank}
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Translate', params: { text } })
        }
      />
      <IconButton
        icon="share"
        label={t('common:share')}
        isDisabled={isBlank}
        onPress={sharing.mutate}
      />
      <IconButton
        icon="trash-2"
        label={t('common:delete')}
        color="textSecondary"
        onPress={requestDeletion}
      />
    </>
  )
}
