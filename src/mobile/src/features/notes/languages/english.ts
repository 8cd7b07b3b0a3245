import { parsePhrases } from '@/features/formatting/parsePhrases'
import type { CueTable, NoteRules } from './types'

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

const OWNERS =
  '@name|team|department|office|manager|designer|engineer|developer|expert|assistant|colleague|lawyer|accountant|nurse|receptionist|technician|marketing|sales|legal|finance'
const WEEKDAYS = 'monday|tuesday|wednesday|thursday|friday|saturday|sunday'
const MONTHS =
  'january|february|march|april|may|june|july|august|september|october|november|december'
const NUMBERS =
  'two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fourteen|fifteen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand|million'
const TASK_VERBS = `send, email, mail, call, phone, ring, text, contact, book, schedule, reschedule,
  arrange, organize, organise, prepare, draft, write, review, check, double check, verify, confirm,
  update, fix, repair, replace, install, order, bring, deliver, submit, finish, complete, finalize,
  finalise, share, forward, post, publish, upload, deploy, merge, test, investigate, research, ask,
  invite, remind, notify, inform, sign, pay, cancel, renew, collect, handle, prescribe, refer, print,
  work on|out|together, be working|doing|looking|sending|thinking, look into, take a look, find out, figure out,
  follow up, set up, pick up, fill in|out, sort out, reach out, get back to, come back|by|over|round,
  come up with, take care, talk|speak to|with, drop off, think about, do it|that, ready, done, create, build, remove, rewrite, redo,
  revise, edit, translate, document, migrate, configure, measure, calculate, analyze, analyse, evaluate, estimate,
  circulate, chase, ping, message, let you|them|him|her|everyone|@name know, put together, get a|the quote|estimate,
  consult, produce, pack, clear out, clean, apply, avoid, ice, have a look, do some|the research`

const TASK_GERUNDS =
  'sending|writing|calling|booking|preparing|drafting|reviewing|checking|fixing|ordering|bringing|picking|handling|working|looking|doing'

