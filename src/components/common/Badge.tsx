import { type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Theme, type Tone, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type BadgeVariant = 'soft' | 'solid' | 'code' | 'plate' | 'plateOnGradient';

interface BadgeProps {
  label: string;
  /** Applies to the `soft` and `solid` variants. */
  tone?: Tone;
  variant?: BadgeVariant;
  icon?: IconName;
  /** Makes the badge a button, centred in a touch target of full height. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function getBadgeColors(
  { colors, tones }: Theme,
  variant: BadgeVariant,
  tone: Tone,
): { background: string; content: string } {
  switch (variant) {
    case 'soft':
      return { background: tones[tone].container, content: tones[tone].onContainer };
    case 'solid':
      return { background: tones[tone].solid, content: tones[tone].onSolid };
    case 'code':
      return { background: tones.neutral.container, content: colors.text };
    case 'plate':
      return { background: colors.transparent, content: colors.textSecondary };
    case 'plateOnGradient':
      return { background: colors.transparent, content: colors.onGradient };
  }
}

export function Badge({
  label,
  tone = 'neutral',
  variant = 'soft',
  icon,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: BadgeProps): ReactElement {
  const { background, content } = getBadgeColors(useTheme(), variant, tone);
  const isPill = variant === 'soft' || variant === 'solid';
  const isPlate = variant === 'plate' || variant === 'plateOnGradient';

  const badge = (
    <View
      style={[
        styles.badge,
        !isPill && styles.tag,
        isPlate && styles.plate,
        { backgroundColor: background, borderColor: content },
      ]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} tintColor={content} />}
      <AppText variant={isPill ? 'captionStrong' : 'code'} style={[styles.label, { color: content }]}>
        {label}
      </AppText>
    </View>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.container, styles.touchTarget, style]}
      testID={testID}
    >
      {badge}
    </Touchable>
  ) : (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={[styles.container, style]}
      testID={testID}
    >
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  // A row keeps the badge at its content's width in a column, without overriding a parent row's alignment.
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, maxWidth: '100%' },
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.badge,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
  tag: { paddingHorizontal: spacing.sm, borderRadius: radii.small },
  plate: { minHeight: 0, borderWidth: sizes.border },
  label: { flexShrink: 1 },
});
