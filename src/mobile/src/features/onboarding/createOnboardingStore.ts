import * as z from 'zod/mini'
import type { StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import { createPersistedStore } from '@/utils/createPersistedStore'

const onboardingSchema = z.object({
  isCompleted: z.boolean(),
  /** Stored, because iOS can end the app when the user changes Full Access in Settings. */
  stepIndex: z.int().check(z.nonnegative()),
})

export type OnboardingStore = StoreApi<z.infer<typeof onboardingSchema>>

export function createOnboardingStore(
  storage: KeyValueStorage
): Promise<OnboardingStore> {
  return createPersistedStore<z.infer<typeof onboardingSchema>>({
    storage,
    key: 'onboarding',
    schema: onboardingSchema,
    defaultState: { isCompleted: false, stepIndex: 0 },
  })
}
