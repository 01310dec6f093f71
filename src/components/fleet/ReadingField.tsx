import { formatReading, getReadingUnitSymbol, parseReading, type ReadingUnit } from '@rigwright/domain';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getParsedNumber } from '../../forms/common/formValidation';
import { useLanguage } from '../../hooks/common/useLanguage';
import { TextField, useFormField } from '../common';
import { type TextFieldProps } from '../common/TextField';

interface ReadingFieldProps extends Omit<TextFieldProps, 'label'> {
  unit: ReadingUnit;
  value: string;
  /** The default names the meter. */
  label?: string;
  /** Adds the increase since this reading to the hint. */
  lastReading?: number | null;
}

/** An input for kilometres or hours. Its hint shows the value as understood. */
export function ReadingField({
  unit,
  label,
  lastReading = null,
  hint,
  ...fieldProps
}: ReadingFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const reading = getParsedNumber(parseReading(fieldProps.value, language, unit));

  function getHint(): string | undefined {
    if (reading === null) return hint;
    const understoodText = t('fleet.reading.understood', { reading: formatReading(reading, unit, language) });
    if (lastReading === null || reading <= lastReading) return understoodText;
    const increase = formatReading(reading - lastReading, unit, language);
    return `${understoodText} · ${t('fleet.reading.increase', { increase })}`;
  }

  return (
    <TextField
      label={label ?? t(`fleet.meter.${unit}`)}
      hint={getHint()}
      suffix={getReadingUnitSymbol(unit, language)}
      inputMode="decimal"
      autoComplete="off"
      {...fieldProps}
    />
  );
}

/** A `ReadingField` bound to a Formik field. */
export function FormReadingField({
  name,
  onChangeText,
  ...fieldProps
}: Omit<ReadingFieldProps, 'value'> & { name: string }): ReactElement {
  const field = useFormField<string>(name);
  return (
    <ReadingField
      {...fieldProps}
      value={field.value}
      error={field.error}
      onChangeText={(text) => {
        field.setValue(text);
        onChangeText?.(text);
      }}
      onBlur={field.markTouched}
    />
  );
}
