import { describe, expect, it } from 'vitest'
import {
  createTestPredictor,
  typeCharacters,
} from '../../../test/createTestPredictor'

const getCorrection = (text, languages = ['en']) =>
  createTestPredictor({ languages }).predictLastWord(text).correction

describe('English', () => {
  it.each([
    ['an adjacent key', 'Open the wimdow', 'window'],
    ['an omitted letter', 'Ask the goverment', 'government'],
    ['an extra letter', 'Wait untill', 'until'],
    ['swapped letters', 'She is my freind', 'friend'],
    ['letters swapped across another', 'It is not revelant', 'relevant'],
    ['a repeated syllable', 'I rememember', 'remember'],
    ['a wrong vowel', 'I will definately', 'definitely'],
    ['a spelling by sound', 'I saw an elefant', 'elephant'],
    ['a homophone', "I can't weight", 'wait'],
    ['a short typo at a sentence start', 'Waht', 'What'],
    ['a typo in a common name', 'See you on Mondya', 'Monday'],
    ['an omitted space', 'Most ofthe', 'of the'],
    ['an omitted space after one letter', 'I like it alot', 'a lot'],
    ['a letter for the space bar', 'Have a goodbday', 'good day'],
    ['an omitted apostrophe', 'It doesnt', "doesn't"],
    ['a rare word for a contraction', 'I cant', "can't"],
    ['a name in lower case', 'We flew to london', 'London'],
    ['a name with an inner capital', 'My new iphone', 'iPhone'],
    ['a capitalized typo', 'Becuase', 'Because'],
    ['a shift that was held too long', 'THe', 'The'],
    ['a typo in capitals', 'PLEASE DONT', "DON'T"],
  ])('corrects %s', (_, text, expected) => {
    expect(getCorrection(text)).toBe(expected)
  })

  it.each([
    ['a word beside a more frequent one', 'I fed the cat'],
    ['a word that is also a contraction', 'She is ill'],
    ['a word that is also a name', 'A set of china'],
    ['a word newer than the n-grams', 'Send an emoji'],
    ['a British spelling', 'What colour'],
    ['an unknown name', 'I met Oluwaseun'],
    ['a short unknown name at a sentence start', 'Sanne'],
    ['a variant of a rare name', 'Adrienna'],
    ['an unlisted plural', 'Both wifis'],
    ['the possessive of a rare name', "It is Siobhan's"],
    ['an unknown abbreviation', 'Ask the NTSE'],
    ['an inner capital', 'Call getNmae'],
    ['chat shorthand', 'And then u'],
    ['a lengthened word', 'It was sooo'],
    ['a lengthened greeting', 'Oh heyy'],
    ['the plural of an abbreviation', 'Two IDs'],
    ['the plural of an abbreviation that spells a name', 'Two APIs'],
    ['a word with a digit', 'See you l8r'],
    ['an offensive word', 'What the fuck'],
    ['a mistyped offensive word', 'I do not give a fuvk'],
  ])('keeps %s', (_, text) => {
    expect(getCorrection(text)).toBeNull()
  })

  it.each(['kel@', 'www.', '#', 'docs/'])(
    'keeps a typo after %s',
    (textBefore) => {
      const { predictor } = createTestPredictor()

      expect(
        predictor.predictWord({ textBefore, characters: typeCharacters('teh') })
          .correction
      ).toBeNull()
    }
  )

  it.each([
    ['well-', 'knwon', 'known'],
    ['sci-', 'fi', null],
  ])('after "%s", turns "%s" into %s', (textBefore, text, expected) => {
    const { predictor } = createTestPredictor()

    expect(
      predictor.predictWord({ textBefore, characters: typeCharacters(text) })
        .correction
    ).toBe(expected)
  })

  it('lets the previous words decide a touch between two keys', () => {
    const { predictLastWord } = createTestPredictor()

    expect(
      predictLastWord('A cup if', { 0: { x: 7.95, y: 0.5 } }).correction
    ).toBe('of')
  })

  it.each([
    [2.55, 'was'],
    [3.45, 'war'],
  ])('lets a touch at x = %d decide between two corrections', (x, expected) => {
    const { predictLastWord } = createTestPredictor()

    expect(
      predictLastWord('The cold wad', { 2: { x, y: x < 3 ? 1.5 : 1.05 } })
        .correction
    ).toBe(expected)
  })
})

describe('other languages', () => {
  it.each([
    ['fr', 'Il est deja', 'déjà'],
    ['fr', 'Je vais à lecole', "l'école"],
    ['fr', 'Oui cest', "c'est"],
    ['fr', 'Ma soeur', 'sœur'],
    ['fr', 'Oui peutetre', 'peut-être'],
    ['de', 'Ich habe zeit', 'Zeit'],
    ['de', 'Sehr schoen', 'schön'],
    ['de', 'Auf der Strasse', 'Straße'],
    ['de', 'Die Tastaturbeleuchtunf', 'Tastaturbeleuchtung'],
    ['es', 'Yo tambien', 'también'],
    ['es', 'Pues dimelo', 'dímelo'],
    ['es', 'Bamos', 'Vamos'],
    ['es', 'Voy a yegar', 'llegar'],
  ])('corrects %s "%s"', (language, text, expected) => {
    expect(getCorrection(text, [language])).toBe(expected)
  })

  it.each([
    ['fr', 'Toi ou'],
    ['fr', "Je crois qu'Isabelle"],
    ['de', 'Wir essen'],
    ['de', 'Ich muss'],
    ['de', 'Die Arbeitszimmertür'],
    ['es', 'En esta'],
    ['es', 'Quiero fotografiarlas'],
  ])('keeps %s "%s"', (language, text) => {
    expect(getCorrection(text, [language])).toBeNull()
  })
})

describe('two languages', () => {
  it('keeps a word of the second language', () => {
    expect(getCorrection('Thanks and hasta', ['en', 'es'])).toBeNull()
  })

  it('corrects to a word of the second language', () => {
    expect(getCorrection('Muchas gracuas', ['en', 'es'])).toBe('gracias')
  })

  it.each([
    ['I really dont', "don't"],
    ['Voici le livre dont', null],
  ])('follows the language of "%s"', (text, expected) => {
    expect(getCorrection(text, ['en', 'fr'])).toBe(expected)
  })

  it('gives an English word no German capital', () => {
    expect(getCorrection('Give me your hand', ['de', 'en'])).toBeNull()
  })
})
