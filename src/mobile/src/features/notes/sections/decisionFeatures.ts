import type { Cue } from '../languages/types'
import { hasCue } from '../transcript/sentenceQueries'
import type { Transcript } from '../transcript/types'
import {
  countNearbyCues,
  getClosingProximity,
  getRelativePosition,
  getUsageSalience,
} from './sentenceStatistics'
import type { Features } from './types'

const NEARBY_SENTENCE_COUNT = 8
/** About one minute of discussion. */
const RECENT_SENTENCE_COUNT = 15
const PASSAGE_SENTENCE_COUNT = 30

/** A decision has few of these: it mostly returns to a subject, as in a recap. */
function countRecentTerms({ sentences }: Transcript, index: number): number {
  const recentSentences = sentences.slice(
    Math.max(0, index - RECENT_SENTENCE_COUNT),
    index
  )
  return [...sentences[index].terms].filter((term) =>
    recentSentences.some(({ terms }) => terms.has(term))
  ).length
}

export function getDecisionFeatures(
  transcript: Transcript,
  index: number,
  isExplicit: boolean
): Features {
  const sentence = transcript.sentences[index]
  const getLogCount = (cue: Cue, radius: number): number =>
    Math.log1p(countNearbyCues(transcript, index, radius, [cue]))
  return {
    explicitWording: isExplicit,
    exclusion: hasCue(sentence, 'exclusion'),
    groupPronoun: hasCue(sentence, 'groupPronoun'),
    nounSalience: getUsageSalience(transcript, index, 'nounCount'),
    debateSalience: getUsageSalience(transcript, index, 'debateCount'),
    procedureSalience: getUsageSalience(transcript, index, 'procedureCount'),
    recentTerms: Math.log1p(countRecentTerms(transcript, index)),
    nearbyGroupPronouns: getLogCount('groupPronoun', NEARBY_SENTENCE_COUNT),
    nearbyPersonalPronouns: getLogCount(
      'personalPronoun',
      NEARBY_SENTENCE_COUNT
    ),
    passageAcknowledgements: getLogCount(
      'acknowledgement',
      PASSAGE_SENTENCE_COUNT
    ),
    closingProximity: getClosingProximity(transcript, index),
    position: getRelativePosition(transcript, index),
  }
}
