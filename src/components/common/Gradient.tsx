import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../theme';

interface GradientProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The brand gradient. Its top right corner is too light for text. */
export function Gradient({ children, style }: GradientProps): ReactElement {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientMiddle, colors.gradientEnd]}
      locations={[0, 0.32, 1]}
      start={{ x: 0.85, y: 0 }}
      end={{ x: 0.35, y: 1 }}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
