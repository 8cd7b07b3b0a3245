import { it } from 'vitest'
import { openKeyboard } from './support/keyboard'
import {
  getKeyboardModeSwitch,
  turnOnKeyboardMode,
} from './support/keyboardMode'
import { expect, openPhone } from './support/openPhone'

it('Keyboard insert', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await turnOnKeyboardMode(phone)
  const keyboard = await openKeyboard(phone)
  await keyboard.field.fill('Hi. Bye.')
  await keyboard.field.evaluate((field: HTMLTextAreaElement) =>
    field.setSelectionRange('Hi.'.length, 'Hi.'.length)
  )

  await keyboard.startDictation()
  await phone.playClip('message.wav')
  await keyboard.getElement('voice-done').click()

  await expect(keyboard.field).toHaveValue(
    /^Hi\. I.* running a little late.* seat\. Bye\.$/
  )
})

it('Typing without full access', async () => {
  const phone = await openPhone({ hasFullAccess: false })
  const keyboard = await openKeyboard(phone)

  await keyboard.typeText('see you tomorr')
  await phone.notes
    .getByRole('button', { name: 'tomorrow', exact: true })
    .click()
  await keyboard.getElement('orb').click()

  await expect(keyboard.field).toHaveValue('See you tomorrow ')
  await expect(keyboard.getElement('voice-message')).toContainText(
    'Voice needs the app link'
  )
})

it('launches the app from the orb, which turns on Keyboard Mode and shows the way back', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await phone.openTab('Home')
  await phone.pressPanelButton('Force quit')
  const keyboard = await openKeyboard(phone)

  await keyboard.getElement('orb').click()

  await expect(phone.getText('Swipe right along the bottom edge')).toBeVisible()
})

it('opens Models from the orb when no model is installed', async () => {
  const phone = await openPhone()
  const keyboard = await openKeyboard(phone)

  await keyboard.getElement('orb').click()

  await expect(phone.getButton('Download Micro')).toBeVisible()
})

it('shows Keyboard Mode as off, with the reason, after a call takes the microphone', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await turnOnKeyboardMode(phone)

  await phone.page.getByLabel('Incoming call').check()

  await expect(phone.getText('Turned off because a call')).toBeVisible()
  await expect(getKeyboardModeSwitch(phone)).not.toBeChecked()
})

it('does not offer to continue an interrupted dictation from a private field', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await turnOnKeyboardMode(phone)
  const keyboard = await openKeyboard(phone, 'Private')
  await keyboard.startDictation()

  await phone.page.getByLabel('Incoming call').check()

  await expect(keyboard.getElement('voice-message')).toContainText(
    'Private fields keep no audio'
  )
})

it('saves no dictation from a private field', async () => {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['Micro'],
  })
  await turnOnKeyboardMode(phone)
  const keyboard = await openKeyboard(phone, 'Private')

  await keyboard.startDictation()
  await phone.playClip('message.wav')
  await keyboard.getElement('voice-done').click()
  await expect(keyboard.field).toHaveValue(/running a little late/)

  await phone.openTab('History')
  await expect(phone.getText('Nothing here yet')).toBeVisible()
})
