import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon } from '@/components/Icon'
import type { ModelItem } from '../listModelItems'

const NOTES = {
  tooLarge: { icon: 'memory-stick', color: 'warning' },
  recommended: { icon: 'sparkles', color: 'primary' },
  tooSlowForKeyboard: { icon: 'keyboard-off', color: 'textSecondary' },
} as const

function selectNote(item: ModelItem): keyof typeof NOTES | null {
  if (item.exceedsMemory) return 'tooLarge'
  if (item.isRecommended) return 'recommended'
  return item.model.isFastEnoughForKeyboard ? null : 'tooSlowForKeyboard'
}

export function ModelNote({ item }: { item: ModelItem }): ReactElement | null {
  const { t } = useTranslation('models')
  const note = selectNote(item)
  if (!note) return null
  const { icon, color } = NOTES[note]
  return (
    <View style={styles.note}>
      <Icon name={icon} color={color} size={15} />
      <AppText variant="caption" color={color} style={styles.text}>
        {t(note)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
})
