import type { Cue } from '../languages/types'
import { hasCue, listMatches } from './sentenceQueries'
import type { Sentence, TermUsage } from './types'

const DEBATE_CUES: Cue[] = [
  'proposal',
  'choice',
  'choiceVerb',
  'requirement',
  'preference',
  'decision',
]
const PROCEDURE_CUES: Cue[] = [
  'procedure',
  'overview',
  'smallTalk',
  'deadline',
  'taskVerb',
]

/** Adds the mentions in `sentence` to `termUsage`. */
export function recordTermUsage(
  termUsage: Map<string, TermUsage>,
  sentence: Sentence
): void {
  const isDebate = hasCue(sentence, ...DEBATE_CUES)
  const isProcedure = hasCue(sentence, ...PROCEDURE_CUES)
  const nounIndices = new Set(
    listMatches(sentence, 'determiner').map(({ endIndex }) => endIndex)
  )
  sentence.words.forEach(({ term }, index) => {
    if (!term) return
    const usage = termUsage.get(term) ?? {
      nounCount: 0,
      debateCount: 0,
      procedureCount: 0,
    }
    termUsage.set(term, usage)
    if (isDebate) usage.debateCount++
    if (isProcedure) usage.procedureCount++
    if (nounIndices.has(index)) {
      usage.nounCount++
      // The noun phrase runs up to the next stop word.
      nounIndices.add(index + 1)
    }
  })
}
