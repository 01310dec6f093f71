import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useInputFrameStyle } from './useInputFrameStyle';

interface SelectButtonProps extends FieldProps {
  /** The current value as text, or `undefined` to show `placeholder`. */
  valueText: string | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

/** A field that opens a picker, such as a sheet of options or the date picker. */
export function SelectButton({
  valueText,
  onPress,
  placeholder,
  icon,
  disabled,
  ...fieldProps
}: SelectButtonProps): ReactElement {
  const { t } = useTranslation();
  const frameStyle = useInputFrameStyle({ isInvalid: Boolean(fieldProps.error), disabled });

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueText}
        disabled={disabled}
        isDimmed={false}
        onPress={() => onPress()}
        style={frameStyle}
      >
        <View style={styles.content}>
          {icon && <Icon name={icon} color="textSecondary" />}
          <AppText color={valueText === undefined ? 'textSecondary' : 'text'} style={styles.value}>
            {valueText ?? placeholder ?? t('ui.select')}
          </AppText>
          <Icon name="chevron-down" color="textSecondary" />
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  value: { flex: 1 },
});
