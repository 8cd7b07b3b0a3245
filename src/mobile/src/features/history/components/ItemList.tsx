import { FlashList } from '@shopify/flash-list'
import type { FlashListRef } from '@shopify/flash-list'
import { memo, useMemo } from 'react'
import type { ReactElement, Ref } from 'react'
import { StyleSheet } from 'react-native'
import { SCREEN_PADDING } from '@/components/metrics'
import { RowSegment } from '@/components/RowSegment'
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
          <ItemSegment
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

interface ItemSegmentProps extends Omit<ItemEntry, 'type' | 'key'> {
  onDelete(item: HistoryItem): void
}

const ItemSegment = memo(function ItemSegment({
  item,
  isFirstOfDay,
  isLastOfDay,
  onDelete,
}: ItemSegmentProps): ReactElement {
  return (
    <RowSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
      <SwipeableRow item={item} onDelete={onDelete} />
    </RowSegment>
  )
})

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
})
