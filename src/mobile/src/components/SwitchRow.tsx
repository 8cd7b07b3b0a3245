import type { ReactElement } from 'react'
import { Switch, View } from 'react-native'
import { LIGHT_COLORS, useColors } from './colors'
import { Row } from './Row'
import type { RowProps } from './Row'

interface SwitchRowProps extends Pick<
  RowProps,
  'subtitle' | 'icon' | 'tone' | 'badge'
> {
  title: string
  value: boolean
  onValueChange(value: boolean): void
  isDisabled?: boolean
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors()
  // The View centers the switch, which aligns itself to the top on iOS.
  const control = (
    <View>
      <Switch
        aria-label={rowProps.title}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
        thumbColor={LIGHT_COLORS.surface}
        trackColor={{ false: colors.controlBorder, true: LIGHT_COLORS.primary }}
      />
    </View>
  )
  return <Row {...rowProps} control={control} />
}
