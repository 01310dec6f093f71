import { type ReactElement } from 'react';

import { SelectField, type SelectFieldProps } from './SelectField';
import { useFormField } from './useFormField';

interface FormSelectFieldProps<Value extends string> extends Omit<
  SelectFieldProps<Value>,
  'value' | 'onChange' | 'error'
> {
  name: string;
}

/** A `SelectField` bound to a Formik field. */
export function FormSelectField<Value extends string>({
  name,
  ...controlProps
}: FormSelectFieldProps<Value>): ReactElement {
  const field = useFormField<Value | null>(name);

  return <SelectField {...controlProps} value={field.value} error={field.error} onChange={field.setValue} />;
}
