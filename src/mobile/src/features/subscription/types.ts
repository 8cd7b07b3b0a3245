import type { StoreApi } from 'zustand/vanilla'

export type PaidFeature =
  | 'meetings'
  | 'translation'
  | 'history'
  | 'search'
  | 'calendar'
  | 'vocabulary'
  | 'places'
  | 'backup'
  | 'premiumModels'
  | 'designs'
  | 'widgets'

export interface AccessState {
  /** Whether the paid features are unlocked now. */
  isEntitled: boolean
}

export type AccessStore = Pick<
  StoreApi<AccessState>,
  'getState' | 'getInitialState' | 'subscribe'
>
