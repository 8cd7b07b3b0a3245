import { MINIMUM_COMPOUND_PART_LENGTH } from '@orbquill/keyboard/prediction/languageRules'
import { capitalizeWord } from '@orbquill/keyboard/utils/letterCase'
import type { ScowlSpelling } from '../sources/scowl'
import type { LexiconWord } from '../types'

type WordCase = Pick<LexiconWord, 'spelling' | 'isAlsoLowerCase'>

/** SCOWL's lists above this level hold archaic words and misspellings. */
export const MAXIMUM_VERIFIED_LEVEL = 70

/** SCOWL's level for the words that are frequent enough to form compounds and derivations. */
const MAXIMUM_STEM_LEVEL = 40
/** SCOWL's level for widely known names. A rarer name never outranks a lower-case word. */
const MAXIMUM_COMMON_NAME_LEVEL = 50

/** An unlisted word up to this length is taken for an abbreviation, and a longer one for a name. */
export const MAXIMUM_ABBREVIATION_LENGTH = 3
/** A compound may start with "up" or "re", but a short last part matches by chance. */
const MINIMUM_HEAD_LENGTH = 2

/** A word more frequent than its lower-case form's level allows is mostly used as a name. */
const COMMON_WORD_LIMITS = [
  { level: 20, probability: Infinity },
  { level: 35, probability: 1e-5 },
  { level: 60, probability: 2e-6 },
]

/** People type short abbreviations ("pm", "asap") in lower case on purpose. */
const SHORT_ABBREVIATION = /^(?:[A-Z]{2,4}s?|[A-Z][a-z]?)$/
const ALWAYS_CAPITALIZED = /^(?:I(?:'.+)?|Mr|Ms|Dr)$/
const SUFFIX = /(?:s|ed|ing?|er|ly|ish|ness|less|y)$/

export function chooseEnglishCase(
  word: string,
  probability: number,
  scowl: Map<string, ScowlSpelling[]>
): WordCase {
  const spellings = scowl.get(word) ?? []
  const lowerCase = spellings.find(({ spelling }) => spelling === word)
  const capitalized = spellings.find(({ spelling }) => spelling !== word)
  if (!capitalized) {
    const isCommon =
      isCommonWord(word, scowl, MAXIMUM_VERIFIED_LEVEL) ||
      isDerivedWord(word, scowl)
    return {
      spelling:
        isCommon || word.length <= MAXIMUM_ABBREVIATION_LENGTH
          ? word
          : capitalizeWord(word),
      isAlsoLowerCase: true,
    }
  }

  const { spelling, level } = capitalized
  if (ALWAYS_CAPITALIZED.test(spelling))
    return { spelling, isAlsoLowerCase: false }
  const limit =
    lowerCase &&
    COMMON_WORD_LIMITS.find(({ level }) => lowerCase.level <= level)
  if (!limit) {
    return {
      spelling,
      isAlsoLowerCase:
        level > MAXIMUM_VERIFIED_LEVEL || SHORT_ABBREVIATION.test(spelling),
    }
  }
  const isName =
    probability > limit.probability &&
    level <= MAXIMUM_COMMON_NAME_LEVEL &&
    !SHORT_ABBREVIATION.test(spelling)
  return { spelling: isName ? spelling : word, isAlsoLowerCase: true }
}

function isCommonWord(
  word: string,
  scowl: Map<string, ScowlSpelling[]>,
  maximumLevel = MAXIMUM_STEM_LEVEL
): boolean {
  return (scowl.get(word) ?? []).some(
    ({ spelling, level }) => spelling === word && level <= maximumLevel
  )
}

/** Whether the word is a common word with a suffix, or two common words joined. */
function isDerivedWord(
  word: string,
  scowl: Map<string, ScowlSpelling[]>
): boolean {
  if (isCommonWord(word.replace(SUFFIX, ''), scowl)) return true
  for (
    let index = MINIMUM_HEAD_LENGTH;
    index <= word.length - MINIMUM_COMPOUND_PART_LENGTH;
    index++
  ) {
    if (
      isCommonWord(word.slice(0, index), scowl) &&
      isCommonWord(word.slice(index), scowl)
    )
      return true
  }
  return false
}
