import { parsePhrases } from '../parsePhrases'
import type { Command, LanguageRules } from './types'

const COMMANDS: Command[] = [
  {
    phrases: parsePhrases('punkt'),
    symbol: '.',
    kind: 'sentenceEnd',
    isCommonWord: true,
    isNumberLabel: true,
    headingPattern: /(igt?|lich|isch|ant|end|al|id)er$/,
    literalPrefixes: parsePhrases(
      'pro, unter, für, guter, nächster, letzter, erster, zweiter, dritter, weiterer'
    ),
    literalSuffixes: parsePhrases(
      'für punkt, für dich, und komma, nummer, mitternacht, de, com, org, net'
    ),
  },
  {
    phrases: parsePhrases('fragezeichen'),
    symbol: '?',
    kind: 'sentenceEnd',
    literalPrefixes: parsePhrases('viele, einige, paar, voller, lauter'),
  },
  {
    phrases: parsePhrases('ausrufezeichen, ausrufungszeichen, rufzeichen'),
    symbol: '!',
    kind: 'sentenceEnd',
  },
  {
    phrases: parsePhrases('komma, beistrich'),
    symbol: ',',
    kind: 'clauseEnd',
    isDecimalSeparator: true,
    literalPrefixes: parsePhrases('punkt und, null'),
    literalSuffixes: parsePhrases(
      'getrennt, trennen, gesetzt, vergessen, fehlt'
    ),
  },
  { phrases: parsePhrases('doppelpunkt'), symbol: ':', kind: 'clauseEnd' },
  {
    phrases: parsePhrases('semikolon, strichpunkt'),
    symbol: ';',
    kind: 'clauseEnd',
  },
  {
    phrases: parsePhrases('punkt punkt punkt, auslassungspunkte'),
    symbol: '...',
    kind: 'clauseEnd',
  },
  { phrases: parsePhrases('neue zeile'), symbol: '\n', kind: 'lineBreak' },
  { phrases: parsePhrases('neuer absatz'), symbol: '\n\n', kind: 'lineBreak' },
  {
    phrases: parsePhrases('anführungszeichen auf, anführungszeichen unten'),
    symbol: '„',
    kind: 'opening',
  },
  {
    phrases: parsePhrases('anführungszeichen zu, anführungszeichen oben'),
    symbol: '“',
    kind: 'closing',
  },
  { phrases: parsePhrases('klammer auf'), symbol: '(', kind: 'opening' },
  { phrases: parsePhrases('klammer zu'), symbol: ')', kind: 'closing' },
  {
    phrases: parsePhrases('bindestrich'),
    symbol: '-',
    kind: 'connector',
    literalPrefixes: parsePhrases('mit'),
  },
]

const SUBJECT_PRONOUNS = 'ich, du, er, es, wir, man'
const CONJUNCTIONS =
  'aber, dass, weil, wenn, ob, obwohl, damit, sondern, denn, falls, bevor, dann'
const QUESTION_WORDS = 'wie, was, wann, wo, wer, warum'

const INTERJECTIONS = `ja, nein, also, gut, okay, naja, na, nun, hallo, danke, entschuldigung, klar, genau`

export const GERMAN_RULES: LanguageRules = {
  commands: COMMANDS,
  determiners: parsePhrases(
    `der, den, dem, des, eine, einen, einem, einer, kein, keine, keinen, keinem, dieser, diese,
    dieses, diesen, diesem, jeder, jede, jedes, jeden, jedem, mein, meinen, meinem, dein, deinen,
    deinem, seinen, seinem, ihren, ihrem, unser, unseren, welcher, welchen, welchem, am, im, zum, vom,
    beim, ohne, ist ein, war ein, noch ein, nur ein, fehlt ein, kommt ein, steht ein, bleibt ein,
    gehört ein, beginnt ein, folgt ein, in die, das wort, ist sein, war sein, ist ihr`
  ),
  // "ein" is also a separable verb prefix: "Ich lade dich ein".
  demonstratives: parsePhrases('das, die, ein'),
  clauseEndings: parsePhrases(
    'am besten, am liebsten, am meisten, am schnellsten'
  ),
  // An inflected adjective. Nouns are capitalized, so they do not match.
  isAdjective: (word) => /^([a-zäöüß]{3,}e[mnrs]?|sehr|ganz)$/.test(word),
  wordsBeforeObject: parsePhrases('und, für, von, zwischen, statt'),
  // "oder" also ends a question: "Du kommst, oder?"
  conjunctions: parsePhrases('und'),
  copulas: parsePhrases('ist, war'),
  numberWords: parsePhrases(
    `null, eins, zwei, drei, vier, fünf, sechs, sieben, acht, neun, zehn, elf, zwölf, vierzehn,
    fünfzehn, zwanzig, dreißig, vierzig, fünfzig, hundert`
  ),
  sentenceStarters: parsePhrases(
    SUBJECT_PRONOUNS,
    CONJUNCTIONS,
    QUESTION_WORDS,
    INTERJECTIONS,
    `der, die, das, den, dem, ein, eine, mein, meine, dein, deine, unser, alle, alles, und, oder,
    doch, da, als, so, sonst, deshalb, danach, bitte, bis, vielen, viele, liebe, leider, vielleicht,
    heute, morgen, jetzt, hier, nicht, noch, auch, nur, um, am, im, in, mit, für, ist, sind, bist, hast,
    hat, habe, haben, kann, kannst, können, könntest, kommst, willst, soll, geht, gibt, lass, schön`
  ),
  continuationWords: parsePhrases(
    'ist, hat, kann, soll, geht, am, im, in, mit, für, nicht, hier, noch'
  ),
  subjectPronouns: parsePhrases(SUBJECT_PRONOUNS, 'sie, das, die'),
  fillerPattern: /^([äö]+h+m*|ä+m+|e+hm+|u+hm+|h+m+|m{3,})$/,
  interjections: parsePhrases(INTERJECTIONS),
  clauseStarters: parsePhrases(
    SUBJECT_PRONOUNS,
    CONJUNCTIONS,
    QUESTION_WORDS,
    'das ist, das war, das geht, das passt'
  ),
  linkingWords: parsePhrases(
    CONJUNCTIONS,
    'und, oder, der, die, eine, einen, für, von, brauche, brauchen'
  ),
}
