import { parsePhrases } from '@/features/formatting/parsePhrases'
import type { Cue, CueTable } from './languages/types'

export interface CueTrie {
  /** The cues of the phrase that ends at this node. */
  cues: Cue[]
  children: Map<string, CueTrie>
}

export interface CueMatch {
  cue: Cue
  startIndex: number
  /** The index of the first word after the phrase. */
  endIndex: number
}

function insertPhrase(node: CueTrie, wordChoices: string[], cue: Cue): void {
  if (wordChoices.length === 0) {
    node.cues.push(cue)
    return
  }
  for (const word of wordChoices[0].split('|')) {
    const child = node.children.get(word) ?? { cues: [], children: new Map() }
    node.children.set(word, child)
    insertPhrase(child, wordChoices.slice(1), cue)
  }
}

export function buildCueTrie(table: CueTable): CueTrie {
  const root: CueTrie = { cues: [], children: new Map() }
  for (const cue of Object.keys(table) as Cue[]) {
    for (const phrase of parsePhrases(table[cue])) {
      insertPhrase(root, phrase.split(/\s+/), cue)
    }
  }
  return root
}

export function isCueWord(symbol: string, cue: Cue, trie: CueTrie): boolean {
  return trie.children.get(symbol)?.cues.includes(cue) ?? false
}

/** Every phrase in `symbols`, overlapping ones too, in the order of their first words. */
export function matchCues(symbols: string[], trie: CueTrie): CueMatch[] {
  const matches: CueMatch[] = []
  for (let startIndex = 0; startIndex < symbols.length; startIndex++) {
    let node = trie.children.get(symbols[startIndex])
    for (let endIndex = startIndex + 1; node; endIndex++) {
      for (const cue of node.cues) matches.push({ cue, startIndex, endIndex })
      node = node.children.get(symbols[endIndex])
    }
  }
  return matches
}
