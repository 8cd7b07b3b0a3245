import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInputProps } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { useServices } from '@/runtime/RuntimeContext'

interface PasswordVisibility {
  inputProps: TextInputProps
  toggleButton: ReactElement
}

export function usePasswordVisibility(): PasswordVisibility {
  const { t } = useTranslation('backup')
  const { platform } = useServices().device
  const [isVisible, setIsVisible] = useState(false)
  return {
    inputProps: {
      secureTextEntry: !isVisible,
      // A keyboard must neither correct nor learn a password while it is shown.
      keyboardType:
        isVisible && platform === 'android' ? 'visible-password' : 'default',
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
    },
    toggleButton: (
      <IconButton
        icon={isVisible ? 'eye-off' : 'eye'}
        label={t(isVisible ? 'password.hide' : 'password.show')}
        color="textSecondary"
        onPress={() => setIsVisible(!isVisible)}
      />
    ),
  }
}
