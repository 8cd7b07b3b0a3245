import type { Device } from '@/services/Device'
import type { Lifecycle } from '@/services/Lifecycle'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { TranscriptionPriority } from '../types'
import { createCpuBudget } from './createCpuBudget'

/** A provisional decode may be thrown away, so it leaves half of the budget to those that count. */
const PROVISIONAL_BUDGET_SHARE = 0.5

export interface DecodeSchedulerServices {
  device: Pick<Device, 'platform' | 'getProcessCpuSeconds'>
  lifecycle: Lifecycle
}

export interface DecodeRequest {
  priority: TranscriptionPriority
  sampleCount: number
  isProvisional: boolean
}

export interface DecodeScheduler {
  /** Refuses batch decodes until `task` settles. */
  runInteractive<Result>(task: () => Promise<Result>): Promise<Result>
  /** Resolves null, without running `decode`, when the request has to wait. */
  tryDecode<Result>(
    request: DecodeRequest,
    decode: () => Promise<Result>
  ): Promise<Result | null>
}

export function createDecodeScheduler({
  device,
  lifecycle,
}: DecodeSchedulerServices): DecodeScheduler {
  const budget = createCpuBudget(device)
  const enqueue = createSerialQueue()
  let interactiveCount = 0

  async function canDecode(request: DecodeRequest): Promise<boolean> {
    if (request.priority === 'batch' && interactiveCount > 0) return false
    if (device.platform !== 'ios' || lifecycle.isForeground()) return true
    return budget.hasCapacity(
      request.sampleCount,
      request.isProvisional ? PROVISIONAL_BUDGET_SHARE : 1
    )
  }

  return {
    async runInteractive(task) {
      interactiveCount++
      try {
        return await task()
      } finally {
        interactiveCount--
      }
    },
    tryDecode: (request, decode) =>
      enqueue(async () =>
        (await canDecode(request))
          ? budget.measureDecode(request.sampleCount, decode)
          : null
      ),
  }
}
