import type { Candidate } from '../candidates'
import { mergeCosts } from '../costs'
import type { KeyMap } from '../keyMap'
import type { TypedCharacter } from '../types'
import { SPACE_BAR_EDGE } from './parameters'
import type { WordDecoder } from './WordDecoder'

/** Whether the last of `characters` is likelier to be a touch of the space bar than a letter. */
export function isSpaceLikelier(
  characters: TypedCharacter[],
  decoder: WordDecoder,
  { spaceBar }: KeyMap
): boolean {
  const touch = characters[characters.length - 1]?.touch
  if (!touch) return false

  const { neutralDistance, costPerRow, maximumTextEvidence } = SPACE_BAR_EDGE
  const spaceCost = getWordEndCost(characters.slice(0, -1), decoder)
  const { keepCost, wholeWords, completions } = decoder.decodeWord(characters)
  const letterCost = sumCandidates([...wholeWords, ...completions], keepCost)
  // Without a lexicon the touch alone decides.
  const textEvidence = keepCost === Infinity ? 0 : spaceCost - letterCost
  const touchEvidence = (touch.y - spaceBar.y + neutralDistance) * costPerRow
  return (
    touchEvidence >
    Math.min(Math.max(textEvidence, -maximumTextEvidence), maximumTextEvidence)
  )
}

function getWordEndCost(
  characters: TypedCharacter[],
  decoder: WordDecoder
): number {
  if (characters.length === 0) return SPACE_BAR_EDGE.emptyWordCost
  const { keepCost, wholeWords } = decoder.decodeWord(characters)
  return sumCandidates(wholeWords, keepCost)
}

function sumCandidates(candidates: Candidate[], keepCost: number): number {
  return candidates.reduce(
    (total, { cost }) => mergeCosts(total, cost),
    keepCost
  )
}
