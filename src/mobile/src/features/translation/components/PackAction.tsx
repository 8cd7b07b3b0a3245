import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { CancelDownloadButton } from '@/features/downloads/components/CancelDownloadButton'
import { DownloadButton } from '@/features/downloads/components/DownloadButton'
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { PackItem } from '../listPackItems'

interface PackActionProps {
  item: PackItem
  name: string
  size: string
  onDownload(): void
}

export function PackAction({
  item,
  name,
  size,
  onDownload,
}: PackActionProps): ReactElement {
  const { t } = useTranslation(['translation', 'downloads'])
  const { packLibrary } = useRuntime().translation
  const confirmDeletion = useDeleteConfirmation()

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('packs.deleteTitle', { name }),
      message: t('packs.deleteMessage', { size }),
    })
    if (isConfirmed) await packLibrary.uninstallEntry(item.pack.id)
  }

  if (item.download) {
    return (
      <CancelDownloadButton
        name={name}
        onPress={() => void packLibrary.cancelDownload(item.pack.id)}
      />
    )
  }
  if (item.isInstalled) {
    return (
      <IconButton
        icon="trash-2"
        color="textSecondary"
        label={t('downloads:labels.delete', { name })}
        onPress={requestDeletion}
      />
    )
  }
  return <DownloadButton name={name} onPress={onDownload} />
}
