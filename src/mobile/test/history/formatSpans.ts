import type { TextSpan } from '@/features/search/highlightMatches'

/** Puts brackets around the matches. */
export function formatSpans(spans: TextSpan[]) {
  return spans
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('')
}
