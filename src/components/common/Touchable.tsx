import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { opacities } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a `Pressable` with the `button` role and the pressed and disabled appearance. */
export function Touchable({ role = 'button', style, ...pressableProps }: TouchableProps): ReactElement {
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];

  return (
    <Pressable
      role={role}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
