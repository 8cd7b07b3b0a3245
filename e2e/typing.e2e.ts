import { it } from 'vitest'
import { openKeyboard } from './support/keyboard'
import { expect, openPhone } from './support/openPhone'

it('corrects a word that is typed in another app', async () => {
  const keyboard = await openKeyboard(await openPhone())

  await keyboard.typeText('at the statoin ')

  await expect(keyboard.field).toHaveValue('At the station ')
})

it('types the word that a glide spells', async () => {
  const phone = await openPhone()
  const keyboard = await openKeyboard(phone)

  await keyboard.getElement('key-w').hover()
  await phone.page.mouse.down()
  for (const letter of 'hat') {
    const { x, y, width, height } = (await keyboard
      .getElement(`key-${letter}`)
      .boundingBox())!
    await phone.page.mouse.move(x + width / 2, y + height / 2, { steps: 10 })
  }
  await phone.page.mouse.up()

  await expect(keyboard.field).toHaveValue('What')
})
