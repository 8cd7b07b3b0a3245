import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { useColors } from '@/components/colors'
import { GAP } from '@/components/metrics'

interface InstalledModelRowProps {
  name: string
  onDelete(): void
}

export function InstalledModelRow({
  name,
  onDelete,
}: InstalledModelRowProps): ReactElement {
  const { t } = useTranslation(['models', 'downloads', 'common'])
  return (
    <View style={[styles.row, { borderColor: useColors().border }]}>
      <AppText variant="caption" color="textSecondary">
        {t('installed')}
      </AppText>
      <Button
        size="small"
        variant="plain"
        label={t('common:delete')}
        accessibilityLabel={t('downloads:labels.delete', { name })}
        onPress={onDelete}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    borderTopWidth: 1,
    marginTop: 4,
    // The button's touch target takes the place of the card's bottom padding.
    marginBottom: -14,
  },
})
