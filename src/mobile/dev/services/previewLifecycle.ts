import type { Lifecycle } from '@/services/Lifecycle'
import type { PhoneState } from '../phone/phoneState'
import { phoneStore, subscribeToPhoneValue } from '../phone/phoneStore'

function isAppInForeground(phone: PhoneState): boolean {
  return phone.foregroundApp === 'orbquill'
}

export const previewLifecycle: Lifecycle = {
  isForeground: () => isAppInForeground(phoneStore.getState()),
  subscribeToForeground: (listener) =>
    subscribeToPhoneValue(isAppInForeground, listener),
  subscribeToMemoryWarnings: () => () => {},
  runBackgroundTask: (task) => task(),
  async hideSplashScreen() {},
}
