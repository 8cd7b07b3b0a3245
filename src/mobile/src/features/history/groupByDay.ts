import { formatLocalDate } from '@/utils/formatLocalDate'
import type { HistoryItem } from './types'

export interface ItemEntry {
  type: 'item'
  key: string
  item: HistoryItem
  isFirstOfDay: boolean
  isLastOfDay: boolean
}

export type ListEntry = ItemEntry | { type: 'day'; key: string; date: Date }

/** Puts a heading before the items of each local day. `items` must be sorted by date. */
export function groupByDay(items: HistoryItem[]): ListEntry[] {
  const days = items.map(({ createdAt }) =>
    formatLocalDate(new Date(createdAt))
  )
  return items.flatMap((item, index): ListEntry[] => {
    const entry: ItemEntry = {
      type: 'item',
      key: item.id,
      item,
      isFirstOfDay: days[index] !== days[index - 1],
      isLastOfDay: days[index] !== days[index + 1],
    }
    if (!entry.isFirstOfDay) return [entry]
    return [
      { type: 'day', key: days[index], date: new Date(item.createdAt) },
      entry,
    ]
  })
}
