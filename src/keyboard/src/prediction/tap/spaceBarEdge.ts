import { clamp } from '../../utils/geometry'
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

  const { neutralDistance, costPerRow, letterPreference, maximumTextEvidence } =
    SPACE_BAR_EDGE
  const touchEvidence = (touch.y - spaceBar.y + neutralDistance) * costPerRow
  const { context, lexiconSources } = decoder.position
  if (lexiconSources.length === 0) return touchEvidence > 0
  if (characters.length === 1)
    return (
      touchEvidence >
      (context.isAfterPunctuation ? 0 : SPACE_BAR_EDGE.secondSpaceCost)
    )

  const shorterWord = decoder.decodeWord(characters.slice(0, -1))
  const spaceCost = mergeCandidateCosts(
    shorterWord.wholeWords,
    shorterWord.keepCost
  )
  const { keepCost, wholeWords, completions } = decoder.decodeWord(characters)
  const letterCost = mergeCandidateCosts(
    [...wholeWords, ...completions],
    keepCost
  )
  const textEvidence = clamp(
    letterCost - spaceCost - letterPreference,
    -maximumTextEvidence,
    maximumTextEvidence
  )
  return touchEvidence + textEvidence > 0
}

function mergeCandidateCosts(
  candidates: Candidate[],
  keepCost: number
): number {
  return candidates.reduce(
    (total, { cost }) => mergeCosts(total, cost),
    keepCost
  )
}
