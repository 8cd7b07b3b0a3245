import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Footnote } from '@/components/Footnote'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/StackHeader'
import { PackGroup } from '@/features/translation/components/PackGroup'
import { PackListStatus } from '@/features/translation/components/PackListStatus'
import { usePackList } from '@/features/translation/hooks/usePackList'

export function LanguagePacksScreen(): ReactElement {
  const { t } = useTranslation('translation')
  const list = usePackList()
  return (
    <Screen header={<StackHeader title={t('packs.title')} />}>
      <PackListStatus list={list} />
      <PackGroup
        title={t('packs.installed')}
        items={list.items.filter(({ isInstalled }) => isInstalled)}
      />
      <PackGroup
        title={t('packs.available')}
        items={list.items.filter(({ isInstalled }) => !isInstalled)}
      />
      <Footnote>{t('packs.footnote')}</Footnote>
    </Screen>
  )
}
