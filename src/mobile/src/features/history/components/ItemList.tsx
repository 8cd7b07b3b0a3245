import { FlashList } from '@shopify/flash-list'
import type { FlashListRef } from '@shopify/flash-list'
import { memo, useMemo } from 'react'
import type { ReactElement, Ref } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/components/colors'
import { RADIUS, SCREEN_PADDING } from '@/components/metrics'
import { groupByDay } from '../groupByDay'
import type { ItemEntry, ListEntry } from '../groupByDay'
import { useUndoableDeletion } from '../hooks/useUndoableDeletion'
import type { HistoryItem } from '../types'
import { DayHeading } from './DayHeading'
import { SwipeableRow } from './SwipeableRow'

interface ItemListProps {
  items: HistoryItem[] | undefined
  header?: ReactElement
  /** Shown instead of the rows when there are none. */
  placeholder: ReactElement | null
  onEndReached?(): void
  ref?: Ref<FlashListRef<ListEntry>>
}

/** Rows under day headings, with swipe to delete. */
export function ItemList({
  items,
  header,
  placeholder,
  onEndReached,
  ref,
}: ItemListProps): ReactElement {
  const { hiddenIds, deleteItem } = useUndoableDeletion()
  const entries = useMemo(
    () => groupByDay(items?.filter(({ id }) => !hiddenIds.includes(id)) ?? []),
    [items, hiddenIds]
  )
  return (
    <FlashList
      ref={ref}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item: entry }) =>
        entry.type === 'day' ? (
          <DayHeading date={entry.date} />
        ) : (
          <CardSegment
            item={entry.item}
            isFirstOfDay={entry.isFirstOfDay}
            isLastOfDay={entry.isLastOfDay}
            onDelete={deleteItem}
          />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      // Otherwise a new item is inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

interface CardSegmentProps extends Omit<ItemEntry, 'type' | 'key'> {
  onDelete(item: HistoryItem): void
}

/** The list recycles single rows, so each draws its own part of its day's card. */
const CardSegment = memo(function CardSegment({
  item,
  isFirstOfDay,
  isLastOfDay,
  onDelete,
}: CardSegmentProps): ReactElement {
  return (
    <View
      style={[
        styles.segment,
        isFirstOfDay && styles.firstSegment,
        isLastOfDay && styles.lastSegment,
        { borderColor: useColors().border },
      ]}
    >
      <SwipeableRow item={item} onDelete={onDelete} />
    </View>
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  lastSegment: {
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
})
