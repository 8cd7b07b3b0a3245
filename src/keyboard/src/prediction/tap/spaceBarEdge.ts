import type { Candidate } from '../candidates'
import { mergeCosts } from '../costs'
import type { KeyMap } from '../keyMap'
import type { Position } from '../position'
import type { TypedCharacter } from '../types'
import { getKeepCost } from './autocorrect'
import type { WordDecoder } from './WordDecoder'

export const EDGE = { costPerRow: 22, offset: 0.37, empty: 8, maximum: 9 }

/** Whether the last of `characters` is likelier to be a touch of the space bar than a letter. */
export function isSpaceLikelier(
  characters: TypedCharacter[],
  decoder: WordDecoder,
  position: Position,
  { spaceBar }: KeyMap
): boolean {
  const touch = characters[characters.length - 1]?.touch
  if (!touch) return false

  function getWordCost(
    wordCharacters: TypedCharacter[],
    mayContinue: boolean
  ): number {
    if (wordCharacters.length === 0) return EDGE.empty
    const { text, wholeWords, completions, touchCost } =
      decoder.decodeWord(wordCharacters)
    const candidates: Candidate[] = mayContinue
      ? [...wholeWords, ...completions]
      : wholeWords
    return candidates.reduce(
      (total, { cost }) => mergeCosts(total, cost),
      touchCost + getKeepCost(text, position)
    )
  }

  // With no lexicon both costs are infinite, and the touch alone decides.
  const textEvidence =
    getWordCost(characters.slice(0, -1), false) -
      getWordCost(characters, true) || 0
  const touchEvidence = (touch.y - spaceBar.y + EDGE.offset) * EDGE.costPerRow
  return (
    touchEvidence >
    Math.min(Math.max(textEvidence, -EDGE.maximum), EDGE.maximum)
  )
}
