import type { ReactNode } from 'react'
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form'

import { TextField, type TextFieldProps } from './TextField'

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>
  name: FieldPath<Values>
}

/** A `TextField` bound to a field of `useValidatedForm`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...props}
        />
      )}
    />
  )
}
