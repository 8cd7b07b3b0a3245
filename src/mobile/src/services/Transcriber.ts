export type ModelFamily = 'whisper' | 'parakeet'

export interface SampleRange {
  startSample: number
  endSample: number
}

export interface SpeechRecognizer {
  /** One call at a time. `language` is an ISO 639-1 code, or `auto`. */
  transcribe(
    samples: Int16Array,
    options: { language: string }
  ): Promise<string>
  release(): Promise<void>
}

export interface VoiceDetector {
  detectSpeech(samples: Int16Array): Promise<SampleRange[]>
  release(): Promise<void>
}

/** Paths are absolute. */
export interface Transcriber {
  loadRecognizer(path: string, family: ModelFamily): Promise<SpeechRecognizer>
  loadVoiceDetector(path: string): Promise<VoiceDetector>
}
