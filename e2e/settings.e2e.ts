import { it } from 'vitest'
import { dictateClip, getLatestResult } from './support/dictateClip'
import { expect, openPhone } from './support/openPhone'

it('deletes a free user’s data', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await dictateClip(phone, 'call-kwan.wav')

  await phone.openSetting('Delete all data')
  await phone.answerDialog('Delete everything')
  await expect(phone.getText('Your data was deleted')).toBeVisible()

  await phone.openTab('Home')
  await expect(phone.getText(/^0 words$/)).toBeVisible()
  await expect(getLatestResult(phone)).toBeHidden()
})

it('opens the store’s subscription page', async () => {
  const phone = await openPhone({ subscription: 'active', platform: 'android' })

  await phone.openSetting('Manage subscription')

  await expect(
    phone.getText('play.google.com/store/account/subscriptions')
  ).toBeVisible()
})

it('shows the text of a license', async () => {
  const phone = await openPhone()
  await phone.openSetting('Licenses and credits')

  await phone.pressButton(/^Whisper OpenAI/)

  await expect(phone.getText('Permission is hereby granted')).toBeVisible()
})

it('keeps the Voice Studio choices after a restart', async () => {
  const phone = await openPhone()
  const choices = ['Bars', 'Green', 'Dark'].map((name) =>
    phone.app.getByRole('radio', { name })
  )
  await phone.openSetting('Voice Studio')
  for (const choice of choices) await choice.click()

  await phone.restartApp()

  await phone.openSetting('Voice Studio')
  for (const choice of choices) await expect(choice).toBeChecked()
})

it('moves the keyboard’s orb with the voice', async () => {
  const phone = await openPhone()
  const preview = phone.app.getByRole('button', { name: 'on the keyboard' })
  const readPaths = () =>
    preview
      .locator('path')
      .evaluateAll((paths) => paths.map((path) => path.getAttribute('d')))
  await phone.openSetting('Voice Studio')
  await phone.pressButton('Keyboard')
  await phone.pressButton('Try your voice')
  await expect(preview).toContainText('Done')
  const silentPaths = await readPaths()

  await phone.pressPanelButton('Play stand-up.wav')

  await expect.poll(readPaths).not.toEqual(silentPaths)
})
