import type { LaunchDocument } from '@orbquill/contracts/handoff'
import type { sharedTextDocumentSchema } from '@orbquill/contracts/sharedText'
import type * as z from 'zod/mini'
import type { EngineContext } from '../engine/types'

/** `token` proves to the app that the link came from a tap on the orb. */
export function openKeyboardMode(
  { state, emitEffect }: EngineContext,
  token: string
): void {
  const document: LaunchDocument = {
    version: 1,
    token,
    createdAt: state.timeMs,
  }
  emitEffect({
    type: 'writeDocument',
    name: 'launch',
    content: JSON.stringify(document),
  })
  emitEffect({
    type: 'openApp',
    url: `orbquill://keyboard-mode?token=${token}`,
  })
}

export function openModels({ emitEffect }: EngineContext): void {
  emitEffect({ type: 'openApp', url: 'orbquill://models' })
}

/** `text` goes through the container, because systems log links. */
export function openTranslate(
  { state, emitEffect }: EngineContext,
  text: string
): void {
  const document: z.infer<typeof sharedTextDocumentSchema> = {
    version: 1,
    text,
    createdAt: state.timeMs,
  }
  emitEffect({
    type: 'writeDocument',
    name: 'shared-text',
    content: JSON.stringify(document),
  })
  emitEffect({ type: 'openApp', url: 'orbquill://translate' })
}
