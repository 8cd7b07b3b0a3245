import type { ModelFamily } from '@/services/Transcriber'

/** An installed model. Paths are relative to the data directory. */
export interface ModelFiles {
  modelId: string
  family: ModelFamily
  modelPath: string
  voiceDetectorPath: string
}

/** A recording, which may still be growing. */
export interface AudioSource {
  readSamples(startSample: number, endSample: number): Promise<Int16Array>
}

export interface TranscriptSegment {
  text: string
  startSec: number
  endSec: number
}

export interface Transcript {
  /** The segments joined, before formatting and vocabulary. Empty when no speech was heard. */
  text: string
  segments: TranscriptSegment[]
  /** The requested language, or the detected one for `auto`. */
  language: string
}

export interface TranscriptionProgress extends Transcript {
  /** The samples before this index are decoded; a later transcription may start here. */
  decodedSampleCount: number
}

export type TranscriptionPriority = 'interactive' | 'batch'

export interface TranscriptionOptions {
  model: ModelFiles
  /** An ISO 639-1 code, or `auto`. */
  language: string
  source: AudioSource
  /** Default: 0. */
  startSample?: number
  /**
   * Default: `interactive`. A `batch` transcription, such as a meeting, decodes only
   * full-length segments, and waits while an interactive one is open.
   */
  priority?: TranscriptionPriority
  onProgress(progress: TranscriptionProgress): void
}

export interface Transcription {
  /** Reports that `source` now holds `sampleCount` samples. */
  advance(sampleCount: number): void
  /**
   * Transcribes up to `sampleCount`. It may be below the last `advance`: audio past
   * it never reaches the text. Rejects with `ModelLoadError` or an engine error.
   */
  finish(sampleCount: number): Promise<Transcript>
  /** Stops reading `source` and reporting progress. `finish` rejects with `TranscriptionCanceledError`. */
  cancel(): void
}

export interface SpeechPipeline {
  /** Returns at once; audio waits in `source` while the model loads. */
  startTranscription(options: TranscriptionOptions): Transcription
  /** Loads a model that is likely to be used soon. Never rejects. */
  preloadModel(model: ModelFiles): Promise<void>
}

export class ModelLoadError extends Error {
  override name = 'ModelLoadError'
}

export class TranscriptionCanceledError extends Error {
  override name = 'TranscriptionCanceledError'
}
