import type { ControlDocument } from '@orbquill/contracts/control'
import { vi } from 'vitest'
import type { SharedContainer } from '@/services/SharedContainer'
import { createFakeLifecycle } from '../createFakeLifecycle'
import { createFakeSharedContainer } from '../createFakeSharedContainer'

export function createContainerServices() {
  const sharedContainer = createFakeSharedContainer()
  return {
    sharedContainer,
    lifecycle: createFakeLifecycle(),
    errorReporter: { reportError: vi.fn() },
    /** Waits for pending writes. It needs fake timers. */
    async readJson(name: string) {
      await vi.advanceTimersByTimeAsync(0)
      return JSON.parse(sharedContainer.documents.get(name) ?? 'null')
    },
  }
}

/** Does what a tap on the control or the tile does. */
export function writeControlAction(
  sharedContainer: SharedContainer,
  action: ControlDocument['action']
) {
  const control: ControlDocument = {
    version: 1,
    action,
    token: 'token',
    createdAt: Date.now(),
  }
  return sharedContainer.writeDocument('control', JSON.stringify(control))
}
