import type { Database, SqlStatement } from '@/services/Database'
import type { Emitter } from '@/utils/createEmitter'

export interface RepositoryDependencies {
  database: Database
  /** Emits after every write to the database. */
  recordChanges: Emitter<void>
}

/** Returns a function that commits statements in one transaction, then emits `recordChanges`. */
export function createRecordWriter({
  database,
  recordChanges,
}: RepositoryDependencies): (statements: SqlStatement[]) => Promise<void> {
  return async (statements) => {
    await database.executeTransaction(statements)
    recordChanges.emit()
  }
}
