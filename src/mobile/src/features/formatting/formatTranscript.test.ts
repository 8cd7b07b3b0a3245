import { describe, expect, it } from 'vitest'
import {
  DEFAULT_FORMATTING_SETTINGS,
  formatTranscript,
  type FormattingOptions,
} from './formatTranscript'

function formatText(
  transcript: string,
  overrides: Partial<FormattingOptions> = {}
) {
  return formatTranscript(transcript, {
    ...DEFAULT_FORMATTING_SETTINGS,
    language: 'en',
    terms: [],
    ...overrides,
  })
}

describe('spoken commands', () => {
  it.each([
    ['en', 'Hello comma how are you question mark', 'Hello, how are you?'],
    ['en', 'Hi. Comma. Are you free? Question mark.', 'Hi, are you free?'],
    ['en', 'At the office period see you', 'At the office. See you'],
    ['en', 'The trial period ended period', 'The trial period ended.'],
    ['en', 'Is that good question mark', 'Is that good?'],
    ['en', 'All the best comma John', 'All the best, John'],
    ['en', 'If you need that comma order it', 'If you need that, order it'],
    ['en', 'Dear Sam, comma, new paragraph. Thanks.', 'Dear Sam,\n\nThanks.'],
    ['en', 'Yes. New line. Of course.', 'Yes.\nOf course.'],
    ['en', 'It rained, semi-colon, we stayed.', 'It rained; we stayed.'],
    ['en', 'Meet at 5 p.m. period', 'Meet at 5 p.m.'],
    ['en', 'Up 5% comma $20 in all.', 'Up 5%, $20 in all.'],
    ['en', 'Say open quote hello close quote period', 'Say "hello".'],
    ['en', 'Call open paren later close paren please', 'Call (later) please'],
    ['en', 'Well dot dot dot maybe', 'Well... maybe'],
    ['en', 'Done period iPhone next', 'Done. iPhone next'],
    ['en', 'Question mark?', '?'],
    ['en', 'New line.', '\n'],
    ['fr', 'Tu viens point d’interrogation ?', 'Tu viens ?'],
    ['fr', "J'arrive point à demain point", "J'arrive. À demain."],
    ['fr', 'Merci point à la ligne Paul', 'Merci.\nPaul'],
    ['fr', 'Liste deux points pain virgule lait', 'Liste : pain, lait'],
    ['fr', 'Fini point de plus il pleut', 'Fini. De plus il pleut'],
    [
      'fr',
      'Dis ouvrez les guillemets oui fermez les guillemets',
      'Dis « oui »',
    ],
    ['de', "Hallo, Komma, wie geht's? Fragezeichen.", "Hallo, wie geht's?"],
    ['de', 'Danke Punkt neuer Absatz viele Grüße', 'Danke.\n\nViele Grüße'],
    ['de', 'Ich lade dich ein Punkt', 'Ich lade dich ein.'],
    ['de', 'Machst du das heute Fragezeichen', 'Machst du das heute?'],
    ['de', 'Eins Komma zwei Komma drei', 'Eins, zwei, drei'],
    ['es', 'Hola coma cómo estás signo de interrogación', 'Hola, ¿cómo estás?'],
    ['es', 'Vienes coma Ana signo de interrogación', '¿Vienes, Ana?'],
    ['es', '¿Vienes? ¿Signo de interrogación?', '¿Vienes?'],
    ['es', 'Gracias punto y aparte saludos', 'Gracias.\n\nSaludos'],
    ['es', 'A las tres en punto punto', 'A las tres en punto.'],
  ])('writes the symbols in %s: %s', (language, transcript, expected) => {
    expect(formatText(transcript, { language })).toBe(expected)
  })

  it.each([
    ['en', 'It was a very difficult period.'],
    ['en', 'There is a two week period.'],
    ['en', 'During that period we moved.'],
    ['en', 'The Tang period saw growth.'],
    ['en', 'Period dramas are fun.'],
    ['en', 'We launched a new line of products.'],
    ['en', "Apple's new line looks good."],
    ['en', 'That comma is wrong.'],
    ['en', 'Use comma separated values.'],
    ['en', "There's a big question mark over it."],
    ['en', 'He has colon cancer.'],
    ['en', 'Write "comma" here.'],
    ['fr', "C'est un point de vue."],
    ['fr', 'Il faut mettre au point le plan.'],
    ['fr', 'Ça fait trois virgule cinq.'],
    ['fr', 'Il a marqué deux points.'],
    ['fr', 'Elle obtient deux points.'],
    ['fr', "L'erreur est à la ligne 12."],
    ['de', 'Interessanter Punkt.'],
    ['de', 'Bring es auf den Punkt.'],
    ['de', 'Das wäre ein wichtiger Punkt.'],
    ['de', 'Wir treffen uns um Punkt acht.'],
    ['de', 'Du hast ein Komma vergessen.'],
    ['de', 'Er redet ohne Punkt und Komma.'],
    ['es', 'Estoy a punto de salir.'],
    ['es', 'Quiero que coma más.'],
    ['es', 'Coma frutas y verduras.'],
    ['es', 'Ganamos por dos puntos.'],
  ])('keeps the literal words in %s: %s', (language, transcript) => {
    expect(formatText(transcript, { language })).toBe(transcript)
  })
})

