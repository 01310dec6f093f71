import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type DatePickerProps } from '../../src/adapters/device/DeviceDependencies';
import { Button, Sheet } from '../../src/components/common';
import { radii, spacing, useTheme } from '../../src/theme';

function DateInput({ title, initialDate, maxDate, onSelect, onClose }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const [input, setInput] = useState({ date: initialDate, isValid: true });

  return (
    <>
      <input
        required
        type="date"
        aria-label={title}
        value={input.date}
        max={maxDate}
        onChange={({ target }) => setInput({ date: target.value, isValid: target.validity.valid })}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.input,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: '18px system-ui',
        }}
      />
      <Button
        label={t('ui.done')}
        disabled={!input.isValid}
        onPress={() => {
          onSelect(input.date);
          onClose();
        }}
      />
    </>
  );
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <DateInput {...props} />
    </Sheet>
  );
}
