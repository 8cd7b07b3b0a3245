import { it } from 'vitest'
import { dictateClip } from './support/dictateClip'
import { openKeyboard } from './support/keyboard'
import { expect, openPhone } from './support/openPhone'
import type { Phone } from './support/openPhone'

const ENGLISH_TEXT = 'The house is wonderful.'
// The adjective depends on the weights.
const FRENCH_TEXT = /^La maison est \w+\.$/

function getSourceField({ app }: Phone) {
  return app.getByRole('textbox', { name: 'Text to translate' })
}

function getResult({ app }: Phone) {
  return app.getByRole('group', { name: 'Translation' })
}

async function selectNote(phone: Phone) {
  const keyboard = await openKeyboard(phone)
  await keyboard.field.fill(ENGLISH_TEXT)
  await keyboard.field.selectText()
  return keyboard
}

it('Translation without packs', async () => {
  const phone = await openPhone({
    subscription: 'active',
    isAirplaneMode: true,
  })
  await phone.openTab('Translate')

  await getSourceField(phone).fill(ENGLISH_TEXT)
  await phone.pressButton('Translate')

  await expect(phone.getText('Download French to translate')).toBeVisible()
  await expect(phone.getText('You’re offline')).toBeVisible()
})

it('translates a sentence after a cold start in airplane mode', async () => {
  const phone = await openPhone({ subscription: 'active' })
  await phone.openTab('Translate')
  await phone.pressButton('Download French')
  await expect(phone.getText('Translated on this phone')).toBeVisible()
  await phone.page.getByLabel('Airplane mode').check()
  await phone.restartApp()
  await phone.openTab('Translate')

  await getSourceField(phone).fill(ENGLISH_TEXT)
  await phone.pressButton('Translate')
  await phone.pressButton('Copy')

  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(FRENCH_TEXT)
})

it("translates Home's result as soon as its pack is downloaded", async () => {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['Micro'],
  })
  await dictateClip(phone, 'message.wav')

  await phone.pressButton('Translate')
  await phone.pressButton('Download French')

  await expect(getResult(phone)).toContainText('sans moi')
})

it('replaces a selection from the keyboard', async () => {
  const phone = await openPhone({
    subscription: 'active',
    installed: ['French'],
  })
  await phone.openTab('Home')
  const { field, getElement } = await selectNote(phone)

  await getElement('voice-translate').click()

  await expect(field).toHaveValue(FRENCH_TEXT)
})

it("replaces a selection from Android's selection menu", async () => {
  const phone = await openPhone({
    subscription: 'active',
    platform: 'android',
    installed: ['French'],
  })
  await phone.openTab('Home')
  const { field } = await selectNote(phone)

  await phone.notes.getByText('Translate selection with Orbquill').click()
  await phone.pressButton('Replace')

  await expect(field).toHaveValue(FRENCH_TEXT)
})

it("closes the selection menu's Paywall", async () => {
  const phone = await openPhone({ platform: 'android' })
  await phone.openTab('Home')
  await selectNote(phone)
  await phone.notes.getByText('Translate selection with Orbquill').click()
  await expect(phone.getText('Restore purchases')).toBeVisible()

  await phone.pressButton('Close')

  await expect(phone.getText('Restore purchases')).toBeHidden()
})
