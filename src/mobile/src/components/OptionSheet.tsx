import type { ReactElement, ReactNode } from 'react'
import { ChoiceRow } from './ChoiceRow'
import { RowGroup } from './RowGroup'
import { Sheet } from './Sheet'
import type { Option } from './types'

interface OptionSheetProps<Value> {
  title: string
  options: Option<Value>[]
  value: Value
  onSelect(value: Value): void
  onClose(): void
  /** Shown below the options. */
  children?: ReactNode
}

export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > 0 && (
        <RowGroup>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              role="radio"
              label={option.label}
              description={option.description}
              isChecked={option.value === value}
              onPress={() => {
                onClose()
                onSelect(option.value)
              }}
            />
          ))}
        </RowGroup>
      )}
      {children}
    </Sheet>
  )
}
