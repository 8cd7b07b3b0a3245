import type { KeyboardLanguage } from '@orbquill/contracts/keyboardSettings'
import type { FieldType, Frame } from '../protocol'
import type { Extent, Point } from '../utils/geometry'

export type Page = 'letters' | 'symbols' | 'more-symbols'

export type FunctionKeyType =
  'shift' | 'backspace' | 'space' | 'return' | 'emoji' | 'globe' | 'language'

export interface TextAction {
  type: 'text'
  /** In lower case. */
  text: string
  /** Offered on a long press, most likely first. */
  alternatives: string[]
  /** A key of the letter rows, whose touch position the decoder reads. */
  isLetter: boolean
}

export type KeyAction =
  TextAction | { type: 'page'; page: Page } | { type: FunctionKeyType }

export interface KeyDefinition {
  id: string
  action: KeyAction
  /** In tenths of the width of a row. */
  width: Extent
}

export interface Key {
  id: string
  action: KeyAction
  /** The key's share of its row, gaps included. */
  cell: Frame
  /** The visible key cap. */
  frame: Frame
}

export interface LayoutOptions {
  language: KeyboardLanguage
  fieldType: FieldType
  hasNumberRow: boolean
  hasGlobeKey: boolean
  hasLanguageKey: boolean
  isWide: boolean
}

export interface Layout {
  rows: Key[][]
  keys: Key[]
  /** The top left of the first letter key's cell: the origin of key units. */
  origin: Point
  /** The size of one key unit, in points. */
  pitch: Point
}
