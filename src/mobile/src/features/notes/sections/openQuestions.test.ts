import { describe, expect, it } from 'vitest'
import { extractSectionTexts } from '../test/extractTestNotes'

describe('open questions', () => {
  describe.each([
    [
      'en',
      'Does the warranty cover the labor?',
      "I don't know.",
      'Yes, for two years.',
    ],
    [
      'fr',
      "Est-ce que l'assurance couvre le matériel ?",
      'Je ne sais pas.',
      'Oui.',
    ],
    [
      'de',
      'Wer bezahlt die Renovierung?',
      'Das weiß ich nicht.',
      'Der Vermieter.',
    ],
    ['es', '¿Cuánto cuesta el rótulo?', 'Ni idea.', 'Unos ochocientos euros.'],
  ])('a question in %s', (language, question, deferral, answer) => {
    it('is listed when the reply defers it', async () => {
      expect(
        await extractSectionTexts(
          'openQuestions',
          `${question} ${deferral}`,
          language
        )
      ).toEqual([question])
    })

    it('is listed when nobody replies', async () => {
      expect(
        await extractSectionTexts('openQuestions', question, language)
      ).toEqual([question])
    })

    it('is omitted when it is answered', async () => {
      expect(
        await extractSectionTexts(
          'openQuestions',
          `${question} ${answer}`,
          language
        )
      ).toEqual([])
    })
  })

  it.each([
    'Anyway, the demo went well.',
    'We decided to hire a designer.',
    'Tom will send the invoice.',
  ])('lists a question that is followed by "%s"', async (nextSentence) => {
    const question = 'Does the certificate expire soon?'

    expect(
      await extractSectionTexts('openQuestions', `${question} ${nextSentence}`)
    ).toEqual([question])
  })

  it('lists a stated open issue', async () => {
    const text = "We haven't decided whether to add the training package."

    expect(await extractSectionTexts('openQuestions', text)).toEqual([text])
  })

  it.each([
    ['a tag question', "The release ships on Friday, doesn't it?"],
    ['a rhetorical question', "Who doesn't love a discount?"],
    ['a call for questions', 'Are there any other questions?'],
    ['a request', 'Can you send the invoice?'],
    [
      'a question that a task answers',
      'Who tells the landlord? Tom will call him.',
    ],
    [
      'a question that is answered later',
      'Does the warranty cover labor? Not sure. Next topic. Here it says that the warranty covers labor.',
    ],
  ])('omits %s', async (_kind, text) => {
    expect(await extractSectionTexts('openQuestions', text)).toEqual([])
  })
})
