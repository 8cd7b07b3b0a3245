import { describe, expect, it } from 'vitest'
import { extractNotes } from '../extractNotes'
import { createSegments, extractSectionTexts } from '../test/extractTestNotes'

describe('reversals', () => {
  it.each([
    [
      'en',
      "Let's ship the beta on Wednesday.",
      "Let's ship the beta on Monday instead.",
    ],
    ['en', "Let's go with Stripe.", "Let's go with Adyen instead."],
    [
      'en',
      'We decided to renew the lease.',
      'We decided not to renew the lease.',
    ],
    ['en', "We'll rent a car at the airport.", 'Forget the car.'],
    [
      'en',
      'We decided to run the workshop in May.',
      'The workshop is cancelled.',
    ],
    [
      'fr',
      'On a décidé de lancer le site mardi.',
      'Finalement, on lance le site vendredi.',
    ],
    [
      'de',
      'Wir haben beschlossen, am Montag umzuziehen.',
      'Wir ziehen stattdessen am Freitag um.',
    ],
    [
      'es',
      'Nos quedamos con el hotel.',
      'Mejor reservamos un piso en vez del hotel.',
    ],
  ])('replaces a decision in %s: %s %s', async (language, earlier, later) => {
    expect(
      await extractSectionTexts('decisions', `${earlier} ${later}`, language)
    ).toEqual([later])
  })

  it.each([
    'Should we hold the offsite on Friday instead? No, that is too late.',
    "Let's hold the offsite dinner outdoors instead. Agreed.",
    'We decided not to hold the offsite on Friday.',
    'We also decided to hold an offsite on Friday.',
    "We're going with Monday instead of Friday.",
    'The party is on Friday instead.',
    'If the offsite is cancelled, we lose the deposit.',
  ])('keeps a decision after "%s"', async (later) => {
    const decision = 'We decided to hold the offsite on Monday.'

    expect(
      await extractSectionTexts('decisions', `${decision} ${later}`)
    ).toContain(decision)
  })

  it('finds a reversal many sentences later', async () => {
    const discussion = 'The pump is broken. '.repeat(50)
    const text = `Let's go with the blue logo. ${discussion} Change of plan. We're going with the red logo.`

    expect(await extractSectionTexts('decisions', text)).toEqual([
      "We're going with the red logo.",
    ])
  })

  it('replaces only the last decision that fits', async () => {
    const text = "Let's use Postgres. Let's use React. Let's use Vue instead."

    expect(await extractSectionTexts('decisions', text)).toEqual([
      "Let's use Postgres.",
      "Let's use Vue instead.",
    ])
  })

  it('replaces a rescheduled task', async () => {
    const text =
      "I'll send the report on Monday. I'll send the report on Tuesday instead."

    expect(await extractSectionTexts('actionItems', text)).toEqual([
      "I'll send the report on Tuesday instead.",
    ])
  })

  it('keeps a reversed decision out of the summary', async () => {
    const sentences = createSegments(
      'We decided to rent a second booth. Forget the booth.'
    )

    const { summary } = await extractNotes({ sentences, language: 'en' })

    expect(summary).toBe('Forget the booth.')
  })
})
