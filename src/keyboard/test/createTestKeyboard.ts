import { createKeyboardEngine } from '../src'
import type { Effect, ResourceReader } from '../src'
import { createFakeHost } from './createFakeHost'
import type { FakeHostOptions } from './createFakeHost'
import { createTouchDriver } from './createTouchDriver'
import { createTypist } from './createTypist'
import { readBundledResource } from './readBundledResource'

/** The real engine and resources in a fake host, with a touch driver and a typist. */
export function createTestKeyboard(
  options: FakeHostOptions & { readResource?: ResourceReader } = {}
) {
  const engine = createKeyboardEngine({
    readResource: options.readResource ?? readBundledResource,
  })
  const effects: Effect[] = []
  const host = createFakeHost(engine.handleEvent, {
    ...options,
    onEffect(effect) {
      effects.push(effect)
      options.onEffect?.(effect)
    },
  })
  const driver = createTouchDriver(host)
  return {
    ...host,
    ...driver,
    typeText: createTypist(host, driver),
    getCandidates: engine.getCandidates,
    /** Every effect of `type` so far. */
    getEffects: <Type extends Effect['type']>(type: Type) =>
      effects.filter(
        (effect): effect is Extract<Effect, { type: Type }> =>
          effect.type === type
      ),
  }
}
