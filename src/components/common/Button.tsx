import { type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { type ButtonVariant, getButtonColors } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner in place of `icon` and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Lowers the minimum height from 56 to 48. Text variants are always compact. */
  compact?: boolean;
  /** Sets the selected state of a button that is one of several answers. */
  isSelected?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled action in a banner, header or state view. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  compact = false,
  isSelected,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { background, content } = getButtonColors(useTheme(), variant);
  const isCompact = compact || variant === 'text' || variant === 'dangerText';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      aria-selected={isSelected}
      disabled={disabled || isLoading}
      isDimmed={disabled && !isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        icon && <Icon name={icon} tintColor={content} />
      )}
      <AppText
        variant={isCompact ? 'cardTitle' : 'button'}
        align="center"
        style={[styles.label, { color: content }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.largeTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
