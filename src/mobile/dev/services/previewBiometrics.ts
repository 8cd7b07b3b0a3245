import type { Biometrics } from '@/services/Biometrics'
import { showSystemDialog } from '../phone/showSystemDialog'

export const previewBiometrics: Biometrics = {
  async authenticateOwner(promptMessage) {
    const answer = await showSystemDialog({
      title: 'Face or passcode',
      message: promptMessage,
      buttonLabels: ['Match', 'No match', 'Cancel'],
    })
    if (answer === 'Match') return 'confirmed'
    return answer === 'No match' ? 'failed' : 'canceled'
  },
}
