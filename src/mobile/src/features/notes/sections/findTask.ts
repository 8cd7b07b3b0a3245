import type { CueMatch } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'
import type { Cue } from '../languages/types'
import {
  hasCue,
  isInsideCue,
  isSameClause,
  listMatches,
} from '../transcript/sentenceQueries'
import type { Sentence } from '../transcript/types'
import { isNegated } from './dialogue'

/** In the order of how clearly each names an owner. */
const OWNER_CUES: Cue[] = [
  'assignment',
  'commitment',
  'request',
  'instruction',
  'plan',
  'directive',
]
const OBJECT_CUES: Cue[] = ['determiner', 'personalPronoun', 'number']
/** Allows two clitics: "je vous l'envoie". */
const MAX_SUBJECT_DISTANCE = 3

/** The words from a task's owner to its verb. `cue` says who the owner is. */
export interface Task extends CueMatch {
  /** Whether the verb is a known task verb, not just a content word. */
  hasTaskVerb: boolean
}

/** The first match of `verbCue` that `auxiliary` can govern. */
export function findGovernedVerb(
  sentence: Sentence,
  auxiliary: CueMatch,
  verbCue: Cue,
  language: Language
): CueMatch | undefined {
  return listMatches(sentence, verbCue).find(
    ({ startIndex }) =>
      startIndex >= auxiliary.endIndex &&
      startIndex <= auxiliary.endIndex + language.maxVerbDistance &&
      isSameClause(sentence, auxiliary.endIndex, startIndex) &&
      !isInsideCue(sentence, startIndex - 1, 'determiner')
  )
}

/** "Sarah will compress", "can you send". */
function findAuxiliaryTask(
  sentence: Sentence,
  owner: CueMatch,
  language: Language
): Task | null {
  // The verb of "Who tells the tenants? I will." is in the question.
  const isElliptical =
    owner.startIndex === sentence.bodyIndex &&
    owner.endIndex === sentence.words.length
  if (isElliptical && sentence.isFluent) return { ...owner, hasTaskVerb: true }

  const verb = findGovernedVerb(sentence, owner, 'taskVerb', language)
  const nonTaskVerb =
    findGovernedVerb(sentence, owner, 'stativeVerb', language) ??
    findGovernedVerb(sentence, owner, 'procedure', language)
  if (verb && !isInsideCue(sentence, verb.startIndex, 'procedure')) {
    return { ...owner, endIndex: verb.endIndex, hasTaskVerb: true }
  }
  const verbIndex = sentence.words.findIndex(
    ({ term }, index) => term && index >= owner.endIndex
  )
  if (verbIndex < 0 || (nonTaskVerb && nonTaskVerb.startIndex <= verbIndex))
    return null
  return { ...owner, endIndex: verbIndex + 1, hasTaskVerb: false }
}

function followsName({ words }: Sentence, verbIndex: number): boolean {
  return words
    .slice(Math.max(0, verbIndex - MAX_SUBJECT_DISTANCE), verbIndex)
    .some(({ symbol }) => symbol === '@name')
}

/** An English imperative can have the form of a noun ("test results"), so it needs an object. */
function getImperativeOwner(sentence: Sentence, verbIndex: number): Cue | null {
  const { words, bodyIndex } = sentence
  if (!isInsideCue(sentence, verbIndex + 1, ...OBJECT_CUES)) return null
  // "Emma, order the cake", or "Emma to order the cake".
  const isAddressed =
    words[verbIndex].startsClause ||
    (verbIndex === bodyIndex + 2 && words[verbIndex - 1].symbol === 'to')
  if (isAddressed && followsName(sentence, verbIndex)) return 'assignment'
  return verbIndex === bodyIndex ? 'instruction' : null
}

function getFiniteVerbOwner(
  sentence: Sentence,
  { startIndex, endIndex }: CueMatch
): Cue | null {
  const hasInfinitiveForm =
    endIndex === startIndex + 1 &&
    isInsideCue(sentence, startIndex, 'taskVerb', 'choiceVerb')
  if (hasInfinitiveForm) return getImperativeOwner(sentence, startIndex)

  const hasSubject = listMatches(sentence, 'taskSubject').some(
    (subject) =>
      subject.startIndex >= startIndex - MAX_SUBJECT_DISTANCE &&
      subject.startIndex <= endIndex
  )
  if (hasSubject) return 'commitment'
  if (isInsideCue(sentence, startIndex - 1, 'determiner')) return null
  if (followsName(sentence, startIndex)) return 'assignment'
  const opensSentence = startIndex === sentence.bodyIndex
  return opensSentence || isInsideCue(sentence, startIndex - 1, 'deadline')
    ? 'instruction'
    : null
}

/** "Anna schickt", "je vous envoie", "enviaré", "take two tablets a day". */
function findFiniteTask(
  sentence: Sentence,
  verb: CueMatch,
  language: Language
): Task | null {
  const cue = sentence.isQuestion ? null : getFiniteVerbOwner(sentence, verb)
  // German negates after the verb and its objects.
  const endIndex = verb.endIndex + language.maxVerbDistance
  return (
    cue && { cue, startIndex: verb.startIndex, endIndex, hasTaskVerb: true }
  )
}

/** The clearest task that `sentence` states and does not negate. */
export function findTask(
  sentence: Sentence,
  language: Language
): Task | undefined {
  if (hasCue(sentence, 'nonFuture') && !hasCue(sentence, 'deadline'))
    return undefined
  const tasks = [
    ...listMatches(sentence, ...OWNER_CUES).map((owner) =>
      findAuxiliaryTask(sentence, owner, language)
    ),
    ...listMatches(sentence, 'finiteTaskVerb').map((verb) =>
      findFiniteTask(sentence, verb, language)
    ),
  ]
  return tasks
    .filter((task) => task !== null)
    .filter((task) => !isNegated(sentence, task))
    .sort(
      (first, second) =>
        Number(second.hasTaskVerb) - Number(first.hasTaskVerb) ||
        OWNER_CUES.indexOf(first.cue) - OWNER_CUES.indexOf(second.cue)
    )[0]
}
