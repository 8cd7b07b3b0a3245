import { expect, it } from 'vitest'
import { cleanTranscript } from './cleanTranscript'

it.each([
  ['[Music] Hello there.', 'Hello there.'],
  ['Hello (coughs) there.', 'Hello there.'],
  ['Hello there (laughs).', 'Hello there.'],
  ['So, [cough], as I said.', 'So, as I said.'],
  ['(water dripping) (rain)', ''],
  ['* Musik *', ''],
  ['♪ la la la ♪', ''],
  ['（音楽）', ''],
  ['See you. [BLANK_AU', 'See you.'],
])('removes the sound tag in %s', (transcript, expected) => {
  expect(cleanTranscript(transcript)).toBe(expected)
})

it.each([
  'Thanks for watching!',
  "Thank you for watching, and I'll see you in the next video.",
  'Subtitles by the Amara.org community',
  'Transcribed by https://otter.ai',
  "Sous-titrage ST' 501",
  'Untertitel im Auftrag des ZDF, 2017',
  '¡Gracias por ver el video!',
  'ご視聴ありがとうございました',
])('removes the hallucinated ending %s', (ending) => {
  expect(cleanTranscript(`See you. ${ending}`)).toBe('See you.')
})

it.each([
  ['word', `I went to ${'the '.repeat(25)}store.`, 'I went to the store.'],
  ['sentence', 'Thank you. '.repeat(5), 'Thank you.'],
  [
    'truncated',
    `${'I will call you later. '.repeat(3)}I will`,
    'I will call you later.',
  ],
  ['syllable', 'ha'.repeat(40), 'hahaha'],
  ['Japanese', `${'はい'.repeat(10)}。`, 'はい。'],
])('collapses a %s loop', (_kind, transcript, expected) => {
  expect(cleanTranscript(transcript)).toBe(expected)
})

it.each([' , Hi.', '- Hi.', '...Hi.', '\uFEFFHi.\r\n'])(
  'trims %j',
  (transcript) => {
    expect(cleanTranscript(transcript)).toBe('Hi.')
  }
)

it.each([
  'Thank you.',
  'Thanks for watching the kids.',
  'Subtitles by Friday would help.',
  'Bring snacks (chips) today.',
  'I liked it (not the music).',
  'See you Friday. (Bring a coat.)',
  '(555) 123-4567',
  'He wrote thier [sic] name.',
  'It is *really* good.',
  'No no no no, stop.',
  'My code is 0 0 0 0 0 0 0 0.',
  'My PIN is one one one one one one.',
  'It is 1000000000000.',
  '-5 degrees',
])('keeps the speech %s', (transcript) => {
  expect(cleanTranscript(transcript)).toBe(transcript)
})
