import { type ReactElement } from 'react';

import { sizes } from '../../theme';
import { Icon, type IconProps } from './Icon';
import { type VehicleIconName } from './vehicleIconPaths';

interface VehicleIconProps extends Omit<IconProps, 'name'> {
  category: VehicleIconName;
}

export function VehicleIcon({
  category,
  size = sizes.iconLarge,
  ...iconProps
}: VehicleIconProps): ReactElement {
  return <Icon name={category} size={size} {...iconProps} />;
}
