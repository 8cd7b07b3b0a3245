import { parsePhrases } from '../parsePhrases'
import type { Command, LanguageRules } from './types'

const COMMANDS: Command[] = [
  {
    phrases: parsePhrases('punto, punto final, punto y seguido, punto seguido'),
    symbol: '.',
    kind: 'sentenceEnd',
    isCommonWord: true,
    isDecimalSeparator: true,
    literalPrefixes: parsePhrases(
      `a, en, de, y, por, como, qué, tal, cierto, buen, primer, tercer, medio, hacer, hace, poner,
      ponerle, pone, puso, puesto, pusieron`
    ),
    literalSuffixes: parsePhrases(
      `de, del, por punto, a punto, débil, fuerte, muerto, medio, clave, álgido, crítico, ciego,
      limpio, importante, número, com, org, net`
    ),
  },
  {
    phrases: parsePhrases('punto y aparte, punto aparte'),
    symbol: '.\n\n',
    kind: 'sentenceEnd',
  },
  {
    phrases: parsePhrases(
      `signo de interrogación, signo de pregunta, cerrar interrogación, cierra interrogación,
      cerrar signo de interrogación`
    ),
    symbol: '?',
    kind: 'sentenceEnd',
  },
  {
    phrases: parsePhrases(
      `signo de exclamación, signo de admiración, cerrar exclamación, cierra exclamación,
      cerrar signo de exclamación`
    ),
    symbol: '!',
    kind: 'sentenceEnd',
  },
  {
    phrases: parsePhrases(
      'abrir interrogación, abre interrogación, abrir signo de interrogación'
    ),
    symbol: '¿',
    kind: 'opening',
  },
  {
    phrases: parsePhrases(
      'abrir exclamación, abre exclamación, abrir signo de exclamación'
    ),
    symbol: '¡',
    kind: 'opening',
  },
  {
    // Also the medical state, and a form of the verb "comer".
    phrases: parsePhrases('coma'),
    symbol: ',',
    kind: 'clauseEnd',
    isCommonWord: true,
    isDecimalSeparator: true,
    literalPrefixes: parsePhrases(
      `en, de, con, que, que no, que yo, que él, que ella, que usted, se, me, te, lo, cuando, aunque,
      quien, ojalá, quizá, quizás, mientras, tal vez, el niño, la niña, el bebé, el perro, el gato`
    ),
    literalSuffixes: parsePhrases(
      `inducido, etílico, profundo, diabético, irreversible, flotante, decimal, usted, despacio, sano,
      algo, menos, tanto, demasiado`
    ),
  },
  {
    phrases: parsePhrases('punto y coma'),
    symbol: ';',
    kind: 'clauseEnd',
    literalPrefixes: parsePhrases('con, por, de'),
  },
  {
    phrases: parsePhrases('dos puntos, 2 puntos'),
    symbol: ':',
    kind: 'clauseEnd',
    isCommonWord: true,
    literalPrefixes: parsePhrases(
      `a, de, en, por, con, entre, sobre, hay, son, solo, tengo, tiene, tenemos, quedan, faltan, vale,
      ganó, ganamos, perdió, perdimos, subió, bajó, cayó, anotó, marcó, sumó, sacó, saqué, dieron,
      quitaron, tratar, aclarar, destacar, comentar, añadir`
    ),
    literalSuffixes: parsePhrases(
      'de, del, más, menos, por, porcentuales, importantes, clave, débiles, fuertes'
    ),
  },
  {
    phrases: parsePhrases('puntos suspensivos'),
    symbol: '...',
    kind: 'clauseEnd',
    literalPrefixes: parsePhrases('con, en, de'),
  },
  {
    phrases: parsePhrases('nueva línea, nueva linea, salto de línea'),
    symbol: '\n',
    kind: 'lineBreak',
    literalSuffixes: parsePhrases('de, del, aérea, telefónica, editorial'),
  },
  {
    phrases: parsePhrases('nuevo párrafo, nuevo parrafo'),
    symbol: '\n\n',
    kind: 'lineBreak',
  },
  {
    phrases: parsePhrases('abrir comillas, abre comillas'),
    symbol: '"',
    kind: 'opening',
  },
  {
    phrases: parsePhrases('cerrar comillas, cierra comillas'),
    symbol: '"',
    kind: 'closing',
  },
  {
    phrases: parsePhrases('abrir paréntesis, abre paréntesis'),
    symbol: '(',
    kind: 'opening',
  },
  {
    phrases: parsePhrases('cerrar paréntesis, cierra paréntesis'),
    symbol: ')',
    kind: 'closing',
  },
]

