import { describe, expect, it } from 'vitest'
import { extractSectionTexts } from '../test/extractTestNotes'

describe('action items', () => {
  it.each([
    ['en', 'Sarah will compress the product images.'],
    ['en', "I'll email you the quote tonight."],
    ['en', "I'll have the contract ready by the 15th."],
    ['en', 'Mei is writing the release notes by Friday.'],
    ['en', 'Priya, could you review the contract?'],
    ['en', 'Alex to send the invitations by March 3rd.'],
    ['en', 'Take one tablet every morning with food.'],
    ['en', "Don't forget to pay the deposit."],
    ['fr', "Camille va réserver l'hôtel avant vendredi."],
    ['fr', 'Je vous envoie le planning demain.'],
    ['de', 'Anna holt bis Freitag drei Angebote ein.'],
    ['de', 'Ich werde morgen den Vermieter anrufen.'],
    ['es', 'Lucía llamará al electricista mañana.'],
    ['es', 'Pablo, ¿puedes actualizar la página web?'],
  ])('keeps the owner and deadline in %s: %s', async (language, text) => {
    expect(await extractSectionTexts('actionItems', text, language)).toEqual([
      text,
    ])
  })

  it.each([
    ['en', 'a negated task', "I won't send the old brochure tomorrow."],
    ['en', 'a finished task', 'Maria sent the invoice on Monday.'],
    ['en', 'a prediction', 'Prices will rise in January.'],
    [
      'en',
      'a refused request',
      "Could you drop off the key tomorrow? Sorry, I can't.",
    ],
    ['en', 'a step of the meeting', 'Let me share my screen.'],
    [
      'en',
      'a check made at once',
      'Is parking included? Let me check. Yes, it is.',
    ],
    ['fr', 'a negated task', 'Je ne vais pas envoyer le devis demain.'],
    ['de', 'a negated task', 'Ich schicke die alte Liste morgen nicht.'],
    ['es', 'a negated task', 'No voy a pedir una resonancia.'],
  ])('omits in %s %s', async (language, _kind, text) => {
    expect(await extractSectionTexts('actionItems', text, language)).toEqual([])
  })

  it('quotes the request that a commitment refers to', async () => {
    const text = "Someone needs to update the calendar. I'll do it by Friday."

    expect(await extractSectionTexts('actionItems', text)).toEqual([text])
  })

  it('quotes the question that somebody has to ask', async () => {
    const text = "Who feeds the cat? I'll have to ask the neighbors."

    expect(await extractSectionTexts('actionItems', text)).toEqual([text])
  })

  it('adds a deadline from the reply', async () => {
    expect(
      await extractSectionTexts(
        'actionItems',
        'Can you send the invoice? Sure, by Wednesday.'
      )
    ).toEqual(['Can you send the invoice? By Wednesday.'])
  })

  it.each(['No blockers.', "I don't think we need an X-ray."])(
    'takes no refusal from "%s"',
    async (reply) => {
      expect(
        await extractSectionTexts(
          'actionItems',
          `I'll send the report today. ${reply}`
        )
      ).toHaveLength(1)
    }
  )

  it('keeps the fuller form of a repeated task', async () => {
    const text = 'Tom will send the report. Tom will send the report by Monday.'

    expect(await extractSectionTexts('actionItems', text)).toEqual([
      'Tom will send the report by Monday.',
    ])
  })

  it('keeps the same task for two owners', async () => {
    const text =
      'Tom will review the new lease contract by Monday. Lisa will review the new lease contract by Monday.'

    expect(await extractSectionTexts('actionItems', text)).toHaveLength(2)
  })
})
