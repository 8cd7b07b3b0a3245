import type { LaunchDocument } from '@orbquill/contracts/handoff'
import type { sharedTextDocumentSchema } from '@orbquill/contracts/sharedText'
import type * as z from 'zod/mini'
import type { EngineContext } from '../engine/types'
import { writeDocument } from './writeDocument'

/** `token` proves to the app that the link came from a tap on the orb. */
export function openKeyboardMode(context: EngineContext, token: string): void {
  const document: LaunchDocument = {
    version: 1,
    token,
    createdAt: context.state.timeMs,
  }
  writeDocument(context, 'launch', document)
  context.emitEffect({
    type: 'openApp',
    url: `orbquill://keyboard-mode?token=${token}`,
  })
}

export function openModels(context: EngineContext): void {
  context.emitEffect({ type: 'openApp', url: 'orbquill://models' })
}

/** `text` goes through the container, because systems log links. */
export function openTranslate(context: EngineContext, text: string): void {
  const document: z.infer<typeof sharedTextDocumentSchema> = {
    version: 1,
    text,
    createdAt: context.state.timeMs,
  }
  writeDocument(context, 'shared-text', document)
  context.emitEffect({ type: 'openApp', url: 'orbquill://translate' })
}
