import { normalizeWord } from './lexicon/alphabet'

/** Stands in `TextContext.words` for punctuation after which a new phrase starts. */
export const PHRASE_START = ''

export interface TextContext {
  /** The last few words, normalized, the nearest first. Never empty. */
  words: string[]
  isSentenceStart: boolean
  /** With no space in between. */
  isAfterPunctuation: boolean
  isAfterHyphen: boolean
  /** Whether the word continues an address, a path, a tag or a number. */
  isInsideToken: boolean
}

/** Enough for `WORD_COUNT` words. The cost of a key press must not grow with the field. */
export const CONTEXT_LENGTH = 96
const WORD_COUNT = 6

/**
 * Digits and the main blocks of letters. JavaScriptCore takes milliseconds of the start budget
 * to compile each Unicode property class, so they are listed as ranges.
 */
const WORD_CHARACTER = '[0-9A-Za-zÀ-ÖØ-öø-\\u1fff\\u3040-\\ud7ff]'
const TOKEN = new RegExp(
  `${WORD_CHARACTER}+(?:['’]${WORD_CHARACTER}+)*|[.!?…\\n,;:(—]+`,
  'g'
)
const WORD_START = new RegExp(`^${WORD_CHARACTER}`)
const SENTENCE_START = /(?:^|[.!?…\n])[\s"'“”‘’„«»()¿¡]*$/
const TOKEN_CONTINUATION = /[@#/\\_=]|\d$|\w[.:]$/

export function parseTextContext(textBefore: string): TextContext {
  const text = textBefore.slice(-CONTEXT_LENGTH)
  const words = (text.match(TOKEN) ?? [])
    .slice(-WORD_COUNT)
    .map((token) =>
      WORD_START.test(token) ? normalizeWord(token) : PHRASE_START
    )
  const tokenStart = Math.max(text.lastIndexOf(' '), text.lastIndexOf('\n')) + 1
  return {
    words: [...words.reverse(), PHRASE_START],
    isSentenceStart: SENTENCE_START.test(text),
    isAfterPunctuation: tokenStart < text.length,
    isAfterHyphen: text.endsWith('-'),
    isInsideToken: TOKEN_CONTINUATION.test(text.slice(tokenStart)),
  }
}
