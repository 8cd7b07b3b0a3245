import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Footnote } from '@/components/Footnote'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { StackHeader } from '@/components/StackHeader'
import { SwitchRow } from '@/components/SwitchRow'
import { LanguageChoices } from '@/features/keyboardSettings/components/LanguageChoices'
import { SetupCard } from '@/features/keyboardSettings/components/SetupCard'
import { useRuntime } from '@/runtime/RuntimeContext'

const TYPING_SWITCHES = [
  { name: 'autocorrect', icon: 'spell-check' },
  { name: 'glideTyping', icon: 'signature' },
  { name: 'numberRow', icon: 'hash' },
  { name: 'haptics', icon: 'vibrate' },
  { name: 'sound', icon: 'volume-2' },
] as const

export function KeyboardSettingsScreen(): ReactElement {
  const { t } = useTranslation(['keyboardSettings', 'common'])
  const { keyboardSettings, services, toasts } = useRuntime()
  const { platform } = services.device
  const typingOptions = useStore(
    keyboardSettings.store,
    (state) => state.typingOptions
  )

  async function confirmReset(): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t('learnedWords.question'),
      message: t('learnedWords.consequence'),
      confirmLabel: t('learnedWords.confirm'),
      cancelLabel: t('common:cancel'),
    })
    if (!isConfirmed) return
    keyboardSettings.resetLearnedWords()
    toasts.showToast({ message: t(`learnedWords.requested.${platform}`) })
  }

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <SetupCard />
      <Footnote>{t(`setup.${platform}.privacy`)}</Footnote>
      <SectionHeader title={t('languages.title')} />
      <LanguageChoices />
      <SectionHeader title={t('typing.title')} />
      <RowGroup>
        {TYPING_SWITCHES.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`typing.${name}.title`)}
            subtitle={t(`typing.${name}.hint`)}
            value={typingOptions[name]}
            onValueChange={(value) =>
              keyboardSettings.setTypingOption(name, value)
            }
          />
        ))}
      </RowGroup>
      <Footnote>{t(`typing.note.${platform}`)}</Footnote>
      <Button
        variant="danger"
        icon="eraser"
        label={t('learnedWords.reset')}
        onPress={confirmReset}
      />
    </Screen>
  )
}
