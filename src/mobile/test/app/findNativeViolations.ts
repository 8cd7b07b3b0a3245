import { processColor, StyleSheet } from 'react-native'
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes'
import type { ReactTestRendererJSON as HostNode } from 'react-test-renderer'

const TEXT_HOST_TYPES = ['RCTText', 'RCTVirtualText']
const LENGTH_PROPERTY_PATTERN =
  /^(margin|padding)|(width|height|top|right|bottom|left|gap|radius|basis|size)$/i

function isValidStyle(property: string, value: unknown) {
  if (!(property in styleAttributes)) return false
  if (typeof value === 'number') return Number.isFinite(value)
  if (typeof value !== 'string') return true
  if (/color$/i.test(property)) return processColor(value) !== undefined
  // Yoga has no CSS units.
  return (
    !LENGTH_PROPERTY_PATTERN.test(property) || /^(auto|-?[\d.]+%)$/.test(value)
  )
}

function findOwnViolations({ type, props, children }: HostNode) {
  const violations = Object.entries(StyleSheet.flatten(props.style) ?? {})
    .filter(([property, value]) => !isValidStyle(property, value))
    .map(([property, value]) => `invalid style ${property}: ${value}`)
  const hasText = children?.some((child) => typeof child === 'string')
  if (hasText && !TEXT_HOST_TYPES.includes(type))
    violations.push('text outside Text')
  // The types accept this role, and Android throws on it.
  if (props.accessibilityRole === 'tabbar')
    violations.push('invalid accessibilityRole: tabbar')
  if (!Number.isInteger(props.accessibilityValue?.now ?? 0))
    violations.push('accessibilityValue.now is not an integer')
  return violations.map((violation) => `${type}: ${violation}`)
}

/** Lists what a browser accepts in a rendered tree and a phone does not. */
export function findNativeViolations(node: HostNode | string): string[] {
  if (typeof node === 'string') return []
  return [
    ...findOwnViolations(node),
    ...(node.children ?? []).flatMap(findNativeViolations),
  ]
}
