import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import type { PhoneState } from '../phone/phoneState'
import { phoneStore } from '../phone/phoneStore'

interface ControlProps<Field> {
  label: string
  field: Field
}

export function PhoneCheckbox({
  label,
  field,
}: ControlProps<keyof PhoneState>): ReactElement {
  const isChecked = useStore(phoneStore, (phone) => phone[field] === true)
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => phoneStore.setState({ [field]: !isChecked })}
      />
    </label>
  )
}

export function PhoneSelect<Field extends keyof PhoneState>({
  label,
  field,
  options,
}: ControlProps<Field> & { options: PhoneState[Field][] }): ReactElement {
  const value = useStore(phoneStore, (phone) => phone[field])
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={({ target }) =>
          phoneStore.setState({ [field]: options[target.selectedIndex] })
        }
      >
        {options.map((option) => (
          <option key={String(option)}>{String(option)}</option>
        ))}
      </select>
    </label>
  )
}