describe('a command word that can be a noun', () => {
  it.each([
    ['a process noun', 'They extended the application period'],
    ['a name', 'That was the Civil War period.'],
    ['a heading', 'Notice period is two weeks.'],
    ['a preposition of time', 'We met during the harvest period.'],
    ['an unknown adjective', 'It was a weird period.'],
    ['a conflicting engine mark', 'How long is the harvest period?'],
    ['a missing object', 'The sentence ends with period.'],
    ['a missing subject', 'Comma is the default delimiter.'],
    ['a sentence that the engine continues', 'He loves period architecture.'],
    ['a conjunction', 'Is it colon or semicolon?'],
    ['a surname', 'I spoke with Maria Colon today.'],
    ['no pause', 'I have to dash.'],
    ['no counterpart', "Don't quote me on that."],
    ['nothing to enclose', 'It is quote unquote free.'],
  ])('stays on the evidence of %s', (_evidence, transcript) => {
    expect(formatText(transcript)).toBe(transcript)
  })

  it.each([
    ['a complete noun phrase', 'Pick up the milk period.', 'Pick up the milk.'],
    ['a verb', 'The application arrived period.', 'The application arrived.'],
    ['a pause', 'I lost the application, period.', 'I lost the application.'],
    [
      'a verb with another object',
      'Send the application period.',
      'Send the application.',
    ],
    [
      'other spoken marks',
      'Sam comma check the application period',
      'Sam, check the application.',
    ],
    ['pauses on both sides', 'Wait, dash, never mind.', 'Wait – never mind.'],
    ['its counterpart', 'He said quote hello unquote.', 'He said "hello".'],
  ])(
    'becomes a mark on the evidence of %s',
    (_evidence, transcript, expected) => {
      expect(formatText(transcript)).toBe(expected)
    }
  )

  it('stays directly before another spoken mark', () => {
    expect(formatText('Is it lunch period question mark')).toBe(
      'Is it lunch period?'
    )
  })
})

