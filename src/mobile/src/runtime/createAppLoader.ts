import type { i18n as I18n } from 'i18next'
import { createI18n } from '@/i18n/createI18n'
import type { AppServices } from '@/services/AppServices'
import type { AppRuntime } from './AppRuntime'
import { createRuntimeStarter } from './createRuntimeStarter'

export interface AppLoader {
  services: AppServices
  i18n: I18n
  getRuntime(): Promise<AppRuntime>
  /** Starts the runtime again if its start failed. */
  retryStart(): void
}

/** Starts the one runtime that every screen host shares. */
export function createAppLoader(services: AppServices): AppLoader {
  const i18n = createI18n(services.device.languageTags)
  const startRuntime = createRuntimeStarter(services, i18n)
  let hasFailed = false
  let runtime = attemptStart()

  function attemptStart(): Promise<AppRuntime> {
    hasFailed = false
    const startingRuntime = startRuntime()
    startingRuntime.catch(() => (hasFailed = true))
    return startingRuntime
  }

  return {
    services,
    i18n,
    getRuntime: () => runtime,
    retryStart() {
      if (hasFailed) runtime = attemptStart()
    },
  }
}
