import { type ReactElement } from 'react';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { useFormField } from './useFormField';

interface FormChipGroupProps<Value extends string> extends Omit<
  ChipGroupProps<Value>,
  'value' | 'onChange' | 'error'
> {
  name: string;
  /** Called after the field's value is set. */
  onChange?: (value: Value) => void;
}

/** A `ChipGroup` bound to a Formik field. */
export function FormChipGroup<Value extends string>({
  name,
  onChange,
  ...controlProps
}: FormChipGroupProps<Value>): ReactElement {
  const field = useFormField<Value | null>(name);

  return (
    <ChipGroup
      {...controlProps}
      value={field.value}
      error={field.error}
      onChange={(value) => {
        field.setValue(value);
        onChange?.(value);
      }}
    />
  );
}