describe('a vocabulary phrase', () => {
  function formatWithPhrase(transcript: string, phrase: string) {
    return formatText(transcript, { terms: [{ phrase, replacement: null }] })
  }

  it.each([
    ['Period Tracker', 'Open period Tracker', 'Open Period Tracker'],
    ['Comma Coffee', 'Meet at comma coffee period', 'Meet at Comma Coffee.'],
    ['Blue Comma', 'We hired blue comma', 'We hired Blue Comma'],
    ['New Line Films', 'Call new line films', 'Call New Line Films'],
  ])('keeps the command words of %s', (phrase, transcript, expected) => {
    expect(formatWithPhrase(transcript, phrase)).toBe(expected)
  })

  it('keeps a word that is also a filler', () => {
    expect(formatWithPhrase('Um, play um kulthum', 'Um Kulthum')).toBe(
      'Play Um Kulthum'
    )
  })

  it('is replaced although it has a command word', () => {
    const terms = [{ phrase: 'sign comma off', replacement: 'Best, Sam' }]
    expect(formatText('Sign comma off', { terms })).toBe('Best, Sam')
  })

  it.each([
    ['equals', 'Colon', 'Note colon buy milk', 'Note: buy milk'],
    ['is part of', 'Mark', 'Ready question mark', 'Ready?'],
    ['overlaps', 'Mark Lee', 'Ready question mark Lee is', 'Ready? Lee is'],
  ])(
    'does not disable a command that it %s',
    (_relation, phrase, transcript, expected) => {
      expect(formatWithPhrase(transcript, phrase)).toBe(expected)
    }
  )
})

describe('a query', () => {
  it.each(['Late period', 'New line in Excel', 'Question mark butterfly'])(
    'keeps the search terms of %s',
    (transcript) => {
      expect(formatText(transcript, { isQuery: true })).toBe(transcript)
    }
  )

  it('takes a final question mark', () => {
    expect(formatText('Who won question mark', { isQuery: true })).toBe(
      'Who won?'
    )
  })
})

describe('fillers', () => {
  it.each([
    ['en', 'Uh, um, so we go.', 'So we go.'],
    ['en', 'I think, um, we should go.', 'I think we should go.'],
    ['en', 'Well, um, maybe.', 'Well, maybe.'],
    ['en', 'If it rains, um, we stay.', 'If it rains, we stay.'],
    ['en', 'Buy eggs, um, milk, and tea.', 'Buy eggs, milk, and tea.'],
    ['en', 'I want to... uh... go.', 'I want to go.'],
    ['en', 'It costs, uh, $5.', 'It costs $5.'],
    ['en', 'Are you coming, um?', 'Are you coming?'],
    ['en', 'Um.', ''],
    ['fr', 'Tu viens, euh ?', 'Tu viens ?'],
    ['de', 'Ähm, ich komme um acht.', 'Ich komme um acht.'],
    ['de', 'Ich glaube, äh, dass es geht.', 'Ich glaube, dass es geht.'],
    ['es', 'Eh, ¿vienes?', '¿Vienes?'],
  ])('removes the hesitation in %s: %s', (language, transcript, expected) => {
    expect(formatText(transcript, { language })).toBe(expected)
  })

  it.each([
    ['en', 'Uh-huh, sure.'],
    ['en', 'Uh oh, it broke.'],
    ['en', 'She is in the ER.'],
    ['en', 'He said "um" a lot.'],
    ['de', 'Er kommt eh nicht.'],
    ['es', 'Está bien, ¿eh?'],
  ])('keeps the similar word in %s: %s', (language, transcript) => {
    expect(formatText(transcript, { language })).toBe(transcript)
  })
})

describe('options', () => {
  const transcript = 'Um, hi comma Sam new line bye'

  it.each([
    ['spokenPunctuation', 'Hi comma Sam\nBye'],
    ['spokenLineBreaks', 'Hi, Sam new line bye'],
    ['fillerRemoval', 'Um, hi, Sam\nBye'],
  ])('disables only its own step when %s is false', (setting, expected) => {
    expect(formatText(transcript, { [setting]: false })).toBe(expected)
  })

  it.each(['pt', 'auto', 'constructor'])(
    'applies no language rules for %s',
    (language) => {
      expect(formatText(transcript, { language })).toBe(transcript)
    }
  )

  it('ignores the region of a language tag', () => {
    expect(formatText(transcript, { language: 'en-GB' })).toBe('Hi, Sam\nBye')
  })

  it('does not format the output of a vocabulary term', () => {
    const terms = [{ phrase: 'sig', replacement: 'um comma [Sam]' }]

    expect(formatText('Bye sig', { terms })).toBe('Bye um comma [Sam]')
  })
})
