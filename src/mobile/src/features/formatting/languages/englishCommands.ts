import { parsePhrases } from '../parsePhrases'
import { PERIOD_COMMAND } from './englishPeriod'
import type { Command } from './types'

export const ENGLISH_COMMANDS: Command[] = [
  PERIOD_COMMAND,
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
    isCommonWord: true,
    isSurname: true,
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
    phrases: parsePhrases('next line'),
    symbol: '\n',
    kind: 'lineBreak',
    requiresPause: true,
  },
  {
    phrases: parsePhrases('next paragraph'),
    symbol: '\n\n',
    kind: 'lineBreak',
    requiresPause: true,
  },
  {
    phrases: parsePhrases('quote'),
    symbol: '"',
    kind: 'opening',
    requiresPair: true,
  },
  {
    phrases: parsePhrases('unquote'),
    symbol: '"',
    kind: 'closing',
    requiresPair: true,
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
  {
    phrases: parsePhrases('dash'),
    symbol: ' –',
    kind: 'clauseEnd',
    requiresPause: true,
  },
  { phrases: parsePhrases('em dash'), symbol: '—', kind: 'connector' },
]
