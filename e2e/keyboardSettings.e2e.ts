import { it } from 'vitest'
import { openKeyboard } from './support/keyboard'
import { readDocument } from './support/keyboardMode'
import { expect, openPhone } from './support/openPhone'

async function openKeyboardSettings() {
  const phone = await openPhone({ isKeyboardEnabled: false })
  await phone.pressButton('Add the Orbquill keyboard')
  await phone.pressButton('Open Settings')
  await phone.answerDialog('Enable')
  await expect(phone.getText('The keyboard is enabled')).toBeVisible()
  return phone
}

it('applies a language and an option to the keyboard', async () => {
  const phone = await openKeyboardSettings()

  await phone.app.getByRole('checkbox', { name: 'Español' }).click()
  await phone.app.getByRole('checkbox', { name: 'English' }).click()
  await phone.app.getByRole('switch', { name: 'Number row' }).click()
  const keyboard = await openKeyboard(phone)
  await keyboard.typeText('1ñ')

  await expect(keyboard.field).toHaveValue('1ñ')
})

it('requests a reset of the learned words after a confirmation', async () => {
  const phone = await openKeyboardSettings()

  await phone.pressButton('Reset learned words')
  await phone.answerDialog('Reset')

  await expect
    .poll(() => readDocument(phone, 'settings'))
    .toMatchObject({ learnedWordsResetAt: expect.any(Number) })
})
