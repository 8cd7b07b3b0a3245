import { randomUUID } from 'node:crypto'
import { mkdirSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'
import { inject } from 'vitest'
import { getFilePath } from '@/features/downloads/localFiles'
import { getCannedToken } from '../../src/backend/dev/cannedReceipts'
import { verifyCannedToken } from '../../src/backend/dev/verifyCannedToken'
import { PHONE_STORAGE_KEY } from '../../src/mobile/dev/phone/phoneState'
import type { PhoneState } from '../../src/mobile/dev/phone/phoneState'
import { insertRecords } from '../../src/mobile/dev/sampleData/insertRecords'
import type { Records } from '../../src/mobile/dev/sampleData/insertRecords'
import { createTestDatabase } from '../../src/mobile/test/createTestDatabase'
import type { Installations } from './installations'

export interface PhoneSeed extends Partial<PhoneState> {
  /** The state of the app's persisted stores, by key. */
  settings?: Record<string, object>
  /** What is on the phone without a download. */
  installed?: (keyof Installations)[]
  records?: Records
}

/** Links the cached files, and returns the setting that lists them as installed. */
function seedInstallation(dataDirectory: string, name: keyof Installations) {
  const { rootDirectory, entry, files } = inject('installations')[name]
  const directory = join(dataDirectory, rootDirectory, entry.id)
  mkdirSync(directory, { recursive: true })
  for (const file of files)
    symlinkSync(file.cachePath, getFilePath(directory, file))
  return [`${rootDirectory}.installState`, { installedEntries: [entry] }]
}

async function seedDatabase(dataDirectory: string, records: Records) {
  mkdirSync(dataDirectory, { recursive: true })
  const database = await createTestDatabase(
    join(dataDirectory, 'orbquill.sqlite')
  )
  await insertRecords(database, records)
  database.close()
}

async function createCachedSubscription() {
  return {
    entitlement: await verifyCannedToken(getCannedToken('active', 'yearly')),
    lastCheckedAt: Date.now(),
  }
}

/** Writes a new phone's data directory, and returns the browser storage that goes with it. */
export async function seedPhone({
  settings,
  installed = [],
  records,
  ...phoneState
}: PhoneSeed) {
  const state = {
    phoneId: randomUUID(),
    isKeyboardEnabled: true,
    permissions: {
      microphone: 'granted',
      notifications: 'granted',
      location: 'requestable',
    },
    ...phoneState,
  }
  const dataDirectory = join(inject('outputDirectory'), 'phones', state.phoneId)
  if (records) await seedDatabase(dataDirectory, records)
  const allSettings = {
    onboarding: { isCompleted: true },
    ...(state.subscription === 'active' && {
      subscription: await createCachedSubscription(),
    }),
    ...Object.fromEntries(
      installed.map((name) => seedInstallation(dataDirectory, name))
    ),
    ...settings,
  }
  const localStorage = [
    { name: PHONE_STORAGE_KEY, value: JSON.stringify({ state, version: 0 }) },
    ...Object.entries(allSettings).map(([key, value]) => ({
      name: `settings/${key}`,
      value: JSON.stringify({ state: value, version: 1 }),
    })),
  ]
  return { phoneId: state.phoneId, dataDirectory, localStorage }
}
