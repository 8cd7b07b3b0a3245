import { useMutation } from '@tanstack/react-query'
import { useMicrophoneAccess } from '@/features/audio/hooks/useMicrophoneAccess'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useRuntime } from '@/runtime/RuntimeContext'

/** Returns a function that turns the mode on, or opens the screen for what it lacks. */
export function useTurnOnKeyboardMode(): () => void {
  const { keyboardMode, modelLibrary } = useRuntime()
  const navigation = useAppNavigation()
  const requestMicrophone = useMicrophoneAccess()
  const { mutate } = useMutation({
    async mutationFn() {
      if (modelLibrary.getKeyboardModel() === null)
        navigation.navigate('Models')
      else if (await requestMicrophone()) await keyboardMode.turnOn()
    },
  })
  return mutate
}
