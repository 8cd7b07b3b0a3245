import { it } from 'vitest'
import { readDocument, writeDocument } from './support/keyboardMode'
import { expect, openPhone } from './support/openPhone'

it('asks for a tap before a link from another app opens the microphone', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await phone.openTab('Home')

  await phone.openLink('orbquill://keyboard-mode?token=guess')
  await expect(phone.getText('Turn on Keyboard Mode?')).toBeVisible()
  expect(await readDocument(phone, 'session')).toMatchObject({ on: false })

  await phone.pressButton('Turn on')
  await expect(phone.getText(/^Keyboard Mode is on/)).toBeVisible()
})

it('turns on Keyboard Mode from the control', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await phone.openTab('Home')

  await writeDocument(phone, 'control', {
    version: 1,
    action: 'turnOn',
    token: 'token',
    createdAt: Date.now(),
  })

  await expect(phone.getText(/^Keyboard Mode is on/)).toBeVisible()
})

it('starts a dictation from a widget while the app is closed', async () => {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['Micro'],
  })
  await expect.poll(() => readDocument(phone, 'widget')).not.toBeNull()
  await phone.pressPanelButton('Force quit')
  const { linkToken } = await readDocument(phone, 'widget')

  await phone.openLink(`orbquill://widget/dictate?token=${linkToken}`)

  await expect(phone.getButton('Stop')).toBeEnabled()
})

it('leads a free user from a widget through the Paywall to its feature', async () => {
  const phone = await openPhone({ launchUrl: 'orbquill://widget/search' })

  await phone.pressButton('Start free trial')
  await phone.answerDialog('Buy')

  await expect(phone.app.getByRole('searchbox')).toBeFocused()
})
