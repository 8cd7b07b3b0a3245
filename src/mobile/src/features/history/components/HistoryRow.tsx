import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { useColors } from '@/components/colors'
import { IconTile } from '@/components/IconTile'
import { useJobProgress } from '@/features/meetings/hooks/useJobProgress'
import { HighlightedText } from '@/features/search/components/HighlightedText'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useItemDetails } from '../hooks/useItemDetails'
import type { HistoryItem } from '../types'
import { RowPressable } from './RowPressable'

const STATUS_TILES = {
  done: { icon: 'mic', tone: 'primary' },
  unfinished: { icon: 'mic-off', tone: 'warning' },
  failed: { icon: 'triangle-alert', tone: 'danger' },
} as const

interface HistoryRowProps {
  item: HistoryItem
  /** For a list without day headings. */
  shouldShowDay?: boolean
  /** Offered to screen readers, which cannot swipe. */
  onDelete?(): void
}

export function HistoryRow({
  item,
  shouldShowDay = false,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation(['common', 'dictation'])
  const navigation = useAppNavigation()
  const isCompact = useIsCompactLayout()
  const phase = useJobProgress(item.id)?.phase
  const isProcessing =
    phase !== undefined && phase !== 'paused' && phase !== 'failed'
  const { icon, tone } = STATUS_TILES[item.status]

  function openItem(): void {
    if (item.kind === 'meeting') {
      navigation.navigate('MeetingDetail', { meetingId: item.id })
    } else if (item.status === 'done') {
      navigation.navigate('DictationDetail', { dictationId: item.id })
    } else {
      navigation.navigate('Dictation', { resumedDictationId: item.id })
    }
  }

  return (
    <View
      style={[
        !isCompact && styles.row,
        { backgroundColor: useColors().surface },
      ]}
    >
      <RowPressable
        onPress={openItem}
        onDelete={onDelete}
        style={!isCompact && styles.fill}
      >
        {!isCompact && (
          <IconTile
            icon={item.kind === 'meeting' ? 'users' : icon}
            tone={tone}
          />
        )}
        <ItemTexts item={item} shouldShowDay={shouldShowDay} />
      </RowPressable>
      {item.status !== 'done' && !isProcessing && (
        <Button
          variant="secondary"
          size="small"
          label={
            item.status === 'failed'
              ? t('retry')
              : t('dictation:recovery.resume')
          }
          onPress={openItem}
          style={isCompact ? styles.buttonBelow : styles.buttonBeside}
        />
      )}
    </View>
  )
}

function ItemTexts({
  item,
  shouldShowDay,
}: {
  item: HistoryItem
  shouldShowDay: boolean
}): ReactElement {
  const { t } = useTranslation('history')
  const details = useItemDetails(item, shouldShowDay)
  const { title = [], excerpt = [] } = item.highlights ?? {}
  return (
    <View style={[styles.fill, styles.texts]}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title.length > 0 ? (
          <HighlightedText spans={title} />
        ) : (
          item.title.replace(/\n+/g, ' ') || t('untitled')
        )}
      </AppText>
      {excerpt.length > 0 && (
        <AppText variant="caption" numberOfLines={2}>
          <HighlightedText spans={excerpt} />
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {details}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  texts: { gap: 2 },
  buttonBeside: { marginLeft: -6, marginRight: 14 },
  buttonBelow: { marginHorizontal: 14, marginBottom: 12 },
})
