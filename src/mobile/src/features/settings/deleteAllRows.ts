import type { Database } from '@/services/Database'

/** Empties every table in one transaction. It reads the schema, so a new table cannot be missed. */
export async function deleteAllRows(database: Database): Promise<void> {
  const tables = await database.execute<{ name: string; type: string }>(
    `SELECT name, type FROM pragma_table_list WHERE schema = 'main' AND name NOT GLOB 'sqlite_*'`
  )
  const listNames = (expectedType: string): string[] =>
    tables
      .filter(({ type }) => type === expectedType)
      .map(({ name }) => `"${name}"`)

  const statements = [
    'PRAGMA defer_foreign_keys = ON',
    ...listNames('table').map((name) => `DELETE FROM ${name}`),
    // FTS5 keeps the terms of deleted rows in its segments until they are merged.
    ...listNames('virtual').map(
      (name) => `INSERT INTO ${name} (${name}) VALUES ('optimize')`
    ),
  ]
  await database.executeTransaction(statements.map((sql) => ({ sql })))
}
