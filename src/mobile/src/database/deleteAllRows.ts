import type { Database, SqlStatement } from '@/services/Database'

// search_deletions is a one-row counter that the search triggers update. It holds no user data.
const SELECT_TABLE_NAMES = `SELECT name FROM pragma_table_list
  WHERE schema = 'main' AND type = 'table' AND name NOT GLOB 'sqlite_*' AND name <> 'search_deletions'`

/**
 * Empties every table, then runs `followingStatements`, all in one transaction. It reads the
 * schema, so a new table cannot be missed.
 */
export async function deleteAllRows(
  database: Database,
  followingStatements: SqlStatement[] = []
): Promise<void> {
  const tables = await database.execute<{ name: string }>(SELECT_TABLE_NAMES)
  const deletions = [
    'PRAGMA defer_foreign_keys = ON',
    // The index and its documents go first, which leaves the triggers no words to erase one by one.
    `INSERT INTO search_index (search_index) VALUES ('delete-all')`,
    'DELETE FROM search_documents',
    ...tables.map(({ name }) => `DELETE FROM "${name}"`),
  ]
  await database.executeTransaction([
    ...deletions.map((sql) => ({ sql })),
    ...followingStatements,
  ])
}
