import type { FieldType } from '../protocol'
import { defineFunctionKey, defineTextKey, ROW_WIDTH } from './keyDefinitions'
import type { KeyDefinition, LayoutOptions } from './types'

const DIGIT_ROWS = ['123', '456', '789']
const SIDE_KEY_WIDTH = 1.9
const PIN_KEY_WIDTH = ROW_WIDTH / 3

function defineCharacterKeys(characters: string): KeyDefinition[] {
  return [...characters].map((character) => defineTextKey(character, 'fill'))
}

function definePinRows({ hasGlobeKey }: LayoutOptions): KeyDefinition[][] {
  return [
    ...DIGIT_ROWS.map(defineCharacterKeys),
    [
      ...(hasGlobeKey ? [defineFunctionKey('globe', 'fill')] : []),
      defineFunctionKey('backspace', 'fill'),
      defineTextKey('0', PIN_KEY_WIDTH),
      defineFunctionKey('return', PIN_KEY_WIDTH),
    ],
  ]
}

function defineNumberRows({
  fieldType,
  hasGlobeKey,
}: LayoutOptions): KeyDefinition[][] {
  const isPhone = fieldType === 'phone'
  const sideKeys = [
    isPhone
      ? defineTextKey('+', SIDE_KEY_WIDTH, [...'-().,;'])
      : defineTextKey('-', SIDE_KEY_WIDTH, [...'+:/%']),
    defineFunctionKey(hasGlobeKey ? 'globe' : 'space', SIDE_KEY_WIDTH),
    defineFunctionKey('backspace', SIDE_KEY_WIDTH),
    defineFunctionKey('return', SIDE_KEY_WIDTH),
  ]
  return [...DIGIT_ROWS, isPhone ? '*0#' : ',0.'].map(
    (characters, rowIndex) => [
      ...defineCharacterKeys(characters),
      sideKeys[rowIndex],
    ]
  )
}

export function isKeypadField(fieldType: FieldType): boolean {
  return fieldType === 'number' || fieldType === 'phone' || fieldType === 'pin'
}

export function defineKeypadRows(options: LayoutOptions): KeyDefinition[][] {
  return options.fieldType === 'pin'
    ? definePinRows(options)
    : defineNumberRows(options)
}
