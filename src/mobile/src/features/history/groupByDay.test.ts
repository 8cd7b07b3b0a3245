import { expect, it } from 'vitest'
import { createHistoryItem } from '../../../test/history/createHistoryItem'
import { setTimeZone } from '../../../test/history/setTimeZone'
import { groupByDay } from './groupByDay'

it('starts a group at each local midnight', () => {
  setTimeZone('Asia/Tokyo')
  const items = [
    '2027-01-07T01:00Z',
    '2027-01-06T15:00Z',
    '2027-01-06T14:59Z',
  ].map((createdAt) => createHistoryItem({ createdAt }))

  expect(groupByDay(items)).toMatchObject([
    { type: 'day', key: '2027-01-07' },
    { item: items[0], isFirstOfDay: true, isLastOfDay: false },
    { item: items[1], isFirstOfDay: false, isLastOfDay: true },
    { type: 'day', key: '2027-01-06' },
    { item: items[2], isFirstOfDay: true, isLastOfDay: true },
  ])
})
