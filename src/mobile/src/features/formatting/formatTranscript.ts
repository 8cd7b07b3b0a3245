import { applyVocabulary, type VocabularyTerm } from './applyVocabulary'
import { cleanTranscript } from './cleanTranscript'
import { applyCommands } from './commands/applyCommands'
import { findIntendedCommands } from './commands/findIntendedCommands'
import { getLanguageRules } from './languages/getLanguageRules'
import type { Command } from './languages/types'
import { removeFillers } from './removeFillers'
import { joinTokens, tokenizeCompoundWords } from './tokens'
import { markTermWords } from './vocabulary/markTermWords'

export interface FormattingSettings {
  spokenPunctuation: boolean
  spokenLineBreaks: boolean
  fillerRemoval: boolean
}

export interface FormattingOptions extends FormattingSettings {
  /** The transcript's ISO 639-1 code. With `auto`, only cleanup and vocabulary apply. */
  language: string
  terms: readonly VocabularyTerm[]
  /** Set for a search box, where "period" and "new line" are search terms. */
  isQuery?: boolean
}

export const DEFAULT_FORMATTING_SETTINGS: FormattingSettings = {
  spokenPunctuation: true,
  spokenLineBreaks: true,
  fillerRemoval: true,
}

/** Spanish "punto y aparte" writes a mark and a line break, so it needs both settings. */
function isCommandEnabled(
  { kind, symbol }: Command,
  settings: FormattingSettings
): boolean {
  return (
    (settings.spokenPunctuation || kind === 'lineBreak') &&
    (settings.spokenLineBreaks || !symbol.includes('\n'))
  )
}

function applyLanguageRules(text: string, options: FormattingOptions): string {
  const rules = getLanguageRules(options.language)
  if (!rules) return text

  const spokenTokens = tokenizeCompoundWords(text)
  markTermWords(spokenTokens, options.terms)
  const tokens = options.fillerRemoval
    ? removeFillers(spokenTokens, rules)
    : spokenTokens
  const matches = findIntendedCommands(
    tokens,
    rules,
    options.isQuery ?? false
  ).filter(({ command }) => isCommandEnabled(command, options))
  return joinTokens(applyCommands(tokens, matches, rules))
}

/** Turns a speech engine's output into the text that the user meant to write. */
export function formatTranscript(
  transcript: string,
  options: FormattingOptions
): string {
  const text = applyLanguageRules(cleanTranscript(transcript), options)
  return applyVocabulary(text, options.terms)
}
