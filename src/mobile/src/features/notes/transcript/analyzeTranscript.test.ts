import { describe, expect, it } from 'vitest'
import { createSegments } from '../test/extractTestNotes'
import type { TimedText } from '../types'
import { analyzeTranscript } from './analyzeTranscript'

async function listSentenceTexts(segments: TimedText[], language = 'en') {
  const { sentences } = await analyzeTranscript({
    sentences: segments,
    language,
  })
  return sentences.map(({ text }) => text)
}

describe('analyzeTranscript', () => {
  it.each([
    [
      'en',
      'Okay, so, um, the pump is, you know, broken.',
      'The pump is broken.',
    ],
    ['en', 'We can we can ship the the order.', 'We can ship the order.'],
    ['en', 'W we like tha that pro- product.', 'We like that product.'],
    ['en', "It's kind of slow or something.", "It's slow."],
    [
      'fr',
      'Bon, alors, euh, le le siphon est fissuré, quoi.',
      'Le siphon est fissuré.',
    ],
    ['de', 'Also, ähm, die Pumpe ist halt defekt.', 'Die Pumpe ist defekt.'],
    [
      'es',
      'Bueno, eh, ¿cuánto cuesta el el rótulo?',
      '¿Cuánto cuesta el rótulo?',
    ],
  ])(
    'removes disfluencies in %s: %s',
    async (language, spokenText, expectedText) => {
      expect(
        await listSentenceTexts(createSegments(spokenText), language)
      ).toEqual([expectedText])
    }
  )

  it.each([
    ['en', 'Dr. Patel arrives at 9 a.m. on Monday with 2.5 g of it.'],
    ['en', 'The code is 4 4 7 in twenty twenty.'],
    ['en', 'Do you know what kind of valve it is?'],
    ['en', "I'll let you know."],
    ['en', 'So far the test passes.'],
    ['en', 'Take vitamin D daily.'],
    ['en', "I doubt I'll make it."],
    ['en', "I can, I'm free on Friday."],
    ['en', "If we have to, we'll pay."],
    ['en', 'We need to, I think, wait.'],
    ['en', 'Send the new newsletter.'],
    ['es', 'Lo que tenemos es una fuga.'],
    ['fr', 'Nous nous voyons lundi.'],
    ['de', 'Der Vertrag endet am 31. März.'],
  ])('leaves a fluent sentence whole in %s: %s', async (language, text) => {
    expect(await listSentenceTexts(createSegments(text), language)).toEqual([
      text,
    ])
  })

  it.each([
    ['en', "We need to, I'll call the bank.", "I'll call the bank."],
    ['en', "I'll ask the— I'll call support.", "I'll call support."],
    ['en', "I'll send it I'll send the files.", "I'll send the files."],
    ['en', "I'm going to, my nurse will call.", 'My nurse will call.'],
    ['en', 'The hose is, uh, fle flexible.', 'The hose is flexible.'],
    ['fr', 'Je vais, je vous envoie le devis.', 'Je vous envoie le devis.'],
    ['de', 'Ich werde, ich bestelle die Pumpe.', 'Ich bestelle die Pumpe.'],
    ['es', 'Voy a, tengo que pagar hoy.', 'Tengo que pagar hoy.'],
  ])(
    'removes a false start in %s: %s',
    async (language, spokenText, expectedText) => {
      expect(
        await listSentenceTexts(createSegments(spokenText), language)
      ).toEqual([expectedText])
    }
  )

  it.each([
    [
      'en',
      "the trap is cracked so i'll order a new one",
      ['The trap is cracked.', "I'll order a new one."],
    ],
    ['en', 'does the insurance cover it', ['Does the insurance cover it?']],
    ['en', "if it is raining we'll cancel", ["If it is raining we'll cancel."]],
    ['en', 'here are the parts we ordered', ['Here are the parts we ordered.']],
    [
      'fr',
      'le siphon est fissuré je vous envoie le devis',
      ['Le siphon est fissuré.', 'Je vous envoie le devis.'],
    ],
    ['de', 'wer zahlt das', ['Wer zahlt das?']],
  ])(
    'finds the sentences of unpunctuated text in %s: %s',
    async (language, text, expectedTexts) => {
      expect(await listSentenceTexts(createSegments(text), language)).toEqual(
        expectedTexts
      )
    }
  )

  it('joins a sentence that runs across segments', async () => {
    const segments = createSegments(
      'Thanks. Sarah will send',
      'the report by',
      'Friday.'
    )

    expect(await listSentenceTexts(segments)).toEqual([
      'Thanks.',
      'Sarah will send the report by Friday.',
    ])
  })

  it('keeps overlapping segments apart', async () => {
    const segments = [
      { text: 'Sarah will send', startSec: 0, endSec: 5 },
      { text: 'the pump is broken.', startSec: 2, endSec: 6 },
    ]

    expect(await listSentenceTexts(segments)).toHaveLength(2)
  })

  it('splits a run-on sentence between main clauses', async () => {
    const firstClause =
      'The delivery of the new kitchen cabinets was late for the third time this month'
    const secondClause =
      'I think that the supplier has too few drivers for all of the orders in the northern region.'

    expect(
      await listSentenceTexts(
        createSegments(`${firstClause}, and ${secondClause}`)
      )
    ).toEqual([`${firstClause}.`, secondClause])
  })
})
