import { BYTES_PER_MB } from '@orbquill/contracts/catalog'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { GAP, MIN_TOUCH_SIZE } from '@/components/metrics'
import { DownloadStatus } from '@/features/downloads/components/DownloadStatus'
import { UpdateBanner } from '@/features/downloads/components/UpdateBanner'
import { useByteFormatter } from '@/features/downloads/hooks/useByteFormatter'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useModelActions } from '../hooks/useModelActions'
import type { ModelItem } from '../listModelItems'
import { getDownloadBytes } from '../modelRules'
import { InstalledModelRow } from './InstalledModelRow'
import { ModelMainAction } from './ModelMainAction'
import { ModelNote } from './ModelNote'
import { RatingMeter } from './RatingMeter'

export function ModelCard({ item }: { item: ModelItem }): ReactElement {
  const { t } = useTranslation('models')
  const { modelLibrary } = useRuntime()
  const formatBytes = useByteFormatter()
  const { model, download } = item
  const actions = useModelActions(model, item.isLocked)
  return (
    <Card
      role="group"
      aria-label={model.name}
      isSelected={item.isActive}
      style={styles.card}
    >
      <View>
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText role="heading" variant="header">
              {model.name}
            </AppText>
            <Badge
              label={t(`tiers.${model.tier}`)}
              tone={model.tier === 'free' ? 'success' : 'premium'}
            />
          </View>
          <ModelMainAction item={item} actions={actions} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('details', {
            languages: t('languageCount', { count: model.languages.length }),
            size: formatBytes(getDownloadBytes(model)),
            memory: formatBytes(model.ramMb * BYTES_PER_MB),
          })}
        </AppText>
      </View>
      <View style={styles.ratings}>
        <RatingMeter label={t('speed')} value={model.speed} />
        <RatingMeter label={t('accuracy')} value={model.accuracy} />
      </View>
      <ModelNote item={item} />
      {download && (
        <DownloadStatus
          name={model.name}
          download={download}
          totalBytes={getDownloadBytes(download.entry)}
          progressStore={modelLibrary.progressStore}
          onRetry={actions.downloadModel}
        />
      )}
      {item.hasUpdate && !download && (
        <UpdateBanner onUpdate={actions.downloadModel} />
      )}
      {item.isInstalled && (
        <InstalledModelRow
          name={model.name}
          onDelete={actions.requestDeletion}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, marginBottom: GAP },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  ratings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 8 },
})
