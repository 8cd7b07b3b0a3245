import type { PhraseSet } from '@/features/formatting/parsePhrases'

/**
 * Comma-separated phrases in the form that `normalizeWord` returns. `a|b` is a choice
 * of words, and `@name` is any name. No phrase may depend on a meeting's topic.
 */
export interface CueTable {
  /** The speaker takes on the verb that follows: "I will". */
  commitment: string
  /** Another person is given the verb that follows: "Sarah will". */
  assignment: string
  /** An assignment whose "you" can also mean anybody: "you have to". */
  instruction: string
  request: string
  /** The group takes on the verb that follows: "we will". */
  plan: string
  /** The infinitive of a verb that names work to do: "send". */
  taskVerb: string
  /** A task verb that needs no auxiliary: "enverrai", "schicke", or an imperative. */
  finiteTaskVerb: string
  /** A pronoun that makes a task of a finite verb beside it: "ich". */
  taskSubject: string
  /** A verb that names a state, not work: "know". */
  stativeVerb: string
  /** A time that can lie in the future. */
  deadline: string
  /** Marks the past or a habit, where the verb form does not: "yesterday". */
  nonFuture: string
  /** Marks something done during the meeting: "for a second". */
  immediacy: string
  decision: string
  /** Says that a decision is still to be made, or was given up. */
  indecision: string
  /** States a choice as made: "we are going for". */
  choice: string
  /** A verb of choosing: "go with". */
  choiceVerb: string
  /** A proposal that stands unless someone objects: "let us". */
  directive: string
  /** A proposal that needs agreement: "we could". */
  proposal: string
  groupPronoun: string
  requirement: string
  /** Says how something is going to be: "will be". */
  specification: string
  /** Rules an option out: "we do not need". */
  exclusion: string
  /** What the group favors, which needs clear agreement: "we want". */
  preference: string
  /** What somebody would like, which is never a decision: "it would be nice". */
  wish: string
  /** Marks a choice as the replacement of an earlier one: "instead". */
  reversal: string
  /** Gives up the option that follows, and opens its clause: "forget the". */
  retraction: string
  /** Precedes the option that a choice replaces: "instead of". */
  replacement: string
  /** Marks a choice as an addition to an earlier one: "also". */
  addition: string
  /** A verb that negates its object: "cancel". */
  cancellation: string
  /** A reply that may only show attention: "yeah". */
  acknowledgement: string
  agreement: string
  /** Declines when it opens a reply: "no". */
  refusal: string
  /** Declines anywhere in a reply: "too expensive". */
  objection: string
  negation: string
  hedge: string
  condition: string
  /** A reply that leaves a question open: "I do not know". */
  deferral: string
  /** States an open question without asking it: "we still do not know". */
  openIssue: string
  /** Marks a question that expects no information: "who cares". */
  rhetorical: string
  questionWord: string
  /** Opens a question that yes or no answers. */
  polarQuestion: string
  /** Asks for a time or an amount: "when", "how much". */
  quantityQuestion: string
  number: string
  smallTalk: string
  /** Runs the meeting itself: "next slide". */
  procedure: string
  /** Announces or sums up the subject: "we are here to". */
  overview: string
  /** Opens a clause that depends on the sentence before: "which". */
  continuation: string
  determiner: string
  personalPronoun: string
  /** A pronoun that needs an earlier sentence: "it". */
  anaphor: string
}

export type Cue = keyof CueTable

export interface NoteRules {
  /** Spells out contractions and detaches clitics, with spaces between the parts. */
  normalizeWord(key: string): string
  /** Normalized words that say nothing about a topic. */
  stopWords: PhraseSet
  /** Nouns that open a sentence with a capital and no determiner, as a name does. */
  genericNouns: PhraseSet
  /** Words that cannot end a sentence. */
  danglingWords: PhraseSet
  /** Words that can only open a clause, alone or before an apostrophe: "we", "let's". */
  clauseOpeners: PhraseSet
  /** Normalized words that can stand between a subject and its main verb: "will", "have to". */
  auxiliaries: PhraseSet
  /** Words that a new main clause can follow: "but". */
  coordinators: PhraseSet
  /** Conjunctions and verbs that a dependent clause can follow: "if", "think". */
  subordinators: PhraseSet
  /** Words that correct grammar can double: "nous nous". */
  repeatableWords: PhraseSet
  /** How many words can stand between an auxiliary and its verb. */
  maxVerbDistance: number
  /** Matches the discourse markers that open a sentence: "Okay, so". */
  leadingMarkerPattern: RegExp
  /** Matches each discourse marker inside or at the end of a sentence: ", you know,". */
  innerMarkerPattern: RegExp
  /** Matches each gap at which a run-on sentence starts a new main clause. */
  clauseBoundaryPattern: RegExp
  /** Matches the opening of a question in lower-case text without punctuation. */
  questionOpeningPattern: RegExp
  cues: CueTable
}
