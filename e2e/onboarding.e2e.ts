import { it } from 'vitest'
import { turnOnKeyboardMode } from './support/keyboardMode'
import { expect, openPhone } from './support/openPhone'

async function openKeyboardStep(microphoneAnswer: string) {
  const phone = await openPhone({
    settings: { onboarding: {} },
    isKeyboardEnabled: false,
    permissions: {
      microphone: 'requestable',
      notifications: 'requestable',
      location: 'requestable',
    },
  })
  await phone.pressButton('Get started')
  await phone.pressButton('Continue')
  await phone.answerDialog(microphoneAnswer)
  await expect(phone.getText('Add the keyboard')).toBeVisible()
  return phone
}

it('leads from the first launch to Home with everything ready', async () => {
  const phone = await openKeyboardStep('Allow')

  await phone.pressButton('Open Settings')
  await phone.answerDialog('Enable')
  await phone.pressButton('Continue')
  await phone.pressButton('Choose a model')
  await phone.pressButton('Download Micro')
  await phone.pressButton('Continue')
  await expect(phone.getText('Micro is ready')).toBeVisible()
  await phone.pressButton('Continue')
  await turnOnKeyboardMode(phone)
  await phone.pressButton('Finish')

  await expect(phone.app.getByRole('tab', { name: 'Home' })).toBeVisible()
})

it('can be finished with every step declined, and does not return', async () => {
  const phone = await openKeyboardStep('Deny')

  await phone.pressButton('Not now')
  await phone.pressButton('Not now')
  await phone.pressButton('Finish')
  await phone.restartApp()

  await expect(phone.app.getByRole('tab', { name: 'Home' })).toBeVisible()
})

it('resumes at the same step after the app is ended', async () => {
  const phone = await openKeyboardStep('Allow')

  await phone.restartApp()

  await expect(phone.getText('Add the keyboard')).toBeVisible()
})
