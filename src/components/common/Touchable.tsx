import { type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { opacities } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. Pass `false` where a disabled control's text has to stay readable. */
  isDimmed?: boolean;
}

/** The base of every control: a `Pressable` with the `button` role and the pressed and disabled appearance. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  isDimmed = Boolean(disabled),
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
