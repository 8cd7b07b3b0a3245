import { join } from 'node:path'
import type { Meeting } from '@/features/meetings/meetingSchema'
import { createMeetingInsertStatement } from '@/features/meetings/storage/meetingRows'
import { openNodeDatabase } from '../../src/mobile/dev/node/openNodeDatabase'
import type { Phone } from './openPhone'

/** Writes to the phone's database while the app is closed, and ends on Home. */
export async function seedMeetings(phone: Phone, meetings: Meeting[]) {
  await phone.app.getByRole('tab').first().waitFor()
  await phone.page.getByRole('button', { name: 'Force quit' }).click()
  const database = openNodeDatabase(
    join(phone.dataDirectory, 'orbquill.sqlite')
  )
  await database.execute('PRAGMA busy_timeout = 10000')
  await database.executeTransaction(meetings.map(createMeetingInsertStatement))
  database.close()
  await phone.page.getByRole('button', { name: 'Open Orbquill' }).click()
}
