import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import type { ModelActions } from '../hooks/useModelActions'
import type { ModelItem } from '../listModelItems'

interface ModelMainActionProps {
  item: ModelItem
  actions: ModelActions
}

export function ModelMainAction({
  item,
  actions,
}: ModelMainActionProps): ReactElement | null {
  const { t } = useTranslation(['models', 'downloads', 'common'])
  const { name } = item.model

  if (item.download) {
    return (
      <Button
        size="small"
        variant="plain"
        label={t('common:cancel')}
        accessibilityLabel={t('downloads:labels.cancel', { name })}
        onPress={actions.cancelDownload}
      />
    )
  }
  if (item.isActive) {
    return (
      <View style={styles.activeLabel}>
        <Icon name="circle-check" size={18} />
        <AppText variant="bodyStrong" color="primary">
          {t('active')}
        </AppText>
      </View>
    )
  }
  // Before the lock, so that nobody subscribes for a model that their phone cannot run.
  if (item.exceedsMemory) return null
  if (item.isLocked) {
    return (
      <Button
        size="small"
        variant="secondary"
        icon="lock"
        label={t('unlock')}
        accessibilityLabel={t('labels.unlock', { name })}
        onPress={
          item.isInstalled ? actions.activateModel : actions.downloadModel
        }
      />
    )
  }
  if (item.isInstalled) {
    return (
      <Button
        size="small"
        variant="secondary"
        label={t('setActive')}
        accessibilityLabel={t('labels.setActive', { name })}
        onPress={actions.activateModel}
      />
    )
  }
  return (
    <Button
      size="small"
      variant={item.isRecommended ? 'primary' : 'secondary'}
      label={t('downloads:download')}
      accessibilityLabel={t('downloads:labels.download', { name })}
      onPress={actions.downloadModel}
    />
  )
}

const styles = StyleSheet.create({
  activeLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
