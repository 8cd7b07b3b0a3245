import { describe, expect, it } from 'vitest'
import { fitDictation, getReplacedSuffix } from './fitDictation'
import type { DictationContext } from './types'

const COMMON_WORDS = new Set(
  'call see the it new will mark us soon train oui peux morgen vienes b hope union square gute sie'.split(
    ' '
  )
)

function fitText(text: string, overrides: Partial<DictationContext> = {}) {
  return fitDictation({
    text,
    textBefore: '',
    textAfter: '',
    fieldType: 'text',
    language: 'en',
    isCommonWord: (word) => COMMON_WORDS.has(word.toLowerCase()),
    ...overrides,
  })
}

/** Returns `fieldText` with `text` inserted at its "|". */
function insertText(
  fieldText: string,
  text: string,
  overrides: Partial<DictationContext> = {}
) {
  const [textBefore, textAfter] = fieldText.split('|')
  return (
    textBefore +
    fitText(text, { textBefore, textAfter, ...overrides }) +
    textAfter
  )
}

describe('case', () => {
  it.each(['', 'Done. ', '"Done!" ', 'Done\n', '- ', '1. ', 'Done. ('])(
    'capitalizes after %j',
    (textBefore) => {
      expect(fitText('see you', { textBefore })).toBe('See you')
    }
  )

  it.each(['I will ', 'Yes, ', 'Note: ', 'Try, e.g. ', 'Soon ('])(
    'lower-cases a common word after %j',
    (textBefore) => {
      expect(fitText('See you', { textBefore })).toBe('see you')
    }
  )

  it.each([null, 'Great 😀 ', 'Well... ', 'At 5 p.m. ', 'He said "'])(
    "keeps the engine's case after %j",
    (textBefore) => {
      expect(
        ['See', 'see'].map((text) => fitText(text, { textBefore }))
      ).toEqual(['See', 'see'])
    }
  )

  it.each([
    'I’ll go',
    'Paris',
    'US law',
    'New York',
    'Will is here',
    'Dr. Lee',
    '"See you"',
  ])('keeps the capital of %s inside a sentence', (text) => {
    expect(fitText(text, { textBefore: 'and ' })).toBe(text)
  })

  it.each([
    ['Please ask |', 'Mark about it', 'Please ask Mark about it'],
    ['I |', 'Will.', 'I will.'],
    ['So |', 'Will Sam come?', 'So will Sam come?'],
    ['Please |', 'Mark the date', 'Please mark the date'],
    ['I spoke to |', 'Mark today', 'I spoke to Mark today'],
    ['Meet at |', 'Union Square', 'Meet at Union Square'],
    ['I want to |', 'See Union Square', 'I want to see Union Square'],
    ['I met Hope, but |', 'Hope left', 'I met Hope, but Hope left'],
    ['Use plan |', 'B', 'Use plan B'],
  ])('tells a name from a word in %s %s', (fieldText, text, expected) => {
    expect(insertText(fieldText, text)).toBe(expected)
  })

  it.each(['iPhone sales', 'sam@example.com'])(
    'does not capitalize %s',
    (text) => {
      expect(fitText(text)).toBe(text)
    }
  )

  it.each([
    ['Read ', 'The Verge'],
    ['', 'npm'],
  ])('keeps the case of a vocabulary phrase after %j', (textBefore, phrase) => {
    expect(fitText(phrase, { textBefore, vocabularyPhrases: [phrase] })).toBe(
      phrase
    )
  })
})