const ADJECTIVES = parsePhrases(
  `buen, mal, gran, pequeño, pequeña, solo, sola, mismo, misma, primer, primera, primeros, segundo,
  segunda, tercer, cuarto, quinto, sexto,
  último, última, últimos, próximo, siguiente, siguientes, nuevo, único,
  mejor, peor, principal, simple, determinado, enorme, excelente, importante, muy`
)

const INTERJECTIONS = `sí, no, bueno, pues, vale, claro, hola, gracias, perdón, oye, mira, entonces, bien, además`

export const SPANISH_RULES: LanguageRules = {
  commands: COMMANDS,
  determiners: parsePhrases(
    `el, la, los, las, un, una, unos, al, del, este, esta, estos, ese, esa, esos, aquel, mi, mis, tu,
    tus, su, sus, nuestro, nuestra, cada, otro, otra, otros, algún, alguna, ningún, ninguna,
    cualquier, sin, la palabra`
  ),
  // Before "coma", "no" is an answer or negates the verb.
  demonstratives: parsePhrases('no'),
  clauseEndings: parsePhrases('la una, el mejor, la mejor, la próxima'),
  isAdjective: (word) => ADJECTIVES.has(word),
  wordsBeforeObject: parsePhrases('de, con, por, entre, usa, usar'),
  conjunctions: parsePhrases('y, o'),
  copulas: parsePhrases('es, era'),
  numberWords: parsePhrases(
    `cero, uno, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce, trece, catorce,
    quince, veinte, veinticinco, treinta, cuarenta, cincuenta, cien`
  ),
  sentenceStarters: parsePhrases(
    INTERJECTIONS,
    `yo, tú, él, ella, nosotros, me, te, se, nos, le, lo, el, la, los, las, un, una, mi, tu, su, este,
    esta, esto, eso, todo, nada, y, o, pero, porque, aunque, si, que, qué, como, cómo, cuando, cuándo,
    dónde, quién, cuánto, a, en, con, sin, para, por, hasta, luego, después, ahora, hoy, mañana, ya,
    también, es, está, estoy, estás, soy, hay, he, tengo, tienes, voy, vamos, vienes, puedes, quiero,
    quieres, necesito, espero, creo, muchas, muy, buenos, buenas, saludos, adiós, de hecho, de nada,
    de acuerdo, de todos, de todas, de momento`
  ),
  continuationWords: parsePhrases(
    'a, en, con, sin, para, un, una, todo, eso, esto, nada'
  ),
  subjectPronouns: parsePhrases('yo, tú'),
  fillerPattern: /^(e+h+m*|e+m+|e{3,}|u+h*m+|h+m+|m{3,})$/,
  interjections: parsePhrases(INTERJECTIONS),
  clauseStarters: parsePhrases('pero, aunque, entonces, así que, por favor'),
  linkingWords: parsePhrases(
    'el, la, los, las, un, una, de, a, en, con, para, y, o, pero, que, es, necesito, quiero'
  ),
  invertedMarks: {
    openingClausePattern:
      /^(y )?((a|de|en|con|por|para|desde|hasta) )?(qué|cómo|cuándo|a?dónde|quién|cuál|cuánt)/i,
    trailingClausePattern:
      /^([A-ZÁÉÍÓÚ]\S*|por favor|amig[oa]s?|cariño|mamá|papá|señora?)$/,
  },
}
