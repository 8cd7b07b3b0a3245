import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation()
  const { services, toasts } = useRuntime()
  return useMutation({
    mutationFn: (text: string) => services.clipboard.writeText(text),
    onSuccess() {
      services.haptics.play('success')
      toasts.showToast({ message: t('copied') })
    },
  }).mutate
}
