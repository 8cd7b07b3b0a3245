import type { Database } from '@/services/Database'
import type { Migration } from './migrations'
import { MIGRATIONS } from './migrations'

const CONNECTION_SETTINGS = [
  'PRAGMA foreign_keys = ON',
  // Deleted text must leave the disk. A write-ahead log would keep old pages.
  'PRAGMA journal_mode = TRUNCATE',
  'PRAGMA secure_delete = ON',
  // On Android, op-sqlite configures no directory for large sorts and statement journals.
  'PRAGMA temp_store = MEMORY',
]

/** Configures the connection and applies each pending migration in its own transaction. */
export async function prepareDatabase(
  database: Database,
  migrations: Migration[] = MIGRATIONS
): Promise<void> {
  for (const sql of CONNECTION_SETTINGS) await database.execute(sql)

  const [{ user_version: storedVersion }] = await database.execute<{
    user_version: number
  }>('PRAGMA user_version')
  if (storedVersion > migrations.length) {
    throw new Error(
      `database version ${storedVersion} is newer than supported version ${migrations.length}`
    )
  }

  for (
    let version = storedVersion + 1;
    version <= migrations.length;
    version++
  ) {
    const statements = [
      ...migrations[version - 1],
      `PRAGMA user_version = ${version}`,
    ]
    await database.executeTransaction(statements.map((sql) => ({ sql })))
  }
}
