import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ContentColor, radii, type Tone, useTheme } from '../../theme';

/** `onGradient` is the white avatar of a `GradientHeader`. */
export type AvatarTone = Tone | 'onGradient';

interface AvatarCircleProps {
  tone: AvatarTone;
  size: number;
  children: ReactNode;
}

export function getAvatarContentColor(tone: AvatarTone): ContentColor {
  return tone === 'onGradient' ? 'gradientEnd' : tone;
}

export function AvatarCircle({ tone, size, children }: AvatarCircleProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = tone === 'onGradient' ? colors.onGradient : tones[tone].container;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
