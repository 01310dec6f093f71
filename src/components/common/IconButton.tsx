import { type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ContentColor, getContentColor, radii, sizes, useTheme } from '../../theme';
import { getButtonColors, type IconButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Replaces the variant's icon colour. */
  color?: ContentColor;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color,
  isLoading = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const { background, content } = getButtonColors(theme, variant);
  const tintColor = color ? getContentColor(theme, color) : content;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      isDimmed={disabled && !isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={tintColor} />
      ) : (
        <Icon name={icon} size={sizes.iconLarge} tintColor={tintColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
  },
});
