import { parsePhrases } from '../parsePhrases'
import type { Command, LanguageRules } from './types'

const LINE_SUFFIXES = `de, du, des, d', suivante, précédente, près, directrice, téléphonique, budgétaire`

const COMMANDS: Command[] = [
  {
    phrases: parsePhrases('point, point final'),
    symbol: '.',
    kind: 'sentenceEnd',
    isCommonWord: true,
    isDecimalSeparator: true,
    literalPrefixes: parsePhrases(
      `à, en, de, comme, pour, par, rond, en tout, premier, deuxième, troisième, autre, dernier,
      n'est, n'a, n'ai, n'en a, y a`
    ),
    literalSuffixes: parsePhrases(
      `de, du, d', par point, faible, fort, commun, mort, culminant, important, positif, négatif,
      essentiel, clé, relais, barre, noir, chaud, numéro, presse, suivant, com, fr, org, net`
    ),
  },
  {
    phrases: parsePhrases("point d'interrogation, points d'interrogation"),
    symbol: ' ?',
    kind: 'sentenceEnd',
  },
  {
    phrases: parsePhrases("point d'exclamation, points d'exclamation"),
    symbol: ' !',
    kind: 'sentenceEnd',
  },
  {
    phrases: parsePhrases('virgule'),
    symbol: ',',
    kind: 'clauseEnd',
    isDecimalSeparator: true,
    literalPrefixes: parsePhrases('à, de, ni'),
    literalSuffixes: parsePhrases('flottante'),
  },
  { phrases: parsePhrases('point virgule'), symbol: ' ;', kind: 'clauseEnd' },
  {
    phrases: parsePhrases('deux points, 2 points'),
    symbol: ' :',
    kind: 'clauseEnd',
    isCommonWord: true,
    literalPrefixes: parsePhrases(
      `à, de, en, sur, par, pour, avec, entre, que, a, ai, as, avons, avez, ont, reste, restent,
      manque, encore, seulement, marqué, marque, gagné, gagne, perdu, perd, pris, prend, vaut, coûte,
      retiré, aborder, abordé, soulever, souligner, préciser, clarifier, ajouter, relier, retiens`
    ),
    literalSuffixes: parsePhrases(
      "de, d', à, en, sur, importants, essentiels, communs, faibles, forts, sont, restent"
    ),
  },
  {
    phrases: parsePhrases('points de suspension, point de suspension'),
    symbol: '...',
    kind: 'clauseEnd',
  },
  {
    phrases: parsePhrases('nouvelle ligne, retour à la ligne, saut de ligne'),
    symbol: '\n',
    kind: 'lineBreak',
    literalPrefixes: parsePhrases('de'),
    literalSuffixes: parsePhrases(LINE_SUFFIXES),
  },
  {
    phrases: parsePhrases('à la ligne, a la ligne'),
    symbol: '\n',
    kind: 'lineBreak',
    isNumberLabel: true,
    literalPrefixes: parsePhrases(
      `pêche, pêcher, pêcheur, pêché, aller, va, vais, allez, passer, passe, passez, revenir, retour,
      retours, payé, payée, grâce`
    ),
    literalSuffixes: parsePhrases(LINE_SUFFIXES),
  },
  {
    phrases: parsePhrases('nouveau paragraphe'),
    symbol: '\n\n',
    kind: 'lineBreak',
    literalPrefixes: parsePhrases('de'),
  },
  {
    phrases: parsePhrases('ouvrez les guillemets, ouvrir les guillemets'),
    symbol: '« ',
    kind: 'opening',
  },
  {
    phrases: parsePhrases('fermez les guillemets, fermer les guillemets'),
    symbol: ' »',
    kind: 'closing',
  },
  {
    phrases: parsePhrases('ouvrez la parenthèse, ouvrir la parenthèse'),
    symbol: '(',
    kind: 'opening',
  },
  {
    phrases: parsePhrases('fermez la parenthèse, fermer la parenthèse'),
    symbol: ')',
    kind: 'closing',
    literalPrefixes: parsePhrases('de, pour, vais, faut'),
  },
  {
    phrases: parsePhrases("trait d'union"),
    symbol: '-',
    kind: 'connector',
    literalPrefixes: parsePhrases('de, avec'),
  },
]

const ADJECTIVES = parsePhrases(
  `bon, mauvais, petit, petite, grand, grande, gros, seul, seule, même, autre, autres, certain, tel,
  premier, première, second, deuxième, troisième, quatrième, dernier, dernière, prochain, nouveau,
  meilleur, excellent, principal, simple, moindre, vrai, véritable, rapide, bref, énorme, unique,
  toute, très, sacré, beau, joli`
)

const SUBJECT_PRONOUNS = `je, j', tu, il, elle, on, ils, elles, c', ça`

const INTERJECTIONS = `oui, non, bon, ben, bah, alors, donc, enfin, voilà, bref, bonjour, bonsoir,
  salut, merci, pardon, désolé, désolée, d'accord, franchement, sinon, écoute`

export const FRENCH_RULES: LanguageRules = {
  commands: COMMANDS,
  determiners: parsePhrases(
    `le, la, les, un, une, d'un, d'une, qu'un, qu'une, des, du, au, aux, jusqu'au, ce, cet, cette,
    ces, mon, ma, mes, ton, ta, tes, son, sa, ses, notre, nos, votre, vos, leur, leurs, quel, quelle,
    chaque, aucun, aucune, sans, pas de, l'autre, l'unique, le mot`
  ),
  demonstratives: parsePhrases(),
  clauseEndings: parsePhrases('veux un, veux une, numéro un, et un'),
  isAdjective: (word) => ADJECTIVES.has(word) || word.endsWith('ième'),
  wordsBeforeObject: parsePhrases('et, ou, par, sur, entre'),
  conjunctions: parsePhrases('et, ou'),
  copulas: parsePhrases('est, était'),
  numberWords: parsePhrases(
    `zéro, un, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, treize, quatorze,
    quinze, seize, vingt, trente, quarante, cinquante, soixante, cent`
  ),
  sentenceStarters: parsePhrases(
    SUBJECT_PRONOUNS,
    INTERJECTIONS,
    `nous, vous, le, la, les, l', un, une, des, ce, cette, ces, cela, mon, ma, mes, ton, ta, notre,
    votre, tout, tous, rien, et, mais, ou, car, puis, ensuite, si, s', quand, comme, comment, pourquoi,
    parce, où, qui, que, qu', quel, quelle, combien, est-ce, es-tu, as-tu, peux-tu, veux-tu, avez-vous,
    pouvez-vous, ne, n', pas, à, au, en, dans, pour, avec, sans, après, demain, aujourd'hui, hier,
    voici, bien, bonne, très, peut-être, cordialement, bisous, de plus, de toute, de rien, du coup,
    d'ailleurs, d'abord, d'ici`
  ),
  continuationWords: parsePhrases('à, au, en, pour, avec, qui, que'),
  subjectPronouns: parsePhrases(SUBJECT_PRONOUNS),
  fillerPattern: /^(e+u+h+m*|h+e+u+h*|eum+|hum+|h+m+|m{3,})$/,
  interjections: parsePhrases(INTERJECTIONS),
  clauseStarters: parsePhrases(
    SUBJECT_PRONOUNS,
    'mais, donc, car, puis, alors'
  ),
  linkingWords: parsePhrases(
    `je, tu, il, elle, on, le, la, les, un, une, des, du, de, à, pour, avec, et, mais, ou, que, si,
    quand, comme, où, est, c'est, faut, veux`
  ),
}
