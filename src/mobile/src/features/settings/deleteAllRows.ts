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
  const createIndexCommands = (
    command: string,
    argument: number | null = null
  ): string[] =>
    listNames('virtual').map(
      (name) =>
        `INSERT INTO ${name} (${name}, rank) VALUES ('${command}', ${argument})`
    )

  const statements = [
    'PRAGMA defer_foreign_keys = ON',
    // FTS5's secure-delete rewrites the index for each row. One merge at the end drops the same terms.
    ...createIndexCommands('secure-delete', 0),
    ...listNames('table').map((name) => `DELETE FROM ${name}`),
    ...createIndexCommands('optimize'),
    ...createIndexCommands('secure-delete', 1),
  ]
  await database.executeTransaction(statements.map((sql) => ({ sql })))
}
