import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { useColors } from '@/components/colors'
import { GAP, RADIUS, SCREEN_PADDING } from '@/components/metrics'
import type { TranscriptSegment } from '@/features/speech/types'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import { findSegmentIndex } from '../sections'

/** About one screen of text. */
const EARLIER_SEGMENTS_PER_PRESS = 3

interface TranscriptListProps {
  segments: TranscriptSegment[]
  /** The list starts at this moment and highlights it. */
  linkedSec: number | null
  onEdit(index: number): void
}

export function TranscriptList({
  segments,
  linkedSec,
  onEdit,
}: TranscriptListProps): ReactElement {
  const { t } = useTranslation(['meetings', 'common'])
  const highlightStyle = { backgroundColor: useColors().primarySubtle }
  const linkedIndex =
    linkedSec === null ? null : findSegmentIndex(segments, linkedSec)
  // Scrolling to the link would rely on estimated heights, which miss by whole screens.
  const [startIndex, setStartIndex] = useState(linkedIndex ?? 0)
  const visibleSegments = useMemo(
    () => segments.slice(startIndex),
    [segments, startIndex]
  )

  function showEarlierSegments(): void {
    setStartIndex(Math.max(0, startIndex - EARLIER_SEGMENTS_PER_PRESS))
  }

  return (
    <FlashList
      data={visibleSegments}
      // Otherwise the earlier passages are inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        startIndex > 0 ? (
          <Button
            variant="plain"
            size="small"
            icon="chevron-up"
            label={t('showEarlier')}
            onPress={showEarlierSegments}
          />
        ) : null
      }
      renderItem={({ item, index }) => (
        <AppPressable
          accessibilityHint={t('common:edit')}
          onPress={() => onEdit(startIndex + index)}
          style={[
            styles.segment,
            startIndex + index === linkedIndex && highlightStyle,
          ]}
        >
          <AppText variant="captionStrong" color="primary">
            {formatElapsedTime(item.startSec)}
          </AppText>
          <AppText variant="bodyLarge">{item.text}</AppText>
        </AppPressable>
      )}
    />
  )
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_PADDING - GAP,
    paddingBottom: SCREEN_PADDING,
  },
  segment: {
    gap: 2,
    paddingHorizontal: GAP,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
})
