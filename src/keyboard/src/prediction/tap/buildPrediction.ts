import { listSuggestions, rankCandidates, type Candidate } from '../candidates'
import { applyTypedCase } from '../letterCase'
import type { Position } from '../position'
import type { Prediction } from '../types'
import {
  findReplacement,
  findRequiredSpelling,
  getCaseCost,
  isDeliberateSpelling,
} from './autocorrect'
import type { DecodedWord } from './WordDecoder'

export interface TypedWord {
  text: string
  /** The word's spelling among the learned words or in the vocabulary. */
  personalSpelling: string | undefined
  /** Whether the text must stay exactly as typed, as after a reverted correction. */
  isProtected: boolean
}

export function buildPrediction(
  typedWord: TypedWord,
  decodedWord: DecodedWord,
  position: Position
): Prediction {
  const { text, personalSpelling, isProtected } = typedWord
  const addCaseCost = ({ spelling, cost }: Candidate): Candidate => ({
    spelling,
    cost: cost + getCaseCost(spelling, text, position.context.isSentenceStart),
  })
  const wholeWords = rankCandidates(decodedWord.wholeWords.map(addCaseCost))
  const ranking = rankCandidates([
    ...wholeWords,
    ...decodedWord.completions.map(addCaseCost),
  ])
  const candidates = listSuggestions(ranking).map((spelling) =>
    applyTypedCase(spelling, text)
  )
  if (text === '' || isProtected || isDeliberateSpelling(text, position))
    return { correction: null, candidates }

  const replacement =
    personalSpelling === undefined
      ? findReplacement(text, wholeWords, decodedWord.touchCost, position)
      : undefined
  const spelling =
    replacement ?? findRequiredSpelling(text, personalSpelling, position)
  const correction =
    spelling === undefined ? text : applyTypedCase(spelling, text)
  return { correction: correction === text ? null : correction, candidates }
}
