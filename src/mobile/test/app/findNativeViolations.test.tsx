import { render } from '@testing-library/react-native'
import { View } from 'react-native'
import { expect, it } from 'vitest'
import { findNativeViolations } from './findNativeViolations'

it.each([
  ['text outside Text', { children: 'Hello' }],
  ['a CSS property', { style: { whiteSpace: 'nowrap' } }],
  ['a CSS unit', { style: { height: '100vh' } }],
  ['a CSS color', { style: { backgroundColor: 'currentColor' } }],
  ['a percentage that is not a number', { style: { width: 'NaN%' } }],
  ['a role that Android rejects', { accessibilityRole: 'tabbar' }],
  ['a fractional range value', { 'aria-valuenow': 0.5 }],
])('finds %s', (_description, props) => {
  const tree = render(<View {...props} />).toJSON()

  expect(findNativeViolations(tree)).toHaveLength(1)
})
