import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef } from 'react'
import type { ReactElement } from 'react'
import { ErrorState } from '@/components/ErrorState'
import { LoadingState } from '@/components/LoadingState'
import type { ListEntry } from '../groupByDay'
import { useHistoryItems } from '../hooks/useHistoryItems'
import { useIsOverdue } from '../hooks/useIsOverdue'
import type { HistoryFilters } from '../types'
import { ItemList } from './ItemList'

interface PagedItemListProps {
  query: string
  filters: HistoryFilters
  header?: ReactElement
  emptyState: ReactElement | null
}

export function PagedItemList({
  query,
  filters,
  header,
  emptyState,
}: PagedItemListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListEntry>>(null)
  const {
    data,
    isPending,
    isPlaceholderData,
    isError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useHistoryItems(query, filters)
  // A search waits for the index after a large restore. The previous rows must not pass for its results.
  const isLoading = useIsOverdue(isPlaceholderData) || isPending

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, filters])

  function renderPlaceholder(): ReactElement | null {
    if (isError) return <ErrorState onRetry={refetch} />
    return isLoading ? <LoadingState /> : emptyState
  }

  return (
    <ItemList
      ref={listRef}
      items={isError || isLoading ? undefined : data}
      header={header}
      placeholder={renderPlaceholder()}
      onEndReached={() => {
        if (hasNextPage) void fetchNextPage({ cancelRefetch: false })
      }}
    />
  )
}
