import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useServices } from '@/runtime/RuntimeContext'
import { StorageFullError } from '@/services/FileStore'
import { BackupError } from '../BackupError'
import type { BackupErrorCode } from '../BackupError'
import { createProgressReporter } from '../createProgressReporter'
import type {
  BackupProgress,
  ProgressReporter,
} from '../createProgressReporter'

type FailureCode =
  Exclude<BackupErrorCode, 'canceled'> | 'storageFull' | 'unexpected'

/** The one step of an export or a restore that is running, or that last failed. */
export interface BackupTask {
  isRunning: boolean
  /** Null until the step has work to measure, such as while a system prompt is open. */
  progress: BackupProgress | null
  failureCode: FailureCode | null
  runStep(step: (reportProgress: ProgressReporter) => Promise<void>): void
  cancelStep(): void
  clearFailure(): void
}

function getFailureCode(error: unknown): FailureCode | null {
  if (error instanceof BackupError)
    return error.code === 'canceled' ? null : error.code
  return error instanceof StorageFullError ? 'storageFull' : 'unexpected'
}

/** Unmounting cancels the step. */
export function useBackupTask(): BackupTask {
  const { errorReporter } = useServices()
  const abortController = useRef<AbortController | null>(null)
  const [isRunning, setIsRunning] = useState(false)
  const [progress, setProgress] = useState<BackupProgress | null>(null)
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null)
  useEffect(() => () => abortController.current?.abort(), [])

  return {
    isRunning,
    progress,
    failureCode,
    // Not a mutation, whose cache would keep the password and the decrypted records.
    async runStep(step) {
      if (abortController.current) return
      abortController.current = new AbortController()
      const { signal } = abortController.current
      Keyboard.dismiss()
      setFailureCode(null)
      setIsRunning(true)
      try {
        await step(createProgressReporter(signal, setProgress))
      } catch (error) {
        const code = getFailureCode(error)
        if (code === 'unexpected') errorReporter.reportError(error)
        setFailureCode(code)
      }
      abortController.current = null
      setIsRunning(false)
      setProgress(null)
    },
    cancelStep: () => abortController.current?.abort(),
    clearFailure: () => setFailureCode(null),
  }
}
