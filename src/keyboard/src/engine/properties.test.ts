import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createTestKeyboard } from '../../test/createTestKeyboard'
import { createEnvironment, createField } from '../../test/factories'

const SEED = 20270107

const environmentArbitrary = fc
  .record({
    width: fc.constantFrom(0, 320, 394, 820),
    isLandscape: fc.boolean(),
    isTablet: fc.boolean(),
    needsGlobeKey: fc.boolean(),
    hasFullAccess: fc.boolean(),
  })
  .map(createEnvironment)

const reportedTextArbitrary = fc.option(
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', 'I saw teh', 'Done. ')
  )
)
const editorArbitrary = fc.record({
  textBefore: reportedTextArbitrary,
  textAfter: reportedTextArbitrary,
  selectedText: fc.constantFrom('', '', 'word', null),
})

const touchArbitrary = fc.record({
  type: fc.constant('touch'),
  phase: fc.constantFrom('down', 'down', 'move', 'move', 'up', 'up', 'cancel'),
  pointerId: fc.nat(1),
  x: fc.noBias(fc.integer({ min: -20, max: 420 })),
  y: fc.noBias(fc.integer({ min: -20, max: 300 })),
})

const showArbitrary = fc.record({
  type: fc.constant('show'),
  field: fc
    .constantFrom(
      'text',
      'text',
      'email',
      'url',
      'number',
      'phone',
      'password',
      'pin'
    )
    .map((type) => createField({ type })),
  editor: editorArbitrary,
  environment: environmentArbitrary,
  nonce: fc.uuid(),
})

const eventArbitrary = fc.oneof(
  { arbitrary: touchArbitrary, weight: 80 },
  { arbitrary: showArbitrary, weight: 3 },
  fc.record({ type: fc.constant('editor'), editor: editorArbitrary }),
  fc.record({
    type: fc.constant('environment'),
    environment: environmentArbitrary,
  }),
  fc.constant({ type: 'hide' })
)

const stepsArbitrary = fc.array(
  fc.tuple(eventArbitrary, fc.constantFrom(0, 16, 120, 700)),
  { maxLength: 120, size: 'max' }
)

/** Runs `checkKeyboard` after every event of every generated sequence. */
function checkEventSequences(runCount, checkKeyboard) {
  const property = fc.property(stepsArbitrary, (steps) => {
    const keyboard = createTestKeyboard({ languages: ['en', 'de'] })
    for (const [event, delayMs] of steps) {
      keyboard.sendEvent(event)
      keyboard.advanceTime(delayMs)
      checkKeyboard(keyboard)
    }
  })
  fc.assert(property, { seed: SEED, numRuns: runCount })
}

const typoArbitrary = fc
  .tuple(
    fc.constantFrom(
      'because',
      'Station',
      'tomorrow',
      'thankyou',
      'dont',
      'monday',
      'people'
    ),
    fc.integer({ min: 1, max: 3 }),
    fc.string({
      unit: fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
      maxLength: 2,
    })
  )
  .map(
    ([word, index, replacement]) =>
      word.slice(0, index) + replacement + word.slice(index + 1)
  )

describe('keyboard properties', () => {
  it('never throws on a sequence of touches and host events', () => {
    expect(() => checkEventSequences(80, () => {})).not.toThrow()
  })

  it('keeps element ids unique', () => {
    checkEventSequences(30, (keyboard) => {
      const elementIds = keyboard.getElements().map(({ id }) => id)
      expect(new Set(elementIds).size).toBe(elementIds.length)
    })
  })

  it('sends only finite numbers, which JSON can carry', () => {
    checkEventSequences(30, (keyboard) => {
      expect(JSON.stringify(keyboard.getView())).not.toMatch(
        /:null|NaN|Infinity/
      )
    })
  })

  it('restores the typed text when backspace follows a correction', () => {
    const property = fc.property(
      fc.constantFrom('', 'I saw ', 'Hi 👍 (', 'word '.repeat(80)),
      typoArbitrary,
      fc.constantFrom(' ', '.', ',', '?', '\n'),
      (textBefore, typo, separator) => {
        const keyboard = createTestKeyboard({ textBefore })
        keyboard.typeText(typo)
        const typedText = keyboard.getText()
        keyboard.typeText(separator)
        fc.pre(keyboard.getText() !== typedText + separator)

        keyboard.typeText('\b')

        expect(keyboard.getText()).toBe(typedText)
      }
    )
    fc.assert(property, { seed: SEED, numRuns: 200 })
  })
})
