import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { GAP } from '@/components/metrics'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import type { RecordCounts } from '../backupSchema'

const ENTRIES = [
  { kind: 'dictations', icon: 'mic' },
  { kind: 'meetings', icon: 'users' },
  { kind: 'terms', icon: 'book-a' },
  { kind: 'places', icon: 'map-pin' },
] as const

interface ContentsCardProps {
  title: string
  counts: RecordCounts
}

export function ContentsCard({
  title,
  counts,
}: ContentsCardProps): ReactElement {
  const { t } = useTranslation('backup')
  const isCompact = useIsCompactLayout()
  return (
    <Card>
      <AppText variant="bodyStrong">{title}</AppText>
      <View style={styles.grid}>
        {ENTRIES.map(({ kind, icon }) => (
          <View
            key={kind}
            style={[styles.entry, isCompact && styles.fullWidth]}
          >
            <IconTile icon={icon} size={32} />
            <AppText style={styles.label}>
              {t(`contents.${kind}`, { count: counts[kind] })}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('contents.note')}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    width: '50%',
    paddingRight: 4,
  },
  fullWidth: { width: '100%' },
  label: { flexShrink: 1 },
})
