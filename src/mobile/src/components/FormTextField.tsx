import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import { TextField } from './TextField'
import type { TextFieldProps } from './TextField'

interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  form: { control: Control<Values, unknown, Output> }
  name: FieldPath<Values>
}

/** A `TextField` bound to a react-hook-form field, showing its validation message. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  )
}
