import type { PermissionName, PermissionStatus } from '@/services/Permissions'

export const PHONE_STORAGE_KEY = 'phone'

/** The simulated phone. */
export interface PhoneState {
  /** Names its data directory. */
  phoneId: string
  platform: 'ios' | 'android'
  languageTag: string
  screenWidth: number
  hasLargeText: boolean
  isAirplaneMode: boolean
  isAppRunning: boolean
  /** The link that launched the app. */
  launchUrl: string | null
  foregroundApp: 'orbquill' | 'notes' | 'settings'
  usesComputerMicrophone: boolean
  isCallActive: boolean
  isKeyboardEnabled: boolean
  hasFullAccess: boolean
  permissions: Record<PermissionName, PermissionStatus>
  location: 'paris' | 'london' | 'unavailable'
  /** The store account's subscription. */
  subscription: 'none' | 'active' | 'trial' | 'expired' | 'refunded'
}

export const DEFAULT_PHONE_STATE: PhoneState = {
  phoneId: 'default',
  platform: 'ios',
  languageTag: 'en-US',
  screenWidth: 390,
  hasLargeText: false,
  isAirplaneMode: false,
  isAppRunning: true,
  launchUrl: null,
  foregroundApp: 'orbquill',
  usesComputerMicrophone: false,
  isCallActive: false,
  isKeyboardEnabled: false,
  hasFullAccess: true,
  permissions: {
    microphone: 'requestable',
    notifications: 'requestable',
    location: 'requestable',
  },
  location: 'paris',
  subscription: 'none',
}
