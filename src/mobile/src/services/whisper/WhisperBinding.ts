export interface EngineOptions {
  maxThreads: number
  language?: string
  temperatureInc?: number
  beamSize?: number
  bestOf?: number
  /** This option and those below come from the patches to both bindings. */
  audioCtx?: number
  maxTokens?: number
  noTimestamps?: boolean
}

export interface EngineResult {
  result: string
  language?: string
}

export interface EngineContext {
  /** `pcm` is signed 16-bit, 16 kHz, mono. */
  transcribeData(
    pcm: ArrayBuffer,
    options: EngineOptions
  ): { promise: Promise<EngineResult> }
  release(): Promise<void>
}

export interface VadOptions {
  threshold: number
  minSpeechDurationMs: number
  minSilenceDurationMs: number
  speechPadMs: number
}

export interface VadContext {
  /** `t0` and `t1` are centiseconds. */
  detectSpeechData(
    pcm: ArrayBuffer,
    options: VadOptions
  ): Promise<{ t0: number; t1: number }[]>
  release(): Promise<void>
}

export interface ContextOptions {
  filePath: string
  /** iOS refuses GPU work in the background, and the engine then aborts the process. */
  useGpu: false
}

/** The API that whisper.rn and its Node counterpart have in common. */
export interface WhisperBinding {
  initWhisper(
    options: ContextOptions & { useFlashAttn: boolean; useCoreMLIos: false }
  ): Promise<EngineContext>
  initParakeet(options: ContextOptions): Promise<EngineContext>
  initWhisperVad(
    options: ContextOptions & { nThreads: number }
  ): Promise<VadContext>
}

/** The engine reads a whole buffer, and `samples` may view only a part of one. */
export function copyToPcmBuffer(samples: Int16Array): ArrayBuffer {
  return samples.slice().buffer
}
