import type { Extent } from '../utils/geometry'
import type { FunctionKeyType, KeyDefinition, Page } from './types'

export const ROW_WIDTH = 10

export function defineTextKey(
  text: string,
  width: Extent,
  alternatives: string[] = [],
  isLetter = false
): KeyDefinition {
  return {
    id: `key-${text}`,
    action: { type: 'text', text, alternatives, isLetter },
    width,
  }
}

export function defineFunctionKey(
  type: FunctionKeyType,
  width: Extent
): KeyDefinition {
  return { id: `key-${type}`, action: { type }, width }
}

export function definePageKey(page: Page, width: Extent): KeyDefinition {
  return { id: `key-${page}`, action: { type: 'page', page }, width }
}
