import { startsWithGermanCapital } from './startsWithGermanCapital'
import type { DictationContext } from './types'

// The lexicon knows most names. These rules cover those that are also common words.

const TITLE = /\b(Mrs?|Ms|Dra?|Prof|St|Mt|M|Mme|Mlle|Sra?|Srta|Herrn?)\.? ?$/

/** Part of a name when a capitalized word follows: "New York". */
const PREFIXED_NAME =
  /^(New|North|South|East|West|Lake|Mount|Fort|Port|Saint|United|Great|Central|Golden|White|Black|Middle|Los|Las|San|Santa|Nueva|Buenos|Estados|Aunt|Uncle|Doctor|Professor|President|King|Queen) [A-ZÁÉ][a-zà-ÿ]/

/** Far more often a proper noun than a common one. */
const PROBABLE_NAMES = new Set(
  `Bob Sally Carol Lily Ruby Amber Holly Ken Smith Daisy Ivy Iris Jade Heather Hazel Glen Jack
  Nick Frank French Roman Phoenix Python Bible God
  Paris Pierre Marie Jean Jacques Louis Claire Julien Olivier Martin Charlotte Isabelle Marc
  Clément Benjamin Maxime Serge Romain Jules Bordeaux Rennes Suisse Chine Japon Noël Pâques
  Juan María Pedro Carlos Luis Carmen Lucía Marta Diego Paco Pepe Pilar Mercedes Francisco
  Jorge Marcos Sofía Argentina Cuba Lima Valencia Granada China Dios Navidad`.split(
    /\s+/
  )
)

/** A name or a common word, depending on its neighbors. */
const POSSIBLE_NAME =
  /^(Will|Mark|Bill|Rose|Grace|Faith|Pat|Sue|Rob|Drew|Chase|Grant|Dawn|Joy|Ray|Chuck|Cliff|Lance|Wade|Penny|May|March|Mom|Mum|Dad|Grandma|Grandpa|Polish|Apple|Zoom|Slack|Excel|Outlook|Chrome|Safari|Discord)\b/
const WORD_BEFORE_NAME =
  /\b(ask|asked|tell|told|call|called|met|meet|saw|email|text|with|for|from|in|on|at|by|of|until|since|about|next|last|hi|hey|dear) ?$/i
const WORD_BEFORE_VERB =
  /\b(i|you|we|he|she|it|they|please|will|can|should|must|let['’]s) ?$/i
const DETERMINER = /\b(a|an|the|my|your|his|her|our|their) ?$/i
const WORD_BEFORE_SUBJECT = /\b(think|hope|if|when|because) ?$/i
const WORD_BEFORE_NOUN =
  /\b(the|at|in|on|of|by|for|from|with|near|about|\w{3,}ed) ?$/i
/** A "to" or an "and" that no verb follows: "spoke to", "Sam and". */
const PHRASE_BEFORE_NOUN =
  /\b((go|went|been|came|moved|speak|spoke|talk|talked|talking|thanks|hi|it|this|that) to|[A-Z][a-z]+ (and|or)) ?$/
const VERB_WITH_OBJECT =
  /^\w+ (a|an|the|my|your|his|her|our|their|this|that|it|me|you|him|us|them)\b/
const WORD_AFTER_NAME =
  /^([.,?!]|$|['’]s| \d| (and|is|was|has|will|can|said|says)\b)/
/** "Will John come?" has no surname. */
const NAME_WITH_SURNAME = /^(?!(Will|May) [^.!]*\?)\w+ [A-Z][a-z]/

/** Words that precede a name without belonging to it: "on Main Street", "watching Star Wars". */
const NON_NAME_WORD =
  /^(An?|The|My|Your|His|Her|Our|Their|This|That|Some|Next|Last|Every|In|On|At|To|By|Of|For|From|With|Near|About|Like|After|Before|And|Or|But|If|Is|Are|Was|Not|\w{2,}(ing|ed))$/

function getFirstWord(text: string): string {
  return text.split(/[^\wÀ-ÿ]/, 1)[0]
}

function expectsCommonWord(textBefore: string): boolean {
  return WORD_BEFORE_VERB.test(textBefore) || DETERMINER.test(textBefore)
}

function startsWithAmbiguousName(text: string, textBefore: string): boolean {
  const [name] = POSSIBLE_NAME.exec(text) ?? []
  if (!name || expectsCommonWord(textBefore)) return false

  const expectsNoun =
    PHRASE_BEFORE_NOUN.test(textBefore) || WORD_BEFORE_SUBJECT.test(textBefore)
  const isPossibleVerb =
    name === 'Will' || name === 'May' || VERB_WITH_OBJECT.test(text)
  return (
    WORD_BEFORE_NAME.test(textBefore) ||
    (expectsNoun && !isPossibleVerb) ||
    WORD_AFTER_NAME.test(text.slice(name.length)) ||
    NAME_WITH_SURNAME.test(text)
  )
}

function startsWithListedName(text: string, textBefore: string): boolean {
  const firstWord = getFirstWord(text)
  return (
    TITLE.test(firstWord) ||
    TITLE.test(textBefore) ||
    PREFIXED_NAME.test(text) ||
    PROBABLE_NAMES.has(firstWord)
  )
}

/** An engine capitalizes a common second word only inside a name: "Union Square". */
function startsWithCompoundName(
  text: string,
  textBefore: string,
  isCommonWord: DictationContext['isCommonWord']
): boolean {
  const [, firstWord, secondWord] = /^(\w+) ([A-Z][a-z]+)\b/.exec(text) ?? []
  if (!firstWord || NON_NAME_WORD.test(firstWord)) return false
  // Elsewhere the first word can be a verb: "to watch Friends".
  const expectsNoun =
    WORD_BEFORE_NOUN.test(textBefore) || PHRASE_BEFORE_NOUN.test(textBefore)
  return (
    expectsNoun &&
    isCommonWord(secondWord) &&
    !POSSIBLE_NAME.test(secondWord) &&
    !startsWithListedName(text.slice(firstWord.length + 1), '')
  )
}

/** Whether the user has already capitalized the first word of `text` inside a sentence. */
function isCapitalizedEarlier(text: string, textBefore: string): boolean {
  const firstWord = getFirstWord(text)
  return (
    firstWord !== '' &&
    !NON_NAME_WORD.test(firstWord) &&
    !expectsCommonWord(textBefore) &&
    new RegExp(`[a-zß-ÿ] ${firstWord}[ ,.?!]`).test(textBefore)
  )
}

/** Whether `text` starts with a name, its title or a German noun at the cursor of `context`. */
export function startsWithName(
  text: string,
  context: DictationContext
): boolean {
  const { language, isCommonWord } = context
  const textBefore = context.textBefore ?? ''
  return (
    startsWithListedName(text, textBefore) ||
    startsWithAmbiguousName(text, textBefore) ||
    isCapitalizedEarlier(text, textBefore) ||
    (language === 'en' &&
      startsWithCompoundName(text, textBefore, isCommonWord)) ||
    (language === 'de' && startsWithGermanCapital(text, textBefore))
  )
}
