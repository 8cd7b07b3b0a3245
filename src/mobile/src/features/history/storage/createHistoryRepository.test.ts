import { describe, expect, it } from 'vitest'
import { createDictation } from '../../../../test/dictation/createDictation'
import { createHistoryFixture } from '../../../../test/history/createHistoryFixture'
import { setTimeZone } from '../../../../test/history/setTimeZone'
import { createMeeting } from '../../../../test/meetings/createMeeting'
import { PAGE_SIZE } from './createHistoryRepository'

const RECORDS = {
  dictations: [
    createDictation({
      text: 'Plan in Mail',
      sourceApp: 'Mail',
      createdAt: '2027-01-05T10:00:00Z',
    }),
    createDictation({
      text: 'Plan in Mail 2',
      sourceApp: 'Mail "2"',
      createdAt: '2027-01-01T10:00:00Z',
    }),
    createDictation({
      text: 'Plan unfinished',
      status: 'unfinished',
      createdAt: '2027-01-06T10:00:00Z',
    }),
    createDictation({
      text: 'Plan failed',
      status: 'failed',
      sourceApp: 'Mail',
      createdAt: '2027-01-02T10:00:00Z',
    }),
    createDictation({ text: 'Plan recording', status: 'recording' }),
    createDictation({
      text: 'Plan unsaved',
      isSaved: false,
      sourceApp: 'Notes',
    }),
  ],
  meetings: [
    createMeeting({ title: 'Plan ready', startedAt: '2027-01-04T10:00:00Z' }),
    createMeeting({
      title: 'Plan processing',
      status: 'processing',
      startedAt: '2027-01-03T10:00:00Z',
    }),
    createMeeting({ title: 'Plan recording', status: 'recording' }),
  ],
}

describe.each([
  ['listing', ''],
  ['searching', 'plan'],
])('%s', (_, query) => {
  it('orders saved items by date, whatever their insertion order', async () => {
    const { listTitles } = await createHistoryFixture(RECORDS)

    expect(await listTitles(query)).toEqual([
      'Plan unfinished',
      'Plan in Mail',
      'Plan ready',
      'Plan processing',
      'Plan failed',
      'Plan in Mail 2',
    ])
  })

  it.each([
    [{ kind: 'meeting' }, ['Plan ready', 'Plan processing']],
    [{ sourceApp: 'Mail' }, ['Plan in Mail', 'Plan failed']],
    [{ sourceApp: 'Mail "2"' }, ['Plan in Mail 2']],
    [
      { isUnfinished: true },
      ['Plan unfinished', 'Plan processing', 'Plan failed'],
    ],
    [
      { isUnfinished: true, kind: 'dictation' },
      ['Plan unfinished', 'Plan failed'],
    ],
  ] as const)('filters by %j', async (filters, expectedTitles) => {
    const { listTitles } = await createHistoryFixture(RECORDS)

    expect(await listTitles(query, filters)).toEqual(expectedTitles)
  })

  it('pages through items with the same timestamp', async () => {
    const dictations = Array.from({ length: PAGE_SIZE + 3 }, () =>
      createDictation({ text: 'Plan' })
    )
    const { getPage } = await createHistoryFixture({ dictations })

    const firstPage = await getPage(query)
    const lastPage = await getPage(query, {}, firstPage.nextCursor!)

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
      dictations.map(({ id }) => id).reverse()
    )
    expect(lastPage.nextCursor).toBeNull()
  })

  it('includes a result once it is saved', async () => {
    const dictation = createDictation({ text: 'Plan', isSaved: false })
    const { dictationRepository, listTitles } = await createHistoryFixture({
      dictations: [dictation],
    })

    await dictationRepository.saveToHistory(dictation.id)

    expect(await listTitles(query)).toEqual(['Plan'])
  })

  it('drops a resumed dictation from the unfinished ones', async () => {
    const dictation = createDictation({ text: 'Plan', status: 'unfinished' })
    const { dictationRepository, listTitles } = await createHistoryFixture({
      dictations: [dictation],
    })
    await listTitles(query)

    await dictationRepository.storeResult({ ...dictation, status: 'done' })

    expect(await listTitles(query, { isUnfinished: true })).toEqual([])
  })
})

it('lists only finished items as recent', async () => {
  const { repository } = await createHistoryFixture(RECORDS)

  expect(await repository.listRecentItems(2)).toMatchObject([
    { kind: 'dictation', title: 'Plan in Mail', wordCount: 3 },
    { kind: 'meeting', title: 'Plan ready', actionItemCount: 1 },
  ])
})

it('lists each source app of the saved items once', async () => {
  const { repository } = await createHistoryFixture(RECORDS)

  expect(await repository.listSourceApps()).toEqual(['Mail', 'Mail "2"'])
})

describe.each([
  [
    'a 23-hour day',
    'Europe/Paris',
    '2027-03-28T00:00+01:00',
    '2027-03-29T00:00+02:00',
  ],
  [
    'a 25-hour day',
    'America/New_York',
    '2027-11-07T00:00-04:00',
    '2027-11-08T00:00-05:00',
  ],
  [
    'a day without midnight',
    'America/Santiago',
    '2023-09-03T01:00-03:00',
    '2023-09-04T00:00-03:00',
  ],
])('%s', (_, timeZone, dayStart, nextDayStart) => {
  const date = new Date(dayStart)

  function createBoundaryFixture() {
    setTimeZone(timeZone)
    const times = {
      before: Date.parse(dayStart) - 1,
      first: Date.parse(dayStart),
      last: Date.parse(nextDayStart) - 1,
      after: Date.parse(nextDayStart),
    }
    return createHistoryFixture({
      dictations: Object.entries(times).map(([text, time]) =>
        createDictation({ text, createdAt: new Date(time).toISOString() })
      ),
    })
  }

  it('counts items on their local day', async () => {
    const { repository } = await createBoundaryFixture()

    const itemCounts = await repository.countItemsByDay(date)

    const dayIndex = date.getDate() - 1
    expect(itemCounts.slice(dayIndex - 1, dayIndex + 2)).toEqual([1, 2, 1])
  })

  it('lists the items of the local day, oldest first', async () => {
    const { repository } = await createBoundaryFixture()

    expect(await repository.listDayItems(date)).toMatchObject([
      { title: 'first' },
      { title: 'last' },
    ])
  })
})
