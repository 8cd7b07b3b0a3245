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
  /** One call at a time. */
  transcribe(
    samples: Int16Array,
    options: RecognitionOptions
  ): Promise<Recognition>
  release(): Promise<void>
}

export interface VoiceDetector {
  /** One call at a time. Keeps no state between calls. */
  detectSpeech(samples: Int16Array): Promise<SampleRange[]>
  release(): Promise<void>
}

/** Paths are absolute. */
export interface Transcriber {
  loadRecognizer(path: string, family: ModelFamily): Promise<SpeechRecognizer>
  loadVoiceDetector(path: string): Promise<VoiceDetector>
}
