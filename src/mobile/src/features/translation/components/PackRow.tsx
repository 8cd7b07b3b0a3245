import { listPackFiles } from '@orbquill/contracts/languagePacks'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconTile } from '@/components/IconTile'
import { GAP } from '@/components/metrics'
import { DownloadStatus } from '@/features/downloads/components/DownloadStatus'
import { UpdateBanner } from '@/features/downloads/components/UpdateBanner'
import { getTotalBytes } from '@/features/downloads/createDownloader'
import { useByteFormatter } from '@/features/downloads/hooks/useByteFormatter'
import { useRequireEntitlement } from '@/features/subscription/hooks/useRequireEntitlement'
import { useLanguageNames } from '@/i18n/useLanguageNames'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { PackItem } from '../listPackItems'
import { PackAction } from './PackAction'

export function PackRow({ item }: { item: PackItem }): ReactElement {
  const { packLibrary } = useRuntime().translation
  const { pack, download, isInstalled } = item
  const name = useLanguageNames()(pack.code)
  const totalBytes = getTotalBytes(listPackFiles(download?.entry ?? pack))
  const size = useByteFormatter()(totalBytes)
  const requireEntitlement = useRequireEntitlement()
  const downloadPack = (): void =>
    requireEntitlement('translation', () => void packLibrary.installEntry(pack))

  return (
    <View role="group" aria-label={name} style={styles.row}>
      <View style={styles.summary}>
        <IconTile
          icon={isInstalled ? 'check' : 'languages'}
          tone={isInstalled ? 'success' : 'primary'}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {size}
          </AppText>
        </View>
        <PackAction
          item={item}
          name={name}
          size={size}
          onDownload={downloadPack}
        />
      </View>
      {download && (
        <DownloadStatus
          name={name}
          download={download}
          totalBytes={totalBytes}
          progressStore={packLibrary.progressStore}
          onRetry={downloadPack}
        />
      )}
      {item.hasUpdate && !download && <UpdateBanner onUpdate={downloadPack} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: 8, padding: GAP },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
  texts: { flexGrow: 1, gap: 2 },
})
