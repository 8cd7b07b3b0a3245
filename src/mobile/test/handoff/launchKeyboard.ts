import { createKeyboardEngine } from '@orbquill/keyboard'
import type { Effect, KeyboardEvent, KeyboardOutput } from '@orbquill/keyboard'
import { createFakeHost } from '../../../keyboard/test/createFakeHost'
import type { FakeHostOptions } from '../../../keyboard/test/createFakeHost'
import { createTouchDriver } from '../../../keyboard/test/createTouchDriver'
import { readBundledResource } from '../../../keyboard/test/readBundledResource'
import type { FaultyContainer } from './createFaultyContainer'

function isDurable({ type }: Effect) {
  return type === 'persist' || type === 'writeDocument'
}

/** One process of the keyboard: the real engine in a fake host, shown. */
export function launchKeyboard(
  container: FaultyContainer,
  options: FakeHostOptions
) {
  const engine = createKeyboardEngine({ readResource: readBundledResource })
  const openedUrls: string[] = []
  let remainingOperationCount = Infinity

  function handleEvent(event: KeyboardEvent): KeyboardOutput {
    if (remainingOperationCount <= 0)
      return { edits: [], effects: [], view: null }
    const { edits, effects, view } = engine.handleEvent(event)
    return {
      edits: edits.filter(() => remainingOperationCount-- > 0),
      effects: effects.filter(
        (effect) => !isDurable(effect) || remainingOperationCount-- > 0
      ),
      view,
    }
  }

  const host = createFakeHost(handleEvent, {
    ...options,
    startTimeMs: Date.now(),
    documents: container.documents,
    onEffect(effect) {
      if (effect.type === 'writeDocument')
        container.writeDocument(effect.name, effect.content)
      if (effect.type === 'openApp') openedUrls.push(effect.url)
      options.onEffect?.(effect)
    },
  })
  container.notifications.subscribe((name) =>
    host.writeDocument(name, container.documents[name])
  )
  const { holdTarget } = createTouchDriver(host)

  return {
    ...host,
    openedUrls,
    /** Takes no time, which keeps the keyboard's clock equal to the app's. */
    tapElement: (elementId: string) => holdTarget(elementId, 0),
    getMessage: () => host.findElement('voice-message')?.text?.value,
    /** Dies after `operationCount` more edits and writes, which can be in the middle of an output. */
    kill(operationCount = 0) {
      remainingOperationCount = Math.min(
        remainingOperationCount,
        operationCount
      )
    },
  }
}
