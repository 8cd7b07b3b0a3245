export type CapturePurpose =
  'dictation' | 'keyboardMode' | 'meeting' | 'voicePreview'

/** `stalled`: no samples arrived for 2 s. */
export type CaptureLossReason = 'interrupted' | 'stalled'

export interface CaptureLeaseOptions {
  purpose: CapturePurpose
  /** Capture ended and its one restart failed. The lease is released and the gate is closed. */
  onLost?(reason: CaptureLossReason): void
  /** The user tapped the action of the notification that names this purpose. */
  onStopRequested(): void
  /** A buffer arrived. It carries no audio, so it can drive a heartbeat. */
  onBufferArrived?(): void
}

export interface CaptureLease {
  /** The last release closes the microphone and zeroes the ring buffer. */
  release(): Promise<void>
}

export interface AudioGateOptions {
  /** Unix milliseconds. Earlier samples never pass. */
  startedAtMs: number
  onSamples(samples: Int16Array): void
  /** Capture was interrupted or stalled, whether or not it restarts. The gate is closed. */
  onInterruption(): void
}

export interface AudioGate {
  /**
   * Waits for the samples up to `stoppedAtMs`, and resolves with how many of the passed
   * samples precede it. After a late stop, the caller discards the excess.
   */
  close(stoppedAtMs: number): Promise<number>
}

/** The one open microphone, shared by Home, Keyboard Mode and meetings. */
export interface AudioCapture {
  /** The first lease opens the microphone. The caller has obtained the permission. */
  acquireLease(options: CaptureLeaseOptions): Promise<CaptureLease>
  /** The only access to samples. Needs a lease; throws while another gate is open. */
  openGate(options: AudioGateOptions): AudioGate
  isGateOpen(): boolean
}
