import { controlDocumentSchema } from '@orbquill/contracts/control'
import type { ControlDocument } from '@orbquill/contracts/control'
import { isRecent } from '@orbquill/contracts/handoff'
import {
  readDocument,
  USER_ACTION_TIMEOUT_MS,
} from '@/features/handoff/documents'
import type { AppServices } from '@/services/AppServices'
import { createCoalescedTask } from '@/utils/createCoalescedTask'
import type { Unsubscribe } from '@/utils/createEmitter'

export type ControlServices = Pick<
  AppServices,
  'sharedContainer' | 'lifecycle' | 'errorReporter'
>

/** Calls `listener` once for each recent tap on the control or the tile that asks for `action`. */
export function watchControlAction(
  { sharedContainer, lifecycle, errorReporter }: ControlServices,
  action: ControlDocument['action'],
  listener: () => void
): Unsubscribe {
  async function consumeAction(): Promise<void> {
    // Both systems refuse to open the microphone for an app in the background.
    if (action === 'turnOn' && !lifecycle.isForeground()) return
    const control = await readDocument(
      sharedContainer,
      'control',
      controlDocumentSchema
    )
    if (control?.action !== action) return
    await sharedContainer.deleteDocument('control')
    if (isRecent(control.createdAt, Date.now(), USER_ACTION_TIMEOUT_MS))
      listener()
  }

  const scheduleRead = createCoalescedTask(consumeAction, errorReporter)
  const subscriptions = [
    sharedContainer.subscribe('control', scheduleRead),
    lifecycle.subscribeToForeground(scheduleRead),
  ]
  scheduleRead()
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
