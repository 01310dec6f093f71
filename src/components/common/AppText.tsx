import { type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  type ContentColor,
  getContentColor,
  maxFontScales,
  type TextVariant,
  typography,
  useTheme,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[typography[variant], { color: getContentColor(theme, color), textAlign: align }, style]}
    />
  );
}
