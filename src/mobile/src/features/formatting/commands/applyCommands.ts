import type { Command, LanguageRules } from '../languages/types'
import { capitalizeWord, isTitleCase } from '../letterCase'
import { startsPhrase } from '../phraseMatching'
import { splitSeparator } from '../separators'
import { isSentenceStart, type Token } from '../tokens'
import { addInvertedMark } from './invertedMarks'
import type { CommandMatch } from './types'

/** What an engine writes for the pause around a command. */
const ENGINE_PUNCTUATION = / ?[.,;:!?…]| [-–—]/g
const ENGLISH_PRONOUN_I = /^i('|$)/

/** Consecutive commands, which share one separator: "period new line". */
interface CommandRun {
  commands: Command[]
  startIndex: number
  endIndex: number
}

function groupMatches(matches: CommandMatch[]): CommandRun[] {
  const runs: CommandRun[] = []
  for (const { command, startIndex, endIndex } of matches) {
    const lastRun = runs.at(-1)
    if (lastRun?.endIndex === startIndex) {
      lastRun.commands.push(command)
      lastRun.endIndex = endIndex
    } else {
      runs.push({ commands: [command], startIndex, endIndex })
    }
  }
  return runs
}

function isFollowedBySpace({ kind, symbol }: Command): boolean {
  return kind !== 'opening' && kind !== 'connector' && !symbol.endsWith('\n')
}

function joinSymbols(commands: Command[]): string {
  return commands
    .map(({ kind, symbol }, index) => {
      const hasSpace =
        kind === 'opening' &&
        (index === 0 || isFollowedBySpace(commands[index - 1]))
      return hasSpace ? ` ${symbol}` : symbol
    })
    .join('')
}

/** Everything between the word before `run` and the word after it. */
function buildSeparator(
  tokens: Token[],
  { commands, startIndex, endIndex }: CommandRun
): string {
  const before = splitSeparator(tokens[startIndex].separator)
  const after = splitSeparator(tokens[endIndex].separator)
  const firstKind = commands[0].kind
  const lastCommand = commands[commands.length - 1]
  const isLastWord = endIndex === tokens.length - 1

  // The engine's own marks stay where no spoken mark replaces them.
  const keepsMarkBefore =
    firstKind === 'lineBreak' ||
    (firstKind === 'opening' && commands[0].symbol !== '(')
  const keepsMarkAfter =
    commands.every(({ kind }) => kind === 'closing') && after.trailing !== ','
  const textBefore = keepsMarkBefore
    ? before.trailing
    : before.trailing.replace(ENGINE_PUNCTUATION, '')
  const textAfter = keepsMarkAfter
    ? after.trailing
    : after.trailing.replace(ENGINE_PUNCTUATION, '')

  const followsAbbreviation = tokens[startIndex - 1]?.text.endsWith('.')
  const symbols = followsAbbreviation
    ? joinSymbols(commands).replace(/^\./, '')
    : joinSymbols(commands)
  const space = isFollowedBySpace(lastCommand) && !isLastWord ? ' ' : ''
  const leading = after.leading === lastCommand.symbol ? '' : after.leading
  const separator = textBefore + symbols + textAfter + space + leading
  return startIndex === 0 ? separator.replace(/^ /, '') : separator
}

function opensSentence(
  tokens: Token[],
  { commands, startIndex, endIndex }: CommandRun
): boolean {
  const kinds = commands.map(({ kind }) => kind)
  if (kinds.every((kind) => kind === 'opening'))
    return isSentenceStart(tokens, startIndex)
  if (kinds.every((kind) => kind === 'closing'))
    return isSentenceStart(tokens, endIndex)
  return kinds.includes('sentenceEnd') || kinds.includes('lineBreak')
}

/** The word after `run`, in the case that its symbols call for. */
function fitWordCase(
  tokens: Token[],
  run: CommandRun,
  isCommonWord: boolean
): string {
  const { text, key } = tokens[run.endIndex]
  if (opensSentence(tokens, run)) return capitalizeWord(text)
  const hasEngineCapital =
    isSentenceStart(tokens, run.endIndex) && isTitleCase(text)
  return hasEngineCapital && isCommonWord && !ENGLISH_PRONOUN_I.test(key)
    ? text.toLowerCase()
    : text
}

/** Replaces the words of `matches` with their symbols. */
export function applyCommands(
  tokens: Token[],
  matches: CommandMatch[],
  rules: LanguageRules
): Token[] {
  const writtenWords = new Set(tokens.map(({ text }) => text))

  const output: Token[] = []
  let index = 0
  for (const run of groupMatches(matches)) {
    while (index < run.startIndex) output.push({ ...tokens[index++] })
    for (const { symbol } of run.commands)
      addInvertedMark(output, symbol, rules)

    const { key } = tokens[run.endIndex]
    const separator = buildSeparator(tokens, run)
    const isCommonWord =
      writtenWords.has(key) ||
      startsPhrase(tokens, run.endIndex, rules.sentenceStarters)
    output.push({
      separator,
      key,
      text: fitWordCase(tokens, run, isCommonWord),
    })
    index = run.endIndex + 1
  }
  return output.concat(tokens.slice(index))
}
