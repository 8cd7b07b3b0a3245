import { describe, expect, it } from 'vitest'
import { extractSectionTexts } from '../test/extractTestNotes'

describe('decisions', () => {
  it.each([
    ['en', 'We agreed not to renew the add-on.'],
    ['en', "Let's go with the fifty-gallon heater."],
    ['en', "We're going to switch you to losartan."],
    ['en', "For the kitchen we'll use oak."],
    ['fr', 'On a décidé de ne pas imprimer de catalogue.'],
    ['fr', 'On part sur soixante licences.'],
    ['de', 'Wir haben beschlossen, am 15. März umzuziehen.'],
    ['es', 'Hemos decidido aplazar la apertura.'],
  ])('lists a stated decision in %s: %s', async (language, text) => {
    expect(await extractSectionTexts('decisions', text, language)).toEqual([
      text,
    ])
  })

  describe.each([
    [
      'en',
      'We could rent a second booth.',
      'Good idea.',
      "No, that's too expensive.",
    ],
    [
      'fr',
      'On pourrait louer un deuxième stand.',
      'Bonne idée.',
      "Non, c'est trop cher.",
    ],
    [
      'de',
      'Wir könnten einen zweiten Stand mieten.',
      'Einverstanden.',
      'Auf keinen Fall.',
    ],
    [
      'es',
      'Podríamos alquilar un segundo puesto.',
      'Me parece bien.',
      'No, es demasiado caro.',
    ],
  ])('a proposal in %s', (language, proposal, agreement, rejection) => {
    it('is listed when it is accepted', async () => {
      expect(
        await extractSectionTexts(
          'decisions',
          `${proposal} ${agreement}`,
          language
        )
      ).toEqual([proposal])
    })

    it('is omitted when it is rejected', async () => {
      expect(
        await extractSectionTexts(
          'decisions',
          `${proposal} ${rejection} ${agreement}`,
          language
        )
      ).toEqual([])
    })

    it('is omitted without a reply', async () => {
      expect(
        await extractSectionTexts('decisions', proposal, language)
      ).toEqual([])
    })
  })

  it.each([
    "We haven't decided on the color.",
    'We never agreed to a pet fee.',
    "Let's not go with the blue logo.",
    "We won't use the old vendor.",
    'These are the parts we use in kitchens.',
    "Let's keep it quick.",
    'Have we decided on the venue?',
    'If we decided to move, the rent would double.',
    "Let's go with the blue logo. Actually, scratch that.",
  ])('omits "%s"', async (text) => {
    expect(await extractSectionTexts('decisions', text)).toEqual([])
  })

  it.each([
    ['en', 'We should get a skylight someday. Agreed.'],
    ['en', 'I wish we could use oak. Absolutely.'],
    ['en', 'We want to use a faster server. Yeah.'],
    ['fr', 'Idéalement on pourrait embaucher un comptable. Tout à fait.'],
    ['de', 'Am liebsten sollten wir ans Meer ziehen. Gerne.'],
    ['es', 'Me gustaría, podríamos abrir otra tienda. Genial.'],
  ])('omits a wish in %s: %s', async (language, text) => {
    expect(await extractSectionTexts('decisions', text, language)).toEqual([])
  })

  it('lists only the counterproposal', async () => {
    const text = "Let's go with the red logo. No, let's keep the blue logo."

    expect(await extractSectionTexts('decisions', text)).toEqual([
      "Let's keep the blue logo.",
    ])
  })

  it('quotes the agreement to a question', async () => {
    const text = 'How about a one-year contract? That works for us.'

    expect(await extractSectionTexts('decisions', text)).toEqual([text])
  })
})
