import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { it } from 'vitest'
import { createDictation } from '../src/mobile/test/dictation/createDictation'
import { expect, openPhone } from './support/openPhone'
import type { Phone } from './support/openPhone'

const PASSWORD = 'correct horse'
const VERSION_1_FILE = readFileSync('src/mobile/test/backup/version1.orbquill')

async function openBackup(dictationTexts: string[] = []) {
  const phone = await openPhone({
    subscription: 'active',
    records: {
      dictations: dictationTexts.map((text) => createDictation({ text })),
    },
  })
  await phone.openSetting('Backup')
  return phone
}

async function submitExport(
  phone: Phone,
  password: string,
  confirmation = password
) {
  await phone.app.getByLabel('Password', { exact: true }).fill(password)
  await phone.app.getByLabel('Confirm password').fill(confirmation)
  await phone.pressButton('Export backup')
}

async function exportFile(phone: Phone) {
  await submitExport(phone, PASSWORD)
  await phone.answerDialog('Match')
  const download = phone.page.waitForEvent('download')
  await phone.answerDialog('Save to Files')
  await expect(phone.getText('Backup exported')).toBeVisible()
  return readFileSync(await (await download).path())
}

async function pickFile(phone: Phone, buffer: Buffer) {
  const chooser = phone.page.waitForEvent('filechooser')
  await phone.app.getByRole('radio', { name: 'Restore' }).click()
  await phone.pressButton('Choose file')
  await (
    await chooser
  ).setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer })
}

async function submitPassword(phone: Phone, password: string) {
  await phone.app.getByLabel('Password', { exact: true }).fill(password)
  await phone.pressButton('Unlock backup')
}

it('Backup round trip', async () => {
  const texts = ['Buy oat milk.', 'Meet at the café.', 'Call the plumber.']
  const phone = await openBackup(texts)
  const file = await exportFile(phone)
  await phone.pressButton('Back')
  await phone.pressButton('Delete all data')
  await phone.answerDialog('Delete everything')
  await expect(phone.getText('Your data was deleted')).toBeVisible()
  await phone.pressButton('Backup')
  await pickFile(phone, file)

  await submitPassword(phone, 'wrong password')
  await expect(
    phone.getText('Password incorrect; it cannot be recovered')
  ).toBeVisible()

  await submitPassword(phone, PASSWORD)
  await phone.answerDialog('Match')
  await expect(phone.getText('3 dictations')).toBeVisible()
  await phone.pressButton('Restore backup')
  await phone.pressButton('Done')
  await phone.openTab('History')
  for (const text of texts) await expect(phone.getText(text)).toBeVisible()
  expect(existsSync(join(phone.dataDirectory, 'backup'))).toBe(false)
})

it('replaces the phone’s records after a confirmation', async () => {
  const phone = await openBackup(['Call the plumber.'])
  await pickFile(phone, VERSION_1_FILE)
  await submitPassword(phone, PASSWORD)
  await phone.answerDialog('Match')

  await phone.app.getByRole('radio', { name: 'Replace' }).click()
  await phone.pressButton('Restore backup')
  await phone.answerDialog('Replace')
  await phone.pressButton('Done')

  await phone.openTab('History')
  await expect(phone.getText('Launch planning')).toBeVisible()
  await expect(phone.getText('Call the plumber.')).toBeHidden()
})

it('shows the error of each password field', async () => {
  const phone = await openBackup()

  await submitExport(phone, 'short', 'different')

  await expect(phone.getText('Use at least 8 characters.')).toBeVisible()
  await expect(phone.getText('The passwords don’t match.')).toBeVisible()
})

it('refuses a truncated file before asking for its password', async () => {
  const phone = await openBackup()

  await pickFile(phone, VERSION_1_FILE.subarray(0, 500))

  await expect(phone.getText('This backup is incomplete')).toBeVisible()
})
