import { expect, it } from 'vitest'
import { openNodeDatabase } from '../../dev/node/openNodeDatabase'
import { prepareDatabase } from './prepareDatabase'

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)']
const ADD_TITLE = ["ALTER TABLE notes ADD COLUMN title TEXT DEFAULT 'Untitled'"]

it('keeps stored rows through a new migration', async () => {
  const database = openNodeDatabase(':memory:')
  await prepareDatabase(database, [CREATE_NOTES])
  await database.execute('INSERT INTO notes VALUES (?)', ['milk'])

  await prepareDatabase(database, [CREATE_NOTES, ADD_TITLE])

  expect(await database.execute('SELECT * FROM notes')).toEqual([
    { text: 'milk', title: 'Untitled' },
  ])
})

it('rolls back every statement of a failed migration', async () => {
  const database = openNodeDatabase(':memory:')

  await expect(
    prepareDatabase(database, [[...CREATE_NOTES, 'NOT SQL']])
  ).rejects.toThrow('syntax error')

  expect(await database.execute('SELECT name FROM sqlite_schema')).toEqual([])
})

it('refuses a database from a later release', async () => {
  const database = openNodeDatabase(':memory:')
  await prepareDatabase(database, [CREATE_NOTES, ADD_TITLE])

  await expect(prepareDatabase(database, [CREATE_NOTES])).rejects.toThrow(
    'database version 2 is newer than supported version 1'
  )
})
