/** What fits into Whisper's largest reduced context, with silence after it. */
export const MAX_RECOGNITION_SEC = 22.5

export type ModelFamily = 'whisper' | 'parakeet'

export interface SampleRange {
  startSample: number
  endSample: number
}

export interface RecognitionOptions {
  /** An ISO 639-1 code, or `auto`. */
  language: string
}

export interface Recognition {
  text: string
  /** The requested or detected language; null when the model does not report one. */
  language: string | null
}

export interface SpeechRecognizer {
  /** One call at a time, with at most `MAX_RECOGNITION_SEC` of samples. */
  transcribe(
    samples: Int16Array,
    options: RecognitionOptions
  ): Promise<Recognition>
  release(): Promise<void>
}

/** Takes one call at a time, and keeps no state between calls. */
export interface VoiceDetector {
  /** Errs toward speech, so that no soft word is cut off. */
  detectSpeech(samples: Int16Array): Promise<SampleRange[]>
  /** Errs toward noise: false for most coughs, cries and barks. */
  hasClearSpeech(samples: Int16Array): Promise<boolean>
  release(): Promise<void>
}

/** Paths are absolute. */
export interface Transcriber {
  loadRecognizer(path: string, family: ModelFamily): Promise<SpeechRecognizer>
  loadVoiceDetector(path: string): Promise<VoiceDetector>
}
