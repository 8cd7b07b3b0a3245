import { parsePhrases } from '@/features/formatting/parsePhrases'
import { inflectStems } from './inflectStems'
import type { CueTable, NoteRules } from './types'

const NUMBERS =
  'zwei|drei|vier|fünf|sechs|sieben|acht|neun|zehn|elf|zwölf|vierzehn|zwanzig|dreißig|vierzig|fünfzig|hundert|tausend|@number'
const TASK_STEMS = `schick ruf kontaktier buch reservier organisier schreib prüf überprüf bestätig aktualisier
  reparier ersetz tausch installier bestell bring erstell erledig frag informier unterschreib bezahl
  klär besorg übernehm überweis verschreib korrigier beheb mach sprech komm hol bau räum zahl kauf plan`
const DENTAL_TASK_STEMS = 'send bereit test meld überarbeit bearbeit'
const CHOICE_VERBS =
  'nehmen|verschieben|bleiben|behalten|streichen|wählen|verzichten|wechseln'

const CUES: CueTable = {
  commitment: 'ich werde|muss|kann, werde|muss|kann ich',
  assignment: '@name|team wird|soll|muss|werden|sollen',
  instruction: 'du wirst|musst|sollst, sie müssen|sollten, jemand muss|sollte',
  request:
    'kannst|könntest|würdest du, können|könnten|würden sie, könnt ihr, kann jemand, bitte, denk daran, vergiss nicht, vergessen sie nicht',
  plan: 'wir werden|müssen|wollen, werden|müssen wir',
  taskVerb: `${inflectStems(`${TASK_STEMS} ${DENTAL_TASK_STEMS} anruf vorbereit einlad nachfrag austausch einbau abschließ fertigstell einricht zuschick mitbring absag einreich`, 'en')},
    kümmern, liefern, erinnern, ändern`,
  finiteTaskVerb: `${inflectStems(`${TASK_STEMS} kümmer liefer änder`, 'e t st')}, ${inflectStems(DENTAL_TASK_STEMS, 'e et est')},
    übernimmt|übernimmst|spricht|lade|lädt|schick|ruf|schreib|prüf,
    ${inflectStems(`${TASK_STEMS} ${DENTAL_TASK_STEMS} nehm dreh vermeid trink`, 'en')} sie,
    wir ${inflectStems(`${TASK_STEMS} ${DENTAL_TASK_STEMS}`, 'en')}`,
  taskSubject: 'ich, du, bitte',
  stativeVerb:
    'sein, haben, wissen, sehen, sagen, verstehen, zugeben, vorstellen, kosten, steigen, sinken, dauern',
  deadline: `heute, morgen, übermorgen, montag|dienstag|mittwoch|donnerstag|freitag|samstag|sonntag, sofort, nachher,
    diese|nächste|nächster|kommende woche, nächsten monat|termin|treffen, bis ende|mittag|zum|spätestens|monatsende, täglich,
    in einer|einem|${NUMBERS} stunde|stunden|tagen|woche|wochen|monat|monaten`,
  nonFuture:
    'gestern, normalerweise, immer, manchmal, oft, seit, wegen, gerade, sorgen, sinn, spaß, frage mich',
  immediacy: 'hier, mal kurz, einen moment',
  decision: `beschlossen, entschieden, geeinigt, vereinbart, festgelegt, genehmigt, entscheidung ist|steht|lautet, sind uns einig`,
  choice: `es bleibt bei, wir ${CHOICE_VERBS}, dann|also ${CHOICE_VERBS} wir`,
  indecision:
    'nichts, niemand, ob, sobald, entschieden|beschlossen|festgelegt werden, keine entscheidung, wird noch',
  choiceVerb: `${CHOICE_VERBS}, verwenden, nutzen, einstellen, absagen`,
  directive: 'lass|lasst uns, lassen sie uns',
  proposal: `wir sollten|könnten|können, sollten|sollen|könnten|wollen wir, ich schlage|empfehle, ich würde vorschlagen|empfehlen,
    wie wäre es, mein vorschlag`,
  groupPronoun: 'wir',
  requirement: 'muss, soll, wir brauchen',
  preference: 'wir wollen|möchten, am besten',
  specification: 'es|das wird',
  exclusion:
    'wir brauchen kein|keine|keinen, brauchen wir nicht|kein|keine|keinen',
  wish: `ich hätte|wünschte|wünsche|möchte|will, würde|würden|hätten gern|gerne, wäre schön|toll|super|nett, idealerweise, am liebsten`,
  reversal: `stattdessen, statt, anstatt, doch nicht|kein|keine|keinen|lieber, wir doch, planänderung, anders überlegt, umentschieden`,
  retraction:
    'vergiss|vergesst den|die, vergessen wir|sie den|die|das, dann doch kein|keine|keinen',
  replacement: 'statt, anstatt, anstelle',
  addition: 'auch, außerdem, zusätzlich, weitere, noch',
  cancellation: `absagen, abzusagen, streichen, verzichten, stornieren,
    abgesagt, gestrichen, storniert`,
  acknowledgement: 'ja, okay, ok, gut, genau, klar, richtig, natürlich',
  agreement: `einverstanden, gute idee, guter plan|vorschlag, klingt gut, passt, machen wir, abgemacht, in ordnung,
    perfekt, sehr gut, gerne, gern, kein problem, bin dafür, alles klar`,
  refusal: 'nein, nee, leider nicht, lieber nicht, ich kann nicht',
  objection: `nicht gut|möglich|nötig, schlechte idee, zu teuer|riskant|spät|früh, auf keinen fall, geht nicht,
    geht leider nicht, bin dagegen, nicht in frage, nicht infrage, abgelehnt, verworfen, vergiss es|das, schaffe ich nicht`,
  negation: 'nicht, nie, kein|keine|keinen',
  hedge:
    'vielleicht, eventuell, wahrscheinlich, möglicherweise, hoffentlich, zum beispiel',
  condition: 'wenn, falls, sofern',
  deferral: `weiß|wissen nicht, weiß|wissen ich|wir|es|noch nicht, weiß|wissen ich|wir|es noch|leider nicht, keine ahnung, gute frage,
    nicht sicher, unklar, noch offen|klären|prüfen, nachfragen, nachsehen, schwer zu sagen, mal sehen, weiß niemand, nicht entschieden`,
  openIssue: `offene frage, offen ist|bleibt, noch offen|unklar, unklar ist, noch nicht entschieden|geklärt|klar, wissen noch nicht`,
  rhetorical: `nicht wahr, wer weiß, warum nicht, wer hätte das gedacht, was soll's, weißt du was, noch|weitere fragen, sonst noch`,
  questionWord: `wer, wen, wem, was, wann, wo, woher, warum, wieso, wie, welche|welcher|welches|welchen`,
  polarQuestion: `ist, sind, hat, haben,
    gibt, kann, können, soll, sollen, muss, müssen, wird, werden, brauchen, reicht, zahlt, übernimmt`,
  quantityQuestion: 'wann, wie viel|viele|lange|teuer',
  number: NUMBERS,
  smallTalk: `hallo, guten morgen|tag|abend, willkommen, danke, vielen dank, tschüss, auf wiedersehen|wiederhören, bis dann|bald,
    wie geht es, wie geht's, schönen tag, das war's, das war|wäre es|alles, hört ihr mich, nehmen sie platz`,
  procedure: `folie, nächsten|nächster punkt, nächsten|nächstes thema, anfangen, beginnen, fangen wir, weitermachen, meinen bildschirm,
    zeigen, erklären, wiederholen, mir sagen`,
  overview:
    'tagesordnung, ziel, thema, geht es um, es geht um, heute geht es, rufe wegen, zusammengefasst, insgesamt, das problem',
  continuation: 'weil, oder, obwohl, dass, sondern',
  determiner:
    'der, die, das, den, dem, des, ein, eine, einen, einem, einer, unser, unsere, ihre, im, am, zum, zur',
  personalPronoun: 'ich, du, mir, mich, dir, dich, ihnen',
  anaphor:
    'es, er, ihn, dies, darum, damit, dafür, davon, das ist|war|mache|übernehme|kann, mache|übernehme|erledige das',
}

