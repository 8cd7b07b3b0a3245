import { expect, it } from 'vitest'
import { openNodeDatabase } from '../../dev/node/openNodeDatabase'
import { prepareDatabase } from './prepareDatabase'

const createNotes = ['CREATE TABLE notes (text TEXT)']
const addTitle = ["ALTER TABLE notes ADD COLUMN title TEXT DEFAULT 'Untitled'"]

it('keeps stored rows through a new migration', async () => {
  const database = openNodeDatabase(':memory:')
  await prepareDatabase(database, [createNotes])
  await database.execute('INSERT INTO notes VALUES (?)', ['milk'])

  await prepareDatabase(database, [createNotes, addTitle])

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'milk', title: 'Untitled' },
  ])
})

it('rolls a failed migration back whole', async () => {
  const database = openNodeDatabase(':memory:')

  await expect(
    prepareDatabase(database, [[...createNotes, 'NOT SQL']])
  ).rejects.toThrow()

  expect(await database.execute('SELECT name FROM sqlite_schema')).toEqual([])
})

it('refuses a database from a later release', async () => {
  const database = openNodeDatabase(':memory:')
  await prepareDatabase(database, [createNotes, addTitle])

  await expect(prepareDatabase(database, [createNotes])).rejects.toThrow(
    'database version 2 is newer than supported version 1'
  )
})
