/** The entry point of the script that the iOS and Android keyboards run. */
import { createKeyboardEngine } from './engine/createKeyboardEngine'

declare function orbquillReadResource(
  name: string
): ArrayBuffer | Int8Array | null

/** Views the host's memory without copying it, so that mapped files stay mapped. */
function readResource(name: string): Uint8Array | null {
  const resource = orbquillReadResource(name)
  if (!resource) return null
  return ArrayBuffer.isView(resource)
    ? new Uint8Array(resource.buffer, resource.byteOffset, resource.byteLength)
    : new Uint8Array(resource)
}

const engine = createKeyboardEngine({ readResource })

Object.assign(globalThis, {
  orbquillHandleEvent: (eventJson: string): string =>
    JSON.stringify(engine.handleEvent(JSON.parse(eventJson))),
})
