import { createRecordWriter } from '@/database/createRecordWriter'
import type { RepositoryDependencies } from '@/database/createRecordWriter'
import {
  createDeleteStatement,
  createUpdateStatement,
} from '@/database/recordStatements'
import type { ColumnValues } from '@/database/recordStatements'
import { countWords } from '@/features/formatting/countWords'
import type { AppServices } from '@/services/AppServices'
import type { SqlValue } from '@/services/Database'
import type { Dictation, DictationPlace } from '../dictationSchema'
import { getDictationAudioPath } from './dictationPaths'
import { createAddWordsStatement, readWordCount } from './dailyWordCounts'
import {
  createDictationInsertStatement,
  createDictationUpsertStatement,
  DICTATION_COLUMNS,
  parseDictationRow,
} from './dictationRows'
import type { DictationRow } from './dictationRows'

export interface DictationRepository {
  getDictation(id: string): Promise<Dictation | null>
  /** The dictation that completed last, or null once it is deleted. */
  getLatestResult(): Promise<Dictation | null>
  /** Every dictation whose status is not `done`, newest first. */
  listIncompleteDictations(): Promise<Dictation[]>
  /** The words dictated on the local day of `date`, deleted results included. */
  getWordCount(date: Date): Promise<number>
  /** Inserts or updates. An existing row keeps its place. */
  storeDictation(dictation: Dictation): Promise<void>
  /** Atomically replaces the latest result, deletes an unsaved one, and counts the words. */
  storeResult(dictation: Dictation): Promise<void>
  /** Undoes the deletion of the latest result. A newer result stays the latest. */
  restoreResult(dictation: Dictation): Promise<void>
  updateText(id: string, text: string): Promise<void>
  saveToHistory(id: string): Promise<void>
  setPlace(id: string, place: DictationPlace): Promise<void>
  /** Deletes the row and its audio. */
  deleteDictation(id: string): Promise<void>
}

export function createDictationRepository(
  dependencies: RepositoryDependencies & Pick<AppServices, 'fileStore'>
): DictationRepository {
  const { database, fileStore } = dependencies
  const commitStatements = createRecordWriter(dependencies)

  async function selectDictations(
    clause: string,
    parameters?: SqlValue[]
  ): Promise<Dictation[]> {
    const rows = await database.execute<DictationRow>(
      `SELECT ${DICTATION_COLUMNS} FROM dictations ${clause}`,
      parameters
    )
    return rows.map(parseDictationRow)
  }

  function updateDictation(id: string, changes: ColumnValues): Promise<void> {
    return commitStatements([createUpdateStatement('dictations', id, changes)])
  }

  return {
    async getDictation(id) {
      return (await selectDictations('WHERE id = ?', [id])).at(0) ?? null
    },
    async getLatestResult() {
      const clause = 'WHERE id = (SELECT dictation_id FROM latest_result)'
      return (await selectDictations(clause)).at(0) ?? null
    },
    listIncompleteDictations: () =>
      selectDictations(`WHERE status <> 'done' ORDER BY created_at DESC`),
    getWordCount: (date) => readWordCount(database, date),
    storeDictation: (dictation) =>
      commitStatements([createDictationUpsertStatement(dictation)]),
    storeResult: (dictation) =>
      commitStatements([
        { sql: 'DELETE FROM dictations WHERE is_saved = 0' },
        createDictationUpsertStatement(dictation),
        {
          sql: 'INSERT OR REPLACE INTO latest_result VALUES (1, ?)',
          parameters: [dictation.id],
        },
        createAddWordsStatement(
          new Date(dictation.updatedAt),
          dictation.wordCount
        ),
      ]),
    restoreResult: (dictation) =>
      commitStatements([
        createDictationInsertStatement(dictation),
        {
          sql: 'INSERT OR IGNORE INTO latest_result VALUES (1, ?)',
          parameters: [dictation.id],
        },
      ]),
    updateText: (id, text) =>
      updateDictation(id, { text, word_count: countWords(text) }),
    saveToHistory: (id) => updateDictation(id, { is_saved: 1 }),
    setPlace: (id, { placeId, lat, lon }) =>
      updateDictation(id, { place_id: placeId, lat, lon }),
    async deleteDictation(id) {
      // The audio goes first: on a full disk, that frees the space that the commit needs.
      await fileStore.deleteFile(getDictationAudioPath(id))
      await commitStatements([createDeleteStatement('dictations', id)])
    },
  }
}
