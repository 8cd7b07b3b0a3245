import type { SqlStatement } from '@/services/Database'
import type { Dictation } from '../dictationSchema'

/** Selects a `DictationRow`. */
export const DICTATION_COLUMNS = `id, text, created_at AS createdAt, updated_at AS updatedAt,
  duration_sec AS durationSec, model_id AS modelId, language, source_app AS sourceApp, status,
  audio_path AS audioPath, place_id AS placeId, lat, lon, word_count AS wordCount,
  is_saved AS isSaved`

export type DictationRow = Omit<Dictation, 'isSaved'> & { isSaved: number }

export function parseDictationRow(row: DictationRow): Dictation {
  return { ...row, isSaved: row.isSaved === 1 }
}

export function createDictationInsertStatement(
  dictation: Dictation
): SqlStatement {
  return {
    sql: `INSERT INTO dictations (id, text, created_at, updated_at, duration_sec, model_id,
        language, source_app, status, audio_path, place_id, lat, lon, word_count, is_saved)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    parameters: [
      dictation.id,
      dictation.text,
      dictation.createdAt,
      dictation.updatedAt,
      dictation.durationSec,
      dictation.modelId,
      dictation.language,
      dictation.sourceApp,
      dictation.status,
      dictation.audioPath,
      dictation.placeId,
      dictation.lat,
      dictation.lon,
      dictation.wordCount,
      Number(dictation.isSaved),
    ],
  }
}

/** An existing row keeps its place, which a location fix can set at any time. */
export function createDictationUpsertStatement(
  dictation: Dictation
): SqlStatement {
  const { sql, parameters } = createDictationInsertStatement(dictation)
  return {
    sql: `${sql} ON CONFLICT (id) DO UPDATE SET text = excluded.text,
      updated_at = excluded.updated_at, duration_sec = excluded.duration_sec,
      model_id = excluded.model_id, language = excluded.language, status = excluded.status,
      audio_path = excluded.audio_path, word_count = excluded.word_count,
      is_saved = excluded.is_saved`,
    parameters,
  }
}
