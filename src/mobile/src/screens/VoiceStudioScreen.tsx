import { THEME_SETTINGS } from '@orbquill/contracts/appearance'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { RowGroup } from '@/components/RowGroup'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { SegmentedControl } from '@/components/SegmentedControl'
import { StackHeader } from '@/components/StackHeader'
import { SwitchRow } from '@/components/SwitchRow'
import { EdgeGlow } from '@/features/appearance/components/EdgeGlow'
import { ColorSwatches } from '@/features/appearance/studio/ColorSwatches'
import { StudioPreview } from '@/features/appearance/studio/StudioPreview'
import { StylePicker } from '@/features/appearance/studio/StylePicker'
import { useStyleSelection } from '@/features/appearance/studio/useStyleSelection'
import { useVoicePreview } from '@/features/appearance/studio/useVoicePreview'
import { useRuntime } from '@/runtime/RuntimeContext'

export function VoiceStudioScreen(): ReactElement {
  const { t } = useTranslation('studio')
  const { appearanceStore } = useRuntime()
  const { appearance, isLocked, selectStyle, unlockStyle } = useStyleSelection()
  const voice = useVoicePreview()

  const unlockButton = (
    <Button
      icon="lock"
      label={t('unlock', { name: t(`styles.${appearance.style}`) })}
      onPress={unlockStyle}
    />
  )
  return (
    <>
      <Screen
        header={<StackHeader title={t('title')} />}
        footer={isLocked && unlockButton}
      >
        <StudioPreview appearance={appearance} voice={voice} />
        <StylePicker appearance={appearance} onSelect={selectStyle} />
        <SectionHeader title={t('color')} />
        <ColorSwatches
          value={appearance.colorHex}
          onChange={(colorHex) => appearanceStore.setState({ colorHex })}
        />
        <RowGroup>
          <SwitchRow
            icon="sun"
            title={t('edgeGlow.title')}
            subtitle={t('edgeGlow.message')}
            value={appearance.edgeGlow}
            onValueChange={(edgeGlow) => appearanceStore.setState({ edgeGlow })}
          />
        </RowGroup>
        <SectionHeader title={t('theme')} />
        <SegmentedControl
          label={t('theme')}
          options={THEME_SETTINGS.map((value) => ({
            value,
            label: t(`themes.${value}`),
          }))}
          value={appearance.theme}
          onChange={(theme) => appearanceStore.setState({ theme })}
        />
      </Screen>
      {voice.isListening && appearance.edgeGlow && (
        <EdgeGlow colorHex={appearance.colorHex} getLevel={voice.getLevel} />
      )}
    </>
  )
}
