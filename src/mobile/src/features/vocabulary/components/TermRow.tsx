import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { IconName } from '@/components/Icon'
import { Row } from '@/components/Row'
import type { RowProps } from '@/components/Row'
import type { Term } from '../termSchema'

const SOURCE_ICONS: Record<Term['source'], IconName> = {
  manual: 'book-a',
  correction: 'spell-check',
  contact: 'user-round',
}

interface TermRowProps extends Pick<RowProps, 'control' | 'onPress'> {
  term: Pick<Term, 'phrase' | 'replacement' | 'source'>
}

export function TermRow({
  term: { phrase, replacement, source },
  ...rowProps
}: TermRowProps): ReactElement {
  const { t } = useTranslation('vocabulary')
  return (
    <Row
      icon={SOURCE_ICONS[source]}
      title={replacement ?? phrase}
      subtitle={
        replacement === null
          ? t(`sources.${source}`)
          : t('replaces', { phrase })
      }
      {...rowProps}
    />
  )
}
