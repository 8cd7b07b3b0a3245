import { splitGraphemes } from 'unicode-segmenter/grapheme'

/** The first `maxLength` graphemes of `text`, on one line. */
export function takeTextStart(text: string, maxLength: number): string {
  const graphemes: string[] = []
  for (const grapheme of splitGraphemes(text.replace(/\s+/g, ' ').trim())) {
    if (graphemes.length === maxLength)
      return `${graphemes.join('').trimEnd()}…`
    graphemes.push(grapheme)
  }
  return graphemes.join('')
}

/** The last whole words of `text` that fit `maxLength` graphemes, on one line. */
export function takeTextEnd(text: string, maxLength: number): string {
  const graphemes = [...splitGraphemes(text.replace(/\s+/g, ' ').trim())]
  const end = graphemes.slice(-maxLength).join('')
  return graphemes.length > maxLength ? `…${end.replace(/^\S* /, '')}` : end
}
