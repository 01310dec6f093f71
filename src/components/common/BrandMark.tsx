import { type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { sizes, useTheme } from '../../theme';

/** The app's mark, an engine with a tick, on a white tile. The same drawing is in `assets/icon.svg`. */
export function BrandMark({ size = sizes.brandMark }: { size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-9 -9 66 66">
        <Rect x={-9} y={-9} width={66} height={66} rx={19} fill={colors.onGradient} />
        <G
          fill="none"
          stroke={colors.gradientEnd}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M14 16H30L34 21H37V37H20L15 32H11V19Z" fill={colors.gradientEnd} />
          <Path d="M17 9.5H28M22.5 9.5V16M4.5 20V31M4.5 25.5H11M43.5 23V35M37 29H43.5" />
          <Path d="M18.5 26.5L22.5 30.5L29.5 22.5" stroke={colors.onGradient} />
        </G>
      </Svg>
    </View>
  );
}
