import { prepareDatabase } from '@/database/prepareDatabase'
import { openNodeDatabase } from '../dev/node/openNodeDatabase'

/** Real SQLite with the current schema. */
export async function createTestDatabase(path = ':memory:') {
  const database = openNodeDatabase(path)
  await prepareDatabase(database)
  return database
}
