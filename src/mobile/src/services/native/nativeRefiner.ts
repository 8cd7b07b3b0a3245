import NativeRefiner from '../../../specs/NativeOrbquillRefiner'
import { ContextExceededError } from '../Refiner'
import type { Refiner } from '../Refiner'

export const nativeRefiner: Refiner = {
  isAvailable: (language) => NativeRefiner.isAvailable(language),
  getContextTokenCount: () => NativeRefiner.getContextTokenCount(),
  async generateText(instructions, prompt) {
    try {
      return await NativeRefiner.generateText(instructions, prompt)
    } catch (error) {
      const { code } = error as { code?: string }
      throw code === 'contextExceeded'
        ? new ContextExceededError(prompt.length)
        : error
    }
  },
}
