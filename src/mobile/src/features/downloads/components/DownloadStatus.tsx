import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { ProgressBar } from '@/components/ProgressBar'
import { getRequiredStorageBytes } from '../createDownloader'
import type { ProgressStore } from '../createInstaller'
import { useByteFormatter } from '../hooks/useByteFormatter'
import { useIsOnline } from '../hooks/useIsOnline'
import type { Download, Installable } from '../installState'

interface DownloadStatusProps {
  name: string
  download: Download<Installable>
  totalBytes: number
  progressStore: ProgressStore
  onRetry(): void
}

/** The progress of a download, or why it failed. Progress re-renders only this component. */
export function DownloadStatus({
  name,
  download,
  totalBytes,
  progressStore,
  onRetry,
}: DownloadStatusProps): ReactElement {
  const { t } = useTranslation(['downloads', 'common'])
  const formatBytes = useByteFormatter()
  const isOnline = useIsOnline()
  const receivedBytes = useStore(
    progressStore,
    (progress) => progress[download.entry.id] ?? 0
  )

  if (download.errorCode) {
    const required = formatBytes(getRequiredStorageBytes(totalBytes))
    return (
      <Banner
        icon="triangle-alert"
        tone="danger"
        message={t(`errors.${download.errorCode}`, { required })}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    )
  }

  const sizes = {
    received: formatBytes(receivedBytes),
    total: formatBytes(totalBytes),
  }
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t('labels.progress', { name })}
        fraction={Math.min(receivedBytes / totalBytes, 1)}
        tone="success"
      />
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {receivedBytes < totalBytes
          ? t(isOnline ? 'progress.running' : 'progress.offline', sizes)
          : t('progress.verifying')}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  caption: { fontVariant: ['tabular-nums'] },
})
