export interface SeparatorParts {
  /** What belongs to the word before: `%,` or ` ?`. */
  trailing: string
  /** What belongs to the word after: `$`, `¿` or an opening quote. */
  leading: string
}

/** Symbols that always belong to the next word. */
const OPENING_SYMBOLS = /(?:^|\s)((?:« ?|[¿¡„([$£#@])+)$/
/** Quotation marks and signs belong to the next word only after a space. */
const SPACED_SYMBOLS = /\s(["“'‘€+¿¡($-]+)$/

export function splitSeparator(separator: string): SeparatorParts {
  const match =
    OPENING_SYMBOLS.exec(separator) ?? SPACED_SYMBOLS.exec(separator)
  return {
    trailing: separator.slice(0, match?.index).replace(/ $/, ''),
    leading: match?.[1] ?? '',
  }
}
