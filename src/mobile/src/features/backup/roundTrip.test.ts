import { readFileSync } from 'node:fs'
import { expect, it } from 'vitest'
import {
  createBackupFixture,
  exportRecords,
} from '../../../test/backup/createBackupFixture'
import version1 from '../../../test/backup/version1.json'
import { createDictation } from '../../../test/dictation/createDictation'
import { createMeeting } from '../../../test/meetings/createMeeting'
import { BATCH_SIZES } from './storage/batchSizes'

async function restoreToNewPhone(bytes: Uint8Array, password?: string) {
  const phone = await createBackupFixture()
  await phone.restoreBytes(bytes, { password })
  return {
    ...(await phone.readRecords()),
    appearance: phone.appearanceStore.getState(),
  }
}

// Users keep files like this one, so it is never regenerated.
it('restores a version 1 file', async () => {
  const bytes = readFileSync(
    `${import.meta.dirname}/../../../test/backup/version1.orbquill`
  )

  expect(await restoreToNewPhone(bytes)).toEqual(version1)
})

it('restores records that span several batches and file chunks', async () => {
  const source = await createBackupFixture({
    dictations: Array.from({ length: 2 * BATCH_SIZES.dictations + 1 }, () =>
      createDictation({ text: 'é🙂'.repeat(500) })
    ),
    meetings: Array.from({ length: 2 * BATCH_SIZES.meetings }, () =>
      createMeeting()
    ),
  })

  const records = await restoreToNewPhone(await source.exportBytes())

  expect(records).toMatchObject(await source.readRecords())
})

it('keeps text that looks like JSON or SQL', async () => {
  const text = `"]\n]\r\n,{\\u0041}\u2028'); DROP TABLE terms; -- ? 北京`
  const dictations = [createDictation({ text })]

  const records = await restoreToNewPhone(await exportRecords({ dictations }))

  expect(records.dictations).toEqual(dictations)
})

it('restores the text of an unfinished dictation as a finished one', async () => {
  const dictation = createDictation({
    status: 'unfinished',
    audioPath: 'dictations/a.pcm',
  })

  const records = await restoreToNewPhone(
    await exportRecords({ dictations: [dictation] })
  )

  expect(records.dictations).toEqual([
    { ...dictation, status: 'done', audioPath: null },
  ])
})

it('accepts a password whose accents are composed differently', async () => {
  const source = await createBackupFixture({ dictations: [createDictation()] })
  const bytes = await source.exportBytes({
    password: 'crème brûlée'.normalize('NFD'),
  })

  const records = await restoreToNewPhone(
    bytes,
    'crème brûlée'.normalize('NFC')
  )

  expect(records.dictations).toHaveLength(1)
})

it('restores a file that gained a byte order mark and a trailing newline', async () => {
  const dictations = [createDictation()]
  const bytes = await exportRecords({ dictations })

  const records = await restoreToNewPhone(
    Buffer.concat([Buffer.from('\uFEFF'), bytes, Buffer.from('\r\n')])
  )

  expect(records.dictations).toEqual(dictations)
})
