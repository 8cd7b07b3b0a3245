import type { Command } from '../languages/types'
import type { Token } from '../tokens'
import type { CommandMatch } from './types'

interface CommandPhrase {
  command: Command
  words: string[]
}

/** Groups phrases by first word, longest first. Engines also hyphenate them: "point-virgule". */
function indexPhrases(commands: Command[]): Map<string, CommandPhrase[]> {
  const phrases = commands
    .flatMap((command) =>
      [...command.phrases].flatMap((phrase) => [
        { command, words: phrase.split(' ') },
        { command, words: [phrase.replace(/ /g, '-')] },
      ])
    )
    .sort((first, second) => second.words.length - first.words.length)

  const phrasesByFirstWord = new Map<string, CommandPhrase[]>()
  for (const phrase of phrases) {
    const group = phrasesByFirstWord.get(phrase.words[0]) ?? []
    phrasesByFirstWord.set(phrase.words[0], [...group, phrase])
  }
  return phrasesByFirstWord
}

/** An engine may write a comma inside a command: "dot, dot, dot". */
function matchesWords(
  tokens: Token[],
  startIndex: number,
  words: string[]
): boolean {
  return words.every((word, offset) => {
    const { key, separator } = tokens[startIndex + offset]
    return key === word && (offset === 0 || /^,? $/.test(separator))
  })
}

/** Finds every occurrence of a command's words, whether or not they are meant literally. */
export function findCommands(
  tokens: Token[],
  commands: Command[]
): CommandMatch[] {
  const phrasesByFirstWord = indexPhrases(commands)
  const matches: CommandMatch[] = []
  let index = 0
  while (index < tokens.length) {
    const startIndex = index
    const phrase = phrasesByFirstWord
      .get(tokens[startIndex].key)
      ?.find(({ words }) => matchesWords(tokens, startIndex, words))
    index += phrase?.words.length ?? 1
    if (phrase)
      matches.push({ command: phrase.command, startIndex, endIndex: index })
  }
  return matches
}
