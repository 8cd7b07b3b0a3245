import {
  createLexiconSources,
  type LoadedLanguage,
} from './lexicon/createLexiconSources'
import type { LexiconSource } from './lexicon/LexiconSource'
import type { PersonalDictionary } from './personal/PersonalDictionary'
import { parseTextContext, type TextContext } from './textContext'
import type { WordSource } from './wordSource'

/** The start of a word in the text, and the word probabilities there. */
export interface Position {
  context: TextContext
  lexiconSources: LexiconSource[]
  /** `lexiconSources` and the user's own words. */
  sources: WordSource[]
}

export function createPosition(
  textBefore: string,
  languages: LoadedLanguage[],
  dictionary: PersonalDictionary
): Position {
  const context = parseTextContext(textBefore)
  const followers = dictionary.store.listFollowers(context.words[0])
  const lexiconSources = createLexiconSources(
    languages,
    context.words,
    followers
  )
  return {
    context,
    lexiconSources,
    sources: [...lexiconSources, dictionary.index.createSource(followers)],
  }
}
