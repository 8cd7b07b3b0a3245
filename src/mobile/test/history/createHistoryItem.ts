import { randomUUID } from 'node:crypto'
import type { HistoryItem } from '@/features/history/types'

export function createHistoryItem(
  overrides: Partial<HistoryItem> = {}
): HistoryItem {
  return {
    kind: 'dictation',
    id: randomUUID(),
    sortKey: '1',
    title: 'Buy oat milk.',
    createdAt: '2027-01-06T09:32:00.000Z',
    durationSec: 2,
    status: 'done',
    sourceApp: null,
    placeId: null,
    wordCount: 3,
    actionItemCount: 0,
    ...overrides,
  }
}
