import type { LanguageRules } from '../languages/types'
import { isSentenceStart, joinTokens, type Token } from '../tokens'

const INVERTED_MARKS = new Map([
  ['?', '¿'],
  ['!', '¡'],
])

/** The clauses of the last sentence, in order. */
function getLastClauses(tokens: Token[]): Token[][] {
  const clauses: Token[][] = []
  let endIndex = tokens.length
  for (let index = endIndex - 1; index >= 0; index--) {
    const isFirstWord = isSentenceStart(tokens, index)
    if (isFirstWord || /[,;:] /.test(tokens[index].separator)) {
      clauses.push(tokens.slice(index, endIndex))
      endIndex = index
    }
    if (isFirstWord) break
  }
  return clauses.reverse()
}

function getClauseText(clause: Token[]): string {
  return joinTokens(clause).slice(clause[0].separator.length)
}

/** Opens the question or exclamation that `symbol` is about to close. Mutates `tokens`. */
export function addInvertedMark(
  tokens: Token[],
  symbol: string,
  rules: LanguageRules
): void {
  const mark = INVERTED_MARKS.get(symbol)
  if (!mark || !rules.invertedMarks || tokens.length === 0) return
  const { openingClausePattern, trailingClausePattern } = rules.invertedMarks

  const clauses = getLastClauses(tokens)
  const markedToken = clauses
    .flat()
    .find(({ separator }) => /[¿¡]/.test(separator))
  if (markedToken) {
    markedToken.separator = markedToken.separator.replace(/[¿¡]/, mark)
    return
  }

  const openingClause = clauses.find((clause) =>
    openingClausePattern.test(getClauseText(clause))
  )
  const mainClauses = clauses.filter(
    (clause) => !trailingClausePattern.test(getClauseText(clause))
  )
  const [firstToken] = openingClause ?? mainClauses.at(-1) ?? clauses[0]
  firstToken.separator += mark
}
