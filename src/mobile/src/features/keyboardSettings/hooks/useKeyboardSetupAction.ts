import { useTranslation } from 'react-i18next'
import type { Action } from '@/components/types'
import { useServices } from '@/runtime/RuntimeContext'
import { useKeyboardStatus } from './useKeyboardStatus'

/** The next step toward a working system keyboard, or null when none is left. */
export function useKeyboardSetupAction(): Action | null {
  const { t } = useTranslation('keyboardSettings', { keyPrefix: 'setup' })
  const { systemKeyboard } = useServices()
  const status = useKeyboardStatus()
  if (!status?.isEnabled)
    return { label: t('openSettings'), onPress: systemKeyboard.openSettings }
  if (!status.isSelected)
    return { label: t('chooseKeyboard'), onPress: systemKeyboard.showPicker }
  return null
}
