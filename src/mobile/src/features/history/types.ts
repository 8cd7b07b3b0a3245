import type { TextSpan } from '@/features/search/highlightMatches'

export type ItemKind = 'dictation' | 'meeting'

export interface SearchHighlights {
  title: TextSpan[]
  /** From a meeting's notes or transcript. Empty when the title shows every match. */
  excerpt: TextSpan[]
}

/** What a list shows of a dictation or a meeting. */
export interface HistoryItem {
  kind: ItemKind
  id: string
  /** A 64-bit integer in decimal, since a number cannot hold it. */
  sortKey: string
  /** A meeting's title or the start of a dictation. An unfinished dictation can have none. */
  title: string
  createdAt: string
  durationSec: number
  status: 'done' | 'unfinished' | 'failed'
  sourceApp: string | null
  placeId: string | null
  /** 0 for a meeting. */
  wordCount: number
  /** 0 for a dictation. */
  actionItemCount: number
  /** Present in search results. */
  highlights?: SearchHighlights
}

/** Null and false accept every item. */
export interface HistoryFilters {
  kind: ItemKind | null
  sourceApp: string | null
  isUnfinished: boolean
}

export interface PageRequest {
  /** Blank to list without searching. */
  query: string
  filters: HistoryFilters
  /** `FIRST_PAGE_CURSOR`, or the `nextCursor` of the previous page. */
  cursor: string
}

export interface HistoryPage {
  items: HistoryItem[]
  nextCursor: string | null
}

export const NO_FILTERS: HistoryFilters = {
  kind: null,
  sourceApp: null,
  isUnfinished: false,
}

/** The largest 64-bit integer, which is above every sort key. */
export const FIRST_PAGE_CURSOR = '9223372036854775807'
