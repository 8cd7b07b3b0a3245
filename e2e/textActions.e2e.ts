import { it } from 'vitest'
import { createDictation } from '../src/mobile/test/dictation/createDictation'
import { dictateClip, recordClip } from './support/dictateClip'
import { expect, openPhone } from './support/openPhone'
import type { Phone } from './support/openPhone'

const TEXT = 'The house is wonderful.'

function getSourceField({ app }: Phone) {
  return app.getByRole('textbox', { name: 'Text to translate' })
}

async function openSavedDictation() {
  const phone = await openPhone({
    subscription: 'active',
    records: { dictations: [createDictation({ text: TEXT })] },
  })
  await phone.getText(TEXT).click()
  return phone
}

it('shares a saved dictation', async () => {
  const phone = await openSavedDictation()

  await phone.pressButton('Share')

  await expect(phone.app.locator('dialog')).toContainText(TEXT)
})

it('pastes a copied dictation into Translate', async () => {
  const phone = await openSavedDictation()
  await phone.pressButton('Copy')
  await phone.pressButton('Back')
  await phone.openTab('Translate')

  await phone.pressButton('Paste')

  await expect(getSourceField(phone)).toHaveValue(TEXT)
})

it('withdraws the Undo of a cleared text when another is typed', async () => {
  const phone = await openSavedDictation()
  await phone.pressButton('Translate')
  await phone.pressButton('Clear')
  await expect(phone.getButton('Undo')).toBeVisible()

  await getSourceField(phone).fill('Another text')

  // Without a retry, since the toast also expires by itself.
  expect(await phone.getButton('Undo').isVisible()).toBe(false)
})

it('dictates into Translate in its source language', async () => {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['Micro'],
    settings: { dictation: { language: 'ja' } },
  })
  await phone.openTab('Translate')

  await recordClip(phone, 'message.wav')
  await phone.pressButton('Stop')

  await expect(getSourceField(phone)).toHaveValue(/^I am running a little late/)
})

it('saves a free user’s result after a purchase', async () => {
  const phone = await openPhone({ installed: ['Micro'] })
  await dictateClip(phone, 'call-kwan.wav')

  await phone.pressButton('Save')
  await phone.pressButton('Start free trial')
  await phone.answerDialog('Buy')

  await expect(phone.getText(/^Saved$/)).toBeVisible()
})
