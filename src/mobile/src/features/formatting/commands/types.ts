import type { Command, LanguageRules } from '../languages/types'
import type { Token } from '../tokens'

export interface CommandMatch {
  command: Command
  startIndex: number
  /** The index of the first token after the command's words. */
  endIndex: number
}

export interface CommandContext extends CommandMatch {
  tokens: Token[]
  rules: LanguageRules
  previousMatch: CommandMatch | undefined
  nextMatch: CommandMatch | undefined
}

/**
 * How strongly the context shows that a command's words are literal. They are a command:
 * - `weak`: at a clause boundary, or if the transcript has other spoken punctuation.
 * - `possible`: at a clause boundary.
 * - `probable`: at a clause boundary, if the transcript also has other spoken punctuation.
 */
export type LiteralEvidence =
  'none' | 'weak' | 'possible' | 'probable' | 'certain'
