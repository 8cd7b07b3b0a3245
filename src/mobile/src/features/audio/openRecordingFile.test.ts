import { expect, it, vi } from 'vitest'
import { StorageFullError } from '@/services/FileStore'
import { createFakeFileStore } from '../../../test/createFakeFileStore'
import { openRecordingFile } from './openRecordingFile'

const PATH = 'recordings/test.pcm'

async function createFile(...samples: number[]) {
  const fileStore = createFakeFileStore()
  const file = await openRecordingFile(fileStore, PATH)
  await file.appendSamples(Int16Array.from(samples))
  return { fileStore, file }
}

it('reads a range of samples', async () => {
  const { file } = await createFile(1, -2, 300, 4)

  expect(await file.readSamples(1, 3)).toEqual(Int16Array.of(-2, 300))
})

it('drops half a sample before it continues a file', async () => {
  const { fileStore } = await createFile(1, 2)
  await fileStore.appendBytes(PATH, Uint8Array.of(9))

  const file = await openRecordingFile(fileStore, PATH)
  await file.appendSamples(Int16Array.of(3))

  expect(await file.readSamples(0, file.getSampleCount())).toEqual(
    Int16Array.of(1, 2, 3)
  )
})

it('joins waiting appends into one write', async () => {
  const { fileStore, file } = await createFile()
  const appendBytes = vi.spyOn(fileStore, 'appendBytes')

  await Promise.all(
    [1, 2].map((sample) => file.appendSamples(Int16Array.of(sample)))
  )

  expect(appendBytes.mock.calls).toEqual([[PATH, Uint8Array.of(1, 0, 2, 0)]])
})

it('writes nothing after a failed write', async () => {
  const { fileStore, file } = await createFile(1)
  fileStore.isFull = true
  await expect(file.appendSamples(Int16Array.of(2))).rejects.toThrow(
    StorageFullError
  )
  fileStore.isFull = false

  await expect(file.appendSamples(Int16Array.of(3))).rejects.toThrow(
    StorageFullError
  )

  expect(await fileStore.getFileSize(PATH)).toBe(2)
})

it('truncates after the appends that came first', async () => {
  const { fileStore, file } = await createFile(1)

  void file.appendSamples(Int16Array.of(2, 3))
  await file.truncate(2)

  expect(fileStore.getBytes(PATH)).toEqual(Uint8Array.of(1, 0, 2, 0))
})
