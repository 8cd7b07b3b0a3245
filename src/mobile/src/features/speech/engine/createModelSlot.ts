import { createSerialQueue } from '@/utils/createSerialQueue'
import { ModelLoadError } from '../types'
import type { ModelFiles } from '../types'

interface Releasable {
  release(): Promise<void>
}

interface ModelSlotOptions<Instance> {
  getPath(model: ModelFiles): string
  load(path: string, model: ModelFiles): Promise<Instance>
}

export interface ModelSlot<Instance> {
  runTask<Result>(
    model: ModelFiles,
    task: (instance: Instance) => Promise<Result>
  ): Promise<Result>
  /** Takes effect after the queued tasks. Never rejects. */
  release(): Promise<void>
}

/** Keeps at most one model file in memory, and runs one task on it at a time. */
export function createModelSlot<Instance extends Releasable>({
  getPath,
  load,
}: ModelSlotOptions<Instance>): ModelSlot<Instance> {
  const enqueue = createSerialQueue()
  let loaded: { path: string; instance: Instance } | null = null

  async function releaseInstance(): Promise<void> {
    const instance = loaded?.instance
    loaded = null
    // An instance that fails to release is unusable either way, and must not block the next.
    await instance?.release().catch(() => undefined)
  }

  async function getInstance(model: ModelFiles): Promise<Instance> {
    const path = getPath(model)
    if (loaded?.path === path) return loaded.instance

    await releaseInstance()
    try {
      loaded = { path, instance: await load(path, model) }
      return loaded.instance
    } catch (cause) {
      throw new ModelLoadError(`cannot load model file ${path}`, { cause })
    }
  }

  return {
    runTask: (model, task) =>
      enqueue(async () => {
        try {
          return await task(await getInstance(model))
        } catch (error) {
          // A retry starts from a fresh engine state.
          await releaseInstance()
          throw error
        }
      }),
    release: () => enqueue(releaseInstance),
  }
}
