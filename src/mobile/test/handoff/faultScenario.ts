import fc from 'fast-check'
import type { HandoffFixture } from './createHandoffFixture'

const FAULTS = {
  none() {},
  killApp: (fixture) => fixture.app.kill(),
  restartApp,
  killKeyboard: (fixture, magnitude) => fixture.keyboard.kill(magnitude),
  restartKeyboard: (fixture) => fixture.restartKeyboard(),
  hideKeyboard: (fixture) => fixture.keyboard.hideKeyboard(),
  changeField: (fixture, magnitude) =>
    fixture.keyboard.showKeyboard({ id: `field-${magnitude}` }),
  dropNotifications: ({ container }, magnitude) =>
    container.dropNotifications(magnitude * 1_000),
  replayRequest: ({ container }, magnitude) =>
    container.replayDocument('request', magnitude),
  replaySession: ({ container }, magnitude) =>
    container.replayDocument('session', magnitude),
  corruptRequest: ({ container }) => container.corruptDocument('request'),
  corruptSession: ({ container }) => container.corruptDocument('session'),
} satisfies Record<
  string,
  (fixture: HandoffFixture, magnitude: number) => unknown
>

const faultsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
    magnitude: fc.nat(6),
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
  for (const { name, magnitude, delayMs } of faults) {
    await FAULTS[name](fixture, magnitude)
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
