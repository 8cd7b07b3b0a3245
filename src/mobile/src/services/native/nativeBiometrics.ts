import ReactNativeBiometrics from 'react-native-biometrics'
import type { Biometrics } from '../Biometrics'

const authenticator = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
})

export const nativeBiometrics: Biometrics = {
  async authenticateOwner(promptMessage) {
    // With allowDeviceCredentials, a passcode alone makes this true, even in a biometric lockout.
    const { available } = await authenticator.isSensorAvailable()
    if (!available) return 'noScreenLock'
    try {
      const { success } = await authenticator.simplePrompt({ promptMessage })
      return success ? 'confirmed' : 'canceled'
    } catch {
      // The rejection carries only the system's localized text.
      return 'failed'
    }
  },
}
