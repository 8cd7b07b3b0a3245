import {
  getLanguageRules,
  getPrimaryLanguage,
} from '@/features/formatting/languages/getLanguageRules'
import type { LanguageRules } from '@/features/formatting/languages/types'
import { tokenizeCompoundWords } from '@/features/formatting/tokens'
import { buildCueTrie, type CueTrie } from '../cueMatching'
import type { NotesInput, TimedText } from '../types'
import { ENGLISH_RULES } from './english'
import { FRENCH_RULES } from './french'
import { GERMAN_RULES } from './german'
import { SPANISH_RULES } from './spanish'
import type { NoteRules } from './types'

export interface Language extends NoteRules {
  cueTrie: CueTrie
  /** Every word of every cue phrase. */
  cueWords: ReadonlySet<string>
  formattingRules: LanguageRules
}

const RULES_BY_LANGUAGE = new Map([
  ['en', ENGLISH_RULES],
  ['fr', FRENCH_RULES],
  ['de', GERMAN_RULES],
  ['es', SPANISH_RULES],
])

const SAMPLE_SEGMENT_COUNT = 50
const SAMPLE_LENGTH = 3000
/** Stop words are about half of their own language, and up to a quarter of a related one. */
const MIN_STOP_WORD_SHARE = 0.35

function detectLanguageCode(segments: readonly TimedText[]): string {
  const sample = segments
    .slice(0, SAMPLE_SEGMENT_COUNT)
    .map(({ text }) => text)
    .join(' ')
  const tokens = tokenizeCompoundWords(sample.slice(0, SAMPLE_LENGTH))
  let best = { code: 'auto', share: MIN_STOP_WORD_SHARE }
  for (const [code, rules] of RULES_BY_LANGUAGE) {
    const keys = tokens.flatMap(({ key }) =>
      rules.normalizeWord(key).split(' ')
    )
    const share =
      keys.filter((key) => rules.stopWords.has(key)).length / keys.length
    if (share > best.share) best = { code, share }
  }
  return best.code
}

/** Null for a language without rules, which gets only a summary and key points. */
export function loadLanguage({
  sentences,
  language,
}: NotesInput): Language | null {
  const code =
    language === 'auto'
      ? detectLanguageCode(sentences)
      : getPrimaryLanguage(language)
  const rules = RULES_BY_LANGUAGE.get(code)
  const formattingRules = getLanguageRules(code)
  if (!rules || !formattingRules) return null
  return {
    ...rules,
    formattingRules,
    cueTrie: buildCueTrie(rules.cues),
    cueWords: new Set(
      Object.values(rules.cues)
        .join()
        .split(/[\s,|]+/)
    ),
  }
}
