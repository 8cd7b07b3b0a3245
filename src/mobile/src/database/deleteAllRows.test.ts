import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import { createDictationInsertStatement } from '@/features/dictation/storage/dictationRows'
import { createMeetingInsertStatement } from '@/features/meetings/storage/meetingRows'
import { createSearchIndexer } from '@/features/search/createSearchIndexer'
import { createTemporaryDirectory } from '../../test/createTemporaryDirectory'
import { createTestDatabase } from '../../test/createTestDatabase'
import { createDictation } from '../../test/dictation/createDictation'
import { createMeeting } from '../../test/meetings/createMeeting'
import { deleteAllRows } from './deleteAllRows'

async function createFileDatabase() {
  const path = join(createTemporaryDirectory(), 'records.db')
  const database = await createTestDatabase(path)
  return {
    database,
    hasText: async (text: string) => (await readFile(path)).includes(text),
  }
}

it('leaves secure deletion on for later records', async () => {
  const database = await createTestDatabase()

  await deleteAllRows(database)

  expect(
    await database.execute(
      `SELECT v FROM search_index_config WHERE k = 'secure-delete'`
    )
  ).toEqual([{ v: 1 }])
})

it('keeps the counter that detects a later bulk deletion', async () => {
  const database = await createTestDatabase()

  await deleteAllRows(database)

  expect(await database.execute('SELECT * FROM search_deletions')).toHaveLength(
    1
  )
})

it('leaves no text in the database file, search index included', async () => {
  const { database, hasText } = await createFileDatabase()
  await database.executeTransaction([
    createDictationInsertStatement(createDictation({ text: 'call zebulon' })),
    createMeetingInsertStatement(createMeeting({ title: 'about zebulon' })),
  ])
  await createSearchIndexer(database).updateIndex()
  expect(await hasText('zebulon')).toBe(true)

  await deleteAllRows(database)

  expect(await hasText('zebulon')).toBe(false)
})

it('empties tables that it has never seen, whatever their foreign keys', async () => {
  const database = await createTestDatabase()
  await database.executeTransaction([
    { sql: 'CREATE TABLE owners (id PRIMARY KEY, item_id REFERENCES items)' },
    { sql: 'CREATE TABLE items (id PRIMARY KEY, owner_id REFERENCES owners)' },
    { sql: 'INSERT INTO owners VALUES (1, NULL)' },
    { sql: 'INSERT INTO items VALUES (1, 1)' },
    { sql: 'UPDATE owners SET item_id = 1' },
  ])

  await deleteAllRows(database)

  expect(
    await database.execute('SELECT id FROM owners UNION SELECT id FROM items')
  ).toEqual([])
})

it('deletes nothing when one table cannot be emptied', async () => {
  const database = await createTestDatabase()
  await database.executeTransaction([
    createDictationInsertStatement(createDictation()),
    createMeetingInsertStatement(createMeeting()),
    {
      sql: `CREATE TRIGGER fail BEFORE DELETE ON dictations BEGIN SELECT RAISE(ABORT, 'I/O error'); END`,
    },
  ])

  await expect(deleteAllRows(database)).rejects.toThrow('I/O error')

  expect(await database.execute('SELECT id FROM meetings')).toHaveLength(1)
})
