import { expect, it } from 'vitest'
import { applyVocabulary } from '@/features/formatting/applyVocabulary'
import { findCorrections } from './findCorrections'

const RESPELLINGS = [
  ['Call kwan.', 'Call Quan.', 'kwan', 'Quan'],
  ['Shivon is here', 'Siobhán is here', 'Shivon', 'Siobhán'],
  ['Ask jon smyth now', 'Ask John Smith now', 'jon smyth', 'John Smith'],
  [
    'On cooper netties now',
    'On Kubernetes now',
    'cooper netties',
    'Kubernetes',
  ],
  ["Ask O'Brian", "Ask O'Brien", "O'Brian", "O'Brien"],
  ["It is kwan's car", "It is Quan's car", 'kwan', 'Quan'],
  ["Le vélo d'Ane", "Le vélo d'Anne", 'Ane', 'Anne'],
  ['Take metphormin daily', 'Take metformin daily', 'metphormin', 'metformin'],
  ['Run cube control now', 'Run kubectl now', 'cube control', 'kubectl'],
  ['Meet Mr. win', 'Meet Mr. Nguyen', 'win', 'Nguyen'],
  ['My iphone broke', 'My iPhone broke', 'iPhone', null],
  ['Позвони Алене', 'Позвони Алёне', 'Алене', 'Алёне'],
  ['请联系章伟明。', '请联系张玮明。', '章伟', '张玮'],
] as const

it.each(RESPELLINGS)(
  'offers the change from %j to %j',
  (previousText, editedText, phrase, replacement) => {
    expect(findCorrections(previousText, editedText)).toEqual([
      { phrase, replacement },
    ])
  }
)

it.for(RESPELLINGS)(
  'offers terms that turn %j into %j',
  ([previousText, editedText]) => {
    expect(
      applyVocabulary(previousText, findCorrections(previousText, editedText))
    ).toBe(editedText)
  }
)

it.each([
  ['punctuation', 'Hello Ana how are you', 'Hello, Ana: how are you?'],
  ['a hyphen', 'A well known fact', 'A well-known fact'],
  ['an apostrophe', 'The dogs bowl', 'The dog’s bowl'],
  ['a sentence-start capital', 'yes we can go', 'Yes. We can go'],
  [
    'a capital after a quotation mark',
    'He said come here',
    'He said, “Come here”',
  ],
  ['joined sentences', 'Yes. We can', 'Yes, we can'],
  ['an insertion', 'Call me', 'Call me and Quan'],
  ['a deletion', 'Call me and Quan', 'Call me'],
  ['another word', 'That is good', 'That is excellent'],
  ['another name', 'Call John', 'Call Mary'],
  ['another day', 'See you Tuesday', 'See you Thursday'],
  ['another number', 'Gate B12', 'Gate B13'],
  ['a number in digits', 'At ten', 'At 10'],
  ['a homophone', 'Over their', 'Over there'],
  ['an inflection', 'She walk home', 'She walked home'],
  [
    'an inflection at a sentence start',
    'Meeting start late',
    'Meetings start late',
  ],
  ['a rhyme at a sentence start', 'Could you come', 'Would you come'],
  ['a French agreement', 'Elle est parti', 'Elle est partie'],
  ['a contraction', 'Yes I am late', "Yes I'm late"],
  ['an expanded contraction', "So it's fine", 'So it is fine'],
  ['a name for a pronoun', 'Call him', 'Call Jim'],
  ['a rewritten clause', 'I think we should leave now', 'Let us head out soon'],
])('ignores %s', (_, previousText, editedText) => {
  expect(findCorrections(previousText, editedText)).toEqual([])
})

it.each([
  ['a rewritten word', 'Call kwan tomorrow', 'Call Quan today'],
  ['an insertion', 'Call kwan', 'Call my friend Quan back'],
  ['a deletion', 'Call um kwan please', 'Call Quan'],
])(
  'separates a correction from %s next to it',
  (_, previousText, editedText) => {
    expect(findCorrections(previousText, editedText)).toEqual([
      { phrase: 'kwan', replacement: 'Quan' },
    ])
  }
)

it('offers the names of a list separately', () => {
  expect(findCorrections('Ask kwan, shivon', 'Ask Quan, Siobhán')).toHaveLength(
    2
  )
})

it('offers a repeated correction once', () => {
  expect(
    findCorrections('Ask kwan or tell kwan', 'Ask Quan or tell Quan')
  ).toHaveLength(1)
})

it('finds one correction in a long text', () => {
  const text = 'We met at noon. '.repeat(2000)

  expect(
    findCorrections(`${text}Call kwan.`, `${text}Call Quan.`)
  ).toHaveLength(1)
})

it('treats an edit of thousands of words as a rewrite', () => {
  expect(findCorrections('kwan '.repeat(5000), 'Quan '.repeat(5000))).toEqual(
    []
  )
})
