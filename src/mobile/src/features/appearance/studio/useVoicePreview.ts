import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useMicrophoneAccess } from '@/features/audio/hooks/useMicrophoneAccess'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import { createVoiceMeter } from './createVoiceMeter'

export interface VoicePreview {
  isListening: boolean
  getLevel(): number
  toggleListening(): void
}

/** Listens only after `toggleListening`, and only while the screen is visible. */
export function useVoicePreview(): VoicePreview {
  const { t } = useTranslation('studio')
  const { audioCapture, dictationController, services, toasts } = useRuntime()
  const navigation = useAppNavigation()
  const requestMicrophone = useMicrophoneAccess()
  const [meter] = useState(() =>
    createVoiceMeter({
      audioCapture,
      dictationController,
      lifecycle: services.lifecycle,
    })
  )
  const { isListening } = useStore(meter.store)
  useFocusEffect(useCallback(() => meter.stop, [meter]))

  async function startListening(): Promise<void> {
    try {
      if ((await requestMicrophone()) && navigation.isFocused())
        await meter.start()
    } catch {
      toasts.showToast({ message: t('microphoneError') })
    }
  }

  return {
    isListening,
    getLevel: meter.getLevel,
    toggleListening: isListening ? meter.stop : startListening,
  }
}
