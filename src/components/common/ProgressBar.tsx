import { type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, type Tone, useTheme } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  accessibilityLabel: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  accessibilityLabel,
  tone = 'primary',
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const percentage = Number.isNaN(progress) ? 0 : Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  track: {
    height: sizes.progressBar,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: tones.neutral.container,
  },
  fill: { height: '100%', borderRadius: radii.full },
}));
