import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { loadWhisperModule } from '@fugood/whisper.node'
import type { WhisperBinding } from '@/services/whisper/WhisperBinding'
import { compileBinding } from './compileBinding'

type Addon = Awaited<ReturnType<typeof loadWhisperModule>>

async function isLinuxWithAvx2(): Promise<boolean> {
  if (process.platform !== 'linux' || process.arch !== 'x64') return false
  return /\bavx2\b/.test(await readFile('/proc/cpuinfo', 'utf8'))
}

export async function loadNodeBinding(): Promise<WhisperBinding> {
  // The prebuilt Linux x64 addon has no SIMD and is four times slower.
  const addon: Addon = (await isLinuxWithAvx2())
    ? createRequire(import.meta.url)(await compileBinding())
    : await loadWhisperModule()
  addon.WhisperContext.toggleNativeLog(false)
  return {
    initWhisper: async (options) => new addon.WhisperContext(options),
    initParakeet: async (options) => new addon.ParakeetContext(options),
    initWhisperVad: async (options) => new addon.WhisperVadContext(options),
  }
}
