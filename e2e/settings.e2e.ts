import { it } from 'vitest'
import { dictateClip, getLatestResult } from './support/dictateClip'
import { installModel } from './support/installModel'
import { expect, openPhone } from './support/openPhone'
import type { Phone } from './support/openPhone'

async function openSetting(phone: Phone, name: string) {
  await phone.openTab('Settings')
  await phone.pressButton(name)
}

it('deletes a free user’s data', async () => {
  const phone = await openPhone()
  await installModel(phone)
  await dictateClip(phone, 'call-kwan.wav')

  await openSetting(phone, 'Delete all data')
  await phone.answerDialog('Delete everything')
  await expect(phone.getText('Your data was deleted')).toBeVisible()

  await phone.openTab('Home')
  await expect(phone.getText(/^0 words$/)).toBeVisible()
  await expect(getLatestResult(phone)).toBeHidden()
})

it('opens the store’s subscription page', async () => {
  const phone = await openPhone({ subscription: 'active', platform: 'android' })

  await openSetting(phone, 'Manage subscription')

  await expect(
    phone.getText('play.google.com/store/account/subscriptions')
  ).toBeVisible()
})

it('shows the text of a license', async () => {
  const phone = await openPhone()
  await openSetting(phone, 'Licenses and credits')

  await phone.pressButton(/^Whisper OpenAI/)

  await expect(phone.getText('Permission is hereby granted')).toBeVisible()
})

it('keeps the Voice Studio choices after a restart', async () => {
  const phone = await openPhone()
  const choices = ['Bars', 'Green', 'Dark'].map((name) =>
    phone.app.getByRole('radio', { name })
  )
  await openSetting(phone, 'Voice Studio')
  for (const choice of choices) await choice.click()

  await phone.restartApp()

  await openSetting(phone, 'Voice Studio')
  for (const choice of choices) await expect(choice).toBeChecked()
})

it('moves the keyboard’s orb with the voice', async () => {
  const phone = await openPhone()
  const preview = phone.app.getByRole('button', { name: 'on the keyboard' })
  const readPaths = () =>
    preview
      .locator('path')
      .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')))
  await openSetting(phone, 'Voice Studio')
  await phone.pressButton('Keyboard')
  await phone.pressButton('Try your voice')
  await expect(preview).toContainText('Done')
  const silentPaths = await readPaths()

  await phone.page.getByRole('button', { name: 'Play stand-up.wav' }).click()

  await expect.poll(readPaths).not.toEqual(silentPaths)
})
