import {
  appearanceSchema,
  DEFAULT_APPEARANCE,
} from '@orbquill/contracts/appearance'
import type { Appearance } from '@orbquill/contracts/appearance'
import type { QueryClient } from '@tanstack/react-query'
import type { i18n as I18n } from 'i18next'
import type { StoreApi } from 'zustand/vanilla'
import { createQueryClient, RECORDS_QUERY_KEY } from '@/api/createQueryClient'
import { createToasts } from '@/components/createToasts'
import type { Toasts } from '@/components/createToasts'
import { createSubscription } from '@/features/subscription/createSubscription'
import type { Subscription } from '@/features/subscription/createSubscription'
import type { AccessStore } from '@/features/subscription/types'
import type { AppServices } from '@/services/AppServices'
import { createEmitter } from '@/utils/createEmitter'
import type { Emitter } from '@/utils/createEmitter'
import { createPersistedStore } from '@/utils/createPersistedStore'
import { catchWriteErrors } from './catchWriteErrors'

/** What every feature can depend on. */
export interface CoreRuntime {
  services: AppServices
  i18n: I18n
  queryClient: QueryClient
  toasts: Toasts
  /** Emits after every write to the database. */
  recordChanges: Emitter<void>
  subscription: Subscription
  accessStore: AccessStore
  appearanceStore: StoreApi<Appearance>
}

export async function createCoreRuntime(
  hostServices: AppServices,
  i18n: I18n
): Promise<CoreRuntime> {
  const toasts = createToasts()

  function handleActionError(error: unknown): void {
    hostServices.errorReporter.reportError(error)
    toasts.showToast({ message: i18n.t('errors.action') })
  }

  const services: AppServices = {
    ...hostServices,
    keyValueStorage: catchWriteErrors(
      hostServices.keyValueStorage,
      handleActionError
    ),
  }
  const queryClient = createQueryClient(handleActionError)
  const recordChanges = createEmitter()
  recordChanges.subscribe(
    () => void queryClient.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY] })
  )

  const appearanceStore = await createPersistedStore({
    storage: services.keyValueStorage,
    key: 'appearance',
    schema: appearanceSchema,
    defaultState: DEFAULT_APPEARANCE,
  })
  const subscription = await createSubscription(services)
  services.device.setTheme(appearanceStore.getState().theme)
  appearanceStore.subscribe(({ theme }) => services.device.setTheme(theme))

  return {
    services,
    i18n,
    queryClient,
    toasts,
    recordChanges,
    subscription,
    accessStore: subscription.accessStore,
    appearanceStore,
  }
}
