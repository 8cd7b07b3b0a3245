/** The system's on-device language model. */
export interface Refiner {
  /** `language` is an ISO 639-1 code. */
  isAvailable(language: string): Promise<boolean>
  /** The tokens that instructions, prompt and response share. */
  getContextTokenCount(): Promise<number>
  /** Remembers no earlier call. Rejects with `ContextExceededError` when `prompt` is too long. */
  generateText(instructions: string, prompt: string): Promise<string>
}

export class ContextExceededError extends Error {
  override name = 'ContextExceededError'

  constructor(promptLength: number) {
    super(`prompt of ${promptLength} characters exceeds the context window`)
  }
}
