import { parsePhrases } from '@/features/formatting/parsePhrases'
import { ENGLISH_CUES } from './englishCues'
import { ENGLISH_PATTERNS } from './englishPatterns'
import type { NoteRules } from './types'

const CONTRACTIONS = new Map(
  Object.entries({
    "won't": 'will not',
    "can't": 'can not',
    cannot: 'can not',
    "let's": 'let us',
    gonna: 'going to',
    wanna: 'want to',
    gotta: 'got to',
    dunno: 'do not know',
    "n't": ' not',
    "'ll": ' will',
    "'re": ' are',
    "'ve": ' have',
    "'m": ' am',
    "'d": ' would',
    "'s": ' is',
  })
)
const CONTRACTION = new RegExp(`(${[...CONTRACTIONS.keys()].join('|')})$`)

export const ENGLISH_RULES: NoteRules = {
  normalizeWord: (key) =>
    key.replace(CONTRACTION, (match) => CONTRACTIONS.get(match) ?? match),
  stopWords:
    parsePhrases(`a, about, actually, after, again, ah, all, already, alright, also, always, am, an, and,
    another, any, anybody, anyone, anything, anyway, are, around, as, at, back, basically, be, because, been,
    before, being, better, bit, both, but, by, can, cause, come, cool, could, course, definitely, did, do, does,
    doing, done, down, each, either, else, even, every, everybody, everyone, everything, exactly, few, fine, first,
    for, from, get, gets, getting, give, go, goes, going, good, got, great, guess, guys, had, has, have, having, he,
    her, here, him, his, hmm, how, huh, i, if, in, into, is, it, its, just, kind, kinda, know, let, like, little, lot,
    make, many, may, maybe, me, mean, might, mm, more, most, much, must, my, need, needs, never, next, nice, no,
    nobody, not, nothing, now, of, off, oh, ok, okay, on, once, one, ones, only, or, other, our, out, over, own,
    perhaps, please, pretty, probably, put, quite, rather, really, right, said, same, say, see, shall, she, should,
    so, some, somebody, someone, something, sorry, sort, sorta, still, stuff, such, suppose, sure, take, than, that,
    the, their, them, then, there, these, they, thing, things, think, this, those, though, thought, through, to,
    too, try, until, up, us, very, want, was, way, we, well, were, what, whatever, when, where, whether, which,
    while, who, why, will, with, would, yeah, yep, yes, yet, you, your`),
  genericNouns:
    parsePhrases(`people, customers, users, clients, patients, kids, children, prices, costs,
    results, revenue, delivery, shipping, payment, testing, work, water, rain, traffic, time, hopefully, otherwise`),
  danglingWords:
    parsePhrases(`the, a, an, and, or, but, because, cause, if, of, by, our, your, my, their, i, we,
    they, it's, that's, we're, you're, i'm, we'll, i'll, there's, very, than, which, gonna, whether`),
  clauseOpeners: parsePhrases(
    `i, we, they, he, she, let's, it's, it'll, that's, there's, you're, you'll, you've`
  ),
  auxiliaries:
    parsePhrases(`am, is, are, was, were, will, would, can, could, should, must, might, have, has, had,
    do, need, want, going, got, to, just, also, really, probably, actually`),
  coordinators: parsePhrases(
    `and, but, so, or, then, because, cause, okay, well, now, think`
  ),
  subordinators:
    parsePhrases(`if, unless, when, whenever, while, before, after, until, once, since, as, because, that,
    what, whatever, which, who, where, why, how, like, maybe, think, thought, guess, suppose, believe, hope, wish,
    promise, know, mean, say, says, said, sure, decided, agreed`),
  repeatableWords: parsePhrases('had, one, zero, oh'),
  maxVerbDistance: 3,
  ...ENGLISH_PATTERNS,
  cues: ENGLISH_CUES,
}
