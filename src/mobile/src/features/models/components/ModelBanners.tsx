import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import type { ModelLibraryState } from '../createModelLibrary'
import type { CatalogRefresh } from '../hooks/useCatalogRefresh'

interface ModelBannersProps {
  state: ModelLibraryState
  refresh: CatalogRefresh
}

export function ModelBanners({
  state: { activeModel, keyboardModel },
  refresh: { failure, retryRefresh },
}: ModelBannersProps): ReactElement {
  const { t } = useTranslation(['models', 'common'])
  return (
    <>
      {failure === 'offline' && (
        <Banner icon="wifi-off" message={t('banners.offline')} />
      )}
      {failure && failure !== 'offline' && (
        <Banner
          icon="cloud-off"
          message={t(`banners.${failure}`)}
          action={{ label: t('common:retry'), onPress: retryRefresh }}
        />
      )}
      {!activeModel && (
        <Banner
          icon="shield-check"
          tone="primary"
          message={t('banners.firstModel')}
        />
      )}
      {activeModel && activeModel !== keyboardModel && (
        <Banner
          icon="keyboard"
          tone={keyboardModel ? 'primary' : 'warning'}
          message={
            keyboardModel
              ? t('banners.keyboardFallback', {
                  active: activeModel.name,
                  keyboard: keyboardModel.name,
                })
              : t('banners.noKeyboardModel', { active: activeModel.name })
          }
        />
      )}
    </>
  )
}
