import type { Token } from '@/features/formatting/tokens'
import { isCueWord } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'

const MAX_ABANDONED_WORD_COUNT = 7
/** What a recognizer writes where a speaker breaks off. */
const BREAK_MARK = /[—–…]|--|\.\./

/** "we" for "we'll". */
function getSubject({ key }: Token): string {
  return key.split("'")[0]
}

export function isClauseOpener(token: Token, language: Language): boolean {
  return (
    language.clauseOpeners.has(token.key) ||
    language.clauseOpeners.has(getSubject(token))
  )
}

function isClauseStart(
  tokens: Token[],
  index: number,
  language: Language
): boolean {
  return (
    index === 0 ||
    tokens[index].separator !== ' ' ||
    language.coordinators.has(tokens[index - 1].key) ||
    isCueWord(tokens[index - 1].key, 'deadline', language.cueTrie)
  )
}

/** Whether `clause` is only a subject and auxiliaries: "we're going to". */
function lacksMainVerb(clause: Token[], language: Language): boolean {
  if (clause.length === 1 && language.clauseOpeners.has(clause[0].key))
    return true
  const [subject, ...rest] = clause.flatMap(({ key }) =>
    language.normalizeWord(key).split(' ')
  )
  const isPronoun =
    isCueWord(subject, 'anaphor', language.cueTrie) ||
    isCueWord(subject, 'personalPronoun', language.cueTrie)
  return (
    (isClauseOpener(clause[0], language) ||
      (isPronoun && isCueWord(rest[0], 'polarQuestion', language.cueTrie))) &&
    rest.every((word) => language.auxiliaries.has(word))
  )
}

/** Whether `restart` says the subject and the content words of `clause` again: "I'll put it I'll put them there". */
function isRephrased(
  clause: Token[],
  restart: Token[],
  language: Language
): boolean {
  const contentWords = clause
    .slice(1)
    .filter(({ key }) => !language.stopWords.has(key))
  const isQualified = clause.some(
    ({ key }) =>
      language.subordinators.has(key) ||
      isCueWord(key, 'negation', language.cueTrie)
  )
  return (
    getSubject(clause[0]) === getSubject(restart[0]) &&
    contentWords.length > 0 &&
    !isQualified &&
    contentWords.every((word) =>
      restart.some(({ key }) => key.startsWith(word.key))
    )
  )
}

function isAbandoned(
  clause: Token[],
  next: Token,
  language: Language
): boolean {
  const lastKey = clause[clause.length - 1].key
  const isDangling = language.danglingWords.has(lastKey)
  if (isDangling && BREAK_MARK.test(next.separator))
    return isClauseOpener(clause[0], language)
  // The first clause of "I can, I'm free on Friday" is a complete answer.
  const isElliptical =
    next.separator === ', ' &&
    isCueWord(lastKey, 'polarQuestion', language.cueTrie)
  return !isElliptical && lacksMainVerb(clause, language)
}

/** Whether a comma, a noun subject and an auxiliary start at `index`: ", my nurse will". */
function startsWithNounSubject(
  tokens: Token[],
  index: number,
  { cueTrie }: Language
): boolean {
  const verb = tokens[index + 2]
  return (
    tokens[index].separator === ', ' &&
    isCueWord(tokens[index].key, 'determiner', cueTrie) &&
    verb?.separator === ' ' &&
    isCueWord(verb.key, 'polarQuestion', cueTrie)
  )
}

function startsNewClause(
  tokens: Token[],
  index: number,
  language: Language
): boolean {
  // "We need to, I think, wait" resumes its first clause.
  if (language.subordinators.has(tokens[index + 1].key)) return false
  const previousKey = tokens[index - 1].key
  const isLinked =
    language.coordinators.has(previousKey) ||
    language.subordinators.has(previousKey)
  return (
    (isClauseOpener(tokens[index], language) ||
      startsWithNounSubject(tokens, index, language)) &&
    (!isLinked || language.auxiliaries.has(previousKey))
  )
}

/** The number of words at `index` that the speaker abandons for a new clause: 3 in "we need to I'll call". */
export function getFalseStartLength(
  tokens: Token[],
  index: number,
  language: Language
): number {
  if (!isClauseStart(tokens, index, language)) return 0
  const lastIndex = Math.min(
    index + MAX_ABANDONED_WORD_COUNT,
    tokens.length - 2
  )
  for (let endIndex = index + 1; endIndex <= lastIndex; endIndex++) {
    if (!startsNewClause(tokens, endIndex, language)) continue
    const clause = tokens.slice(index, endIndex)
    const restart = tokens.slice(endIndex, endIndex + clause.length + 1)
    const isFalseStart =
      isAbandoned(clause, restart[0], language) ||
      isRephrased(clause, restart, language)
    return isFalseStart ? clause.length : 0
  }
  return 0
}
