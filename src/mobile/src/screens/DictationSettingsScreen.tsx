import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Footnote } from '@/components/Footnote'
import { Row } from '@/components/Row'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { StackHeader } from '@/components/StackHeader'
import { SwitchRow } from '@/components/SwitchRow'
import { CommandExamples } from '@/features/dictation/components/CommandExamples'
import { LanguageSheet } from '@/features/dictation/components/LanguageSheet'
import { MAX_DICTATION_SEC } from '@/features/dictation/dictationSettings'
import { useDictationLanguage } from '@/features/dictation/hooks/useDictationLanguage'
import { useRuntime } from '@/runtime/RuntimeContext'

const FORMATTING_SWITCHES = [
  { name: 'spokenPunctuation', icon: 'quote' },
  { name: 'spokenLineBreaks', icon: 'pilcrow' },
  { name: 'fillerRemoval', icon: 'eraser' },
] as const

export function DictationSettingsScreen(): ReactElement {
  const { t } = useTranslation('dictation')
  const { dictationSettingsStore } = useRuntime()
  const settings = useStore(dictationSettingsStore)
  const language = useDictationLanguage()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <RowGroup>
        <Row
          icon="globe"
          title={t('language.title')}
          subtitle={language.name}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Footnote>
        {t('lengthLimit', { minutes: MAX_DICTATION_SEC / 60 })}
      </Footnote>
      <SectionHeader title={t('settings.formatting')} />
      <RowGroup>
        {FORMATTING_SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.${name}.title`)}
            subtitle={t(`settings.${name}.hint`)}
            value={settings[name]}
            onValueChange={(value) =>
              dictationSettingsStore.setState({ [name]: value })
            }
          />
        ))}
      </RowGroup>
      <Footnote>{t('settings.formattingLanguages')}</Footnote>
      <CommandExamples language={language.code} />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  )
}
