import { TurboModuleRegistry } from 'react-native'
import type { TurboModule } from 'react-native'

/** The system's on-device language model. Android reports it unavailable. */
export interface Spec extends TurboModule {
  /** `language` is an ISO 639-1 code. */
  isAvailable(language: string): Promise<boolean>
  /** The tokens that instructions, prompt and response share. */
  getContextTokenCount(): Promise<number>
  /** Runs in a new session. Rejects with the code `contextExceeded`, `unavailable` or `failed`. */
  generateText(instructions: string, prompt: string): Promise<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('OrbquillRefiner')
