import { MAX_EXCERPT_LENGTH } from '@/features/search/highlightMatches'

/** Joins `history_items` to its records. The other fragments require it. */
export const RECORD_JOINS = `LEFT JOIN dictations ON dictations.row_id = dictation_row_id
  LEFT JOIN meetings ON meetings.row_id = meeting_row_id`

export const ITEM_KIND = `iif(meeting_row_id IS NULL, 'dictation', 'meeting')`

/** The searchable text. A meeting's title is its first line. */
export const FULL_TEXT = `coalesce(text, meetings.title || char(10) || notes_text || char(10) || transcript)`

/** Selects a `HistoryItem`, without reading a transcript. */
export const ITEM_COLUMNS = `${ITEM_KIND} AS kind,
  coalesce(dictations.id, meetings.id) AS id,
  CAST(sort_key AS TEXT) AS sortKey,
  coalesce(substr(text, 1, ${MAX_EXCERPT_LENGTH}), meetings.title) AS title,
  coalesce(created_at, started_at) AS createdAt,
  coalesce(dictations.duration_sec, meetings.duration_sec) AS durationSec,
  CASE WHEN NOT is_unfinished THEN 'done'
    WHEN coalesce(dictations.status, meetings.status) = 'failed' THEN 'failed'
    ELSE 'unfinished' END AS status,
  history_items.source_app AS sourceApp,
  coalesce(dictations.place_id, meetings.place_id) AS placeId,
  coalesce(word_count, 0) AS wordCount,
  coalesce(json_array_length(action_items), 0) AS actionItemCount`
