import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ContentColor, getContentColor, sizes, useTheme } from '../../theme';
import { VEHICLE_ICON_PATHS, type VehicleIconName } from './vehicleIconPaths';

/** An Ionicons name, a vehicle category or `engine`. */
export type IconName = keyof typeof Ionicons.glyphMap | VehicleIconName;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  /** A resolved theme colour. Takes precedence over `color`. */
  tintColor?: string;
}

function isVehicleIconName(name: IconName): name is VehicleIconName {
  return name in VEHICLE_ICON_PATHS;
}

/** A decorative icon, hidden from screen readers. The control or text beside it carries the label. */
export function Icon({ name, size = sizes.icon, color = 'text', tintColor }: IconProps): ReactElement {
  const theme = useTheme();
  const fill = tintColor ?? getContentColor(theme, color);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {isVehicleIconName(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={VEHICLE_ICON_PATHS[name]} fill={fill} />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={fill} style={{ lineHeight: size }} />
      )}
    </View>
  );
}
