import { persist } from 'zustand/middleware'
import { createStore } from 'zustand/vanilla'
import { DEFAULT_PHONE_STATE, PHONE_STORAGE_KEY } from './phoneState'
import type { PhoneState } from './phoneState'

/** Shared by the panel, the app and the notes app through local storage. */
export const phoneStore = createStore<PhoneState>()(
  persist(() => DEFAULT_PHONE_STATE, { name: PHONE_STORAGE_KEY })
)

window.addEventListener('storage', ({ key }) => {
  if (key === PHONE_STORAGE_KEY) void phoneStore.persist.rehydrate()
})

export function subscribeToPhoneValue<Value>(
  selectValue: (state: PhoneState) => Value,
  listener: (value: Value) => void
): () => void {
  return phoneStore.subscribe((state, previousState) => {
    if (selectValue(state) !== selectValue(previousState))
      listener(selectValue(state))
  })
}

/** Brings `app` to the foreground whenever `rootElement` is touched. */
export function trackForegroundApp(
  rootElement: HTMLElement,
  app: PhoneState['foregroundApp']
): void {
  rootElement.addEventListener(
    'pointerdown',
    () => phoneStore.setState({ foregroundApp: app }),
    { capture: true }
  )
}
