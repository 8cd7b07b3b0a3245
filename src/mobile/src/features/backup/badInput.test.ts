import { DEFAULT_APPEARANCE } from '@orbquill/contracts/appearance'
import { describe, expect, it } from 'vitest'
import {
  createBackupFixture,
  exportRecords,
  ignoreProgress,
  PASSWORD,
} from '../../../test/backup/createBackupFixture'
import { encryptFile } from '../../../test/backup/referenceFormat'
import { createDictation } from '../../../test/dictation/createDictation'
import { createMeeting } from '../../../test/meetings/createMeeting'
import { createPlace } from '../../../test/places/createPlace'
import { BackupError } from './BackupError'
import type { BackupErrorCode } from './BackupError'
import { MAX_FILE_BYTES } from './file/header'

const validBytes = await exportRecords({ dictations: [createDictation()] })

function replaceText(pattern: string | RegExp, replacement: string) {
  const text = validBytes.toString('latin1').replace(pattern, replacement)
  return Buffer.from(text, 'latin1')
}

function encryptBatches(...batches: object[]) {
  const metadata = {
    createdAt: '2027-01-06T09:32:00.000Z',
    appearance: DEFAULT_APPEARANCE,
  }
  return encryptFile([metadata, ...batches], PASSWORD)
}

describe('before the password', () => {
  it.each<[string, BackupErrorCode, Uint8Array]>([
    ['no bytes', 'emptyFile', new Uint8Array()],
    ['a PDF', 'foreignFile', Buffer.from('%PDF-1.7\n1 0 obj')],
    ['other JSON', 'foreignFile', Buffer.from('{"formatVersion":2}\n{"a":1}')],
    ['half a header', 'truncatedFile', validBytes.subarray(0, 40)],
    ['a missing last byte', 'truncatedFile', validBytes.subarray(0, -1)],
    ['a malformed header', 'damagedFile', replaceText('"iv"', 'iv')],
    ['a short salt', 'damagedFile', replaceText(/"salt":".{4}/, '"salt":"')],
    ['version 2', 'newerVersion', replaceText(':1,', ':2,')],
    [
      'a billion iterations',
      'invalidIterations',
      replaceText(':210000', ':1e9'),
    ],
    ['zero iterations', 'invalidIterations', replaceText(':210000', ':0')],
  ])('refuses %s as %s', async (_name, code, bytes) => {
    const phone = await createBackupFixture()

    await expect(phone.pickBytes(bytes)).rejects.toThrow(new BackupError(code))
  })

  it('refuses a file over the size limit', async () => {
    const phone = await createBackupFixture()

    await expect(
      phone.pickBytes(new Uint8Array(MAX_FILE_BYTES + 1))
    ).rejects.toThrow(new BackupError('oversizedFile'))
  })

  it('names a file that the picker cannot copy', async () => {
    const { backups, documentPicker } = await createBackupFixture()
    documentPicker.pickDocument = () => Promise.reject(new Error('offline'))

    await expect(backups.pickBackup(ignoreProgress)).rejects.toThrow(
      new BackupError('unreadableFile')
    )
  })

  it.each([
    ['valid', validBytes],
    ['refused', Buffer.from('text')],
  ])('deletes its copy of a %s file', async (_name, bytes) => {
    const phone = await createBackupFixture()

    await Promise.allSettled([phone.pickBytes(bytes)])

    expect(phone.listPaths()).toEqual([])
  })
})

describe('after the password', () => {
  it('refuses a wrong password', async () => {
    const phone = await createBackupFixture()

    await expect(
      phone.restoreBytes(validBytes, { password: `${PASSWORD} ` })
    ).rejects.toThrow(new BackupError('wrongPassword'))
  })

  it('tells a flipped bit from a wrong password', async () => {
    const phone = await createBackupFixture()
    const bytes = Buffer.from(validBytes)
    bytes[bytes.length - 100] ^= 1

    await expect(phone.restoreBytes(bytes)).rejects.toThrow(
      new BackupError('damagedFile')
    )
  })

  it('authenticates the header', async () => {
    const phone = await createBackupFixture()

    await expect(
      phone.restoreBytes(replaceText('}', ',"extra":1}'))
    ).rejects.toThrow(new BackupError('damagedFile'))
  })

  it('withholds the contents after a failed biometric check', async () => {
    const phone = await createBackupFixture()
    const file = await phone.pickBytes(validBytes)
    phone.biometrics.result = 'failed'

    await expect(
      phone.backups.unlockBackup(file, PASSWORD, ignoreProgress)
    ).rejects.toThrow(new BackupError('authenticationFailed'))
  })

  it('restores nothing when the last record is invalid', async () => {
    const phone = await createBackupFixture()
    const bytes = encryptBatches(
      { dictations: [createDictation()] },
      { places: [createPlace({ radiusM: 1 })] }
    )

    await expect(phone.restoreBytes(bytes)).rejects.toThrow(
      new BackupError('invalidContents')
    )
    expect((await phone.readRecords()).dictations).toEqual([])
  })

  it('ignores a file path and a recording status', async () => {
    const phone = await createBackupFixture()
    const fields = {
      status: 'recording',
      audioPath: 'orbquill.sqlite',
    } as const

    await phone.restoreBytes(
      encryptBatches({
        dictations: [createDictation(fields)],
        meetings: [createMeeting(fields)],
      })
    )

    expect(await phone.readRecords()).toMatchObject({
      dictations: [{ status: 'done', audioPath: null }],
      meetings: [{ status: 'ready', audioPath: null }],
    })
  })

  it('drops an entitlement, a keyboard session and models', async () => {
    const phone = await createBackupFixture()
    const file = await phone.pickBytes(
      encryptBatches({
        entitlement: { active: true },
        keyboardSession: { on: true },
        models: [{ state: 'installed' }],
      })
    )

    const contents = await phone.backups.unlockBackup(
      file,
      PASSWORD,
      ignoreProgress
    )

    expect(JSON.stringify(contents)).not.toMatch(
      /entitlement|keyboardSession|models/
    )
  })

  it('clears the location of a dictation whose place is absent', async () => {
    const phone = await createBackupFixture()
    const dictation = createDictation({
      placeId: createPlace().id,
      lat: 1,
      lon: 2,
    })

    await phone.restoreBytes(encryptBatches({ dictations: [dictation] }))

    expect((await phone.readRecords()).dictations).toEqual([
      { ...dictation, placeId: null, lat: null, lon: null },
    ])
  })

  it('keeps the newest of the records that share an id', async () => {
    const phone = await createBackupFixture()
    const older = createDictation()
    const newer = {
      ...older,
      text: 'Newer',
      updatedAt: '2027-02-01T00:00:00.000Z',
    }

    await phone.restoreBytes(
      encryptBatches({ dictations: [older, newer, older] }),
      { mode: 'replace' }
    )

    expect((await phone.readRecords()).dictations).toEqual([newer])
  })
})
