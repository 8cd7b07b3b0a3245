import type { RootStackParamList } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'

/** Returns a function that starts a dictation, or opens Models when none is installed. */
export function useOpenDictation(): (
  params?: RootStackParamList['Dictation']
) => void {
  const { modelLibrary } = useRuntime()
  const navigation = useAppNavigation()
  return (params) => {
    if (modelLibrary.getActiveModel()) navigation.navigate('Dictation', params)
    else navigation.navigate('Models')
  }
}
