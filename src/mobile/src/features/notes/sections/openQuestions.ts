import {
  countSharedTerms,
  countTermsOutside,
  hasCue,
  startsWithCue,
} from '../transcript/sentenceQueries'
import type { Sentence, Transcript } from '../transcript/types'
import { isDelayedAnswer, listReplies } from './dialogue'
import type { Candidate } from './types'

const MIN_QUESTION_WORD_COUNT = 4
const MAX_TAG_WORD_COUNT = 3
/** An answer can be elliptical ("The blue one"), but a longer one names its subject. */
const MAX_ELLIPTICAL_WORD_COUNT = 6
/** A later statement that holds this share of a question's terms answers it. */
const MIN_ANSWER_TERM_SHARE = 0.75
/** Bounds the search for a later answer, which keeps the time linear. */
const MAX_MENTION_COUNT = 20

/** "It ships on Friday, right?" */
function endsWithTag({ words }: Sentence): boolean {
  const lastWords = words.slice(-MAX_TAG_WORD_COUNT)
  const tagIndex = lastWords.findIndex(({ startsClause }) => startsClause)
  return (
    tagIndex >= 0 &&
    lastWords.slice(tagIndex).every(({ term }) => term === null)
  )
}

function asksForInformation(question: Sentence): boolean {
  if (question.wordCount < MIN_QUESTION_WORD_COUNT || endsWithTag(question))
    return false
  if (hasCue(question, 'rhetorical', 'smallTalk', 'procedure', 'request'))
    return false
  return question.terms.size >= (hasCue(question, 'anaphor') ? 2 : 1)
}

function changesSubject(question: Sentence, replies: Sentence[]): boolean {
  const [reply] = replies
  if (replies.some((sentence) => countSharedTerms(question, sentence) > 0))
    return false
  if (startsWithCue(reply, 'procedure') || hasCue(reply, 'smallTalk'))
    return true
  if (
    startsWithCue(reply, 'acknowledgement', 'agreement', 'refusal', 'anaphor')
  )
    return false
  if (hasCue(question, 'personalPronoun')) return false
  if (startsWithCue(question, 'polarQuestion'))
    return hasCue(reply, 'decision', 'assignment', 'commitment')
  return (
    startsWithCue(question, 'quantityQuestion') &&
    reply.wordCount > MAX_ELLIPTICAL_WORD_COUNT &&
    !replies.some((sentence) =>
      hasCue(sentence, 'number', 'deadline', 'nonFuture')
    )
  )
}

function isLeftOpen(transcript: Transcript, index: number): boolean {
  const question = transcript.sentences[index]
  const nextSentences = listReplies(transcript, index)
  const replies = nextSentences.filter(({ isQuestion }) => !isQuestion)
  if (replies.length === 0)
    return index + nextSentences.length === transcript.sentences.length - 1

  const [reply, followUp] = replies
  if (hasCue(reply, 'deferral', 'openIssue')) {
    return !isDelayedAnswer(followUp)
  }
  return (
    startsWithCue(question, 'questionWord', 'polarQuestion') &&
    changesSubject(question, replies)
  )
}

function isAnsweredLater(
  { sentences, termIndex }: Transcript,
  index: number
): boolean {
  const question = sentences[index]
  const minSharedCount = Math.max(
    2,
    MIN_ANSWER_TERM_SHARE * question.terms.size
  )
  return [...question.terms]
    .flatMap((term) => termIndex.get(term)?.slice(-MAX_MENTION_COUNT) ?? [])
    .filter((laterIndex) => laterIndex > index)
    .map((laterIndex) => sentences[laterIndex])
    .some(
      (later) =>
        !later.isQuestion &&
        !hasCue(later, 'deferral', 'openIssue', 'indecision', 'condition') &&
        countSharedTerms(question, later) >= minSharedCount
    )
}

/** "We still don't know who pays", unless it only replies to a question that is listed itself. */
function statesOpenIssue({ sentences }: Transcript, index: number): boolean {
  const sentence = sentences[index]
  return (
    hasCue(sentence, 'openIssue') &&
    countTermsOutside(sentence, 'openIssue') >
      (sentences[index - 1]?.isQuestion ? 2 : 0)
  )
}

export function findQuestionCandidate(
  transcript: Transcript,
  index: number
): Candidate | null {
  if (!transcript.language) return null
  const sentence = transcript.sentences[index]
  const isOpen = sentence.isQuestion
    ? asksForInformation(sentence) && isLeftOpen(transcript, index)
    : statesOpenIssue(transcript, index)
  return isOpen && !isAnsweredLater(transcript, index)
    ? { index, isExplicit: true, features: {} }
    : null
}
