import { format } from 'date-fns/format'
import { setDate } from 'date-fns/setDate'
import { subHours } from 'date-fns/subHours'
import { subMonths } from 'date-fns/subMonths'
import { it } from 'vitest'
import type { Records } from '../src/mobile/dev/sampleData/insertRecords'
import { createDictation } from '../src/mobile/test/dictation/createDictation'
import { createMeeting } from '../src/mobile/test/meetings/createMeeting'
import { getLatestResult, recordClip } from './support/dictateClip'
import { expect, openPhone } from './support/openPhone'
import type { Phone } from './support/openPhone'

const RECORDS = {
  dictations: [
    createDictation({ text: 'Buy oat milk.' }),
    createDictation({ text: 'Meet at the café.', sourceApp: 'Messages' }),
  ],
  meetings: [createMeeting({ title: 'Launch planning' })],
}

async function openHistory(records: Records = RECORDS) {
  const phone = await openPhone({ subscription: 'active', records })
  await phone.openTab('History')
  return phone
}

/** A row's second line has its details between middle dots. */
function getRows(phone: Phone) {
  return phone.app.getByRole('button', { name: /(\d|Yesterday).* · \d/ })
}

function getRow(phone: Phone, text: string) {
  return getRows(phone).filter({ hasText: text })
}

/** Moves the pressed pointer left to each distance from its start, then releases it. */
async function dragRow(phone: Phone, text: string, distances: number[]) {
  await getRow(phone, text).hover()
  const { x, y, width, height } = (await getRow(phone, text).boundingBox())!
  const startX = x + width - 20
  await phone.page.mouse.move(startX, y + height / 2)
  await phone.page.mouse.down()
  for (const distance of distances) {
    await phone.page.mouse.move(startX - distance, y + height / 2, { steps: 8 })
  }
  await phone.page.mouse.up()
}

async function swipeRow(phone: Phone, text: string) {
  await dragRow(phone, text, [280])
  await expect(getRow(phone, text)).toHaveCount(0)
}

it('Interrupted dictation', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await recordClip(phone, 'call-kwan.wav')

  await phone.restartApp()
  await phone.openTab('History')

  await expect(getRow(phone, 'Unfinished')).toBeVisible()
  await phone.pressButton('Resume')
  await phone.pressButton('Finish now')
  await expect(getLatestResult(phone)).toHaveValue(/^Call/)
})

it('Calendar', async () => {
  const getDate = (day: number) => setDate(subMonths(new Date(), 1), day)
  const phone = await openHistory({
    dictations: [
      createDictation({
        text: 'Buy oat milk.',
        createdAt: getDate(10).toISOString(),
      }),
    ],
    meetings: [
      createMeeting({
        title: 'Launch planning',
        startedAt: getDate(20).toISOString(),
      }),
    ],
  })
  const getDay = (day: number) =>
    phone.app.getByRole('button', { name: format(getDate(day), 'MMMM d') })

  await phone.pressButton('Calendar')
  await phone.pressButton('Previous month')

  await expect(phone.app.getByTestId('activity-dot')).toHaveCount(2)
  await getDay(10).getByTestId('activity-dot').click()
  await expect(getRows(phone)).toHaveText([/Buy oat milk/])
  await getDay(20).getByTestId('activity-dot').click()
  await expect(getRows(phone)).toHaveText([/Launch planning/])
})

it('searches as the user types', async () => {
  const phone = await openHistory()

  await phone.app.getByRole('searchbox').pressSequentially('CAFE')

  await expect(getRows(phone)).toHaveText([/Meet at the café/])
  await expect(phone.getText(/^café$/)).toHaveCSS('font-weight', '700')
})

it('filters by source app', async () => {
  const phone = await openHistory()

  await phone.pressButton('App')
  await phone.app.getByRole('radio', { name: 'Messages' }).click()

  await expect(getRows(phone)).toHaveText([/Meet at the café/])
})

it('focuses the search field when the route asks for it', async () => {
  const phone = await openHistory()
  await phone.pressButton('Calendar')

  await phone.pressButton('Search')

  await expect(phone.app.getByRole('searchbox')).toBeFocused()
})

it('loads older pages while scrolling', async () => {
  const phone = await openHistory({
    dictations: Array.from({ length: 60 }, (_, index) =>
      createDictation({
        text: `Note ${index}.`,
        createdAt: subHours(new Date(), index).toISOString(),
      })
    ),
  })
  await getRow(phone, 'Note 1.').hover()

  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 2_000)
      return getRow(phone, 'Note 59.').count()
    })
    .toBe(1)
})

it('deletes a swiped row', async () => {
  const phone = await openHistory()

  await swipeRow(phone, 'Launch planning')
  await phone.openTab('Meetings')

  await expect(phone.getText('No meetings yet')).toBeVisible()
})

it('restores a swiped row on Undo', async () => {
  const phone = await openHistory()
  await swipeRow(phone, 'Buy oat milk')

  await phone.pressButton('Undo')
  await getRow(phone, 'Buy oat milk').click()

  await expect(phone.app.getByLabel('Dictation text')).toHaveValue(
    'Buy oat milk.'
  )
})

it('neither opens nor deletes a row whose swipe is taken back', async () => {
  const phone = await openHistory()

  await dragRow(phone, 'Launch planning', [100, 20])
  await phone.pressButton('Meetings')

  await expect(getRows(phone)).toHaveText([/Launch planning/])
})

it('shows a saved edit in the list', async () => {
  const phone = await openHistory()
  await getRow(phone, 'Buy oat milk').click()

  await phone.app.getByLabel('Dictation text').fill('Buy goat milk.')
  await phone.pressButton('Save')
  await expect(phone.getText('Changes saved')).toBeVisible()
  await phone.pressButton('Back')

  await expect(getRow(phone, 'Buy goat milk')).toBeVisible()
})

it('deletes an edited dictation from its own screen', async () => {
  const phone = await openHistory({ dictations: [createDictation()] })
  await getRows(phone).click()
  await phone.app.getByLabel('Dictation text').fill('')

  await phone.pressButton('Delete')
  await phone.answerDialog('Delete')

  await expect(phone.getText('Nothing here yet')).toBeVisible()
})

it('keeps saved text locked until a free user subscribes', async () => {
  const phone = await openPhone({
    records: {
      ...RECORDS,
      dictations: [
        ...RECORDS.dictations,
        createDictation({ text: '', status: 'failed' }),
      ],
    },
  })
  await phone.openTab('History')
  await expect(getRows(phone)).toHaveText([/Failed/])

  await phone.pressButton('Unlock History')
  await phone.pressButton('Start free trial')
  await phone.answerDialog('Buy')

  await expect(getRows(phone)).toHaveCount(4)
})

it('shows the panel’s sample data as recent items on Home', async () => {
  const phone = await openPhone({ subscription: 'active' })
  await phone.openTab('Home')

  await phone.pressPanelButton('Load sample data')

  await expect(getRows(phone)).toHaveCount(3)
})
