import {
  FULL_TEXT,
  ITEM_COLUMNS,
  RECORD_JOINS,
} from '@/features/history/storage/historyRows'
import type {
  HistoryItem,
  PageRequest,
  SearchHighlights,
} from '@/features/history/types'
import type { Database } from '@/services/Database'
import { findBestLineIndex, highlightMatches } from './highlightMatches'
import type { TextSpan } from './highlightMatches'
import { formatMatchExpression, parsePhrases } from './searchQuery'

const SELECT_MATCHES = `SELECT ${ITEM_COLUMNS}, ${FULL_TEXT} AS fullText, tokens
  FROM search_index CROSS JOIN history_items ON sort_key = search_index.rowid ${RECORD_JOINS}
  WHERE search_index MATCH ? AND search_index.rowid < CAST(? AS INTEGER)
  ORDER BY search_index.rowid DESC LIMIT ?`

/** The two fields have the same lines. */
interface IndexedText {
  fullText: string
  tokens: string
}

function createHighlights(
  item: HistoryItem,
  { fullText, tokens }: IndexedText,
  phrases: string[]
): SearchHighlights {
  const normalizedLines = tokens.split('\n')

  function highlightBestLine(requiredPhrases: string[]): TextSpan[] {
    const lineIndex = findBestLineIndex(normalizedLines, requiredPhrases)
    if (lineIndex === -1) return []
    return highlightMatches(
      fullText.split('\n', lineIndex + 1)[lineIndex],
      phrases
    )
  }

  if (item.kind === 'dictation')
    return { title: highlightBestLine(phrases), excerpt: [] }
  const [normalizedTitle] = normalizedLines
  return {
    title: highlightMatches(item.title, phrases),
    excerpt: highlightBestLine(
      phrases.filter((phrase) => !normalizedTitle.includes(phrase))
    ),
  }
}

/** Returns the matching items that are indexed, newest first. Punctuation alone matches nothing. */
export async function searchItems(
  database: Database,
  { query, filters, cursor }: PageRequest,
  maxCount: number
): Promise<HistoryItem[]> {
  const phrases = parsePhrases(query)
  if (phrases.length === 0) return []
  const rows = await database.execute<HistoryItem & IndexedText>(
    SELECT_MATCHES,
    [formatMatchExpression(phrases, filters), cursor, maxCount]
  )
  return rows.map(({ fullText, tokens, ...item }) => ({
    ...item,
    highlights: createHighlights(item, { fullText, tokens }, phrases),
  }))
}
