// "period" is the only command word that ends an open set of compound nouns.

import { parsePhrases } from '../parsePhrases'
import type { Command } from './types'

/** No noun phrase continues across these words. */
const NON_MODIFIERS = parsePhrases(
  `i, you, he, she, it, we, they, me, him, us, them, am, is, are, was, were, be, been, has, have,
  had, do, did, will, can, not, and, or, but, so, of, for, with, at, in, on, by, from, up, down, out,
  over, back, away, here, there, now, then, soon, again, too, yet, already, anyway, please, today,
  tomorrow, tonight, yesterday, ago, well, left, went, came`
)

/** Frequent last nouns of a message that form no compound with "period". */
const FINAL_NOUNS = parsePhrases(
  `morning, evening, meeting, wedding, building, question, information, presentation, station,
  attention, patience, document, attachment, appointment, apartment, moment, hospital, opportunity,
  package, proposal, lot, bit, minute, call, ride, message, problem, plan, idea, break`
)

/** A contraction, a plural or a third-person verb; not "business", "sales" or "Christmas". */
const INFLECTED_WORD = /'|^(?!(sales|earnings|savings|claims)$)[a-z].*[^sui]s$/
/** A last word that is an adverb, a pronoun, or a verb after its subject: "the package arrived". */
const PREDICATE_END =
  /(?<!week|month|quarter|year)ly$|thing$|(?<!ly) \S+[^e]ed$/

/** The suffixes of process nouns and of adjectives: "application", "renewal", "introductory". */
const MODIFIER_SUFFIX =
  '\\S{3}(tion|sion|ment|ance|ence|ity|ship|al|age|[ao]ry|ic)'
/** Nouns of time and of contracts, which have no such suffix. */
const TIME_NOUN =
  '\\b(time|spring|summer|winter|holiday|lunch|class|exam|study|rest|notice|pay|tax|loan|lease|contract|return|refund|review|survey|sales?|claims?|recovery|lockdown|launch|growth|\\S*war)'
const DURATION =
  '(\\d|one|two|three|four|five|six|seven|ten|twelve|teen|ty) (minute|hour|day|week|month|year)'

function isModifierPhrase(words: string[]): boolean {
  return (
    !words.some(
      (word) => NON_MODIFIERS.has(word) || INFLECTED_WORD.test(word)
    ) &&
    !FINAL_NOUNS.has(words[words.length - 1]) &&
    !PREDICATE_END.test(words.join(' '))
  )
}

export const PERIOD_COMMAND: Command = {
  phrases: parsePhrases('period'),
  symbol: '.',
  kind: 'sentenceEnd',
  isCommonWord: true,
  headingPattern: new RegExp(`(${MODIFIER_SUFFIX}|${TIME_NOUN})$`),
  compound: {
    isModifierPhrase,
    // The last alternatives are a gerund, a year, a hyphenated word and a name.
    typicalPattern: new RegExp(
      `(${MODIFIER_SUFFIX}|${TIME_NOUN}|${DURATION}|\\S{3}ing|\\d{4}|\\w\\w-\\w+|^the( [A-Z][a-z]+)+)$`
    ),
    incompletePattern:
      /^(this|that|an?( \S+ly| very| pretty| rather| super)? \S+)$/,
    prepositions: parsePhrases(
      'during, over, throughout, within, end of, start of, beginning of'
    ),
    excludedPrefixes: parsePhrases(
      'thanks for, you for, sorry for, enjoy, buy, bought, bring, send, sent, attached, read'
    ),
  },
  literalPrefixes: parsePhrases(
    `trial, grace, billing, probation, probationary, incubation, gestation, cooling-off,
    cooling off, enrollment, enrolment, reporting, accounting, transition, honeymoon, warranty,
    retention, blackout, vesting, menstrual, refractory, orbital, same, adjustment, quarantine,
    rental, evaluation, settlement, repayment, payback, mourning, cooldown, a notice, the notice,
    the waiting, a waiting, the pay, a pay, this pay, next pay, last pay, per pay, a time, a free,
    per, in first, in second, during first, during second, you next, third, fourth, fifth, sixth,
    in this, in that, over this, over that, from this, from that, of that, for this, for that,
    after this, after that, got her, on her, missed her, has her, had her, having her, started her,
    gets her, jurassic, cretaceous, triassic, victorian, medieval, colonial, baroque, renaissance`
  ),
  literalSuffixes: parsePhrases(
    `of, drama, dramas, piece, pieces, costume, costumes, furniture, features, film, films,
    pain, pains, cramps, tracker, tracking, products, underwear, poverty, ends, ended, begins, began,
    starts, started, lasts, lasted, expires, expired, between, last year, last month,
    in history, in which, during which`
  ),
}
