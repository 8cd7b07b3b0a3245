import { ContextExceededError } from '@/services/Refiner'

/** Records its prompts, and refuses those longer than `maxPromptLength`. */
export function createFakeRefiner({
  respond = () => 'A summary.',
  maxPromptLength = Infinity,
}: { respond?(prompt: string): string; maxPromptLength?: number } = {}) {
  const prompts: string[] = []
  return {
    prompts,
    isAvailable: async () => true,
    getContextTokenCount: async () => 4096,
    async generateText(_instructions: string, prompt: string) {
      if (prompt.length > maxPromptLength)
        throw new ContextExceededError(prompt.length)
      prompts.push(prompt)
      return respond(prompt)
    },
  }
}
