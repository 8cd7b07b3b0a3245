import { hasCue } from '../transcript/sentenceQueries'
import type { TermUsage, Transcript } from '../transcript/types'
import {
  countNearbyCues,
  getClosingProximity,
  getRelativePosition,
} from './scoring'
import type { Features } from './types'

const NEARBY_SENTENCE_COUNT = 8
/** About two minutes of discussion on either side. */
const PASSAGE_SENTENCE_COUNT = 30

/** Grows with how often the meeting uses the terms of the sentence at `index` in one way. */
function getUsageSalience(
  { sentences, termUsage }: Transcript,
  index: number,
  usage: keyof TermUsage
): number {
  let sum = 0
  for (const term of sentences[index].terms)
    sum += Math.log1p(termUsage.get(term)?.[usage] ?? 0)
  return Math.log1p(sum)
}

export function getDecisionFeatures(
  transcript: Transcript,
  index: number
): Features {
  const sentence = transcript.sentences[index]
  return {
    decisionPhrase: hasCue(sentence, 'decision'),
    choicePhrase: hasCue(sentence, 'choice'),
    choiceVerb: hasCue(sentence, 'choiceVerb'),
    questionWord: hasCue(sentence, 'questionWord'),
    nounSalience: getUsageSalience(transcript, index, 'nounCount'),
    debateSalience: getUsageSalience(transcript, index, 'debateCount'),
    procedureSalience: getUsageSalience(transcript, index, 'procedureCount'),
    nearbyPreferences: Math.log1p(
      countNearbyCues(transcript, index, NEARBY_SENTENCE_COUNT, [
        'preference',
        'choice',
        'requirement',
      ])
    ),
    nearbyPersonalPronouns: Math.log1p(
      countNearbyCues(transcript, index, NEARBY_SENTENCE_COUNT, [
        'personalPronoun',
      ])
    ),
    passageAcknowledgements: Math.log1p(
      countNearbyCues(transcript, index, PASSAGE_SENTENCE_COUNT, [
        'acknowledgement',
      ])
    ),
    closingProximity: getClosingProximity(transcript, index),
    position: getRelativePosition(transcript, index),
  }
}
