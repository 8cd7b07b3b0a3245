import { trigger } from 'react-native-haptic-feedback'
import type { Haptics } from '../Haptics'

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const

export const nativeHaptics: Haptics = {
  play: (kind) => trigger(FEEDBACK_TYPES[kind]),
}
