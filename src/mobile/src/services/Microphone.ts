export const SAMPLE_RATE = 16_000

export interface MicrophoneListener {
  /** Mono samples at `SAMPLE_RATE`, about 100 ms at a time. */
  onSamples(samples: Int16Array): void
  /** A call or another app took the input. No samples follow until capture restarts. */
  onInterruption(): void
}

export interface Microphone {
  start(listener: MicrophoneListener): Promise<void>
  stop(): Promise<void>
}
