import fc from 'fast-check'
import type { HandoffFixture } from './createHandoffFixture'

const FAULTS = {
  none() {},
  killApp: (fixture) => fixture.app.kill(),
  restartApp,
  killKeyboard: (fixture, amount) => fixture.keyboard.kill(amount),
  restartKeyboard: (fixture) => fixture.restartKeyboard(),
  hideKeyboard: (fixture) => fixture.keyboard.hideKeyboard(),
  changeField: (fixture, amount) =>
    fixture.keyboard.showKeyboard({ id: `field-${amount}` }),
  dropNotifications: ({ container }, amount) =>
    container.dropNotifications(amount * 1_000),
  replayRequest: ({ container }, amount) =>
    container.replayDocument('request', amount),
  replaySession: ({ container }, amount) =>
    container.replayDocument('session', amount),
  corruptRequest: ({ container }) => container.corruptDocument('request'),
  corruptSession: ({ container }) => container.corruptDocument('session'),
} satisfies Record<string, (fixture: HandoffFixture, amount: number) => unknown>

const faultsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
    amount: fc.nat(6),
    delayMs: fc.constantFrom(0, 0, 100, 200, 700),
  }),
  { maxLength: 2 }
)

/** Dictations with faults before, between and after their steps. */
export const scenarioArbitrary = fc.array(
  fc.record({
    faultsBeforeTap: fc.oneof(fc.constant([]), faultsArbitrary),
    faultsWhileRecording: faultsArbitrary,
    buttonId: fc.constantFrom('voice-done', 'voice-done', 'voice-cancel', null),
    faultsWhileTranscribing: faultsArbitrary,
    faultsAfterResult: faultsArbitrary,
    shouldRecover: fc.boolean(),
  }),
  { minLength: 1, maxLength: 3 }
)

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never

async function restartApp(fixture: HandoffFixture) {
  await fixture.restartApp()
  await fixture.app.keyboardMode.turnOn()
}

/** Unlike a tap, this does nothing when the element is not shown. */
function activateElement({ keyboard }: HandoffFixture, elementId: string) {
  keyboard.sendEvent({ type: 'activate', elementId, isLongPress: false })
}

/** The user accepts every offer, which is the worst case for a double insertion. */
async function applyFaults(
  fixture: HandoffFixture,
  faults: Readonly<ValueOf<typeof faultsArbitrary>>
) {
  for (const { name, amount, delayMs } of faults) {
    await FAULTS[name](fixture, amount)
    await fixture.advanceTime(delayMs)
    activateElement(fixture, 'voice-accept')
  }
}

export async function playScenario(
  fixture: HandoffFixture,
  scenario: ValueOf<typeof scenarioArbitrary>
) {
  for (const step of scenario) {
    await applyFaults(fixture, step.faultsBeforeTap)
    activateElement(fixture, 'orb')
    await fixture.advanceTime(700)
    await applyFaults(fixture, step.faultsWhileRecording)
    if (step.buttonId) activateElement(fixture, step.buttonId)
    await applyFaults(fixture, step.faultsWhileTranscribing)
    await fixture.advanceTime(300)
    await applyFaults(fixture, step.faultsAfterResult)
    if (step.shouldRecover) {
      await fixture.restartKeyboard()
      activateElement(fixture, 'voice-accept')
      await restartApp(fixture)
      await fixture.advanceTime(100)
    }
  }
}