const CUES: CueTable = {
  commitment: `i will|shall|must, i am going to, i need|have|plan|promise to, i have got to, i can, let me,
    today|tonight|tomorrow i am ${TASK_GERUNDS}`,
  assignment: `${OWNERS} will|must|should, ${OWNERS} is|are going to, ${OWNERS} going to,
    ${OWNERS} needs|has|agreed|promised|offered|volunteered to, ${OWNERS} you will,
    ${OWNERS} you are going to, ${OWNERS} you need|have to,
    @name is ${TASK_GERUNDS}, is|are|something for @name, like|ask|want @name to`,
  instruction: `he|she will, you will|must|should, you are going to, you need|have to, you two|guys|both will,
    you two|guys are going to, someone|somebody should|must, someone|somebody needs|has to, if|maybe you can|could, you|guys|two get to, you have got to,
    you are ${TASK_GERUNDS}, you do the, for you the|it, your task|job|assignment is`,
  request: `can|could|will you, would you mind, @name would you, can|could someone|somebody, please, i want|need you to,
    i would like you to, i would like you guys|all|two to, make sure to|you, remember to, do not forget to, action item`,
  plan: `we will|must, we are going to, we need|have to, we have got to, we are just going to`,
  taskVerb: TASK_VERBS,
  finiteTaskVerb: `${TASK_VERBS}, take one|${NUMBERS}|@number, stop taking|using, turn|shut off the,
    is responsible for, is in charge of, is taking care of, i am taking care of`,
  taskSubject: 'please',
  stativeVerb: `be, have, know, see, think, say, guess, bet, admit, imagine, understand, hear, feel,
    like, love, hate, want, need, agree, believe, remember, notice, mind, miss, lose, cost, rise,
    fall, grow, increase, decrease, go up|down, happen, depend, seem, become, last, end, arrive`,
  deadline: `today, tonight, tomorrow, ${WEEKDAYS}, asap, as soon as, right away, by noon|then|${NUMBERS},
    this morning|afternoon|evening|week|weekend|month|sprint|quarter, by|before|until|in|on ${MONTHS},
    next week|month|sprint|quarter|meeting|time, by|before the end, by end, after|before lunch,
    after this|the call|meeting, in|within|for a|an|one|${NUMBERS}|@number hour|hours|day|days|week|weeks|month|months,
    by|before @number, by|before the @number, once|twice|times a day|week|month, every morning|evening|night|day`,
  nonFuture: 'yesterday, ago, usually, normally, sometimes, always',
  immediacy: 'here, just, now, for|in a second|moment|minute, in this meeting',
  decision: `decided, we|all|everyone|everybody|have|team|was|is|also|both agreed, we agree to|on|that, we all agree,
    decision is|was, final decision, made a|the decision, we|have settled on, we chose|picked|opted|approved,
    we have chosen|picked|selected|approved, is|are|was|been approved, it|that is settled, the consensus, the plan is to`,
  indecision: `be decided|agreed|approved, nothing, nobody, no one, no decision, whether, undecided, to decide|choose,
    decision is pending|still|due|up|yours, once|until|before|when|after we, changed our mind|minds,
    can|should|will|us decide, being decided, make|take|reach|to a|some|the decision|decisions`,
  choice: `we go|went|stick|stay for|with, we are going|sticking|staying for|with, we are definitely|just going for|with,
    we are using|keeping|dropping|postponing|cancelling|canceling|switching, just go|stick for|with|to, i will go for|with,
    we use|keep|drop|skip|choose, we just|only|also use|keep|go, we are choosing`,
  choiceVerb: `go|going with|for|ahead, stick|stay with|to, use, keep, drop, skip, choose, pick, switch, move,
    postpone, delay, cancel, launch, ship, hire, adopt, include, incorporate, leave out, get rid, focus on, aim, target,
    wait until|for, hold off, renew, buy, rent, scrap, meet at|on`,
  directive: 'let us',
  proposal: `we should|could|can, should|shall|could|can we, why do not we, how|what about, what if we,
    i suggest|propose|recommend, i would suggest|recommend|say|go, we might, my suggestion|proposal`,
  groupPronoun: 'we',
  requirement: `has|have|needs|need|got to be|have, must, we have to, we have got to, should be|have|only|also, we need`,
  preference:
    'we want|prefer, we also|just|do want, we would like, is better|best',
  specification:
    'will|to just|only|also be|have, will be|have, going to be|have',
  exclusion: `we do not need, we do not really need, no need for, we are not going to, we will not, we are not using|doing|having`,
  wish: `i|they|people|everyone|everybody want, wants, i|they|he|she would like|love|prefer, would really like|love, we would love,
    i|we wish|hope, would|could|might be nice|great|cool|fun|lovely, ideally, hopefully, if only, someday`,
  reversal: `instead, after all, change of plan|plans, changed my|our mind|minds, on second thought|thoughts, scratch that`,
  retraction: 'forget|scrap|scratch the|about|our, never mind the',
  replacement: 'instead of, rather than',
  addition: 'also, too, another, as well, again, more',
  cancellation: `cancel, drop, skip, scrap, call off, leave out, get rid of, decided against,
    is|are|was|been cancelled|canceled|dropped|scrapped`,
  acknowledgement:
    'yes, yeah, yep, okay, ok, sure, right, alright, all right, fine, great, good, exactly, of course',
  agreement: `agreed, i|we agree, deal, good|great idea|plan|call, sounds good|great|fine|fair, that works,
    works for me|us, fine by|with me, let us do|try it|that, that is the plan, go with that, it|that is settled|decided, go ahead, go for it, makes sense, perfect,
    absolutely, definitely, that is fine, no problem|objection|objections|worries, why not, will do, yes please`,
  refusal:
    'no, nope, nah, not really|now|yet|this, i can not, we can not, i am afraid, unfortunately not|i|we',
  objection: `i disagree, i do not think|agree|like, bad idea, too expensive|risky|late|early|costly|soon,
    will|would|does not work, let us not, rather not, scratch|forget that|it, never mind, no way, no need,
    can not afford|do, not possible, not an option, out of the question, rejected, ruled out, on second thought|thoughts,
    we are not doing, we will|should not, do not bother, said no, turned down, absolutely|definitely not, against it|that`,
  negation: 'not, never',
  hedge:
    'maybe, perhaps, might, possibly, probably, i guess|suppose|wonder|hope|wish, for example|instance',
  condition: 'if, unless, suppose, depending, depends',
  deferral: `do|does not know, not sure|certain|clear|decided, no idea|clue, good question, nobody knows, no one knows,
    hard to say, can not say|tell, will|to|me check|ask|confirm, find out, look into, get back to, come back to,
    will see, to be decided|determined|confirmed, unclear, still open, still waiting, park|table that|it,
    leave that|it open, have not heard, too early to, decide|discuss later, decide|discuss that|it later|next|tomorrow`,
  openIssue: `open question|issue, question remains, still do not know, we do not know yet|who|when|whether|if|how,
    have|has not decided|agreed, not yet|been decided, still need|have to decide, is|remains unclear|undecided|unresolved,
    still unclear|undecided|unknown, still not sure|clear, to be determined, remains to be seen`,
  rhetorical: `who cares|knew, who knows, who would have thought, who does|would not, why not|bother, what is the point, guess what,
    you know what, what i mean, can you believe|imagine, are you kidding|serious, is not it|that, what could go wrong,
    what could possibly, how hard can, make|makes sense, any questions|thoughts|comments, any other|more, anything|what else`,
  questionWord: 'who, what, when, where, why, how, which, whose',
  polarQuestion: `is, are, was, were, do, does, did, has, have,
    can, could, should, shall, will, would, any`,
  quantityQuestion: 'when, how much|many|long|soon, what time|date',
  number: `${NUMBERS}, @number`,
  smallTalk: `hello, hi, hey, good morning|afternoon|evening, welcome, thanks, thank you, bye, goodbye, see you,
    how are you, how was your, nice|good to meet|see, have a good|nice|great day|weekend|one, that is all|it|everything,
    can you hear|see, can everyone hear|see, how can i help, on mute, take|have a seat, talk soon`,
  procedure: `slide, slides, next item|topic|point, move|moving on, get started, let us start|begin|see|talk|discuss|look|say|hear|continue|finish|stop|end|think, let us take|have a look|break, we can have a look, we can talk,
    wrap up, wrap it|this|that up, go through|over|around|back, start with|by|off, hand over, my screen, show you, tell you|me|us,
    talk about, walk you|me|us, explain, repeat, write that|it|this down, write down, anyway, ask you,
    keep it|this quick|short|brief, to a|an close|end, inform you, close|finish|end the|this meeting,
    let us close|check, skip to, let us go forward|on|and, present you, talk to you about`,
  overview: `agenda, purpose, goal, goals, objective, aim, we are here, this meeting, today we, calling about|because, want|wanted to talk about,
    discuss, discussed, present, presentation, presentations, to sum up, in summary, recap, overall, problem|issue is`,
  continuation: `which, by which, because, cause, although, whereas, so that, or, as well as, like, is, are, with, of, instead`,
  determiner: 'the, a, an, our, your, their, my',
  personalPronoun: 'i, you, me, my, your',
  anaphor:
    'it, that, this, they, them, those, these, he, she, him, her, here, there, one',
}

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
  leadingMarkerPattern:
    /^(?:(?:okay|ok|yeah|yep|yes|oh|ah|mm-hmm|uh-huh|mm|alright|all right|anyway|actually|basically|and|but|then|'kay|'cause|I mean|so(?! far| that| many| much)|well(?! done| over| under)|(?:right|now|no|like|look|sure|great|good|fine|perfect|also|sorry|you know|hi|hello|hey|honestly|you're right|to be honest)(?=,))[,.]?\s+)+/i,
  innerMarkerPattern:
    /,? \b(?:mm-hmm|uh-huh|eh|ah|yeah|basically|sorta|kinda)\b,?|, (?:like|well|okay|sorry|mm),|,? (?:you know|I mean)\b(?<!\b(?:do|did|don't|if|as|let|what|sure|since) \w+ \w+)(?! (?:that|how|what|if|when|where|who|why|about)\b),?| (?=(?:sort|kind) of\b)(?<!\b(?:a|the|this|that|what|which|some|any|same|different|one|new|every|other|right|wrong) )\w+ of|,? (?:or (?:something|whatever)|and (?:stuff|things))(?: like that)?(?=[.,?])|, (?:okay|right|so|well)(?=\.?$)|\b(?:the|our),? (?=(?:we|they|I'm|I'll|it's)\b)|,? (?:and|but)(?=\.?$)/gi,
  clauseBoundaryPattern:
    /[,;] (?=(?:and|but|so) )|,? (?=(?:and|but|so)(?: then)? (?:I|we|you|it|they|there)\b)|,(?<!\b[Ii]f [^,]*,) (?=(?:I|we|you|it's)\b)/g,
  questionOpeningPattern:
    /^(?:(?:who|what|when|where|why|how|which)(?:'s|(?: (?!i |we |you |it |they )\w+)? (?:is|are|was|do|does|did|will|would|can|should|about))|who \w+s|(?:is|are|was|does|did|has|will|would|can|could|should|shall) (?:i|we|you|he|she|they|it|that|there|the|my|your|our|anyone|someone)|(?:do|have) (?:i|we|you|they))\b/,
  cues: CUES,
}
