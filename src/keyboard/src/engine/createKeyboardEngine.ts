import type { ResourceReader } from '../prediction/types'
import type { KeyboardEvent, KeyboardOutput } from '../protocol'
import { createSession } from './createSession'

export interface KeyboardEngine {
  handleEvent(event: KeyboardEvent): KeyboardOutput
  /** The decoder's ranking behind the current suggestions, best first. */
  getCandidates(): string[]
}

export function createKeyboardEngine(options: {
  readResource: ResourceReader
}): KeyboardEngine {
  let session: KeyboardEngine | null = null
  return {
    handleEvent(event) {
      if (event.type === 'start') {
        session = createSession(event, options.readResource)
      }
      if (session === null) {
        throw new Error(`expected a start event first, received ${event.type}`)
      }
      return session.handleEvent(event)
    },
    getCandidates: () => session?.getCandidates() ?? [],
  }
}
