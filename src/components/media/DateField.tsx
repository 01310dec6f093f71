import { formatDate, getIsoDate, type IsoDate } from '@rigwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { spacing } from '../../theme';
import { Field, IconButton, SelectButton } from '../common';
import { type FieldProps } from '../common/Field';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  /** Receives `null` only if `isClearable`. */
  onChange: (value: IsoDate | null) => void;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  isClearable?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

function clampDate(date: IsoDate, minDate: IsoDate | undefined, maxDate: IsoDate | undefined): IsoDate {
  if (minDate !== undefined && date < minDate) return minDate;
  return maxDate !== undefined && date > maxDate ? maxDate : date;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  isClearable = false,
  placeholder,
  disabled,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker, deviceLocale } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  const [today] = useState(() => getIsoDate(Date.now(), deviceLocale.timeZone));
  const { label } = fieldProps;

  return (
    <Field {...fieldProps}>
      <View style={styles.row}>
        <SelectButton
          isLabelHidden
          label={label}
          icon="calendar-outline"
          valueText={value === null ? undefined : formatDate(value, language)}
          placeholder={placeholder ?? t('media.chooseDate')}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          style={styles.button}
        />
        {isClearable && value !== null && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            accessibilityLabel={t('media.clearDate', { label })}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <DatePicker
        visible={isOpen}
        title={label}
        initialDate={clampDate(value ?? today, minDate, maxDate)}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: { flex: 1 },
});