export const GERMAN_RULES: NoteRules = {
  normalizeWord: (key) => key,
  stopWords:
    parsePhrases(`ab, aber, ach, alle, alles, als, also, am, an, auch, auf, aus, bei, beim, bin, bis, bisschen, bitte, da,
    dafür, damit, danach, dann, darum, das, dass, dazu, dem, den, denke, denn, der, des, dich, die, dies, diese, dieser, dir, doch, du, eben,
    eigentlich, ein, eine, einem, einen, einer, einfach, er, es, etwas, euch, für, ganz, geht, genau, gibt, glaube, gleich, gut, habe,
    haben, halt, hast, hat, hatte, hier, ich, ihm, ihn, ihnen, ihr, ihre, im, immer, in, ist, ja, jemand, jetzt, kann, kannst, kein,
    keine, klar, können, mache, machen, mal, man, mehr, mein, meine, mich, mir, mit, muss, müssen, na, nach, nein, nicht, nichts, niemand, noch,
    nur, ob, oder, ok, okay, schon, sehr, sein, seit, sich, sie, sind, so, soll, sollen, sollten, über, um, und, uns, unser, unsere,
    viel, vielleicht, vom, von, vor, wann, war, wäre, waren, warum, was, weil, weiß, wenn, wer, werde, werden, wie, wieder, wir, wird,
    wirklich, wo, wurde, würde, zu, zum, zur`),
  genericNouns: parsePhrases(
    'kunden, nutzer, leute, preise, kosten, wasser, strom, luft'
  ),
  danglingWords: parsePhrases(
    'der, die, den, dem, des, eine, einen, einem, und, aber, dass, weil, wenn, für, von, bis, am, im, zum, zur'
  ),
  clauseOpeners: parsePhrases('ich, wir, du, er, man'),
  auxiliaries:
    parsePhrases(`bin, ist, sind, habe, hab, hat, haben, werde, wird, werden, kann, kannst, können, könnten,
    muss, musst, müssen, soll, sollen, sollten, will, wollen, würde, würden`),
  coordinators: parsePhrases('und, aber, oder, also, denn'),
  subordinators: parsePhrases(
    'wenn, falls, dass, weil, ob, bevor, bis, sobald, damit, was, wie, wo, wann, glaube, denke, meine'
  ),
  repeatableWords: parsePhrases('die, der, das, den, sie, eins, null'),
  // The infinitive ends the clause.
  maxVerbDistance: 14,
  leadingMarkerPattern:
    /^(?:(?:und|aber|ja|okay|ok|ach|naja|na ja|tja|(?:also|gut|sehr gut|genau|so|nein|nun|klar|alles klar|perfekt|hallo|guten Tag|tut mir leid)(?=,)|also(?= ich| wir| das| die| der)),?\s+)+/i,
  innerMarkerPattern:
    /, (?:also|na ja|sag ich mal|weißt du|ne|ja|genau)(?:,|(?=\.))| (?:halt|quasi|sozusagen)(?=[ ,.])/g,
  clauseBoundaryPattern:
    /[,;] (?=(?:und|aber|also) )|,? (?=(?:und|aber) (?:ich|wir|dann|es) )/g,
  questionOpeningPattern:
    /^(?:wer|wen|wem|wann|warum|wieso|woher|welche[nrs]?|(?:was|wie|wo)(?! ich| wir)|(?:kannst|könntest|hast) du|(?:können|könnten|haben|sollen) (?:sie|wir)|gibt es|ist (?:der|die|das|es)) /,
  cues: CUES,
}
