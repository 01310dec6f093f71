import { useField } from 'formik';

import { useValidationText } from '../../hooks/common/useValidationText';

interface FormField<Value> {
  value: Value;
  /** The translated validation message, once the field has been left or the form submitted. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

/** Binds a control to the field `name` of the enclosing Formik form. */
export function useFormField<Value>(name: string): FormField<Value> {
  const [field, meta, helpers] = useField<Value>(name);
  const getValidationText = useValidationText();

  return {
    value: field.value,
    error: meta.touched ? getValidationText(meta.error) : undefined,
    setValue: (value) => void helpers.setValue(value),
    markTouched: () => void helpers.setTouched(true),
  };
}
