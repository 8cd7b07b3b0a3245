import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useRuntime } from '@/runtime/RuntimeContext'

export function RecheckButton(): ReactElement {
  const { t } = useTranslation('subscription')
  const { subscription, toasts } = useRuntime()
  const { mutate, isPending } = useMutation({
    mutationFn: () => subscription.checkEntitlement(),
    onSuccess(hasVerdict) {
      if (!hasVerdict) toasts.showToast({ message: t('notices.unverified') })
    },
  })
  return <Button label={t('recheck')} isLoading={isPending} onPress={mutate} />
}
