import { join } from 'node:path'
import { openNodeDatabase } from '../../src/mobile/dev/node/openNodeDatabase'
import { insertRecords } from '../../src/mobile/dev/sampleData/insertRecords'
import type { Records } from '../../src/mobile/dev/sampleData/insertRecords'
import type { Phone } from './openPhone'

/** Writes to the phone's database while the app is closed, and ends on Home. */
export async function seedRecords(phone: Phone, records: Records) {
  await phone.app.getByRole('tab').first().waitFor()
  await phone.page.getByRole('button', { name: 'Force quit' }).click()
  const database = openNodeDatabase(
    join(phone.dataDirectory, 'orbquill.sqlite')
  )
  await database.execute('PRAGMA busy_timeout = 10000')
  await insertRecords(database, records)
  database.close()
  await phone.page.getByRole('button', { name: 'Open Orbquill' }).click()
}
