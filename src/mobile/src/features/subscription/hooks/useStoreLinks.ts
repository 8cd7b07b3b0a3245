import { useTranslation } from 'react-i18next'
import { useRuntime } from '@/runtime/RuntimeContext'
import { STORE_LINKS } from '../storeLinks'

interface StoreLinkActions {
  openSubscriptions(): void
  openTerms(): void
}

export function useStoreLinks(): StoreLinkActions {
  const { t } = useTranslation('subscription')
  const { services, toasts } = useRuntime()
  const { subscriptionsUrl, termsUrl } = STORE_LINKS[services.device.platform]

  function openUrl(url: string): void {
    services.links
      .openUrl(url)
      .catch(() => toasts.showToast({ message: t('linkError') }))
  }

  return {
    openSubscriptions: () => openUrl(subscriptionsUrl),
    openTerms: () => openUrl(termsUrl),
  }
}
