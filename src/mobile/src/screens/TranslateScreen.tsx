import { useEffect, useEffectEvent } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { TabHeader } from '@/components/TabHeader'
import { TranslationView } from '@/features/translation/components/TranslationView'
import { useTranslationForm } from '@/features/translation/hooks/useTranslationForm'
import { useOpenDictation } from '@/hooks/useOpenDictation'
import type { TabScreenProps } from '@/navigation/types'

export function TranslateScreen({
  navigation,
  route,
}: TabScreenProps<'Translate'>): ReactElement {
  const { t } = useTranslation('translation')
  const form = useTranslationForm()
  const openDictation = useOpenDictation()
  const incomingText = route.params?.text

  // Clearing the parameter lets the same text arrive a second time.
  const consumeText = useEffectEvent((text: string) => {
    form.receiveText(text)
    navigation.setParams({ text: undefined })
  })
  useEffect(() => {
    if (incomingText) consumeText(incomingText)
  }, [incomingText])

  const packsButton = (
    <IconButton
      icon="globe"
      label={t('packs.title')}
      onPress={() => navigation.navigate('LanguagePacks')}
    />
  )
  return (
    <TranslationView
      form={form}
      header={<TabHeader title={t('title')} actions={packsButton} />}
      onDictate={() => openDictation({ destination: 'Translate' })}
    />
  )
}
