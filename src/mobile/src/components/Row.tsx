import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { AppPressable } from './AppPressable'
import { AppText } from './AppText'
import type { Tone } from './colors'
import { Icon } from './Icon'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { GAP } from './metrics'

export interface RowProps {
  title: ReactNode
  subtitle?: ReactNode
  titleLineCount?: number
  icon?: IconName
  tone?: Tone
  /** Shown after the title, and wraps below it. */
  badge?: ReactNode
  /** The current choice of the setting that the row opens. */
  valueText?: string
  /** A switch or icon button with its own touch target. It replaces the chevron. */
  control?: ReactNode
  /** A labeled button. With large text it moves below the texts. */
  button?: ReactNode
  /** False for a row that acts instead of opening something. */
  hasChevron?: boolean
  onPress?(): void
}

export function Row({
  title,
  subtitle,
  titleLineCount,
  icon,
  tone,
  badge,
  valueText,
  control,
  button,
  hasChevron = true,
  onPress,
}: RowProps): ReactElement {
  const isCompact = useIsCompactLayout()
  const content = (
    <>
      {icon && !isCompact && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyStrong"
            numberOfLines={titleLineCount}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
          {valueText ? (
            <AppText color="textSecondary" style={!isCompact && styles.value}>
              {valueText}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  )
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {onPress ? (
        <AppPressable onPress={() => onPress()} style={styles.content}>
          {content}
          {!control && hasChevron && (
            <Icon name="chevron-right" color="textSecondary" size={18} />
          )}
        </AppPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
      {button ? (
        <View style={isCompact && styles.buttonBelow}>{button}</View>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
  },
  compactRow: { flexWrap: 'wrap', rowGap: 0 },
  buttonBelow: { width: '100%', paddingBottom: 12 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 54,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  value: { marginLeft: 'auto' },
})
