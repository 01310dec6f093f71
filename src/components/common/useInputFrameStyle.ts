import { type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes } from '../../theme';

interface InputState {
  isFocused?: boolean;
  isInvalid?: boolean;
  disabled?: boolean;
}

/** Returns the style of the bordered row that a text field and a select field share. */
export function useInputFrameStyle({ isFocused, isInvalid, disabled }: InputState): StyleProp<ViewStyle> {
  const styles = useStyles();

  return [
    styles.frame,
    isFocused && styles.focused,
    isInvalid && styles.invalid,
    disabled && styles.disabled,
  ];
}

// The padding shrinks as the border grows, so that focus and errors do not move the content.
const thickBorder = { borderWidth: sizes.borderThick, padding: 0 };

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    padding: sizes.borderThick - sizes.border,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { ...thickBorder, borderColor: colors.primary },
  invalid: { ...thickBorder, borderColor: tones.danger.onContainer },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
