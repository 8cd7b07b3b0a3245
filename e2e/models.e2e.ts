import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { it } from 'vitest'
import { MAX_RANGE_BYTES } from '@/features/downloads/requestRange'
import {
  getKeyboardModeSwitch,
  turnOnKeyboardMode,
} from './support/keyboardMode'
import { expect, openPhone } from './support/openPhone'
import type { Phone } from './support/openPhone'

function getCard(phone: Phone, name: string) {
  return phone.app.getByRole('group', { name, exact: true })
}

it('resumes a download after airplane mode and a restart', async () => {
  const phone = await openPhone()
  const airplaneMode = phone.page.getByLabel('Airplane mode')
  const ranges: string[] = []
  await phone.page.route('**/files/*', async (route) => {
    const { range } = route.request().headers()
    ranges.push(range)
    if (range.startsWith(`bytes=${MAX_RANGE_BYTES}-`))
      await airplaneMode.check()
    await route.continue()
  })
  await phone.openSetting(/^Models/)
  await phone.pressButton('Download Micro')
  await expect(getCard(phone, 'Micro')).toContainText(
    '5 MB of 44 MB · continues when you are online'
  )

  await phone.restartApp()
  await phone.openSetting(/^Models/)
  await expect(
    phone.getText('You’re offline. Showing the saved list.')
  ).toBeVisible()
  await airplaneMode.uncheck()

  await expect(getCard(phone, 'Micro')).toContainText('Active')
  const firstRange = `bytes=0-${MAX_RANGE_BYTES - 1}`
  expect(ranges.filter((range) => range === firstRange)).toHaveLength(1)
})

it('offers Retry after a damaged download', async () => {
  const phone = await openPhone()
  await phone.page.route(
    '**/files/*',
    (route) => route.fulfill({ body: 'damaged' }),
    { times: 1 }
  )
  await phone.openSetting(/^Models/)
  await phone.pressButton('Download Micro')
  await expect(
    phone.getText('The download was damaged. Try again.')
  ).toBeVisible()

  await phone.pressButton('Retry')

  await expect(getCard(phone, 'Micro')).toContainText('Active')
})

it('deletes a model after a confirmation', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await phone.openSetting(/^Models/)

  await phone.pressButton('Delete Micro')
  await phone.answerDialog('Delete')

  await expect
    .poll(() => readdir(join(phone.dataDirectory, 'models')))
    .toEqual([])
})

it('turns off Keyboard Mode when the last model is deleted', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await turnOnKeyboardMode(phone)
  await phone.openSetting(/^Models/)

  await phone.pressButton('Delete Micro')
  await phone.answerDialog('Delete')

  await phone.pressButton('Back')
  await phone.openTab('Home')
  await expect(getKeyboardModeSwitch(phone)).not.toBeChecked()
})

it('filters the list and its recommendation by language', async () => {
  const phone = await openPhone()
  await phone.openSetting(/^Models/)

  await phone.pressButton('Other')
  await phone.app.getByRole('radio', { name: 'Japanese' }).click()

  await expect(getCard(phone, 'Mini')).toContainText('Recommended')
  await expect(getCard(phone, 'Ultra')).toBeHidden()
})
