import { it } from 'vitest'
import { dictateClip } from './support/dictateClip'
import { expect, openPhone } from './support/openPhone'
import type { Phone, PhoneOptions } from './support/openPhone'

async function returnHome(phone: Phone) {
  await phone.pressButton('Back')
  await phone.openTab('Home')
}

async function requestLocation(
  answer: 'Allow' | 'Deny',
  options: PhoneOptions = {}
) {
  const phone = await openPhone({ subscription: 'active', ...options })
  await phone.openSetting('Places')
  await phone.pressButton('Add current location')
  await phone.answerDialog(answer)
  return phone
}

it('tags a dictation with its place until that place is deleted', async () => {
  const phone = await requestLocation('Allow', { installed: ['Micro'] })
  await phone.app.getByLabel('Name').fill('Workshop')
  await phone.pressButton('Save')
  await returnHome(phone)
  await dictateClip(phone, 'call-kwan.wav')
  await expect(phone.getText(/2 words.*Workshop$/)).toBeVisible()

  await phone.openSetting('Places')
  await phone.pressButton('Delete Workshop')
  await phone.answerDialog('Delete')
  await returnHome(phone)

  await expect(phone.getText(/· 2 words$/)).toBeVisible()
})

it('explains the limits of the radius', async () => {
  const phone = await requestLocation('Allow')

  await phone.app.getByLabel('Radius').fill('49')
  await phone.pressButton('Save')

  await expect(phone.getText('whole number from 50 to 2000')).toBeVisible()
})

it('hides Add current location after a denial, without an error', async () => {
  const phone = await requestLocation('Deny')

  await expect(phone.getText('Location is off')).toBeVisible()
  await expect(phone.getText('Add current location')).toBeHidden()
  await expect(phone.app.getByRole('alert')).toHaveCount(0)
})

it('offers Add current location again once the system settings allow it', async () => {
  const phone = await requestLocation('Deny')

  await phone.pressButton('Open Settings')
  await phone.answerDialog('Allow')

  await expect(phone.getText('Add current location')).toBeVisible()
})

it('says what to do when there is no fix', async () => {
  const phone = await requestLocation('Allow', { location: 'unavailable' })

  await expect(phone.getText('Your location wasn’t found')).toBeVisible()
})
