import { type IsoDate } from '@rigwright/domain';
import { type ReactElement } from 'react';

import { useFormField } from '../common';
import { DateField } from './DateField';

interface FormDateFieldProps {
  name: string;
  label: string;
  maxDate?: IsoDate;
  /** Called after the field's value is set. */
  onChange?: (date: IsoDate) => void;
}

/** A `DateField` bound to a Formik field. */
export function FormDateField({ name, onChange, ...fieldProps }: FormDateFieldProps): ReactElement {
  const field = useFormField<IsoDate | null>(name);
  return (
    <DateField
      {...fieldProps}
      value={field.value}
      error={field.error}
      onChange={(date) => {
        field.setValue(date);
        onChange?.(date);
      }}
    />
  );
}
