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
const WORD_BEFORE_COMMON_WORD =
  /\b(i|you|we|he|she|it|they|a|an|the|my|your|his|her|our|their|please|will|can|should|must) ?$/i
const WORD_AFTER_NAME =
  /^([.,?!]|$|['’]s| \d| (and|is|was|has|will|can|said|says)\b)/
/** "Will John come?" has no surname. */
const NAME_WITH_SURNAME = /^(?!(Will|May) [^.!]*\?)\w+ [A-Z][a-z]/

/** Whether `text`, inserted after `textBefore`, starts with a name or its title. */
export function startsWithName(text: string, textBefore: string): boolean {
  const [firstWord] = text.split(/[^\wÀ-ÿ]/, 1)
  if (TITLE.test(firstWord) || TITLE.test(textBefore)) return true
  if (PREFIXED_NAME.test(text) || PROBABLE_NAMES.has(firstWord)) return true

  const [name] = POSSIBLE_NAME.exec(text) ?? []
  if (!name || WORD_BEFORE_COMMON_WORD.test(textBefore)) return false
  return (
    WORD_BEFORE_NAME.test(textBefore) ||
    WORD_AFTER_NAME.test(text.slice(name.length)) ||
    NAME_WITH_SURNAME.test(text)
  )
}
