import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { useRuntime } from '@/runtime/RuntimeContext'
import { FIRST_PAGE_CURSOR } from '../types'
import type { HistoryFilters, HistoryItem, HistoryPage } from '../types'

export const HISTORY_QUERY_KEY = [RECORDS_QUERY_KEY, 'history']

function flattenPages({
  pages,
}: InfiniteData<HistoryPage, string>): HistoryItem[] {
  return pages.flatMap(({ items }) => items)
}

export function useHistoryItems(
  query: string,
  filters: HistoryFilters
): UseInfiniteQueryResult<HistoryItem[]> {
  const { historyRepository } = useRuntime()
  return useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, query, filters],
    queryFn: ({ pageParam }) =>
      historyRepository.getPage({ query, filters, cursor: pageParam }),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    // Typing replaces the results in place, and earlier results are not kept in memory.
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
