import { concatenateSamples } from '@/features/speech/concatenateSamples'
import type { AudioSource } from '@/features/speech/types'
import type { FileStore } from '@/services/FileStore'
import { createSerialQueue } from '@/utils/createSerialQueue'

const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT

/**
 * Raw 16-bit PCM. It has no header to finalize, so it is valid whenever the process dies.
 * Operations run in call order.
 */
export interface RecordingFile extends AudioSource {
  /** The samples that are on disk. */
  getSampleCount(): number
  /** After a failed write every append rejects, so the audio never has a gap. */
  appendSamples(samples: Int16Array): Promise<void>
  /** No effect when the file is no longer than `sampleCount`. */
  truncate(sampleCount: number): Promise<void>
  delete(): Promise<void>
}

/** Continues the file at `path`. A missing file is created by the first append. */
export async function openRecordingFile(
  fileStore: FileStore,
  path: string
): Promise<RecordingFile> {
  const byteCount = (await fileStore.getFileSize(path)) ?? 0
  let sampleCount = Math.floor(byteCount / BYTES_PER_SAMPLE)
  // An odd byte count from an interrupted write would misalign every later sample.
  if (byteCount % BYTES_PER_SAMPLE !== 0) {
    await fileStore.truncateFile(path, sampleCount * BYTES_PER_SAMPLE)
  }

  const enqueue = createSerialQueue()
  const pendingChunks: Int16Array[] = []
  let writeError: unknown = null

  // One write takes everything that is pending, so a slow disk builds no backlog.
  async function writePendingChunks(): Promise<void> {
    const samples = concatenateSamples(pendingChunks.splice(0))
    if (writeError) throw writeError
    if (samples.length === 0) return
    try {
      await fileStore.appendBytes(path, new Uint8Array(samples.buffer))
      sampleCount += samples.length
    } catch (error) {
      writeError = error
      throw error
    }
  }

  return {
    getSampleCount: () => sampleCount,
    appendSamples(samples) {
      pendingChunks.push(samples)
      return enqueue(writePendingChunks)
    },
    readSamples: (startSample, endSample) =>
      enqueue(async () => {
        const bytes = await fileStore.readBytes(
          path,
          startSample * BYTES_PER_SAMPLE,
          (endSample - startSample) * BYTES_PER_SAMPLE
        )
        // The copy aligns the bytes and gives the samples a buffer of their own.
        return new Int16Array(new Uint8Array(bytes).buffer)
      }),
    truncate: (keptSampleCount) =>
      enqueue(async () => {
        if (keptSampleCount >= sampleCount) return
        await fileStore.truncateFile(path, keptSampleCount * BYTES_PER_SAMPLE)
        sampleCount = keptSampleCount
      }),
    delete: () =>
      enqueue(async () => {
        await fileStore.deleteFile(path)
        sampleCount = 0
      }),
  }
}
