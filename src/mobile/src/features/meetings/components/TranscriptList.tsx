import { FlashList } from '@shopify/flash-list'
import type { FlashListRef } from '@shopify/flash-list'
import { useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/colors'
import { GAP, RADIUS, SCREEN_PADDING } from '@/components/metrics'
import type { TranscriptSegment } from '@/features/speech/types'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import { findSegmentIndex } from '../sections'

interface TranscriptListProps {
  segments: TranscriptSegment[]
  /** The list opens at this moment and highlights it. */
  linkedSec: number | null
  onEdit(index: number): void
}

export function TranscriptList({
  segments,
  linkedSec,
  onEdit,
}: TranscriptListProps): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  const linkedIndex =
    linkedSec === null ? null : findSegmentIndex(segments, linkedSec)
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null)

  // initialScrollIndex uses estimated heights, and lands short of a tall passage.
  function scrollToLink(): void {
    if (linkedIndex !== null)
      void listRef.current?.scrollToIndex({ index: linkedIndex })
  }

  return (
    <FlashList
      ref={listRef}
      onLoad={scrollToLink}
      data={segments}
      initialScrollIndex={linkedIndex}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <AppPressable
          accessibilityHint={t('edit')}
          aria-selected={index === linkedIndex}
          onPress={() => onEdit(index)}
          style={[
            styles.segment,
            index === linkedIndex && { backgroundColor: colors.primarySubtle },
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
