import type { Appearance } from '@orbquill/contracts/appearance'
import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppPressable } from '@/components/AppPressable'
import { Button } from '@/components/Button'
import { OrbView } from '../components/OrbView'
import { KeyboardPreview } from './KeyboardPreview'
import type { VoicePreview } from './useVoicePreview'

const ORB_SIZE = 240

interface StudioPreviewProps {
  appearance: Appearance
  voice: VoicePreview
}

export function StudioPreview({
  appearance,
  voice,
}: StudioPreviewProps): ReactElement {
  const { t } = useTranslation('studio')
  const isFocused = useIsFocused()
  const [showsKeyboard, setShowsKeyboard] = useState(false)
  const { style, colorHex } = appearance
  const getLevel = voice.isListening ? voice.getLevel : undefined
  const label = t(showsKeyboard ? 'keyboardPreview' : 'orbPreview', {
    name: t(`styles.${style}`),
  })
  return (
    <View>
      {/* The keyboard's orb, Done and Cancel keys invite a tap, so the whole preview takes one. */}
      <AppPressable
        aria-label={label}
        onPress={voice.toggleListening}
        style={styles.preview}
      >
        {showsKeyboard ? (
          <KeyboardPreview appearance={appearance} getLevel={getLevel} />
        ) : (
          <OrbView
            style={style}
            colorHex={colorHex}
            size={ORB_SIZE}
            getLevel={getLevel}
            isAnimated={isFocused}
          />
        )}
      </AppPressable>
      <View style={styles.actions}>
        <Button
          size="small"
          variant={voice.isListening ? 'primary' : 'secondary'}
          icon={voice.isListening ? 'square' : 'mic'}
          label={voice.isListening ? t('stopListening') : t('startListening')}
          onPress={voice.toggleListening}
        />
        <Button
          size="small"
          variant="secondary"
          icon={showsKeyboard ? 'circle' : 'keyboard'}
          label={showsKeyboard ? t('showOrb') : t('showKeyboard')}
          onPress={() => setShowsKeyboard(!showsKeyboard)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  preview: {
    minHeight: ORB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 8,
    marginTop: 6,
  },
})
