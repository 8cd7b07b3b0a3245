import { parsePhrases } from '../parsePhrases'
import type { Command, LanguageRules } from './types'

const PERIOD_MODIFIER = new RegExp(
  [
    '(\\d|one|two|three|four|five|six|seven|ten|twelve|teen|ty) (minute|hour|day|week|month|year)$',
    '^\\S+(ional|ical|tial|onary|zoic|lithic)$',
    '^(?!(meet|morn|even|build|wedd|train|th|book|hear|spr|r|k|ceil|paint|feel|beginn|follow|warn)ing)\\S+ing$',
    '^(edo|meiji|tudor|roman|georgian|edwardian|regency|hellenistic|interwar|lockdown)$',
  ].join('|')
)

const COMMANDS: Command[] = [
  {
    phrases: parsePhrases('period'),
    symbol: '.',
    kind: 'sentenceEnd',
    isCommonWord: true,
    modifierPattern: PERIOD_MODIFIER,
    literalPrefixes: parsePhrases(
      `trial, grace, billing, probation, probationary, incubation, gestation, cooling-off,
      cooling off, enrollment, enrolment, reporting, accounting, transition, honeymoon, warranty,
      retention, blackout, vesting, menstrual, refractory, orbital, same, the recovery, adjustment,
      quarantine, rental, evaluation, settlement, repayment, payback, mourning, cooldown,
      a notice, the notice, my notice, your notice, his notice, her notice, the waiting, a waiting,
      the pay, a pay, this pay, next pay, last pay, per pay, a time, the time, that time, what time,
      which time, same time, a rest, a free, the holiday, the christmas, the review, a review,
      the comment, the exam, a study, a class, the tax, the return, the lunch, my lunch, per,
      in first, in second, during first, during second, you next, third, fourth, fifth, sixth,
      during this, during that, in this, in that, over this, over that, from this, from that,
      of that, for this, for that, within this, within that, after this, after that, throughout this,
      throughout that, got her, on her, missed her, has her, having her, started her, gets her,
      jurassic, cretaceous, triassic, victorian, medieval, colonial, baroque, renaissance, postwar`
    ),
    literalSuffixes: parsePhrases(
      `of, drama, dramas, piece, pieces, costume, costumes, furniture, features, film, films,
      pain, pains, cramps, tracker, tracking, products, underwear, poverty, ends, ended, begins, began,
      starts, started, lasts, lasted, expires, expired, between, last year, last month,
      in history, in which, during which`
    ),
  },
  {
    phrases: parsePhrases('full stop, fullstop'),
    symbol: '.',
    kind: 'sentenceEnd',
    literalPrefixes: parsePhrases('came to, come to'),
  },
  {
    phrases: parsePhrases('question mark, questionmark'),
    symbol: '?',
    kind: 'sentenceEnd',
    literalSuffixes: parsePhrases('key, icon, button, symbol, hangs, hanging'),
  },
  {
    phrases: parsePhrases('exclamation mark, exclamation point'),
    symbol: '!',
    kind: 'sentenceEnd',
    literalSuffixes: parsePhrases('key, icon, button, symbol'),
  },
  {
    phrases: parsePhrases('comma'),
    symbol: ',',
    kind: 'clauseEnd',
    literalPrefixes: parsePhrases(
      'the oxford, an oxford, serial, inverted, decimal, missing, trailing'
    ),
    literalSuffixes: parsePhrases(
      'separated, delimited, splice, splices, key, placement, usage'
    ),
  },
  {
    phrases: parsePhrases('colon'),
    symbol: ':',
    kind: 'clauseEnd',
    literalPrefixes: parsePhrases(
      'his, her, to, sigmoid, ascending, descending, transverse, irritable, inflamed, human'
    ),
    literalSuffixes: parsePhrases(
      'cancer, surgery, cleanse, screening, polyp, polyps, health, exam, key'
    ),
  },
  {
    phrases: parsePhrases('semicolon, semi colon'),
    symbol: ';',
    kind: 'clauseEnd',
    literalSuffixes: parsePhrases('separated, delimited, key, tattoo'),
  },
  {
    phrases: parsePhrases('ellipsis, dot dot dot'),
    symbol: '...',
    kind: 'clauseEnd',
  },
  {
    phrases: parsePhrases('new line, newline'),
    symbol: '\n',
    kind: 'lineBreak',
    literalPrefixes: parsePhrases('brand, whole, entirely'),
    literalSuffixes: parsePhrases(
      'of, manager, managers, item, items, character, characters, cinema'
    ),
  },
  {
    phrases: parsePhrases('new paragraph'),
    symbol: '\n\n',
    kind: 'lineBreak',
  },
  {
    phrases: parsePhrases('open quote, open quotes, begin quote'),
    symbol: '"',
    kind: 'opening',
  },
  {
    phrases: parsePhrases('close quote, close quotes, closed quote, end quote'),
    symbol: '"',
    kind: 'closing',
  },
  {
    phrases: parsePhrases(
      'open parenthesis, open parentheses, open paren, open bracket'
    ),
    symbol: '(',
    kind: 'opening',
  },
  {
    phrases: parsePhrases(
      'close parenthesis, close parentheses, close paren, close bracket'
    ),
    symbol: ')',
    kind: 'closing',
  },
  { phrases: parsePhrases('hyphen'), symbol: '-', kind: 'connector' },
  { phrases: parsePhrases('em dash'), symbol: '—', kind: 'connector' },
]

