import { type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Gradient, LightStatusBar } from '../common';

/** The gradient with its circles, filling the screen behind `children`. */
export function BrandBackdrop({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();

  return (
    <Gradient style={styles.backdrop}>
      <LightStatusBar />
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.mediumCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      {children}
    </Gradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.gradientDecoration },
  largeCircle: { top: 40, right: -70, width: 170, height: 170 },
  mediumCircle: { top: 210, left: -50, width: 140, height: 140 },
  smallCircle: { top: 270, right: 30, width: 60, height: 60 },
}));