describe('spacing and final punctuation', () => {
  it.each([
    ['en', 'I will|today', 'Call you.', 'I will call you today'],
    ['en', 'I will |.', 'Call you.', 'I will call you.'],
    ['en', 'Can you | today?', 'Call me?', 'Can you call me today?'],
    ['en', 'I will | Sam', 'Call.', 'I will call Sam'],
    ['en', 'I will |See you.', 'Call.', 'I will call. See you.'],
    ['en', 'I will |\nthanks', 'Call.', 'I will call.\nthanks'],
    ['en', 'At | today', '5 p.m.', 'At 5 p.m. today'],
    ['en', 'At |.', '5 p.m.', 'At 5 p.m.'],
    ['en', 'Go (|)', 'Soon.', 'Go (soon)'],
    ['en', 'He said "|"', 'See you.', 'He said "See you."'],
    ['en', 'Say "hi"|', 'Soon.', 'Say "hi" soon.'],
    ['en', 'Yay 🎉|🎉', 'See you.', 'Yay 🎉 See you. 🎉'],
    ['en', 'Hello|', ', you', 'Hello, you'],
    ['en', 'Hello,|', ', you', 'Hello, you'],
    ['en', 'Hello|', '\nSee you', 'Hello\nSee you'],
    ['en', 'Hello.|', '.', 'Hello.'],
    ['en', 'Pay $|', '20.', 'Pay $20.'],
    ['en', 'a|b', '', 'ab'],
    ['fr', 'Désolé,|', "J'arrive.", "Désolé, j'arrive."],
    ['fr', 'Alors |?', 'Peux-tu ?', 'Alors peux-tu ?'],
    ['fr', "Près d'|", 'Orléans.', "Près d'Orléans."],
    ['fr', 'Il dit «|»', 'Oui.', 'Il dit « Oui. »'],
    ['de', 'Ich komme |', 'Morgen.', 'Ich komme morgen.'],
    ['de', 'Ich komme am |', 'Morgen.', 'Ich komme am Morgen.'],
    ['de', 'Das ist eine |', 'Gute Idee.', 'Das ist eine gute Idee.'],
    ['de', 'Können |', 'Sie helfen?', 'Können Sie helfen?'],
    ['de', 'Ich kaufe |', 'Brot.', 'Ich kaufe Brot.'],
    ['de', 'Er sagt „|“', 'Morgen.', 'Er sagt „Morgen.“'],
    ['es', 'Hola,|', '¿Vienes?', 'Hola, ¿vienes?'],
    ['es', 'Hola, ¿|?', '¿Vienes?', 'Hola, ¿vienes?'],
    ['zh', '我们|开会', '明天。', '我们明天开会'],
    ['ja', 'はい。|', '行きます。', 'はい。行きます。'],
  ])('fits to the %s field %j', (language, fieldText, text, expected) => {
    expect(insertText(fieldText, text, { language })).toBe(expected)
  })

  it('changes nothing when the editor reports no text', () => {
    expect(fitText('Call you.', { textBefore: null, textAfter: null })).toBe(
      'Call you.'
    )
  })
})

describe('field types', () => {
  it.each([
    ['search', 'en', 'train\ntimes.', 'train times'],
    ['search', 'en', 'Washington D.C.', 'Washington D.C.'],
    ['email', 'en', 'Sam dot Lee, at Example.com.', 'sam.lee@example.com'],
    ['email', 'en', 'Sam one two at example.com', 'sam12@example.com'],
    ['email', 'en', 'S-A-M at example.com', 'sam@example.com'],
    ['email', 'fr', 'Jean. Roy arobase poste point fr', 'jean.roy@poste.fr'],
    ['url', 'en', 'My site dot com slash Docs.', 'mysite.com/Docs'],
    ['url', 'en', 'HTTP colon slash slash a dot com', 'http://a.com'],
    ['url', 'en', 'Polka dot dress.', 'Polka dot dress'],
    ['url', 'en', 'What is node.js.', 'What is node.js'],
    ['url', 'en', 'Dinner at home.', 'Dinner at home'],
    ['number', 'en', '$1,234.50.', '1234.50'],
    ['number', 'en', '1, 2, 3, 4.', '1234'],
    ['number', 'en', 'Minus three point five.', '-3.5'],
    ['number', 'en', 'Two thousand one hundred and twenty-five.', '2125'],
    ['number', 'en', 'Nineteen eighty four.', '1984'],
    ['number', 'en', '2 million.', '2 million'],
    ['number', 'en', '2 or 3.', '2 or 3'],
    ['number', 'fr', 'Quatre-vingt-dix-sept.', '97'],
    ['number', 'de', 'Dreihundertfünfundzwanzig.', '325'],
    ['number', 'de', '1.234,5.', '1234,5'],
    ['number', 'es', 'Mil doscientos veintidós.', '1222'],
    ['phone', 'en', 'Plus 1 (555) 010-0199.', '+15550100199'],
    ['phone', 'en', 'Oh seven double five.', '0755'],
    ['password', 'en', 'Secret.', ''],
  ] as const)(
    'formats for a %s field in %s: %j',
    (fieldType, language, text, expected) => {
      expect(fitText(text, { fieldType, language })).toBe(expected)
    }
  )
})

describe('getReplacedSuffix', () => {
  it('replaces the space before a dictated mark', () => {
    expect(getReplacedSuffix('Hello ', ', you', 'en')).toBe(' ')
  })

  it('replaces the period before a dictated mark', () => {
    expect(getReplacedSuffix('Are you sure. ', '?', 'en')).toBe('. ')
  })

  it('keeps the period of an abbreviation', () => {
    expect(getReplacedSuffix('At 5 p.m.', '?', 'en')).toBe('')
  })

  it('keeps the space before a word', () => {
    expect(getReplacedSuffix('Hello ', 'you', 'en')).toBe('')
  })

  it('keeps the space before a French question mark', () => {
    expect(getReplacedSuffix('Tu viens ', '?', 'fr')).toBe('')
  })
})
