import type { Token } from '@/features/formatting/tokens'
import { isCueWord } from '../cueMatching'
import type { Language } from '../languages/loadLanguage'

const MAX_ABANDONED_WORD_COUNT = 7
/** What a recognizer writes where a speaker breaks off. */
const BREAK_MARK = /[—–…]|--|\.\./

export function isClauseOpener({ key }: Token, language: Language): boolean {
  return (
    language.clauseOpeners.has(key) ||
    language.clauseOpeners.has(key.split("'")[0])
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
    language.coordinators.has(tokens[index - 1].key)
  )
}

/** Whether `clause` is only a subject and auxiliaries: "we're going to". */
function lacksMainVerb(clause: Token[], language: Language): boolean {
  const [subject, ...rest] = clause.flatMap(({ key }) =>
    language.normalizeWord(key).split(' ')
  )
  const isPronoun =
    isCueWord(subject, 'anaphor', language.cueTrie) ||
    isCueWord(subject, 'personalPronoun', language.cueTrie)
  return (
    (isClauseOpener(clause[0], language) || (isPronoun && rest.length > 0)) &&
    rest.every((word) => language.auxiliaries.has(word))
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
    isClauseOpener(tokens[index], language) &&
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
    return isAbandoned(clause, tokens[endIndex], language) ? clause.length : 0
  }
  return 0
}
