import type { Refiner } from '@/services/Refiner'
import { phoneStore } from '../phone/phoneStore'

const RESPONSE_DELAY_MS = 600

/** Has no language model: it answers with the first line of the prompt. */
export const previewRefiner: Refiner = {
  isAvailable: async (language) =>
    phoneStore.getState().platform === 'ios' && language === 'en',
  getContextTokenCount: async () => 4096,
  async generateText(_instructions, prompt) {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS))
    return prompt.split('\n')[0]
  },
}
