import { getLanguageRules } from '@/features/formatting/languages/getLanguageRules'

const COMMON_SYMBOLS = ['.', ',', '?', '!', '\n', '\n\n']

export interface CommandExample {
  phrase: string
  /** Printable: a line break shows as a return arrow. */
  symbol: string
}

/** The most used spoken commands; empty for a language that has none. */
export function listCommandExamples(language: string): CommandExample[] {
  const commands = getLanguageRules(language)?.commands ?? []
  return COMMON_SYMBOLS.flatMap((symbol) => {
    const command = commands.find(
      (candidate) => candidate.symbol.replace(/[^\S\n]/g, '') === symbol
    )
    if (command === undefined) return []
    const [phrase] = command.phrases
    return { phrase, symbol: symbol.replaceAll('\n', '↵') }
  })
}
