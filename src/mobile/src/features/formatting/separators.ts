export interface SeparatorParts {
  /** What belongs to the word before: `%,` or ` ?`. */
  trailing: string
  /** What belongs to the word after: `$`, `¿` or an opening quote. */
  leading: string
}

const LEADING_SYMBOLS =
  /(?:^|\s)((?:« ?|[¿¡„([$£#@])+)$|\s((?:["“'‘€+-]|[¿¡($])+)$/

export function splitSeparator(separator: string): SeparatorParts {
  const match = LEADING_SYMBOLS.exec(separator)
  return {
    trailing: separator.slice(0, match?.index).replace(/ $/, ''),
    leading: match ? (match[1] ?? match[2]) : '',
  }
}
