import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { expect, it, vi } from 'vitest'
import { StorageFullError } from '@/services/FileStore'
import { nodeCipher } from '../../../dev/node/nodeCipher'
import { cancelInPhase } from '../../../test/backup/cancelInPhase'
import {
  createBackupFixture,
  exportRecords,
  PASSWORD,
} from '../../../test/backup/createBackupFixture'
import { decryptFile } from '../../../test/backup/referenceFormat'
import { createFakeFileStore } from '../../../test/createFakeFileStore'
import { createDictation } from '../../../test/dictation/createDictation'
import { createMeeting } from '../../../test/meetings/createMeeting'
import { createTerm } from '../../../test/vocabulary/createTerm'
import { BackupError } from './BackupError'
import { MAX_FILE_BYTES } from './file/header'

async function exportHeader() {
  return JSON.parse((await exportRecords()).toString().split('\n')[0])
}

it('starts the file with the four header fields', async () => {
  expect(await exportHeader()).toEqual({
    formatVersion: 1,
    salt: expect.stringMatching(/^[\w+/]{22}==$/),
    iv: expect.stringMatching(/^[\w+/]{16}$/),
    kdfIterations: 210_000,
  })
})

it('uses a fresh salt and iv for each file', async () => {
  const [first, second] = [await exportHeader(), await exportHeader()]

  expect(first.salt).not.toBe(second.salt)
  expect(first.iv).not.toBe(second.iv)
})

it('writes a file that plain node:crypto decrypts to JSON', async () => {
  const terms = [createTerm()]

  const bytes = await exportRecords({ terms })

  expect(decryptFile(bytes, PASSWORD)).toEqual([
    { createdAt: expect.any(String), appearance: DEFAULT_APPEARANCE },
    { terms },
  ])
})

it('leaves out the path of a meeting’s audio', async () => {
  const meetings = [createMeeting({ audioPath: 'meetings/a.pcm' })]

  const [, batch] = decryptFile(await exportRecords({ meetings }), PASSWORD)

  expect(batch.meetings[0]).not.toHaveProperty('audioPath')
})

it('leaves out unfinished recordings that have no text', async () => {
  const bytes = await exportRecords({
    dictations: [createDictation({ status: 'unfinished', text: '' })],
    meetings: [createMeeting({ status: 'processing', segments: [] })],
  })

  const [, ...batches] = decryptFile(bytes, PASSWORD)
  expect(batches).toEqual([])
})

it.each([
  ['canceled', 'canceled'],
  ['failed', 'authenticationFailed'],
] as const)(
  'shares nothing after a %s biometric check',
  async (result, code) => {
    const phone = await createBackupFixture()
    phone.biometrics.result = result

    await expect(phone.exportBytes()).rejects.toThrow(new BackupError(code))
    expect(phone.shareSheet.sharedBytes).toBeNull()
  }
)

it('exports from a phone with no screen lock', async () => {
  const phone = await createBackupFixture()
  phone.biometrics.result = 'noScreenLock'

  expect(await phone.exportBytes()).not.toBeNull()
})

it('does not report success when the share sheet is dismissed', async () => {
  const phone = await createBackupFixture()
  phone.shareSheet.isDismissed = true

  await expect(phone.exportBytes()).rejects.toThrow(new BackupError('canceled'))
})

it('deletes the partial file after a cancellation', async () => {
  const phone = await createBackupFixture()

  const result = phone.exportBytes({ reportProgress: cancelInPhase('writing') })

  await expect(result).rejects.toThrow(new BackupError('canceled'))
  expect(phone.listPaths()).toEqual([])
})

it('deletes the file that a killed process left', async () => {
  const fileStore = createFakeFileStore()
  await fileStore.appendBytes('backup/partial.orbquill', new Uint8Array(1))

  await createBackupFixture({}, { fileStore })

  await vi.waitFor(() => expect(fileStore.listPaths()).toEqual([]))
})

it('names a full disk as the cause of a failure', async () => {
  const fileStore = Object.assign(createFakeFileStore(), { isFull: true })
  const phone = await createBackupFixture({}, { fileStore })

  await expect(phone.exportBytes()).rejects.toThrow(StorageFullError)
})

it('refuses to export a record that a restore would refuse', async () => {
  const dictations = [createDictation({ durationSec: -1 })]

  await expect(exportRecords({ dictations })).rejects.toThrow('durationSec')
})

it('refuses to export a file that is too large to restore', async () => {
  const createEncryptor = async () => ({
    encryptChunk: async () => new Uint8Array(MAX_FILE_BYTES),
    computeAuthTag: async () => new Uint8Array(),
  })
  const phone = await createBackupFixture(
    {},
    { cipher: { ...nodeCipher, createEncryptor } }
  )

  await expect(phone.exportBytes()).rejects.toThrow(
    new BackupError('exportTooLarge')
  )
})
