import type {
  ElementAccessibility,
  ElementText,
  Frame,
  ViewElement,
} from '@orbquill/keyboard'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import type { ViewProps, ViewStyle } from 'react-native'
import { DrawingView } from '@/features/appearance/components/DrawingView'

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600' } as const
const ROLES = {
  key: 'keyboardkey',
  button: 'button',
  text: 'text',
  nextKeyboard: 'button',
} as const

interface KeyboardElementProps {
  element: ViewElement
  /** The frame of the element's layer. */
  parentFrame: Frame
  onActivate(isLongPress: boolean): void
}

export function getFrameStyle({ x, y, width, height }: Frame): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height }
}

function getAccessibilityProps(
  { label, role, isSelected, longPressLabel }: ElementAccessibility,
  onActivate: KeyboardElementProps['onActivate']
): ViewProps {
  const longPressActions = longPressLabel
    ? [{ name: 'longpress', label: longPressLabel }]
    : []
  return {
    accessible: true,
    accessibilityRole: ROLES[role],
    'aria-label': label,
    'aria-selected': isSelected,
    accessibilityActions: [{ name: 'activate' }, ...longPressActions],
    onAccessibilityAction: ({ nativeEvent }) =>
      onActivate(nativeEvent.actionName === 'longpress'),
  }
}

function ElementLabel({ text }: { text: ElementText }): ReactElement {
  const {
    value,
    size,
    color,
    weight = 'regular',
    align = 'center',
    maxLines = 1,
  } = text
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={maxLines}
      style={[
        styles.text,
        {
          color,
          fontSize: size,
          fontWeight: FONT_WEIGHTS[weight],
          textAlign: align,
        },
      ]}
    >
      {value}
    </Text>
  )
}

export function KeyboardElement({
  element,
  parentFrame,
  onActivate,
}: KeyboardElementProps): ReactElement {
  const {
    id,
    frame,
    background,
    cornerRadius,
    shadowColor,
    drawing,
    text,
    accessibility,
  } = element
  return (
    <View
      testID={id}
      {...(accessibility
        ? getAccessibilityProps(accessibility, onActivate)
        : { 'aria-hidden': true })}
      style={[
        styles.element,
        getFrameStyle({
          ...frame,
          x: frame.x - parentFrame.x,
          y: frame.y - parentFrame.y,
        }),
        {
          backgroundColor: background,
          borderRadius: cornerRadius,
          boxShadow: shadowColor && `0px 1px 0px ${shadowColor}`,
        },
      ]}
    >
      {drawing && (
        <DrawingView
          drawing={drawing}
          size={Math.min(frame.width, frame.height)}
        />
      )}
      {text && <ElementLabel text={text} />}
    </View>
  )
}

const styles = StyleSheet.create({
  element: { alignItems: 'center', justifyContent: 'center' },
  text: { position: 'absolute', left: 0, right: 0, includeFontPadding: false },
})
