import { type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { useContentPadding } from './useContentPadding';

interface ScreenContentProps {
  children: ReactNode;
  wide?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A column with the screen's edge padding and the card gap. Its parent must be as wide as the window. */
export function ScreenContent({ children, wide, style }: ScreenContentProps): ReactElement {
  const paddingHorizontal = useContentPadding(wide);

  return <View style={[styles.content, { paddingHorizontal }, style]}>{children}</View>;
}

const styles = StyleSheet.create({ content: { gap: spacing.cardGap } });
