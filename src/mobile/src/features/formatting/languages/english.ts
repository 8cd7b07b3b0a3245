import { parsePhrases } from '../parsePhrases'
import { ENGLISH_COMMANDS } from './englishCommands'
import type { LanguageRules } from './types'

const ADJECTIVES = parsePhrases(
  `long, longer, short, shorter, brief, big, huge, small, little, large, giant, red, same, whole,
  entire, full, first, second, third, last, next, final, early, late, later, recent, current, prior,
  given, certain, set, extra, single, double, missing, stray, trailing, wrong, real, new, old, good,
  bad, great, best, worst, hard, tough, rough, difficult, busy, busiest, quiet, slow, dark, dry,
  happy, sad, strange, golden, peak, modern, other, different, important, interesting, exciting,
  challenging, amazing, critical, crucial, initial, historical, classical, romantic, specific,
  particular, similar, unnecessary, healthy, sudden, complete, major, intense, very, really, most,
  rainy, lengthy, heavy, rocky, cold, warm, wet, lean, hectic, crazy, productive, turbulent, cool,
  blue, green, yellow, orange, purple, black, white, gray, grey, tiny`
)
const ADJECTIVE_SUFFIX = /..(ous|ful|less|[^t]able|[^e]ed)$/
/** "two-week", "post-war". */
const HYPHENATED_ADJECTIVE = /-(day|week|month|year|hour|minute|war)$/
/** Any word with "'s" that is not a known contraction. */
const POSSESSIVE_NOUN =
  /^(?!(it|that|he|she|there|here|what|who|let|everything)'s).+'s$/

const SUBJECT_PRONOUNS = `i, i'm, i'll, i've, i'd, we, we're, we'll, we've, you're, you'll, he,
  he's, she, she's, it's, they, they're, they'll, that's, there's, let's`

const INTERJECTIONS = `well, so, yes, yeah, no, okay, ok, oh, sure, right, alright, hi, hey, hello,
  thanks, thank, sorry, actually, anyway, however, honestly, basically, unfortunately, also, first,
  finally, now, look, listen, great, good, otherwise, meanwhile`

export const ENGLISH_RULES: LanguageRules = {
  commands: ENGLISH_COMMANDS,
  determiners: parsePhrases(
    `a, an, the, my, your, its, our, their, every, each, another, whose, which,
    the word, the words, the phrase, the term, you spell, remove that, remove this, delete that,
    delete this, move that, one big, use one, put one, add one, is no, there's no, during this,
    during that, through this, throughout this`
  ),
  demonstratives: parsePhrases('this, that, his, her, any, no, what'),
  clauseEndings: parsePhrases(
    `the best, the worst, the same, the other, each other, one another, the most, a little, a second,
    a test, plan a, option a, an a, to use, can use, to add, care of, kind of, sort of, deal with`
  ),
  possessivePattern: POSSESSIVE_NOUN,
  isAdjective: (word) =>
    ADJECTIVES.has(word) ||
    ADJECTIVE_SUFFIX.test(word) ||
    HYPHENATED_ADJECTIVE.test(word),
  wordsBeforeObject: parsePhrases(
    `of, with, without, use, uses, using, add, insert, press, select, versus,
    sort by, sorted by, group by, grouped by, filter by, separated by, split by`
  ),
  conjunctions: parsePhrases('and, or'),
  copulas: parsePhrases('is, was'),
  numberWords: parsePhrases(
    'zero, one, two, three, four, five, six, seven, eight, nine, ten'
  ),
  sentenceStarters: parsePhrases(
    SUBJECT_PRONOUNS,
    INTERJECTIONS,
    `you, it, there, here, here's, this, that, these, those, the, a, an, my, your, his, her, our,
    their, some, all, any, everyone, everybody, everything, nobody, nothing, someone, something, one, two, three,
    and, but, or, then, because, although, though, since, if, unless, while, as, after, before, once,
    what, what's, when, where, who, why, how, how's, which, is, are, was, were, do, does, did, don't,
    doesn't, didn't, isn't, aren't, can, can't, could, would, should, shall, will, won't, have, has,
    not, just, maybe, perhaps, hopefully, please, see, call, let, send, tell, bring, take, make, get,
    give, go, come, keep, check, talk, text, meet, ask, try, buy, pick, remember, wait, feel, hope,
    love, need, looking, sounds, best, kind, nice, happy, cheers, regards, goodbye, bye, welcome,
    today, tomorrow, tonight, yesterday, next, second, third, still, too, especially, including,
    world, of course, for example, by the, in fact`
  ),
  continuationWords: parsePhrases(
    `is, isn't, was, has, will, won't, can, could, would, should, does, doesn't, did, didn't,
    which, where, when, after, before, as, since, for, in, from, to, with, that, are, were, had`
  ),
  subjectPronouns: parsePhrases(SUBJECT_PRONOUNS, 'you, it, that, this, there'),
  fillerPattern: /^(u+m+|u+h+m*|er|e+rm+|h+m+|m{3,})$/,
  interjections: parsePhrases(INTERJECTIONS),
  clauseStarters: parsePhrases(
    SUBJECT_PRONOUNS,
    'but, so, which, please, although, though, then, right'
  ),
  linkingWords: parsePhrases(
    SUBJECT_PRONOUNS,
    `a, an, the, my, your, our, and, but, or, that, if, when, because, what, where, how, why, to, of,
    for, with, at, is, are, was, were, have, has, had, can, could, should, would, will, think, thought,
    guess, hope, believe, suppose, said, need, want, buy, get, bring, maybe, then, just`
  ),
}
