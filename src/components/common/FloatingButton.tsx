import { type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useContentPadding } from './useContentPadding';

type FloatingButtonProps = { icon?: IconName; onPress: () => void } & (
  { label: string; accessibilityLabel?: string } | { label?: undefined; accessibilityLabel: string }
);

/** The main action of a list. Render it after the list, in a `Screen` that is not scrollable. */
export function FloatingButton({
  icon = 'add',
  label,
  accessibilityLabel,
  onPress,
}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const right = useContentPadding();
  const bottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={[styles.button, label !== undefined && styles.extended, { right, bottom }]}
    >
      <Icon name={icon} size={sizes.iconLarge} color="onPrimary" />
      {label !== undefined && (
        <AppText variant="button" color="onPrimary" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.floatingButton,
    maxWidth: '85%',
    minHeight: sizes.floatingButton,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  extended: { paddingLeft: spacing.xl, paddingRight: spacing.xxl, paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
}));
