import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/components/colors'
import { formatElapsedTime } from '@/utils/formatElapsedTime'
import { MAX_DICTATION_SEC } from '../dictationSettings'
import { Pill } from './Pill'

const LIMIT_WARNING_SEC = 60

interface RecordingTimerProps {
  recordedSec: number
  isRecording: boolean
}

export function RecordingTimer({
  recordedSec,
  isRecording,
}: RecordingTimerProps): ReactElement {
  const { t } = useTranslation('dictation')
  const colors = useColors()
  const isNearLimit = recordedSec >= MAX_DICTATION_SEC - LIMIT_WARNING_SEC
  const elapsedTime = formatElapsedTime(recordedSec)
  const time = isNearLimit
    ? `${elapsedTime} / ${formatElapsedTime(MAX_DICTATION_SEC)}`
    : elapsedTime
  const backgroundColor = isRecording ? colors.danger : colors.controlBorder
  return (
    <View accessible role="timer" aria-label={t('elapsedTime', { time })}>
      <Pill
        leading={<View style={[styles.dot, { backgroundColor }]} />}
        label={time}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
})
