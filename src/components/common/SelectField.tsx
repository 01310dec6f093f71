import { type ReactElement, useState } from 'react';

import { type ChoiceProps } from './choice';
import { type FieldProps } from './Field';
import { SelectButton } from './SelectButton';
import { SelectSheet } from './SelectSheet';

export type SelectFieldProps<Value extends string> = ChoiceProps<Value> & FieldProps;

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...buttonProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SelectButton
        {...buttonProps}
        valueText={selectedOption?.label}
        icon={selectedOption?.icon}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        visible={isOpen}
        title={buttonProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
