import { formatDate, getIsoDate, type IsoDate } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { Field, SelectButton } from '../common';
import { type FieldProps } from '../common/Field';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange: (value: IsoDate) => void;
  maxDate?: IsoDate;
}

export function DateField({ value, onChange, maxDate, ...fieldProps }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker, deviceLocale } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  const [today] = useState(() => getIsoDate(Date.now(), deviceLocale.timeZone));
  const { label } = fieldProps;
  const date = value ?? today;

  return (
    <Field {...fieldProps}>
      <SelectButton
        isLabelHidden
        label={label}
        icon="calendar-outline"
        valueText={value === null ? undefined : formatDate(value, language)}
        placeholder={t('common.chooseDate')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <DatePicker
        visible={isOpen}
        title={label}
        initialDate={maxDate !== undefined && date > maxDate ? maxDate : date}
        maxDate={maxDate}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
