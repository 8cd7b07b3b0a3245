import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import type { RootStackParamList } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'
import type { FinalOutcome } from './useDictationSession'

/** Closes the Dictation screen and shows the result where `params` ask for it. */
export function useLeaveOnOutcome(
  outcome: FinalOutcome | null,
  params: RootStackParamList['Dictation']
): void {
  const { t } = useTranslation('dictation')
  const { accessStore, services, toasts } = useRuntime()
  const navigation = useAppNavigation()
  const isFocused = useIsFocused()

  const leaveScreen = useEffectEvent((result: FinalOutcome) => {
    const isDone = result.status === 'done'
    if (isDone) services.haptics.play('success')
    if (result.status === 'noSpeech')
      toasts.showToast({ message: t('noSpeech') })

    // A subscriber finds a resumed result in the list that they came from. A free user cannot.
    const isListed =
      params?.resumedDictationId !== undefined &&
      accessStore.getState().isEntitled
    if (isDone && params?.destination === 'Translate') {
      navigation.popTo('Tabs', {
        screen: 'Translate',
        params: { text: result.text },
      })
    } else if ((isDone && !isListed) || !navigation.canGoBack()) {
      navigation.popTo('Tabs', { screen: 'Home' })
    } else {
      navigation.goBack()
    }
  })

  useEffect(() => {
    if (outcome && isFocused) leaveScreen(outcome)
  }, [outcome, isFocused])
}
