import type { SqlStatement, SqlValue } from '@/services/Database'

type RecordTable = 'dictations' | 'meetings' | 'places' | 'terms'

/** Keys are column names. They become SQL text, so they are always literals. */
export type ColumnValues = Record<string, SqlValue>

/** Also sets `updated_at`. */
export function createUpdateStatement(
  table: RecordTable,
  id: string,
  changes: ColumnValues
): SqlStatement {
  const columns: ColumnValues = {
    ...changes,
    updated_at: new Date().toISOString(),
  }
  const assignments = Object.keys(columns).map((name) => `${name} = ?`)
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    parameters: [...Object.values(columns), id],
  }
}

export function createDeleteStatement(
  table: RecordTable,
  id: string
): SqlStatement {
  return { sql: `DELETE FROM ${table} WHERE id = ?`, parameters: [id] }
}
