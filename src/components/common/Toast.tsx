import { type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONE_ICONS } from './toneIcons';
import { useContentPadding } from './useContentPadding';

export interface ToastContent {
  message: string;
  tone: Tone;
}

/** Keeps the toast above a screen's footer or floating button. */
const BOTTOM_OFFSET = sizes.floatingButton + spacing.xxxl;

export function Toast({ message, tone }: ToastContent): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentPadding();

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET, paddingHorizontal }]}
    >
      <View style={styles.toast}>
        {/* The inverse surface has the brightness of the other theme, on which `container` is the readable colour. */}
        <Icon name={TONE_ICONS[tone]} tintColor={tones[tone].container} />
        <AppText color="onInverseSurface" style={styles.message}>
          {message}
        </AppText>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, minWidth: 0 },
}));
