import { it } from 'vitest'
import { CACHE_LIFETIME_MS } from '@/features/subscription/createAccessTracker'
import { expect, openPhone } from './support/openPhone'
import type { Phone } from './support/openPhone'

async function blockEntitlementChecks(phone: Phone) {
  await phone.page.route('**/entitlement', (route) =>
    route.fulfill({ status: 503 })
  )
  return () => phone.page.unroute('**/entitlement')
}

it('Premium model gate', async () => {
  const phone = await openPhone()
  await phone.openSetting(/^Models/)

  await phone.pressButton('Unlock Max')

  await expect(phone.getText('Unlock the premium models')).toBeVisible()
  await expect(phone.getText('7 days free, then $34.99 a year')).toBeVisible()
})

it('applies the tapped design after a purchase, until the subscription lapses', async () => {
  const phone = await openPhone()
  const getStyle = (name: string) => phone.app.getByRole('radio', { name })
  await phone.openSetting('Voice Studio')
  await getStyle('Venom').click()
  await phone.pressButton('Unlock Venom')

  await phone.pressButton('Start free trial')
  await phone.answerDialog('Buy')
  await phone.pressButton('Back')
  await phone.pressButton('Voice Studio')
  await expect(getStyle('Venom')).toBeChecked()

  await phone.page.getByLabel('Subscription').selectOption('expired')
  await expect(getStyle('Orbs')).toBeChecked()
})

it('offers no second trial', async () => {
  const phone = await openPhone({ subscription: 'expired' })
  await phone.openSetting('Get Full Access')

  await phone.app.getByRole('radio', { name: 'Monthly' }).click()

  await expect(phone.getText(/^\$4.99 a month. Cancel anytime/)).toBeVisible()
})

it('restores a subscription', async () => {
  const phone = await openPhone()
  await phone.openSetting('Get Full Access')
  await phone.pressButton('Restore purchases')
  await expect(phone.getText('no active subscription')).toBeVisible()
  const unblockChecks = await blockEntitlementChecks(phone)
  await Promise.all([
    phone.page.waitForResponse('**/entitlement'),
    phone.page.getByLabel('Subscription').selectOption('active'),
  ])
  await unblockChecks()

  await phone.pressButton('Restore purchases')

  await expect(phone.getText('Paid until')).toBeVisible()
})

it('keeps a purchase made while the backend is down', async () => {
  const phone = await openPhone()
  const unblockChecks = await blockEntitlementChecks(phone)
  await phone.openSetting('Get Full Access')
  await phone.pressButton('Start free trial')
  await phone.answerDialog('Buy')
  await expect(phone.getText('Your purchase is saved')).toBeVisible()

  await unblockChecks()
  await phone.restartApp()

  await phone.openTab('Settings')
  await expect(phone.getText('Your free trial ends on')).toBeVisible()
})

it('opens a paid tab when a pending purchase is approved', async () => {
  const phone = await openPhone()
  await phone.openTab('Meetings')
  await phone.pressButton('Start free trial')
  await phone.answerDialog('Ask to buy')
  await expect(phone.getText('waiting for approval')).toBeVisible()

  await phone.page.getByLabel('Subscription').selectOption('active')

  await expect(
    phone.app.getByRole('heading', { name: 'Meetings', exact: true })
  ).toBeVisible()
})

it('loads the prices when the phone comes back online', async () => {
  const phone = await openPhone({ isAirplaneMode: true })
  await phone.openSetting('Get Full Access')
  await expect(phone.getText('Connect to see prices')).toBeVisible()

  await phone.page.getByLabel('Airplane mode').uncheck()

  await expect(phone.getText('Save 41%')).toBeVisible()
})

it('locks a subscriber after 7 days offline', async () => {
  const phone = await openPhone({
    subscription: 'active',
    isAirplaneMode: true,
  })
  await phone.openTab('Settings')
  await expect(phone.getText('Paid until')).toBeVisible()

  await phone.page.clock.setSystemTime(Date.now() + CACHE_LIFETIME_MS)
  await phone.restartApp()

  await phone.openTab('Settings')
  await expect(phone.getText('Full Access needs a check')).toBeVisible()
})
