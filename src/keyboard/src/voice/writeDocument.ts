import type { EngineContext } from '../engine/types'

export function writeDocument(
  { emitEffect }: EngineContext,
  name: string,
  document: object
): void {
  emitEffect({ type: 'writeDocument', name, content: JSON.stringify(document) })
}
