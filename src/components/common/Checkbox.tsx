import { type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, opacities, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A box and its label as one touch target. */
export function Checkbox({ label, checked, onChange, disabled, style }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      isDimmed={false}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, checked && styles.checked, disabled && styles.dimmed]}>
        {checked && <Icon name="checkmark" size={sizes.iconLarge} tintColor={tones.success.onSolid} />}
      </View>
      <AppText style={styles.text}>{label}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.largeTouchTarget,
    paddingVertical: spacing.sm,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.checkbox,
    height: sizes.checkbox,
    borderRadius: radii.small + spacing.xxs,
    borderWidth: sizes.borderThick,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: tones.success.solid, backgroundColor: tones.success.solid },
  dimmed: { opacity: opacities.disabled },
  text: { flex: 1 },
}));