const ADJECTIVES = parsePhrases(
  `long, longer, short, shorter, brief, big, huge, small, little, large, giant, red, same, whole,
  entire, full, first, second, third, last, next, final, early, late, later, recent, current, prior,
  given, certain, set, extra, single, double, missing, stray, trailing, wrong, real, new, old, good,
  bad, great, best, worst, hard, tough, rough, difficult, busy, busiest, quiet, slow, dark, dry,
  happy, sad, strange, golden, peak, modern, other, different, important, interesting, exciting,
  challenging, amazing, critical, crucial, initial, historical, classical, romantic, specific,
  particular, similar, unnecessary, healthy, sudden, complete, major, intense, very, really, most,
  rainy, lengthy, heavy, rocky, cold, warm, wet, lean, hectic, crazy, productive, turbulent`
)

const SUBJECT_PRONOUNS = `i, i'm, i'll, i've, i'd, we, we're, we'll, we've, you're, you'll, he,
  he's, she, she's, it's, they, they're, they'll, that's, there's, let's`

const INTERJECTIONS = `well, so, yes, yeah, no, okay, ok, oh, sure, right, alright, hi, hey, hello,
  thanks, thank, sorry, actually, anyway, however, honestly, basically, unfortunately, also, first,
  finally, now, look, listen, great, good, otherwise, meanwhile`

export const ENGLISH_RULES: LanguageRules = {
  commands: COMMANDS,
  determiners: parsePhrases(
    `a, an, the, my, your, its, our, their, every, each, another, whose, which,
    the word, the words, the phrase, the term, you spell, remove that, remove this, delete that,
    delete this, move that, one big, use one, put one, add one, is no, there's no, during this,
    during that, through this, throughout this`
  ),
  demonstratives: parsePhrases('this, that, his, her, any, no, what'),
  clauseEndings: parsePhrases(
    'the best, the worst, the same, the other, each other, one another, the most, a little, a second, plan a, option a, an a'
  ),
  possessivePattern:
    /^(?!(it|that|he|she|there|here|what|who|let|everything)'s).+'s$/,
  isAdjective: (word) =>
    ADJECTIVES.has(word) ||
    /..(ous|ful|less|[^t]able|[^e]ed)$|-(day|week|month|year|hour|minute|war)$/.test(
      word
    ),
  numberWords: parsePhrases(
    'zero, one, two, three, four, five, six, seven, eight, nine, ten'
  ),
  sentenceStarters: parsePhrases(
    SUBJECT_PRONOUNS,
    INTERJECTIONS,
    `you, it, there, here, here's, this, that, these, those, the, a, an, my, your, his, her, our,
    their, some, all, any, everyone, everything, nobody, nothing, someone, something, one, two, three,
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
