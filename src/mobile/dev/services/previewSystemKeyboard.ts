import type { SystemKeyboard } from '@/services/SystemKeyboard'
import { phoneStore } from '../phone/phoneStore'
import { showSystemDialog } from '../phone/showSystemDialog'

async function showKeyboardSettings(): Promise<void> {
  phoneStore.setState({ foregroundApp: 'settings' })
  const answer = await showSystemDialog({
    title: 'System settings',
    message: 'Enable the Orbquill keyboard?',
    buttonLabels: ['Enable', 'Cancel'],
  })
  if (answer === 'Enable') phoneStore.setState({ isKeyboardEnabled: true })
  phoneStore.setState({ foregroundApp: 'orbquill' })
}

export const previewSystemKeyboard: SystemKeyboard = {
  async getStatus() {
    const { isKeyboardEnabled } = phoneStore.getState()
    return { isEnabled: isKeyboardEnabled, isSelected: isKeyboardEnabled }
  },
  openSettings: () => void showKeyboardSettings(),
  showPicker: () => void showKeyboardSettings(),
}
