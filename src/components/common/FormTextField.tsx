import { type ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value'> {
  name: string;
}

/** A `TextField` bound to a Formik field. `error`, such as a server's refusal, precedes the validation message. */
export function FormTextField({
  name,
  error,
  onChangeText,
  onBlur,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const field = useFormField<string | undefined>(name);

  return (
    <TextField
      {...textFieldProps}
      value={field.value ?? ''}
      error={error ?? field.error}
      onChangeText={(text) => {
        field.setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.markTouched();
        onBlur?.(event);
      }}
    />
  );
}
