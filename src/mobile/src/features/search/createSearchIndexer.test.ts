import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it, onTestFinished, vi } from 'vitest'
import { BULK_DELETION_BYTES } from '@/database/migrations/005-search'
import { createTemporaryDirectory } from '../../../test/createTemporaryDirectory'
import { createDictation } from '../../../test/dictation/createDictation'
import { createHistoryFixture } from '../../../test/history/createHistoryFixture'
import { createMeeting } from '../../../test/meetings/createMeeting'
import { createSearchIndexer } from './createSearchIndexer'

const dictation = createDictation({ text: 'Call Zyxwvut' })
const meeting = createMeeting({
  segments: [{ text: 'Hire Jkqponm', startSec: 0, endSec: 2 }],
})

/** Has enough other records for several batches and index segments. */
async function createIndexedFixture(path?: string) {
  const otherDictations = Array.from({ length: 450 }, (_, index) =>
    createDictation({ text: `Note ${index}` })
  )
  const fixture = await createHistoryFixture({
    path,
    dictations: [dictation, ...otherDictations],
    meetings: [meeting],
  })
  await createSearchIndexer(fixture.database).updateIndex()
  return fixture
}

describe('index updates', () => {
  it('indexes the last batch', async () => {
    const { listTitles } = await createIndexedFixture()

    expect(await listTitles('449')).toEqual(['Note 449'])
  })

  it('replaces the words of an edited dictation', async () => {
    const { dictationRepository, listTitles } = await createIndexedFixture()

    await dictationRepository.updateText(dictation.id, 'Call Quan')

    expect(await listTitles('zyxwvut')).toEqual([])
    expect(await listTitles('quan')).toEqual(['Call Quan'])
  })

  it('finds a meeting by its edited notes', async () => {
    const { meetingRepository, listTitles } = await createIndexedFixture()

    await meetingRepository.editNotes(meeting.id, () => ({
      summary: 'Postponed',
    }))

    expect(await listTitles('postponed')).toEqual([meeting.title])
  })

  it('indexes after a record change, without a search', async () => {
    const { database, recordChanges } = await createHistoryFixture({
      dictations: [dictation],
    })

    recordChanges.emit()

    await vi.waitFor(async () =>
      expect(await database.execute('SELECT tokens FROM search_index')).toEqual(
        [{ tokens: ' call zyxwvut' }]
      )
    )
  })

  it('discards text that is edited while its batch is tokenized', async () => {
    const { database } = await createHistoryFixture({ dictations: [dictation] })
    const indexer = createSearchIndexer({
      ...database,
      async executeTransaction(statements) {
        await database.execute(`UPDATE dictations SET text = 'Call Quan'`)
        await database.executeTransaction(statements)
      },
    })

    await indexer.updateIndex()

    expect(await database.execute('SELECT tokens FROM search_index')).toEqual([
      { tokens: ' call quan' },
    ])
  })

  it('indexes a batch again after its write failed', async () => {
    const { database, listTitles } = await createHistoryFixture({
      dictations: [dictation],
    })
    const indexer = createSearchIndexer({
      ...database,
      executeTransaction: () => Promise.reject(new Error('disk full')),
    })

    await expect(indexer.updateIndex()).rejects.toThrow('disk full')

    expect(await listTitles('call')).toEqual([dictation.text])
  })
})

describe('bulk deletion', () => {
  const longDictations = Array.from({ length: 3 }, () =>
    createDictation({ text: 'a'.repeat(BULK_DELETION_BYTES) })
  )

  async function createBulkFixture() {
    const fixture = await createHistoryFixture({
      dictations: [dictation, ...longDictations],
    })
    const indexer = createSearchIndexer(fixture.database)
    await indexer.updateIndex()
    return {
      ...fixture,
      indexer,
      listIndexedRows: () =>
        fixture.database.execute(
          `SELECT rowid FROM search_index('"_dictation"')`
        ),
    }
  }

  it('empties the index in one step', async () => {
    const { database, listIndexedRows } = await createBulkFixture()

    await database.execute('DELETE FROM dictations WHERE id <> ?', [
      dictation.id,
    ])

    expect(await listIndexedRows()).toEqual([])
  })

  it('still finds the remaining items', async () => {
    const { database, listTitles } = await createBulkFixture()

    await database.execute('DELETE FROM dictations WHERE id <> ?', [
      dictation.id,
    ])

    expect(await listTitles('call')).toEqual([dictation.text])
  })

  it('keeps the index through separate deletions', async () => {
    const { database, indexer, listIndexedRows } = await createBulkFixture()

    await database.execute('DELETE FROM dictations WHERE id = ?', [
      longDictations[0].id,
    ])
    await indexer.updateIndex()
    await database.execute('DELETE FROM dictations WHERE id = ?', [
      longDictations[1].id,
    ])

    expect(await listIndexedRows()).toHaveLength(2)
  })
})

describe('database files', () => {
  async function createFileFixture() {
    const directory = createTemporaryDirectory()
    const fixture = await createIndexedFixture(join(directory, 'test.sqlite'))
    onTestFinished(() => fixture.database.close())
    return {
      ...fixture,
      /** Looks for word endings, because the index stores a shared prefix only once. */
      listStoredSuffixes() {
        const bytes = Buffer.concat(
          readdirSync(directory).map((name) =>
            readFileSync(join(directory, name))
          )
        )
        return ['xwvut', 'qponm'].filter((suffix) => bytes.includes(suffix))
      },
    }
  }

  it('erases a deleted dictation', async () => {
    const { dictationRepository, listStoredSuffixes } =
      await createFileFixture()

    await dictationRepository.deleteDictation(dictation.id)

    expect(listStoredSuffixes()).toEqual(['qponm'])
  })

  it('erases a word that an edit removed', async () => {
    const { dictationRepository, listStoredSuffixes } =
      await createFileFixture()

    await dictationRepository.updateText(dictation.id, 'Call Quan')

    expect(listStoredSuffixes()).toEqual(['qponm'])
  })

  it('erases a deleted meeting', async () => {
    const { meetingRepository, listStoredSuffixes } = await createFileFixture()

    await meetingRepository.deleteMeeting(meeting.id)

    expect(listStoredSuffixes()).toEqual(['xwvut'])
  })

  it('erases a removed part of a transcript', async () => {
    const { meetingRepository, listStoredSuffixes } = await createFileFixture()

    await meetingRepository.editTranscript(meeting.id, () => [])

    expect(listStoredSuffixes()).toEqual(['xwvut'])
  })

  it('erases everything when the record tables are emptied', async () => {
    const { database, listStoredSuffixes } = await createFileFixture()

    await database.executeTransaction([
      { sql: 'DELETE FROM dictations' },
      { sql: 'DELETE FROM meetings' },
    ])

    expect(listStoredSuffixes()).toEqual([])
  })
})
