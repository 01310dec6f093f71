import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  useWindowDimensions,
  View,
} from 'react-native';

import { maxFontScales, sizes, spacing, typography, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useSheetEditReport } from './SheetDiscardGuard';
import { useAutoFocus } from './useAutoFocus';
import { useInputFrameStyle } from './useInputFrameStyle';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** `measurement` is a bold, right-aligned number of fixed width; `large` is the main number of a form. */
  variant?: 'default' | 'measurement' | 'large';
  /** An icon before the text. */
  icon?: IconName;
  /** A unit after the text. */
  suffix?: string;
  /** A control after the text. `secureTextEntry` adds its own visibility toggle. */
  trailing?: ReactNode;
  /** Shows the error border without an `error` message. */
  isInvalid?: boolean;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  variant = 'default',
  icon,
  suffix,
  trailing,
  isInvalid = Boolean(error),
  inputStyle,
  secureTextEntry = false,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const autoFocusProps = useAutoFocus(autoFocus);
  useSheetEditReport(secureTextEntry || inputProps.role === 'searchbox' ? undefined : inputProps.value);
  const frameStyle = useInputFrameStyle({ isFocused, isInvalid, disabled: inputProps.editable === false });

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      style={[variant === 'measurement' && { width: MEASUREMENT_WIDTH * fontScale, maxWidth: '100%' }, style]}
    >
      <View style={frameStyle}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error || hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={variant === 'large' ? maxFontScales.largeValue : undefined}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[variant],
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
          {...autoFocusProps}
          {...inputProps}
        />
        {suffix ? (
          <AppText color="textSecondary" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            accessibilityLabel={t(isRevealed ? 'ui.hidePassword' : 'ui.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const MEASUREMENT_WIDTH = 132;
const MULTILINE_MIN_HEIGHT = 96;
const MULTILINE_MAX_HEIGHT = 200;

// A lineHeight moves the text of a single-line TextInput off centre on iOS.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  default: { fontSize: typography.body.fontSize },
  measurement: { ...typography.value, lineHeight: undefined, textAlign: 'right' },
  large: { ...typography.largeValue, lineHeight: undefined, minHeight: sizes.largeInput },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    maxHeight: MULTILINE_MAX_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  suffix: { marginLeft: -spacing.xs, marginRight: spacing.md },
});
