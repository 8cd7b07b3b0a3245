import { computeLevel } from '@/features/audio/computeLevel'
import type { RecordingFile } from '@/features/audio/openRecordingFile'
import type { AudioCapture } from '@/features/audio/types'
import { SAMPLE_RATE } from '@/services/Microphone'

interface WriterListener {
  /** The file now holds `recordedSec` whole seconds. */
  onWritten(recordedSec: number): void
  onWriteError(error: unknown): void
  onInterruption(): void
}

export interface AudioWriter {
  getLevel(): number
  /** Resolves when the file ends at `stoppedAtMs`. */
  close(stoppedAtMs: number): Promise<void>
}

/** Streams the microphone to the end of `file`, from now on. Needs a lease and a free gate. */
export function openAudioWriter(
  audioCapture: AudioCapture,
  file: RecordingFile,
  { onWritten, onWriteError, onInterruption }: WriterListener
): AudioWriter {
  const initialSampleCount = file.getSampleCount()
  let level = 0
  const gate = audioCapture.openGate({
    startedAtMs: Date.now(),
    onInterruption,
    onSamples(samples) {
      level = computeLevel(samples)
      file
        .appendSamples(samples)
        .then(
          () => onWritten(Math.floor(file.getSampleCount() / SAMPLE_RATE)),
          onWriteError
        )
    },
  })

  return {
    getLevel: () => level,
    async close(stoppedAtMs) {
      await file.truncate(initialSampleCount + (await gate.close(stoppedAtMs)))
    },
  }
}
